import { payerOf } from '@taxi/domain/billing/charge';
import { PHONE_IN } from '@taxi/domain/billing/statement';
import type { Job } from '@taxi/domain/jobs/model';
import { type Side, sideOf } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { sql } from 'kysely';
import type { Executor } from '../../db/database';

/** Whose jobs are read. At least one of `providerOrgId` and `payerIds` is set. */
export interface Scope {
  providerOrgId?: string;
  /** Companies and saved customers, or null for the phone-in jobs that have neither. */
  payerIds?: [string, ...string[]] | null;
  driverId?: string;
  /** Who reads them: the provider, unless set. */
  side?: Side;
  /** Told how many jobs are about to be read, and may refuse. */
  admit?: (jobs: number) => void;
}

const SAME_PAYER = `select id, assistance_org_id as company from customers
  where provider_org_id = $1
    and assistance_org_id in ($2, (select assistance_org_id from customers where id = $2))`;

/** The caller's own jobs, and with a `counterpart` only those. A customer and the company that it became are one. */
export async function scopeOf(
  executor: Executor,
  actor: Pick<Actor, 'orgId' | 'role'>,
  counterpart?: string,
): Promise<Scope> {
  const { orgId } = actor;
  if (sideOf(actor) === 'assistance') {
    // A company is no provider, so it finds nothing under its own id.
    return {
      side: 'assistance',
      payerIds: [orgId],
      providerOrgId: counterpart === PHONE_IN ? orgId : counterpart,
    };
  }
  if (counterpart === undefined) return { providerOrgId: orgId };
  if (counterpart === PHONE_IN) return { providerOrgId: orgId, payerIds: null };
  const merged = await executor.prepared<{ id: string; company: string }>(SAME_PAYER, [orgId, counterpart]);
  return {
    providerOrgId: orgId,
    payerIds: [counterpart, ...merged.flatMap(({ id, company }) => [id, company])],
  };
}

/** The part of the condition that an index serves, on a table with both parties' ids. */
export const ofOwner = ({ providerOrgId, payerIds }: Scope) =>
  providerOrgId ? sql`provider_org_id = ${providerOrgId}` : sql`assistance_org_id = ${payerIds?.[0]}`;

/** The rest of it. */
export function ofPayer({ payerIds }: Scope) {
  if (payerIds === undefined) return sql`true`;
  return sql`coalesce(assistance_org_id, customer_id) ${payerIds ? sql`= any(${payerIds})` : sql`is null`}`;
}

export const ofDriver = ({ driverId }: Scope) => (driverId ? sql`driver_id = ${driverId}` : sql`true`);

export function isInScope(
  { payerIds, driverId }: Scope,
  job: Pick<Job, 'assistanceOrgId' | 'customerId' | 'driverId'>,
): boolean {
  const payerId = payerOf(job);
  const isPayer =
    payerIds === undefined || (payerId === null ? !payerIds : payerIds?.includes(payerId) === true);
  return isPayer && (driverId === undefined || job.driverId === driverId);
}
