import { deskApi } from '@taxi/domain/api/desk';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields, enforce } from '@taxi/domain/common/refusals';
import { noted } from '@taxi/domain/jobs/changes/change';
import { changeOwner, type Owner } from '@taxi/domain/jobs/changes/owner';
import type { JobRecord } from '@taxi/domain/jobs/model';
import type { Context } from '../../context';
import { bulkWrite } from '../../db/bulk-write';
import type { Executor } from '../../db/database';
import { inSlices } from '../../runtime/slices';
import { jobChangeRoutes } from '../jobs';
import { changeMember } from '../orgs';

const JOBS_PER_COMMIT = 25;

const notAColleague = () => badFields(fieldError('ownerId', 'invalid'));

async function findOwner({ sql }: Executor, orgId: string, id: string): Promise<Owner> {
  const owner = await sql
    .selectFrom('members')
    .select(['id', 'displayName'])
    .where((row) => row.and({ id, orgId, active: true }))
    .executeTakeFirst();
  if (!owner) throw notAColleague();
  return owner;
}

export function registerOwners(context: Context): void {
  const { alerts, api, db, jobs } = context;

  jobChangeRoutes(context).transacted(deskApi.changeOwner, async (call, job, tx) => {
    const { actor, body } = call;
    const change = changeOwner(call, job, await findOwner(tx, actor.orgId, body.ownerId), body.version);
    if (change.patch && body.ownerId !== actor.id) await alerts.raiseIn(tx, 'handed_over', [change.after]);
    return change;
  });

  api.handle(deskApi.handOver, ({ actor, body, now, request }) =>
    context.idempotently<{ handedOver: number }, { handedOver: number }>(request, actor.id, {
      replay: (outcome) => outcome,
      async run(receipt) {
        enforce(actor.role === 'operator' ? null : 'forbidden');
        if (body.ownerId === actor.id) throw notAColleague();
        const owner = await findOwner(db, actor.orgId, body.ownerId);
        const owned = await db.prepared<{ id: string }>(
          `select id from jobs where assistance_org_id = $1 and (stage <> 'done' or needs_taxi) and owner_id = $2
          order by scheduled_at`,
          [actor.orgId, actor.id],
        );
        // One that a colleague has taken meanwhile stays theirs.
        const give = (job: JobRecord) =>
          job.ownerId === actor.id ? changeOwner({ actor, now }, job, owner) : noted(job);
        for await (const slice of inSlices(owned, JOBS_PER_COMMIT))
          await Promise.all(slice.map(({ id }) => jobs.change(id, give)));

        const outcome = { handedOver: owned.length };
        // One alert tells of them all, and leads to the one that is due first.
        const first = owned[0] && (await jobs.load(owned[0].id));
        await db.transaction(async (tx) => {
          if (first?.ownerId === owner.id) await alerts.raiseIn(tx, 'shift_handed_over', [first]);
          await changeMember(context, tx, actor, { away: true });
          if (receipt) await bulkWrite(tx, [receipt(outcome)]);
        });
        return outcome;
      },
    }),
  );
}
