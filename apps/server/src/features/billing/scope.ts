import { PHONE_IN } from '@taxi/domain/billing/statement';
import { sideOf } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { sql } from 'kysely';

/** Whose jobs are read: the caller's own, and if `counterpart` is set, only those with that organisation. */
export interface Scope {
  actor: Pick<Actor, 'orgId' | 'role'>;
  counterpart?: string;
  /** Told how many jobs are about to be read, and may refuse. */
  admit?: (jobs: number) => void;
}

export const partyColumns = (actor: Scope['actor']) =>
  sideOf(actor) === 'provider'
    ? { own: 'provider_org_id', other: 'assistance_org_id' }
    : { own: 'assistance_org_id', other: 'provider_org_id' };

/** The condition on a table that has both parties' ids. */
export function inScope(table: string, { actor, counterpart }: Scope) {
  const { own, other } = partyColumns(actor);
  const isOwn = sql<boolean>`${sql.id(table, own)} = ${actor.orgId}`;
  if (counterpart === undefined) return isOwn;
  const matches = counterpart === PHONE_IN ? sql`is null` : sql`= ${counterpart}`;
  return sql<boolean>`${isOwn} and ${sql.id(table, other)} ${matches}`;
}
