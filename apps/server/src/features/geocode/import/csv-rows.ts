import { pipeline } from 'node:stream';
import { parse, type Options } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import {
  EXPECTED_COLUMNS,
  recogniseGeoNames,
  recogniseHeader,
  UnknownColumns,
  type Header,
  type SourceRow,
} from './columns';

const MAX_LINES_ABOVE_HEADER = 30;
export const DELIMITERS = [',', ';', '\t', '|'];
export const CSV_OPTIONS: Options = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: 100_000,
};

export async function* csvRows(start: string, chunks: AsyncIterable<string>): AsyncGenerator<SourceRow> {
  const { header, delimiter, line: headerLine } = findHeader(start);
  const parser = pipeline(
    chunks,
    parse({ ...CSV_OPTIONS, delimiter, from_line: headerLine + 1 }),
    () => undefined,
  );
  let row = headerLine;
  for await (const cells of parser as AsyncIterable<string[]>) {
    row++;
    if (cells.some((cell) => cell.trim())) yield { where: `row ${row}`, header, cells };
  }
}

/** The header is the first line that has known columns under some delimiter, whatever title is above it. */
function findHeader(text: string): { header: Header; delimiter: string; line: number } {
  const lines = text.split(/\r\n|\n|\r/, MAX_LINES_ABOVE_HEADER);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parseAll(line, { ...CSV_OPTIONS, delimiter, skip_records_with_error: true });
      const header = recogniseHeader(cells);
      if (header) return { header, delimiter, line: index + 1 };
      const headless = recogniseGeoNames(cells);
      if (!headless) continue;
      // A faulty row above the first good one is to be reported, not passed over as a title.
      const isRow = (other: string, at: number) =>
        at === index || other.split(delimiter).filter(Boolean).length > 3;
      return { header: headless, delimiter, line: lines.findIndex(isRow) };
    }
  }
  throw new UnknownColumns(
    text.trim() ? `its columns are not recognised; it needs ${EXPECTED_COLUMNS}` : 'it is empty',
  );
}
