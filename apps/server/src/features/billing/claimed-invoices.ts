import type { Month } from '@taxi/domain/billing/month';
import { sql } from 'kysely';
import type { Executor } from '../../db/database';

/** The ids of the records that have been merged into this provider. */
export const recordsOf = (providerOrgId: string) =>
  sql`array(select record_id from merged_providers where merged_into = ${providerOrgId})`;

/** The invoices of those records, which cover lines that are now on the provider's own statements. */
export const selectClaimedInvoices = (executor: Executor, providerOrgId: string, month: Month) =>
  executor.sql
    .selectFrom('invoices')
    .select(['assistanceOrgId', 'rates', 'totalEur'])
    .where(sql<boolean>`provider_org_id = any (${recordsOf(providerOrgId)})`)
    .where('month', '=', month);
