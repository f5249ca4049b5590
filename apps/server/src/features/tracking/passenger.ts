import { trackingApi } from '@taxi/domain/api/tracking';
import { numberToDial } from '@taxi/domain/common/phone';
import { enforce } from '@taxi/domain/common/refusals';
import { MINUTE } from '@taxi/domain/common/time';
import { suggestPickup } from '@taxi/domain/jobs/changes/edit';
import { isBeforeArrival, isRide } from '@taxi/domain/jobs/status';
import { passengerView } from '@taxi/domain/tracking/passenger-view';
import type { Context } from '../../context';
import { spend } from '../../runtime/limits';
import { rideTrace } from '../../core/positions';
import { forecast } from '../../core/roads/forecast';
import { trackedJob } from './links';

/** Each one rings two offices. */
const POSITIONS_PER_JOB = { name: 'passenger positions', max: 5, perMs: 10 * MINUTE };

/** What whoever holds a link may see and do. */
export function registerPassenger({ api, db, jobs, organisations, roads }: Context): void {
  const phoneOf = async (orgId: string | null) => (orgId && (await organisations.get(orgId))?.phone) ?? '';

  api.handle(trackingApi.view, async ({ params, now }) => {
    const job = await trackedJob(db, params.token, now);
    const [[fix = null], [driver]] = isRide(job.status)
      ? await Promise.all([
          rideTrace(db, job, 1),
          db.prepared<{ phone: string }>('select phone from members where id = $1', [job.driverId]),
        ])
      : [[], []];
    const phones = {
      provider: await phoneOf(job.providerOrgId),
      company: await phoneOf(job.assistanceOrgId),
      driver: driver?.phone ?? '',
    };

    const view = passengerView(job, fix, phones, now, await forecast(roads, job, fix, now));
    return view.phone ? { ...view, dial: numberToDial(view.phone) } : view;
  });

  api.write(trackingApi.sendPosition, async ({ tx, params, body, now }) => {
    const job = await trackedJob(tx, params.token, now);
    enforce(isBeforeArrival(job.status) ? null : 'pickup_locked');
    await spend(tx, POSITIONS_PER_JOB, job.id, now);
    await jobs.commitIn(tx, [suggestPickup(now, job, body)]);
  });
}
