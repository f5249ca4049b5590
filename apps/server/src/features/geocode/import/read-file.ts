import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import type { SourceRow } from './columns';
import { csvRows } from './csv-rows';
import { isJson, jsonRows } from './json-rows';

export const MAX_FILE_MB = 400;
const CHUNK_BYTES = 1 << 16;

/** The rows of a CSV or JSON file. Throws an error that says what is wrong with it. */
export async function readRows(path: string): Promise<AsyncIterable<SourceRow>> {
  if ((await stat(path)).size > MAX_FILE_MB * 1e6) throw new Error(`it is over ${MAX_FILE_MB} MB; split it`);
  const bytes = await readFile(path);
  const encoding = getBOMEncoding(bytes) ?? (isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  const [start = ''] = textChunks(bytes, encoding);
  if (start.includes('\0')) throw new Error('it is not text; unpack it, or save it as CSV');
  return (isJson(start) ? jsonRows : csvRows)(start, textChunks(bytes, encoding));
}

function* textChunks(bytes: Buffer, encoding: string): Generator<string> {
  const decoder = new TextDecoder(encoding);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    yield decoder.decode(bytes.subarray(at, at + CHUNK_BYTES), { stream: at + CHUNK_BYTES < bytes.length });
  }
}
