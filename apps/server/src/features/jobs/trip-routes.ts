import { tripsApi } from '@taxi/domain/api/trips';
import { expectedPriceEur } from '@taxi/domain/billing/expected-split';
import { jobIfApproved } from '@taxi/domain/billing/rerouted';
import { permit } from '@taxi/domain/jobs/changes/change';
import {
  approveDestination,
  dropProposal,
  followClient,
  proposeDestination,
  tapStop,
} from '@taxi/domain/jobs/changes/trip';
import { destinationOf, type Job, pickupOf, placesOf } from '@taxi/domain/jobs/model';
import { destinationFields, isRerouted } from '@taxi/domain/jobs/stops';
import type { Context } from '../../context';
import { visibleTo } from '../../core/jobs/queries';
import { requireSensible } from '../../core/jobs/sensible-request';
import { PATIENCE_MS } from '../../core/roads';
import { jobChangeRoutes } from './change-route';

/** A proposal shows what approving it would cost, whatever changes while it waits. */
function keepProposalQuoted({ jobs, roads }: Context): void {
  async function routed(job: Job) {
    const ends = job.baseLegs && {
      base: job.baseLegs.base,
      pickup: pickupOf(job),
      destination: destinationOf(job),
    };
    const [quote, baseLegs] = await Promise.all([
      roads.trip(placesOf(job), PATIENCE_MS.write),
      ends && roads.baseLegs(job.tariff, ends, PATIENCE_MS.write),
    ]);
    return { quote, baseLegs };
  }

  jobs.addAmendment(({ before, after, patch }) => {
    const proposal = after.proposedDest;
    if (!before || !proposal || !patch) return undefined;
    const isNewTrip = !!patch.proposedDest || isRerouted(before, after);
    return Promise.resolve(isNewTrip ? routed({ ...after, ...destinationFields(proposal) }) : {}).then(
      (route) => {
        const renewed = { ...proposal, ...route };
        return { proposedDest: { ...renewed, fareEur: expectedPriceEur(jobIfApproved(after, renewed)) } };
      },
    );
  });
}

/** Stops, a client who has moved, and a change of destination. */
export function registerTripRoutes(context: Context): void {
  const { jobs, roads } = context;
  const route = jobChangeRoutes(context);
  keepProposalQuoted(context);

  route.decided(tripsApi.tapStop, (call, job) => tapStop(call, job, call.body));
  route.decided(tripsApi.clientMoved, (call, job) => {
    const change = followClient(call, job, call.body);
    requireSensible(change.after, call.now, job);
    return change;
  });
  route.custom(tripsApi.proposeDestination, async (call, receipt) => {
    const { actor, params, body, now } = call;
    const known = visibleTo(actor, await jobs.load(params.id));
    permit(call, known, 'proposeDestination', body.version);
    requireSensible({ ...known, ...body }, now, known);
    // A price is about to be agreed, so its route gets more time than a write would give it.
    await roads.trip(placesOf({ ...known, ...body }), PATIENCE_MS.screen);
    return jobs.change(params.id, (job) => proposeDestination(call, job, body), receipt);
  });
  route.decided(tripsApi.approveDestination, (call, job) => approveDestination(call, job, call.body.version));
  route.decided(tripsApi.dropProposal, (call, job) => dropProposal(call, job, call.body));
}
