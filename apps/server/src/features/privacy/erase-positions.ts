import { addMs, type Instant, MINUTE } from '@taxi/domain/common/time';
import { partyFields } from '@taxi/domain/jobs/visibility';
import type { Member } from '@taxi/domain/orgs/model';
import type { Context } from '../../context';
import { snakeCase } from '../../db/columns';
import type { Database, Transaction } from '../../db/database';

type Leaver = Pick<Member, 'id' | 'orgId' | 'role'>;

const PINGS_PER_STATEMENT = 2000;
const JOBS_PER_STATEMENT = 200;

const DELETE_PINGS = `with deleted as (
    delete from location_pings where ctid = any(array(
      select ctid from location_pings where member_id = $1 limit ${PINGS_PER_STATEMENT}
    )) returning 1
  ) select from deleted limit 1`;

/** Clears the member's places from one page of their organisation's jobs, and names the last of those. */
const clearPlaces = (ownColumn: string) => `with page as (
    select created_at, id from jobs where ${ownColumn} = $2 and (created_at, id) > ($3, $4)
    order by created_at, id limit ${JOBS_PER_STATEMENT}
  ), cleared as (
    update job_events set lat = null, lng = null
    where job_id = any(array(select id from page)) and actor_id = $1 and lat + lng is not null
  ) select created_at as "createdAt", id from page order by created_at desc, id desc limit 1`;

/** In short statements, so that others' writes get turns in between. */
async function erasePositions(db: Database, member: Leaver): Promise<undefined> {
  while ((await db.prepared(DELETE_PINGS, [member.id])).length > 0);

  const statement = clearPlaces(snakeCase(partyFields(member).own));
  let last: { createdAt: Instant; id: string } | undefined = { createdAt: '-infinity', id: member.id };
  while (last) {
    const values: unknown[] = [member.id, member.orgId, last.createdAt, last.id];
    [last] = await db.prepared<{ createdAt: Instant; id: string }>(statement, values);
  }
}

/** Erases a member's positions once `tx` has committed. A task does it again, in case the server stops first. */
export function createPositionErasure({ db, tasks, clock }: Context) {
  const again = tasks.define<Leaver>('erase positions', (member) => erasePositions(db, member));
  return async (tx: Transaction, { id, orgId, role }: Leaver) => {
    await tasks.enqueue(tx, again({ id, orgId, role }, { runAt: addMs(clock.now(), 10 * MINUTE) }));
    tx.afterCommit(() => erasePositions(db, { id, orgId, role }));
  };
}
