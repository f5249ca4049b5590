import { payerOf } from '@taxi/domain/billing/charge';
import { type Balances, debtOf, type Invoice, type Payment } from '@taxi/domain/billing/invoice';
import { sumOf } from '@taxi/domain/billing/ledger';
import { sideOf } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { sql } from 'kysely';
import type { Executor } from '../../db/database';
import { groupBy } from '../../runtime/slices';
import { recordsOf } from './claimed-invoices';
import { selectCustomers } from './customers';
import { columns, loadFirms } from './ledger-queries';
import { readUninvoiced } from './uninvoiced';

const PAYMENTS = sql.raw<Payment[]>(`(
  select coalesce(json_agg(payment order by "paidOn", id), '[]') from (
    select ${columns('payments', ['id', 'paidOn', 'amountEur', 'note', 'recordedBy'])} from payments where invoice_id = invoices.id
  ) as payment
)`);

const CLAIMED_BY = sql<
  string | null
>`(select merged_into from merged_providers where record_id = provider_org_id)`;

const isVisibleTo = (actor: Actor) =>
  sideOf(actor) === 'assistance'
    ? sql<boolean>`assistance_org_id = ${actor.orgId}`
    : sql<boolean>`provider_org_id = any (${recordsOf(actor.orgId)} || ${actor.orgId}::uuid)`;

/** The invoices that this side may see, for `invoiceOf`. */
export const selectInvoices = (executor: Executor, actor: Actor) =>
  executor.sql
    .selectFrom('invoices')
    .select(['id', 'month', 'providerOrgId', 'assistanceOrgId', 'customerId', 'number', 'issuedOn', 'dueOn'])
    .select(['parties', 'rates', 'totalEur', PAYMENTS.as('payments'), CLAIMED_BY.as('claimedBy')])
    .select(sql<boolean>`exists (select from invoice_files where invoice_id = invoices.id)`.as('hasPdf'))
    .where(isVisibleTo(actor));

type Row = Awaited<ReturnType<ReturnType<typeof selectInvoices>['executeTakeFirstOrThrow']>>;

export function invoiceOf({ parties, ...row }: Row): Invoice {
  const owedEur = sumOf([row.totalEur, ...row.payments.map(({ amountEur }) => -amountEur)], Number);
  return { ...row, ...parties, owedEur };
}

export async function findInvoice(
  executor: Executor,
  actor: Actor,
  id: string,
): Promise<Invoice | undefined> {
  const row = await selectInvoices(executor, actor).where('id', '=', id).executeTakeFirst();
  return row && invoiceOf(row);
}

export async function readBalances(executor: Executor, actor: Actor, today: string): Promise<Balances> {
  const rows = await selectInvoices(executor, actor)
    .where(
      'totalEur',
      '<>',
      sql<number>`(select coalesce(sum(amount_eur), 0) from payments where invoice_id = invoices.id)`,
    )
    .orderBy('dueOn')
    .execute();
  const unpaid = rows.map(invoiceOf);
  const merged = await selectCustomers(executor, actor.orgId)
    .where('assistanceOrgId', 'is not', null)
    .execute();
  const companyOf = new Map<string | null, string | null>(merged.map((one) => [one.id, one.assistanceOrgId]));
  const groups = groupBy(unpaid, (invoice) =>
    sideOf(actor) === 'assistance'
      ? (invoice.claimedBy ?? invoice.providerOrgId)
      : (companyOf.get(invoice.customerId) ?? payerOf(invoice) ?? ''),
  );
  const balances = (await loadFirms(executor, [...groups.keys()])).map(({ id, name }) => {
    const invoices = groups.get(id) ?? [];
    return { id, name, ...debtOf(invoices, today), invoices };
  });
  balances.sort((a, b) => b.daysOverdue - a.daysOverdue || b.owedEur - a.owedEur || a.id.localeCompare(b.id));
  return { totals: debtOf(unpaid, today), balances, uninvoiced: await readUninvoiced(executor, actor.orgId) };
}
