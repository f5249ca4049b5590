import { Readable } from 'node:stream';
import { buffer, text } from 'node:stream/consumers';
import { entriesOf } from '@taxi/domain/billing/ledger';
import { lineOf } from '@taxi/domain/billing/lines';
import type { Statement } from '@taxi/domain/billing/statement';
import { toCents } from '@taxi/domain/common/money';
import type { Job } from '@taxi/domain/jobs/model';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import readWorkbook from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { anyEuros, completedJob, termsWith } from '../../../../../../packages/domain/test/billing';
import { pdfPages } from '../../../../test/billing';
import { createSummariser } from '../summary';
import { statementFile } from './file';
import { statementJson } from './json';
import { statementPdf } from './pdf';

function statementWith(jobs: Job[]): Statement {
  const summariser = createSummariser('2027-01', new Map());
  const lines = jobs.map((job) => {
    const entries = entriesOf(job, [], null);
    return lineOf({ job, parties: job, closedThrough: null, stored: [], entries, reviews: [] }, entries[0]!);
  });
  lines.forEach((line, index) => summariser.add(line, jobs[index]!));
  return { ...summariser.finish({}), lines };
}

const anyJob = fc
  .record({
    fareEur: anyEuros(-500, 9000),
    tollsEur: anyEuros(-20, 90),
    vatPercent: fc.constantFrom(0, 3, 7.5, 10, 21),
  })
  .map(({ vatPercent, ...amounts }) => completedJob({ tariff: termsWith({ vatPercent }) }, amounts));
const anyStatement = fc.array(anyJob, { minLength: 1, maxLength: 60, size: 'max' }).map(statementWith);

const csvRows = async (statement: Statement, language: 'en' | 'es') =>
  parse(await text(statementFile(statement, 'csv', language)), {
    bom: true,
    delimiter: language === 'es' ? ';' : ',',
  }) as string[][];
const workbookOf = async (statement: Statement) =>
  readWorkbook(await buffer(statementFile(statement, 'xlsx', 'en') as Readable));

/** Each format as rows of net, VAT, tolls and total, with the totals last. */
const AMOUNTS: Record<string, (statement: Statement) => Promise<number[][]>> = {
  async JSON(statement) {
    const { lines, totals } = JSON.parse(await text(statementJson(statement))) as Statement;
    return [...lines, totals].map((sums) => [sums.netEur, sums.vatEur, sums.tollsEur, sums.totalEur]);
  },
  'English CSV': async (statement) =>
    pick(await csvRows(statement, 'en'), ['Net', 'VAT', 'Tolls', 'Total'], Number),
  'Spanish CSV': async (statement) =>
    pick(await csvRows(statement, 'es'), ['Base', 'IVA', 'Peajes', 'Total'], (cell) =>
      Number(cell.replace(/^(-?\d+),(\d\d)$|.*/, '$1.$2')),
    ),
  XLSX: async (statement) =>
    pick<unknown>((await workbookOf(statement))[0]!.data, ['Net', 'VAT', 'Tolls', 'Total'], (cell) =>
      typeof cell === 'number' ? cell : NaN,
    ),
  async PDF(statement) {
    const pages = await pdfPages(await buffer(statementPdf(statement, [], 'en')));
    const rows = pages.join(' ').match(/( -?[\d,]+\.\d\d){4}/g) ?? [];
    return rows.map((row) => row.trim().replaceAll(',', '').split(' ').map(Number));
  },
};

function pick<Cell>([titles, ...rows]: Cell[][], wanted: string[], read: (cell: Cell) => number) {
  return rows.map((row) => wanted.map((title) => read(row[titles!.indexOf(title as Cell)]!)));
}

test.each(Object.keys(AMOUNTS))('in %s, the lines add up to the totals to the cent', async (format) => {
  const property = fc.asyncProperty(anyStatement, async (statement) => {
    const rows = (await AMOUNTS[format]!(statement)).map((row) => row.map(toCents));
    const totals = rows.pop()!;
    expect(rows).toHaveLength(statement.lines.length);
    expect(totals.map((_, column) => rows.reduce((sum, row) => sum + row[column]!, 0))).toEqual(totals);
    for (const [net, vat, tolls, total] of rows) expect(net! + vat! + tolls!).toBe(total);
    expect(totals[3]).toBe(toCents(statement.totals.totalEur));
  });
  await fc.assert(property, { seed: 6, numRuns: format === 'PDF' ? 8 : 30 });
});

test('a statement longer than one batch is whole in each format', async () => {
  const statement = statementWith(Array.from({ length: 600 }, () => completedJob()));
  expect(JSON.parse(await text(statementJson(statement)))).toEqual(statement);
  expect(await csvRows(statement, 'es')).toHaveLength(602);
  const [lines, summary] = await workbookOf(statement);
  expect(lines!.data).toHaveLength(602);
  expect(summary!.data[1]).toEqual(expect.arrayContaining(['B12345674', 'A58818501', 600, 59_130]));
});

describe("users' text", () => {
  const TEXTS = [
    '=1+1',
    '+34 600 111 222',
    '-2+3',
    '@SUM(A1)',
    '000123',
    '1E5',
    'a;=1,"b"\nc',
    '<b>&amp;',
    'Łukasz Иванов',
  ];
  const statement = statementWith(TEXTS.map((caseRef) => completedJob({ caseRef })));

  test('stays as typed in XLSX', async () => {
    const [lines] = await workbookOf(statement);
    expect(lines!.data.slice(1, -1).map((row) => row[2])).toEqual(TEXTS);
  });

  test('with control characters still gives a workbook that opens', async () => {
    const [lines] = await workbookOf(statementWith([completedJob({ caseRef: 'a\u0007\ufffeb' })]));
    expect(lines!.data[1]![2]).toMatch(/^a.+b$/);
  });

  test.each(['en', 'es'] as const)('never starts a formula in the %s CSV', async (language) => {
    const guarded = TEXTS.map((typed) => (/^[=+\-@]/.test(typed) ? `'${typed}` : typed));
    expect((await csvRows(statement, language)).slice(1, -1).map((row) => row[2])).toEqual(guarded);
    expect((await buffer(statementFile(statement, 'csv', language))).subarray(0, 3)).toEqual(
      Buffer.from('\ufeff'),
    );
  });

  test('keeps its letters in the PDF', async () => {
    expect((await pdfPages(await buffer(statementPdf(statement, [], 'es')))).join()).toContain(
      'Łukasz Иванов',
    );
  });
});
