import { once } from 'node:events';
import { createRequire } from 'node:module';
import { finished } from 'node:stream/promises';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@taxi/domain/common/refusals';
import { SECOND } from '@taxi/domain/common/time';
import { fromBufferPromise } from 'yauzl';

const MAX_UNPACKED_BYTES = 60_000_000;
const MAX_CELLS = 500_000;
const MAX_HEAP_MB = 256;
const PATIENCE_MS = 20 * SECOND;

export interface Sheet {
  name: string;
  rows: string[][];
}

// The library reads in one go, and fills in every cell up to the farthest. So it gets a thread with a limit of memory.
const READER = `const { parentPort, workerData: { library, bytes } } = require('node:worker_threads');
  // No column holds dates: these are cells such as 24/7, which the spreadsheet took for one.
  const textOf = (cell) => cell instanceof Date ? cell.getUTCDate() + '/' + (cell.getUTCMonth() + 1) : String(cell ?? '');
  require(library)(Buffer.from(bytes)).then((sheets) => {
    const cells = sheets.reduce((sum, { data }) => sum + data.length * (data[0]?.length ?? 0), 0);
    parentPort.postMessage(cells > ${MAX_CELLS} ? null :
      sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(textOf)) })));
  });`;

const tooLarge = () =>
  new Refusal('too_large', { detail: 'The workbook is too large. Save the sheet of providers by itself.' });

/** The zip reader fails on a part that is larger than it claims to be. */
async function requireSensibleSize(bytes: Buffer): Promise<void> {
  const zip = await fromBufferPromise(bytes);
  let unpacked = 0;
  for await (const entry of zip.eachEntry()) {
    unpacked += entry.uncompressedSize;
    if (unpacked > MAX_UNPACKED_BYTES) throw tooLarge();
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  await requireSensibleSize(bytes);
  const worker = new Worker(READER, {
    eval: true,
    execArgv: [],
    workerData: { library: createRequire(import.meta.url).resolve('read-excel-file/node'), bytes },
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
  });
  try {
    const [sheets] = (await once(worker, 'message', { signal: AbortSignal.timeout(PATIENCE_MS) })) as [
      Sheet[] | null,
    ];
    if (!sheets) throw tooLarge();
    return sheets;
  } finally {
    await worker.terminate();
  }
}
