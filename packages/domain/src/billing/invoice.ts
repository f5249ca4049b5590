import { z } from 'zod';
import { because, Id, optionalText, text } from '../common/fields';
import { hasAtMostDecimals, toCents } from '../common/money';
import { DAY, msBetween } from '../common/time';
import { sumOf } from './ledger';
import { Month } from './month';
import { type StatementLine, StatementTotals, totalsOf } from './statement';
import { Day } from './tariff';

export const MAX_INVOICE_PDF_BYTES = 2_000_000;
export const MAX_PAYMENTS_PER_INVOICE = 100;

export const InvoiceDetails = z.object({
  number: text(60),
  issuedOn: Day,
  dueOn: Day.optional().describe("Left out, it follows the customer's payment terms, or is 30 days on."),
});

export const NewPayment = z.object({
  paidOn: Day,
  amountEur: z
    .number()
    .min(-1e11)
    .max(1e11)
    .refine((value) => hasAtMostDecimals(value, 2), because('too_many_decimals', 2))
    .refine((value) => value !== 0, because('required'))
    .describe('Negative when money goes back to the customer.'),
  note: optionalText(200).default(''),
});

export const Payment = NewPayment.extend({
  id: Id,
  note: z.string(),
  recordedBy: z.enum(['provider', 'assistance']).describe('Only that side can remove it.'),
});
export type Payment = z.infer<typeof Payment>;

export const VatRow = StatementTotals.omit({ jobs: true }).extend({ vatPercent: z.number() });
export type VatRow = z.infer<typeof VatRow>;

/** The record of an invoice issued elsewhere for one closed statement, whose amounts and names it has. */
export const Invoice = z.object({
  id: Id,
  month: Month,
  providerOrgId: Id,
  claimedBy: Id.nullable().describe('The provider that `providerOrgId` has since been merged into.'),
  providerName: z.string(),
  providerTaxId: z.string(),
  assistanceOrgId: Id.nullable(),
  customerId: Id.nullable(),
  customerName: z.string(),
  customerTaxId: z.string(),
  customerAddress: z.string(),
  number: z.string(),
  issuedOn: Day,
  dueOn: Day,
  hasPdf: z.boolean(),
  rates: z.array(VatRow),
  totalEur: z.number(),
  owedEur: z.number(),
  payments: z.array(Payment),
});
export type Invoice = z.infer<typeof Invoice>;

export function vatRowsOf(lines: readonly StatementLine[]): VatRow[] {
  const rates = [...new Set(lines.map(({ vatPercent }) => vatPercent))].sort((a, b) => a - b);
  return rates.map((vatPercent) => {
    const { jobs: _jobs, ...sums } = totalsOf(lines.filter((line) => line.vatPercent === vatPercent));
    return { vatPercent, ...sums };
  });
}

/** What is left of a statement's rows after those that other invoices cover. */
export function notCoveredBy(covered: readonly VatRow[], rows: readonly VatRow[]): VatRow[] {
  return rows.map(({ vatPercent, ...sums }) => {
    const atRate = covered.filter((row) => row.vatPercent === vatPercent);
    for (const key of Object.keys(sums) as (keyof typeof sums)[])
      sums[key] = sumOf([sums[key], ...atRate.map((row) => -row[key])], Number);
    return { vatPercent, ...sums };
  });
}

/** Payments must stay between nothing and the invoice's total, which may be negative. */
export function paymentsRefusal(totalEur: number, payments: readonly Pick<Payment, 'amountEur'>[]) {
  if (payments.length > MAX_PAYMENTS_PER_INVOICE) return 'limit_reached';
  const [paid, total] = [toCents(sumOf(payments, ({ amountEur }) => amountEur)), toCents(totalEur)];
  return paid < Math.min(0, total) || paid > Math.max(0, total) ? 'overpaid' : null;
}

export const daysOverdue = ({ dueOn, owedEur }: Pick<Invoice, 'dueOn' | 'owedEur'>, today: string): number =>
  owedEur > 0 ? Math.max(0, msBetween(dueOn, today) / DAY) : 0;

/** The most days overdue that each age holds. */
const AGES = { notDueEur: 0, upTo30DaysEur: 30, upTo60DaysEur: 60, olderEur: Infinity };
export const AGE_NAMES = Object.keys(AGES) as (keyof typeof AGES)[];

export const Debt = z.object({
  owedEur: z.number(),
  notDueEur: z.number(),
  upTo30DaysEur: z.number().describe('Overdue by up to 30 days.'),
  upTo60DaysEur: z.number(),
  olderEur: z.number(),
  daysOverdue: z.int().describe('Of the invoice that has waited longest.'),
});
export type Debt = z.infer<typeof Debt>;

export function debtOf(invoices: readonly Invoice[], today: string): Debt {
  const ageOf = (invoice: Invoice) => AGE_NAMES.find((age) => daysOverdue(invoice, today) <= AGES[age]);
  const owedAt = (age: keyof typeof AGES) => sumOf(invoices, (one) => (ageOf(one) === age ? one.owedEur : 0));
  return {
    owedEur: sumOf(invoices, ({ owedEur }) => owedEur),
    notDueEur: owedAt('notDueEur'),
    upTo30DaysEur: owedAt('upTo30DaysEur'),
    upTo60DaysEur: owedAt('upTo60DaysEur'),
    olderEur: owedAt('olderEur'),
    daysOverdue: invoices.reduce((most, invoice) => Math.max(most, daysOverdue(invoice, today)), 0),
  };
}

export const Uninvoiced = z.object({
  id: Id.describe('The company or the saved customer.'),
  name: z.string(),
  month: Month,
  totalEur: z.number(),
});
export type Uninvoiced = z.infer<typeof Uninvoiced>;

export const Balances = z.object({
  totals: Debt,
  balances: z
    .array(Debt.extend({ id: Id, name: z.string(), invoices: z.array(Invoice) }))
    .describe('Each customer or provider with its unpaid invoices, the longest overdue first.'),
  uninvoiced: z
    .array(Uninvoiced)
    .describe(
      "A provider's statements of its last 12 closed months that have no invoice. They are not in `totals`.",
    ),
});
export type Balances = z.infer<typeof Balances>;
