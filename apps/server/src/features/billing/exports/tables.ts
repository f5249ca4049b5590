import {
  isCarried,
  type Statement,
  type StatementLine,
  type StatementTotals,
} from '@taxi/domain/billing/statement';
import { describeCorrection } from '@taxi/domain/billing/correction-text';
import { PRINT_FORMAT } from '@taxi/domain/billing/print-format';
import type { Words } from './words';

export type Cell = string | number | null;

export interface Column<Row> {
  title: string;
  /** A `date` is `YYYY-MM-DD`. */
  type: 'text' | 'date' | 'number' | 'money';
  /** In characters. */
  width: number;
  cell: (row: Row) => Cell;
  total?: Cell;
}

/** What the spreadsheet formats write: a row of titles, the rows, and a row of totals. */
export interface Table<Row> {
  name: string;
  columns: Column<Row>[];
  rows: readonly Row[];
}

export function columnsOf<Row>() {
  return (type: Column<Row>['type'], title: string, width: number, cell: (row: Row) => Cell, total?: Cell) =>
    ({ type, title, width, cell, total }) satisfies Column<Row>;
}

type Sums = Omit<StatementTotals, 'jobs' | 'collectedEur'>;

function sumColumns<Row>(words: Words, totals: Sums, sumsOf: (row: Row) => Sums): Column<Row>[] {
  const titles = {
    netEur: words.net,
    vatEur: words.vat,
    fareEur: words.fare,
    tollsEur: words.tolls,
    totalEur: words.total,
  };
  return (Object.keys(titles) as (keyof Sums)[]).map((key) =>
    columnsOf<Row>()('money', titles[key], 13, (row) => sumsOf(row)[key], totals[key]),
  );
}

export function remarksOf(line: StatementLine, month: string, words: Words): string {
  const { euros } = PRINT_FORMAT[words.language];
  const warnings = line.warnings.map((warning) => words.warnings[warning]);
  return [
    isCarried(line, month) && words.carried,
    describeCorrection(line, words.language),
    line.stops && `${words.via} ${line.stops.join(' → ')}`,
    line.destProvisional && words.provisional,
    line.fixedPriceEur !== null && `${words.fixedPrice}: ${euros(line.fixedPriceEur)}`,
    line.kind === 'ride' && line.collectedEur > 0 && `${words.paidByClient}: ${euros(line.collectedEur)}`,
    line.reason,
    line.disputeReason,
    line.gpsEstimated && words.gpsEstimated,
    ...warnings,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function linesTable({ month, lines, totals }: Statement, words: Words): Table<StatementLine> {
  const column = columnsOf<StatementLine>();
  return {
    name: `${words.title} ${month}`,
    rows: lines,
    columns: [
      column('date', words.date, 12, (line) => line.date, words.total),
      column('text', words.time, 8, (line) => line.time),
      column('text', words.caseRef, 18, (line) => line.caseRef),
      column('text', words.type, 16, (line) => words.kinds[line.kind]),
      column('text', words.provider, 24, (line) => line.providerName),
      column('text', words.customer, 24, (line) => line.customerName),
      column('text', words.client, 24, (line) => line.clientName),
      column('text', words.phone, 17, (line) => line.clientPhone),
      column('text', words.pickup, 38, (line) => line.pickupAddress),
      column('text', words.destination, 38, (line) => line.destAddress),
      column('text', words.driver, 20, (line) => line.driverName),
      column('text', words.plate, 12, (line) => line.vehiclePlate),
      column('number', words.km, 9, (line) => line.distanceKm),
      column('number', words.gpsKm, 11, (line) => line.gpsKm),
      column('number', words.waiting, 15, (line) => line.waitingMin),
      column('money', words.tariffFare, 15, (line) => line.tariffFareEur),
      column('number', words.vatPercent, 9, (line) => line.vatPercent),
      ...sumColumns<StatementLine>(words, totals, (line) => line),
      column('text', words.review, 13, (line) => line.review && words.reviews[line.review]),
      column('text', words.remarks, 36, (line) => remarksOf(line, month, words)),
      column('text', words.jobId, 38, (line) => line.jobId),
      column('money', words.paidByClient, 22, (line) => line.collectedEur, totals.collectedEur),
    ],
  };
}

export function accountsTable({ month, accounts, totals }: Statement, words: Words) {
  type Account = (typeof accounts)[number];
  const column = columnsOf<Account>();
  return {
    name: words.summary,
    rows: accounts,
    columns: [
      column('text', words.month, 10, () => month, words.total),
      column('text', words.provider, 28, (account) => account.providerName),
      column('text', words.providerTaxId, 20, (account) => account.providerTaxId),
      column('text', words.customer, 28, (account) => account.customerName || words.phoneIn),
      column('text', words.customerTaxId, 21, (account) => account.customerTaxId),
      column('text', words.state, 10, (account) => (account.closed ? words.closed : words.open)),
      column('number', words.jobs, 12, (account) => account.totals.jobs, totals.jobs),
      ...sumColumns<Account>(words, totals, (account) => account.totals),
      column('money', words.paidByClient, 22, (account) => account.totals.collectedEur, totals.collectedEur),
    ],
  } satisfies Table<Account>;
}
