import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { syncPath } from '../db/embedded/durable-fs';
import { OperatorError, plainSystemError } from '../operator-error';

/**
 * A backup is gzipped JSON, one entry a line: a header, each table's rows in batches, the sequences, and an end mark.
 * Values are in PostgreSQL's text form, which is exact and the same in every version. Gzip's checksum covers it all.
 */
const entrySchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('taxi-dispatch-backup'),
    createdAt: z.string(),
    migrations: z.array(z.string()),
  }),
  z.object({
    kind: z.literal('rows'),
    table: z.string(),
    columns: z.array(z.string()),
    rows: z.array(z.array(z.string().nullable())),
  }),
  z.object({ kind: z.literal('sequence'), name: z.string(), value: z.string() }),
  z.object({ kind: z.literal('end'), rows: z.number() }),
]);

export type Entry = z.infer<typeof entrySchema>;
export type Header = Extract<Entry, { kind: 'taxi-dispatch-backup' }>;
export type RowBatch = Extract<Entry, { kind: 'rows' }>;

export const DRAFT_SUFFIX = '.partial';

/** The file appears under its name only when it is whole and on the disk. */
export async function writeEntries(file: string, entries: AsyncIterable<Entry>): Promise<void> {
  async function* lines() {
    for await (const entry of entries) yield `${JSON.stringify(entry)}\n`;
  }
  const draft = `${file}.${process.pid}${DRAFT_SUFFIX}`;
  try {
    await pipeline(lines, createGzip({ level: 3 }), createWriteStream(draft, { mode: 0o600, flush: true }));
    await rename(draft, file);
    syncPath(dirname(file));
  } catch (error) {
    await rm(draft, { force: true }).catch(() => undefined);
    throw plainSystemError(error, `Cannot write ${file}`);
  }
}

/** `readline` would read a thousand batches ahead of the database. */
async function* linesOf(chunks: AsyncIterable<string>) {
  let unfinished = '';
  for await (const chunk of chunks) {
    const lines = chunk.split('\n');
    lines[0] = unfinished + String(lines[0]);
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
}

/** Ends with an error unless the file is a whole backup. */
export async function* readEntries(file: string): AsyncGenerator<Entry> {
  const damaged = new OperatorError(
    `${file} is damaged or is not a taxi-dispatch backup; nothing was changed.`,
  );
  const source = createReadStream(file);
  const input = source.pipe(createGunzip());
  source.on('error', (error) => input.destroy(error));
  let rows = 0;
  let last: Entry | undefined;
  try {
    for await (const line of linesOf(input.setEncoding('utf8'))) {
      const entry = entrySchema.parse(JSON.parse(line));
      if ((entry.kind === 'taxi-dispatch-backup') !== (last === undefined)) throw damaged;
      if (entry.kind === 'rows') rows += entry.rows.length;
      last = entry;
      yield entry;
    }
  } catch (error) {
    throw source.errored ? plainSystemError(error, `Cannot read ${file}`) : damaged;
  } finally {
    source.destroy();
  }
  if (last?.kind !== 'end' || last.rows !== rows) throw damaged;
}

/** Reads the whole file, so that damage is found before any database is touched. */
export async function verifyBackup(file: string): Promise<Header> {
  const headers: Header[] = [];
  for await (const entry of readEntries(file)) if (entry.kind === 'taxi-dispatch-backup') headers.push(entry);
  return headers[0] as Header;
}
