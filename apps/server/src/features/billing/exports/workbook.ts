import { Readable } from 'node:stream';
import { DAY } from '@taxi/domain/common/time';
import { ZipFile } from 'yazl';
import { inSlices } from '../../../runtime/slices';
import type { Cell, Column, Table } from './tables';

// Spreadsheet libraries build the whole sheet in memory in one go, which stalls the server for a second
// per 10,000 rows. This writes the little that a statement needs as a stream, and zlib packs it off-thread.

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATION = `${SCHEMAS}/officeDocument/2006/relationships`;
const UNIX_EPOCH_SERIAL = 25_569;

/** Excel's built-in formats, which it shows in the user's own regional style. */
const NUMBER_FORMATS = { number: 0, money: 4, date: 14, text: 49 };
const TYPES = Object.keys(NUMBER_FORMATS);
const LOOKS = {
  row: 'fontId="0" fillId="0"',
  total: 'fontId="1" fillId="0"',
  title: 'fontId="1" fillId="2"',
};
type Look = keyof typeof LOOKS;

const styleId = (look: Look, type: string) =>
  Object.keys(LOOKS).indexOf(look) * TYPES.length + TYPES.indexOf(type);

const CELL_STYLES = Object.values(LOOKS).flatMap((look) =>
  Object.values(NUMBER_FORMATS).map(
    (format) =>
      `<xf numFmtId="${format}" ${look} borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1"/>`,
  ),
);

const FONT = '<sz val="11"/><name val="Calibri"/>';
const STYLES = `${XML}<styleSheet ${MAIN}><fonts count="2"><font>${FONT}</font><font><b/>${FONT}</font></fonts>\
<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>\
<fill><patternFill patternType="solid"><fgColor rgb="FFFFCB05"/></patternFill></fill></fills>\
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>\
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>\
<cellXfs count="${CELL_STYLES.length}">${CELL_STYLES.join('')}</cellXfs>\
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`;

const ENTITIES: Partial<Record<string, string>> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\n': '\n',
  '\t': '\t',
};

/** XML cannot hold most control characters; the format spells them `_x0007_`, and so text that looks like that. */
const escape = (text: string) =>
  text.replace(
    /[&<>\p{Cc}\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/gu,
    (found) => ENTITIES[found] ?? `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

const letterOf = (index: number): string =>
  (index < 26 ? '' : letterOf(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** Text is written as text, so it is never a formula and keeps its zeros and plus signs. */
function cellXml(place: string, style: number, value: Cell | undefined): string {
  if (value === null || value === undefined || value === '') return '';
  return typeof value === 'number'
    ? `<c r="${place}" s="${style}"><v>${value}</v></c>`
    : `<c r="${place}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${escape(value)}</t></is></c>`;
}

function valueOf<Row>({ type, cell }: Column<Row>, row: Row): Cell {
  const value = cell(row);
  return type === 'date' && typeof value === 'string' ? Date.parse(value) / DAY + UNIX_EPOCH_SERIAL : value;
}

async function* sheetXml<Row>({ columns, rows }: Table<Row>): AsyncGenerator<string> {
  let rowNumber = 0;
  const rowWriter = (look: Look) => {
    const places = columns.map((column, index) => ({
      column,
      letter: letterOf(index),
      style: styleId(look, column.type),
    }));
    return (cellOf: (column: Column<Row>) => Cell | undefined) => {
      let xml = `<row r="${++rowNumber}">`;
      for (const { column, letter, style } of places)
        xml += cellXml(`${letter}${rowNumber}`, style, cellOf(column));
      return `${xml}</row>`;
    };
  };

  const widths = columns.map(
    ({ width }, i) => `<col min="${i + 1}" max="${i + 1}" width="${width}" customWidth="1"/>`,
  );
  yield `${XML}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">\
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>\
<cols>${widths.join('')}</cols><sheetData>${rowWriter('title')(({ title }) => title)}`;

  const rowXml = rowWriter('row');
  for await (const batch of inSlices(rows)) {
    yield batch.map((row) => rowXml((column) => valueOf(column, row))).join('');
  }
  const filter = `A1:${letterOf(columns.length - 1)}${rowNumber}`;
  yield `${rowWriter('total')(({ total }) => total)}</sheetData><autoFilter ref="${filter}"/></worksheet>`;
}

export const sheetOf = <Row>(table: Table<Row>) => ({ name: table.name, xml: sheetXml(table) });

function relationships(targets: { type: string; path: string }[]): string {
  const items = targets.map(
    ({ type, path }, i) => `<Relationship Id="rId${i + 1}" Type="${RELATION}/${type}" Target="${path}"/>`,
  );
  return `${XML}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${items.join('')}</Relationships>`;
}

/** An XLSX file (ECMA-376) of these sheets. */
export function workbook(sheets: ReturnType<typeof sheetOf>[]): NodeJS.ReadableStream {
  const worksheets = sheets.map((sheet, i) => ({
    ...sheet,
    type: 'worksheet',
    path: `worksheets/sheet${i + 1}.xml`,
  }));
  const parts = [...worksheets, { type: 'styles', path: 'styles.xml' }];
  const contentTypes = [{ type: 'sheet.main', path: 'workbook.xml' }, ...parts].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`,
  );
  const tabs = sheets.map(
    ({ name }, i) => `<sheet name="${escape(name)}" sheetId="${i + 1}" r:id="rId${i + 1}"/>`,
  );

  const zip = new ZipFile();
  const files = {
    '[Content_Types].xml': `${XML}<Types xmlns="${SCHEMAS}/package/2006/content-types">\
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>\
<Default Extension="xml" ContentType="application/xml"/>${contentTypes.join('')}</Types>`,
    '_rels/.rels': relationships([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `${XML}<workbook ${MAIN} xmlns:r="${RELATION}"><bookViews><workbookView/></bookViews><sheets>${tabs.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/styles.xml': STYLES,
  };
  for (const [path, xml] of Object.entries(files)) zip.addBuffer(Buffer.from(xml), path);
  for (const { path, xml } of worksheets) {
    zip.addReadStream(Readable.from(xml, { objectMode: false }), `xl/${path}`, { compressionLevel: 3 });
  }
  zip.end();
  return zip.outputStream;
}
