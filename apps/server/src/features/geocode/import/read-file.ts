import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { SourceRow } from './columns';
import { csvRows } from './csv-rows';
import { geoPackageRows } from './geopackage-rows';
import { isJson, jsonRows } from './json-rows';
import { zipRows } from './zip-rows';

/** Twice the doors of all Spain as CSV. */
const MAX_FILE_BYTES = 8e9;
const START_BYTES = 1 << 16;

/** The rows of a CSV, JSON, GeoPackage or zip file. Throws an error that says what is wrong with it. */
export async function* readRows(path: string): AsyncGenerator<SourceRow> {
  const isZip = (await startOf(path)).toString('latin1').startsWith('PK\x03\x04');
  yield* isZip ? zipRows(path, MAX_FILE_BYTES, plainRows) : plainRows(path);
}

const startOf = (path: string) => buffer(createReadStream(path, { end: START_BYTES }));

async function* plainRows(path: string): AsyncGenerator<SourceRow> {
  const { size } = await stat(path);
  if (size > MAX_FILE_BYTES) throw new Error(`it is over ${MAX_FILE_BYTES / 1e9} GB; split it`);
  const bytes = await startOf(path);
  if (bytes.toString('latin1').startsWith('SQLite format 3')) {
    yield* geoPackageRows(path);
    return;
  }
  if (bytes.subarray(0, 32).includes('OSMHeader'))
    throw new Error('it is an OpenStreetMap extract; load it with import-map');
  const encoding = getBOMEncoding(bytes) ?? ((await isUtf8(path)) ? 'utf-8' : 'windows-1252');
  const start = new TextDecoder(encoding).decode(bytes, { stream: true });
  if (start.includes('\0')) throw new Error('it is not text; unpack it, or save it as CSV');
  const chunks = textChunks(path, new TextDecoder(encoding));
  yield* isJson(start) ? jsonRows(start, chunks, size) : csvRows(start, chunks);
}

async function isUtf8(path: string): Promise<boolean> {
  const chunks = textChunks(path, new TextDecoder('utf-8', { fatal: true }));
  try {
    while (!(await chunks.next()).done);
    return true;
  } catch {
    return false;
  }
}

async function* textChunks(path: string, decoder: InstanceType<typeof TextDecoder>): AsyncGenerator<string> {
  for await (const chunk of createReadStream(path)) yield decoder.decode(chunk as Buffer, { stream: true });
  yield decoder.decode();
}
