import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Gives `rows` the path of a file that may be written, and is deleted when the rows end. */
export async function* withScratchFile<Row>(rows: (path: string) => AsyncIterable<Row>): AsyncGenerator<Row> {
  const folder = await mkdtemp(join(tmpdir(), 'taxi-import-'));
  try {
    yield* rows(join(folder, 'file'));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
