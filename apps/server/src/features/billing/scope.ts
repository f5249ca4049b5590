import { PHONE_IN } from '@taxi/domain/billing/statement';
import { partyFields } from '@taxi/domain/jobs/visibility';
import type { Actor } from '@taxi/domain/orgs/access';
import { sql } from 'kysely';

/** Whose jobs are read: the caller's own, and if `counterpart` is set, only those with that organisation. */
export interface Scope {
  actor: Pick<Actor, 'orgId' | 'role'>;
  counterpart?: string;
  /** Told how many jobs are about to be read, and may refuse. */
  admit?: (jobs: number) => void;
}

/** The condition on a table that has both parties' ids. */
export function inScope(table: string, { actor, counterpart }: Scope) {
  const { own, other } = partyFields(actor);
  const isOwn = sql<boolean>`${sql.id(table, own)} = ${actor.orgId}`;
  if (counterpart === undefined) return isOwn;
  const matches = counterpart === PHONE_IN ? sql`is null` : sql`= ${counterpart}`;
  return sql<boolean>`${isOwn} and ${sql.id(table, other)} ${matches}`;
}
