import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { recogniseHeader, type Header, type SourceRow } from './columns';

type JsonRecord = [where: string, record: unknown];

/** One document is parsed whole. */
const MAX_DOCUMENT_MB = 400;

export const isJson = (start: string) => /^\s*(\{\s*"|\[\s*[{\]])/.test(start);

/** The records of a JSON array, a JSON Lines file or GeoJSON, as rows whose columns are their keys. */
export async function* jsonRows(
  start: string,
  chunks: AsyncIterable<string>,
  bytes: number,
): AsyncGenerator<SourceRow> {
  const isJsonLines = /^\s*\{.*\}[ \t]*[\r\n]\s*\{/.test(start);
  if (!isJsonLines && bytes > MAX_DOCUMENT_MB * 1e6)
    throw new Error(`it is over ${MAX_DOCUMENT_MB} MB; split it, or save it as JSON Lines or CSV`);
  let last: { keys: string; header: Header } | undefined;
  for await (const [where, record] of isJsonLines ? recordsByLine(chunks) : recordsOfDocument(chunks)) {
    const fields = fieldsOf(record);
    const keys = Object.keys(fields);
    if (last?.keys !== keys.join()) {
      // A record that lacks a field is read as having no position, and is skipped for that.
      const unknown: Header = { layout: 'labels', positions: {}, width: keys.length };
      last = { keys: keys.join(), header: recogniseHeader(keys) ?? unknown };
    }
    const cells = Object.values(fields).map((value) =>
      typeof value === 'string' || typeof value === 'number' ? String(value) : '',
    );
    yield { where, header: last.header, cells };
  }
}

async function* recordsOfDocument(chunks: AsyncIterable<string>): AsyncGenerator<JsonRecord> {
  const document: unknown = JSON.parse(await text(chunks));
  const list =
    isObject(document) && !Array.isArray(document) ? (document.features ?? document.items) : document;
  for (const [index, record] of (Array.isArray(list) ? list : [document]).entries())
    yield [`record ${index + 1}`, record];
}

async function* recordsByLine(chunks: AsyncIterable<string>): AsyncGenerator<JsonRecord> {
  let number = 0;
  for await (const line of createInterface({ input: Readable.from(chunks), crlfDelay: Infinity })) {
    const where = `line ${++number}`;
    try {
      if (line.trim()) yield [where, JSON.parse(line)];
    } catch (error) {
      throw new Error(`${where} is not valid JSON`, { cause: error });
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
  const [lng, lat] =
    isObject(geometry) && Array.isArray(geometry.coordinates) ? (geometry.coordinates as unknown[]) : [];
  return { ...properties, lat, lng };
}
