import { isUtf8 } from 'node:buffer';
import { readFile, stat } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parse, type Options } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { EXPECTED_COLUMNS, recogniseHeader, type Header } from './columns';

export interface SourceRow {
  /** Where to look in the file: `line 12`, or `record 12` in a JSON array. */
  where: string;
  header: Header;
  cells: string[];
}

export const MAX_FILE_MB = 400;
const MAX_LINES_ABOVE_HEADER = 30;
const MAX_ROW_BYTES = 100_000;
const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 1 << 16;
const CSV_OPTIONS: Options = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: MAX_ROW_BYTES,
};

/** The rows of a CSV, JSON, JSON Lines or GeoJSON file. Throws an error that says what is wrong with it. */
export async function* readRows(path: string): AsyncGenerator<SourceRow> {
  if ((await stat(path)).size > MAX_FILE_MB * 1e6) throw new Error(`it is over ${MAX_FILE_MB} MB; split it`);
  const bytes = await readFile(path);
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) throw new Error('it is not text; unpack it, or save it as CSV');
  yield* /^\s*(\{\s*"|\[\s*[{\]])/.test(text) ? jsonRows(text) : csvRows(text);
}

async function* csvRows(text: string): AsyncGenerator<SourceRow> {
  const { header, delimiter, line: headerLine } = findHeader(text);
  const parser = Readable.from(chunksOf(text)).pipe(
    parse({ ...CSV_OPTIONS, delimiter, from_line: headerLine + 1 }),
  );
  let line = headerLine;
  for await (const cells of parser as AsyncIterable<string[]>) {
    line++;
    if (cells.some((cell) => cell.trim())) yield { where: `line ${line}`, header, cells };
  }
}

/** Chunks end at a line break, so that none splits a character. */
function* chunksOf(text: string): Generator<string> {
  for (let start = 0; start < text.length;) {
    const end = text.indexOf('\n', start + CHUNK_LENGTH) + 1 || text.length;
    yield text.slice(start, end);
    start = end;
  }
}

/** The header is the first line that has known columns under some delimiter, whatever title is above it. */
function findHeader(text: string): { header: Header; delimiter: string; line: number } {
  const lines = text.slice(0, MAX_ROW_BYTES).split(/\r\n|\n|\r/, MAX_LINES_ABOVE_HEADER);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parseAll(line, { ...CSV_OPTIONS, delimiter, skip_records_with_error: true });
      const header = recogniseHeader(cells);
      if (header) return { header, delimiter, line: index + 1 };
    }
  }
  throw new Error(
    text.trim() ? `its columns are not recognised; it needs ${EXPECTED_COLUMNS}` : 'it is empty',
  );
}

function* jsonRows(text: string): Generator<SourceRow> {
  const headers = new Map<string, Header | undefined>();
  for (const [where, record] of jsonRecords(text)) {
    const fields = fieldsOf(record);
    const keys = Object.keys(fields);
    const signature = keys.join();
    if (!headers.has(signature)) headers.set(signature, recogniseHeader(keys));
    // A record that lacks a field is read as having no position, and is skipped for that.
    const header = headers.get(signature) ?? { layout: 'labels', positions: {}, width: keys.length };
    yield { where, header, cells: Object.values(fields).map((value) => String(value ?? '')) };
  }
}

function* jsonRecords(text: string): Generator<[where: string, record: unknown]> {
  const isJsonLines = /^\s*\{.*\}\s*[\r\n]\s*\{/.test(text);
  if (!isJsonLines) {
    const document: unknown = JSON.parse(text);
    const list =
      isObject(document) && !Array.isArray(document) ? (document.features ?? document.items) : document;
    for (const [index, record] of (Array.isArray(list) ? list : [document]).entries()) {
      yield [`record ${index + 1}`, record];
    }
    return;
  }
  for (const [index, line] of text.split(/\r\n|\n|\r/).entries()) {
    try {
      if (line.trim()) yield [`line ${index + 1}`, JSON.parse(line)];
    } catch (error) {
      throw new Error(`line ${index + 1} is not valid JSON`, { cause: error });
    }
  }
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

/** A plain record's fields, or a GeoJSON point's properties with its position. */
function fieldsOf(record: unknown): Record<string, unknown> {
  if (!isObject(record)) return {};
  const { properties, geometry } = record;
  if (!isObject(properties)) return record;
  const [lng, lat] = isObject(geometry) && Array.isArray(geometry.coordinates) ? geometry.coordinates : [];
  return { ...properties, lat, lng };
}
