import { claimsApi } from '@taxi/domain/api/claims';
import { found, Refusal } from '@taxi/domain/common/refusals';
import { addMs, HOUR } from '@taxi/domain/common/time';
import { LINK_OUTLIVES_JOB_MS } from '@taxi/domain/job-links/reach';
import type { Context } from '../../context';
import { lockOrganisation, ORGANISATION_FIELDS } from '../../core/organisations';
import type { Transaction } from '../../db/database';
import type { Call } from '../../http/api';
import { type Limit, networkOf, spend } from '../../runtime/limits';
import { hashSecret, newCode } from '../../runtime/secrets';
import { driverNamed } from '../jobs';
import { addMember } from '../orgs';
import { recordsOfCode, requireClaimant } from './codes';
import { defineRelease } from './ended-jobs';
import { defineHistoryMove } from './history';
import { mergeListing } from './listing';
import type { Unclaimed } from './records';

const TRIES: Limit = { name: 'claim tries', max: 30, perMs: HOUR };
const TRIES_PER_NETWORK: Limit = { name: 'claim tries from a network', max: 300, perMs: HOUR };
const COUNT_JOBS = `select count(*)::int as jobs from jobs join completions on job_id = jobs.id where provider_org_id = $1`;
// A link acts only for a driver with no account, so one whose link may still have taps to send stays as they are.
const BECOME_DRIVER = `update members set user_id = $2, active = false, on_duty = false where id = $1 and not exists (
    select from jobs where driver_id = $1 and status <> 'completed' and (closed_at is null or closed_at > $3)
  )`;

type Claim = Call<typeof claimsApi.claim> & { tx: Transaction };

export function registerClaiming(context: Context): void {
  const { api, db, bus, config, tasks, organisations } = context;
  const moveHistory = defineHistoryMove(context);
  const release = defineRelease(context);

  async function countTry({ caller, request, now }: Pick<Claim, 'caller' | 'request' | 'now'>) {
    requireClaimant(caller);
    await spend(db, TRIES, caller.userId, now);
    if (config.rateLimit > 0) await spend(db, TRIES_PER_NETWORK, networkOf(request.ip), now);
  }

  /** The record itself becomes the newcomer's organisation, so nothing has to move. */
  async function adopt({ tx, caller: { userId }, body, now }: Claim, record: Unclaimed): Promise<string> {
    const { name = record.name, taxId = record.taxId, displayName, drives } = body;
    await tx.sql
      .updateTable('organisations')
      .set({ name, taxId, listedBy: null, linkCode: newCode() })
      .where('id', '=', record.id)
      .execute();
    await organisations.invalidate(tx, record.id);
    const namesake = drives && displayName && (await driverNamed(tx, record.id, displayName));
    if (namesake) await tx.prepared(BECOME_DRIVER, [namesake.id, userId, addMs(now, -LINK_OUTLIVES_JOB_MS)]);
    // These were raised when nobody was there to deal with them.
    await tx.prepared('update alerts set is_open = false where org_id = $1 and is_open', [record.id]);
    await addMember(context, tx, {
      userId,
      orgId: record.id,
      role: 'dispatcher',
      isAdmin: true,
      displayName,
      drives,
    });
    return record.id;
  }

  api.handle(claimsApi.preview, async (call) => {
    await countTry(call);
    const records = await recordsOfCode(db, call.body.code, call.now);
    return Promise.all(
      records.map(async ({ id, name, taxId, companyName }) => {
        const [count] = await db.prepared<{ jobs: number }>(COUNT_JOBS, [id]);
        return { providerOrgId: id, name, taxId, companyName, jobs: count?.jobs ?? 0 };
      }),
    );
  });

  api.write(
    claimsApi.claim,
    async (call) => {
      const { tx, actor, body, now } = call;
      const wanted = new Set(body.providerOrgIds);
      const chosen = async () => (await recordsOfCode(tx, body.code, now)).filter(({ id }) => wanted.has(id));
      // Of two people who claim at once, the second finds the record gone.
      for (const { id } of await chosen()) await lockOrganisation(tx, id);
      const records = await chosen();
      if (!records[0] || records.length < wanted.size) throw new Refusal('invalid_claim');
      await tx.sql.deleteFrom('claimCodes').where('codeHash', '=', hashSecret(body.code)).execute();

      const to = actor?.orgId ?? (await adopt(call, records[0]));
      for (const { id: from, companyId } of records) {
        tx.afterCommit(() => bus.publish('changed', { topic: 'links', orgIds: [companyId, to] }));
        if (from === to) {
          await tasks.enqueue(tx, release({ companyId, providerId: to }));
          continue;
        }
        await mergeListing(tx, { companyId, from, to }, now);
        await tasks.enqueue(tx, moveHistory({ companyId, from, to }));
      }
      return found(
        await tx.sql
          .selectFrom('organisations')
          .select(ORGANISATION_FIELDS)
          .where('id', '=', to)
          .executeTakeFirst(),
      );
    },
    { before: countTry },
  );
}
