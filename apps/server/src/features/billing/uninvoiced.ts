import type { Uninvoiced } from '@taxi/domain/billing/invoice';
import { sumOf } from '@taxi/domain/billing/ledger';
import { addMonths, type Month } from '@taxi/domain/billing/month';
import { sql } from 'kysely';
import type { Executor } from '../../db/database';
import { groupBy } from '../../runtime/slices';
import { loadClosings } from './candidates';
import { selectClaimedInvoices } from './claimed-invoices';
import { indexRanges } from './index-ranges';
import { loadFirms } from './ledger-queries';

const MONTHS_BACK = 12;

async function uninvoicedIn(executor: Executor, providerOrgId: string, month: Month): Promise<Uninvoiced[]> {
  type Part = Pick<Uninvoiced, 'id' | 'totalEur'>;
  const where = sql`provider_org_id = ${providerOrgId} and month = ${month}`;
  const payer = sql`coalesce(assistance_org_id, customer_id)`;
  const parts: Part[] = [];
  for await (const entries of indexRanges(executor, {
    table: 'statement_entries',
    where,
    column: 'job_id',
  })) {
    const { rows } = await sql<Part>`select ${payer} as id, sum(fare_eur + tolls_eur) as "totalEur"
      from ${entries} where ${payer} is not null and ${payer} not in (select ${payer} from invoices where ${where})
      group by 1`.execute(executor.sql);
    parts.push(...rows);
  }
  const partsOf = groupBy(parts, ({ id }) => id);
  for (const { assistanceOrgId: id, totalEur } of await selectClaimedInvoices(
    executor,
    providerOrgId,
    month,
  ).execute())
    if (id) partsOf.get(id)?.push({ id, totalEur: -totalEur });
  return (await loadFirms(executor, [...partsOf.keys()]))
    .map(({ id, name }) => ({
      id,
      name,
      month,
      totalEur: sumOf(partsOf.get(id) ?? [], (part) => part.totalEur),
    }))
    .filter(({ totalEur }) => totalEur !== 0)
    .sort((a, b) => b.totalEur - a.totalEur);
}

/** A provider's closed statements that have no invoice, the newest first. Closing stored all their entries. */
export async function readUninvoiced(executor: Executor, providerOrgId: string): Promise<Uninvoiced[]> {
  const [closing] = await loadClosings(executor, { providerOrgId });
  if (!closing) return [];
  const statements: Uninvoiced[] = [];
  for (let back = 0; back < MONTHS_BACK; back += 1)
    statements.push(
      ...(await uninvoicedIn(executor, providerOrgId, addMonths(closing.closedThrough, -back))),
    );
  return statements;
}
