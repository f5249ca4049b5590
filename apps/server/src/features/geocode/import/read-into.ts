import { basename } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { hasErrorCode, messageOf, OperatorError } from '../../../operator-error';
import type { AddressBook } from './address-book';
import { toAddressRows } from './address-row';
import { FileReport } from './file-report';
import { readRows } from './read-file';

const ROWS_BETWEEN_PAUSES = 1000;
const ROWS_BETWEEN_PROGRESS = 50_000;

/** Reads one file into the book, and says what became of its rows. */
export async function readInto(
  book: AddressBook,
  path: string,
  onProgress: (line: string) => void,
): Promise<string> {
  const report = new FileReport(basename(path));
  try {
    for await (const source of readRows(path)) {
      const rows = toAddressRows(source);
      if (typeof rows === 'string') report.skip(rows, source.where);
      else
        report.record(
          rows.map((row) => book.take(row)),
          source.where,
        );
      // An import can run inside a server that is answering requests.
      if (report.rows % ROWS_BETWEEN_PAUSES === 0) await setImmediate();
      if (report.rows % ROWS_BETWEEN_PROGRESS === 0) onProgress(report.progress);
    }
    if (!report.hasUsableRows) throw new Error(['it has no usable row', ...report.reasons].join('; '));
  } catch (error) {
    const cause = hasErrorCode(error, 'ENOENT')
      ? 'there is no such file'
      : messageOf(error).replace(/\s+/g, ' ');
    throw new OperatorError(`Nothing was imported, because of ${path}: ${cause}.`, { cause: error });
  }
  return report.summary;
}
