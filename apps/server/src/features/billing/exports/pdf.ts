import { PRINT_FORMAT, printDay } from '@taxi/domain/billing/print-format';
import type { Account, Statement, StatementLine, StatementTotals } from '@taxi/domain/billing/statement';
import type { Language } from '@taxi/domain/common/fields';
import type { SheetJob } from '@taxi/domain/route-sheet/template';
import {
  footer,
  fullWidth,
  heightOf,
  letterhead,
  oneLine,
  PAGE,
  type Pdf,
  pdfBytes,
  prepare,
  roomFor,
  rule,
  write,
} from '../../route-sheet';
import { drawSheets, fieldRow, sectionHeading } from '../../route-sheet';
import { groupBy } from '../../../runtime/slices';
import { accountKey } from '../summary';
import { remarksOf } from './tables';
import { WORDS } from './words';

const TEXT_COLUMNS = 3;
const WIDTHS = [50, 76, 160, 35, 50, 45, 45, 50];

type Sums = Omit<StatementTotals, 'jobs'>;

const cellStyle = (index: number, bold: boolean) => ({
  size: 8,
  keepsLines: true,
  bold,
  align: index < TEXT_COLUMNS ? undefined : ('right' as const),
});
const cellWidth = (index: number) => (WIDTHS[index] ?? 0) - (index < TEXT_COLUMNS ? 5 : 0);

const rowHeight = (pdf: Pdf, cells: string[]) =>
  6 +
  Math.max(
    ...cells.slice(0, TEXT_COLUMNS).map((text, i) => heightOf(pdf, text, cellWidth(i), cellStyle(i, false))),
  );

function tableRow(pdf: Pdf, cells: string[], y: number, bold = false): number {
  let x: number = PAGE.left;
  let end = y;
  cells.forEach((text, index) => {
    end = Math.max(
      end,
      write(pdf, text, { x, y: y + 2, width: cellWidth(index) }, cellStyle(index, bold)) + 4,
    );
    x += WIDTHS[index] ?? 0;
  });
  rule(pdf, fullWidth(end), bold ? 'heavy' : 'hairline');
  return end;
}

/** Draws the pages of one statement in one language. */
function pagesOf(pdf: Pdf, { month }: Statement, language: Language) {
  const words = WORDS[language];
  const { euros, amount, number, month: monthName } = PRINT_FORMAT[language];
  const titles = [
    words.date,
    words.caseRef,
    words.route,
    words.km,
    words.net,
    words.vat,
    words.tolls,
    words.total,
  ];
  const sumCells = (sums: Sums) => [sums.netEur, sums.vatEur, sums.tollsEur, sums.totalEur].map(amount);
  const field = (label: string, value: string, span = 1) => ({ label, value: value || '—', span });

  function opening(subtitle: string, parties: Account | null, totals: StatementTotals): number {
    let y = letterhead(pdf, { title: words.title, subtitle, label: words.month, value: monthName(month) });
    footer(pdf, words.notInvoice, month);
    y = sectionHeading(pdf, words.summary, y);
    if (parties) {
      const { providerName, providerTaxId, customerName, customerTaxId } = parties;
      y = fieldRow(
        pdf,
        [field(words.provider, providerName, 4), field(words.providerTaxId, providerTaxId)],
        y,
      );
      const customer = field(words.customer, customerName || words.phoneIn, 4);
      y = fieldRow(pdf, [customer, field(words.customerTaxId, customerTaxId)], y);
    }
    const sums = [
      field(words.jobs, number(totals.jobs)),
      field(words.net, euros(totals.netEur)),
      field(words.vat, euros(totals.vatEur)),
      field(words.tolls, euros(totals.tollsEur)),
      { ...field(words.total, euros(totals.totalEur)), strong: true },
    ];
    y = fieldRow(pdf, sums, y);
    if (totals.collectedEur !== 0)
      y = fieldRow(pdf, [field(words.paidByClient, euros(totals.collectedEur))], y);
    return y + 14;
  }

  /** Repeats the titles on each new page. */
  function nextRow(cells: string[], from: number, bold = false): number {
    const y = roomFor(pdf, from, rowHeight(pdf, cells));
    if (y === from) return tableRow(pdf, cells, y, bold);
    footer(pdf, words.notInvoice, month);
    return tableRow(pdf, cells, tableRow(pdf, titles, y, true), bold);
  }

  function lineCells(line: StatementLine): string[] {
    const isReviewed = line.review !== null && line.review !== 'pending';
    const notes = [
      line.kind !== 'ride' && words.kinds[line.kind],
      isReviewed && line.review && words.reviews[line.review],
      remarksOf(line, month, words),
    ];
    const route = [`${line.pickupAddress} → ${line.destAddress}`, notes.filter(Boolean).join(' · ')];
    return [
      `${printDay(line.date)}\n${line.time}`,
      oneLine(line.caseRef || line.customerName),
      route.map(oneLine).join('\n').trim(),
      line.distanceKm === null ? '' : number(line.distanceKm),
      ...sumCells(line),
    ];
  }

  function* account(parties: Account, lines: StatementLine[]) {
    const state = `${words.state}: ${parties.closed ? words.closed : words.open}`;
    let y = tableRow(pdf, titles, roomFor(pdf, opening(state, parties, parties.totals), 60), true);
    for (const line of lines) {
      const cells = lineCells(line);
      yield* prepare(pdf, cells);
      y = nextRow(cells, y);
      yield;
    }
    nextRow([words.total, '', '', '', ...sumCells(parties.totals)], y, true);
  }

  /** Stands before the accounts when there is not exactly one. */
  function cover({ accounts, totals }: Statement): void {
    let y = opening('', null, totals);
    for (const { providerName, customerName, totals: sums } of accounts) {
      const parties = [
        field(words.provider, providerName, 2),
        field(words.customer, customerName || words.phoneIn, 2),
      ];
      y = fieldRow(pdf, [...parties, field(words.total, euros(sums.totalEur))], y);
    }
  }

  return { account, cover };
}

/** A statement for each provider and company, then the route sheets of `jobs`. */
export function statementPdf(
  statement: Statement,
  jobs: AsyncIterable<SheetJob> | SheetJob[],
  language: Language,
) {
  return pdfBytes({ title: `${WORDS[language].title} ${statement.month}`, language }, async function* (pdf) {
    const pages = pagesOf(pdf, statement, language);
    if (statement.accounts.length !== 1) pages.cover(statement);
    const linesByAccount = groupBy(statement.lines, accountKey);
    for (const account of statement.accounts) {
      yield* pages.account(account, linesByAccount.get(accountKey(account)) ?? []);
    }
    yield* drawSheets(pdf, jobs, language);
  });
}
