import type { DriverLine, DriverMonth, DriverMonths } from '@taxi/domain/billing/driver-month';
import type { Invoice, VatRow } from '@taxi/domain/billing/invoice';
import { sumOf } from '@taxi/domain/billing/ledger';
import { columnsOf, type Table } from './tables';
import type { Words } from './words';

function moneyColumns<Row>(rows: readonly Row[]) {
  return (title: string, euros: (row: Row) => number | null) =>
    columnsOf<Row>()(
      'money',
      title,
      14,
      euros,
      sumOf(rows, (row) => euros(row) ?? 0),
    );
}

/** What is still owed stands on an invoice's first row only, so that the column adds up. */
export function invoicesTable(invoices: Invoice[], words: Words) {
  type Row = VatRow & { invoice: Invoice; isFirst: boolean };
  const rows = invoices.flatMap((invoice) =>
    invoice.rates.map((rate, index) => ({ ...rate, invoice, isFirst: index === 0 })),
  );
  const [column, money] = [columnsOf<Row>(), moneyColumns<Row>(rows)];
  return {
    name: words.invoices,
    rows,
    columns: [
      column('date', words.date, 12, ({ invoice }) => invoice.issuedOn, words.total),
      column('text', words.invoiceNumber, 16, ({ invoice }) => invoice.number),
      column('text', words.month, 10, ({ invoice }) => invoice.month),
      column('text', words.provider, 28, ({ invoice }) => invoice.providerName),
      column('text', words.providerTaxId, 20, ({ invoice }) => invoice.providerTaxId),
      column('text', words.customer, 28, ({ invoice }) => invoice.customerName),
      column('text', words.customerTaxId, 21, ({ invoice }) => invoice.customerTaxId),
      column('text', words.address, 38, ({ invoice }) => invoice.customerAddress),
      money(words.net, (row) => row.netEur),
      column('number', words.vatPercent, 9, (row) => row.vatPercent),
      money(words.vat, (row) => row.vatEur),
      money(words.tolls, (row) => row.tollsEur),
      money(words.total, (row) => row.totalEur),
      column('date', words.dueOn, 13, ({ invoice }) => invoice.dueOn),
      money(words.owed, ({ invoice, isFirst }) => (isFirst ? invoice.owedEur : null)),
      column('date', words.lastPayment, 14, ({ invoice }) => invoice.payments.at(-1)?.paidOn ?? null),
    ],
  } satisfies Table<Row>;
}

export function driversTable({ month, drivers }: DriverMonths, words: Words): Table<DriverMonth> {
  const [column, money] = [columnsOf<DriverMonth>(), moneyColumns(drivers)];
  return {
    name: `${words.drivers} ${month}`,
    rows: drivers,
    columns: [
      column('text', words.driver, 24, (driver) => driver.name, words.total),
      column(
        'number',
        words.rides,
        9,
        (driver) => driver.rides,
        sumOf(drivers, (driver) => driver.rides),
      ),
      column('number', words.km, 10, (driver) => driver.distanceKm),
      money(words.takings, (driver) => driver.takingsEur),
      money(words.tolls, (driver) => driver.tollsEur),
      column('number', '%', 7, (driver) => driver.sharePercent),
      money(words.share, (driver) => driver.shareEur),
      money(words.collected, (driver) => driver.collectedEur),
      money(words.balance, (driver) => driver.balanceEur),
    ],
  };
}

export function driverLinesTable({ drivers }: DriverMonths, words: Words) {
  type Row = { name: string; line: DriverLine };
  const rows = drivers.flatMap(({ name, lines }) => lines.map((line) => ({ name, line })));
  const [column, money] = [columnsOf<Row>(), moneyColumns(rows)];
  return {
    name: words.rides,
    rows,
    columns: [
      column('text', words.driver, 24, ({ name }) => name, words.total),
      column('date', words.date, 12, ({ line }) => line.date),
      column('text', words.time, 8, ({ line }) => line.time),
      column('text', words.caseRef, 18, ({ line }) => line.caseRef),
      column('text', words.type, 16, ({ line }) => words.kinds[line.kind]),
      column('text', words.pickup, 38, ({ line }) => line.pickupAddress),
      column('text', words.destination, 38, ({ line }) => line.destAddress),
      column('number', words.km, 9, ({ line }) => line.distanceKm),
      money(words.takings, ({ line }) => line.takingsEur),
      money(words.tolls, ({ line }) => line.tollsEur),
      money(words.collected, ({ line }) => line.collectedEur),
    ],
  } satisfies Table<Row>;
}
