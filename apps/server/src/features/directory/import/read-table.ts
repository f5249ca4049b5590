import { isUtf8 } from 'node:buffer';
import { pipeline } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { Refusal } from '@taxi/domain/common/refusals';
import { parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { messageOf } from '../../../operator-error';
import { cleanCell, CSV_OPTIONS, DELIMITERS } from '../../geocode';
import { requireRoom } from '../store';
import { type Header, recogniseHeader } from './columns';
import { readWorkbook } from './workbook';

const MAX_ROWS_ABOVE_HEADER = 30;
const MAX_LINES = 100_000;
const MAX_LINE_LENGTH = 10_000;
const ROWS_PER_TURN = 100;
const BYTES_PER_TURN = 2048;

export interface TableRow {
  sheet?: string;
  row: number;
  header: Header;
  cells: string[];
  /** A separator inside a value has pushed the rest of the line along. */
  isSplit: boolean;
}

async function* inPieces(bytes: Buffer): AsyncGenerator<Buffer> {
  for (let start = 0; start < bytes.length; start += BYTES_PER_TURN)
    yield await setImmediate(bytes.subarray(start, start + BYTES_PER_TURN));
}

function csvSheets(bytes: Buffer): { name?: undefined; rows: AsyncIterable<string[]> }[] {
  // Excel's plain "CSV" is Windows-1252 in Spain.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
  if (text.includes('\0')) throw new Error('it is neither CSV nor XLSX');
  const lines = text.split(/\r\n|\n|\r/, MAX_LINES + 1);
  if (lines.length > MAX_LINES || lines.some((line) => line.length > MAX_LINE_LENGTH))
    throw new Refusal('too_large', {
      detail: `A file may have ${MAX_LINES} lines of ${MAX_LINE_LENGTH} characters.`,
    });

  for (const line of lines.slice(0, MAX_ROWS_ABOVE_HEADER)) {
    for (const delimiter of DELIMITERS) {
      const options = { ...CSV_OPTIONS, delimiter };
      const [cells = []] = parseAll(line, { ...options, skip_records_with_error: true });
      if (recogniseHeader(cells.map(cleanCell)))
        return [{ rows: pipeline(inPieces(Buffer.from(text)), parse(options), () => undefined) }];
    }
  }
  return [];
}

const columnCount = (header?: Header) => Object.keys(header?.places ?? {}).length;

/** Not a blank line, a line of totals, or the headings again on a new page. */
function isAboutProvider(cells: string[], { headings }: Header): boolean {
  const first = cells.find(Boolean);
  return (
    first !== undefined && !/^(sub)?total(es| general)?:?$/i.test(first) && cells.join() !== headings.join()
  );
}

async function readRows(bytes: Buffer): Promise<TableRow[]> {
  const isWorkbook = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  const table: TableRow[] = [];
  let sheetsWithHeader = 0;
  for (const { name: sheet, rows } of isWorkbook ? await readWorkbook(bytes) : csvSheets(bytes)) {
    let header: Header | undefined;
    let row = 0;
    for await (const raw of rows) {
      if (++row % ROWS_PER_TURN === 0) await setImmediate();
      // A spreadsheet keeps a phone as text with `'600…` or `="600…"`.
      const cells = raw.map((cell) => cleanCell(cell).replace(/^'(?=[+\d-])|^="(.*)"$/, '$1'));
      const heading = recogniseHeader(cells);
      // `Taxi 12; Activo` could pass for headings, so only a row with more of them takes over.
      if (heading && columnCount(heading) > columnCount(header)) header = heading;
      else if (header && isAboutProvider(cells, header))
        requireRoom(
          table.push({
            sheet,
            row,
            header,
            cells,
            isSplit: cells.slice(header.headings.length).some(Boolean),
          }),
        );
    }
    if (header) sheetsWithHeader++;
  }
  if (sheetsWithHeader === 0) throw new Refusal('unknown_headings');
  return sheetsWithHeader > 1 ? table : table.map(({ sheet, ...row }) => row);
}

/** The rows under the headings of a CSV file, or of each sheet of a workbook that has them. */
export const readTable = (bytes: Buffer): Promise<TableRow[]> =>
  readRows(bytes).catch((error: unknown) => {
    throw error instanceof Refusal
      ? error
      : new Refusal('unreadable_spreadsheet', {
          detail: `The file cannot be read: ${messageOf(error).slice(0, 200)}`,
        });
  });
