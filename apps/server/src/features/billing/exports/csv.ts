import type { Language } from '@taxi/domain/common/fields';
import { type Options, stringify } from 'csv-stringify/sync';
import { inSlices } from '../../../runtime/slices';
import type { Table } from './tables';

/** Excel splits a file and reads its numbers by the user's regional settings. */
const DIALECTS = { en: { delimiter: ',', decimal: '.' }, es: { delimiter: ';', decimal: ',' } };

export async function* tableCsv<Row>(
  { columns, rows }: Table<Row>,
  language: Language,
): AsyncGenerator<string> {
  const { delimiter, decimal } = DIALECTS[language];
  const options: Options = {
    delimiter,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Opened under the other region's settings, a bare comma or semicolon would start a cell of the user's text.
    quoted_match: /[;\t\r\n]|^(?!-?\d+,\d+$)[^,]*,/,
    cast: {
      number: (value, { column }) =>
        (columns[Number(column)]?.type === 'money' ? value.toFixed(2) : String(value)).replace('.', decimal),
    },
  };

  // Without the byte order mark, Excel does not take the file for UTF-8.
  yield stringify([columns.map(({ title }) => title)], { ...options, bom: true });
  for await (const batch of inSlices(rows)) {
    yield stringify(
      batch.map((row) => columns.map(({ cell }) => cell(row))),
      options,
    );
  }
  yield stringify([columns.map(({ total }) => total)], options);
}
