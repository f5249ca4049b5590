import { tripsApi } from '@taxi/domain/api/trips';
import { permit } from '@taxi/domain/jobs/changes/change';
import {
  approveDestination,
  dropProposal,
  followClient,
  proposeDestination,
  tapStop,
} from '@taxi/domain/jobs/changes/trip';
import { placesOf } from '@taxi/domain/jobs/model';
import { destinationFields, isRerouted } from '@taxi/domain/jobs/stops';
import type { Context } from '../../context';
import { visibleTo } from '../../core/jobs/queries';
import { requireSensible } from '../../core/jobs/sensible-request';
import { PATIENCE_MS } from '../../core/roads';
import { jobChangeRoutes } from './change-route';

function keepProposalQuoted({ jobs, roads }: Context): void {
  jobs.addAmendment(({ before, after, patch }) => {
    const proposal = after.proposedDest;
    if (!before || !proposal || !(patch?.proposedDest || isRerouted(before, after))) return undefined;
    return roads
      .trip(placesOf({ ...after, ...destinationFields(proposal) }), PATIENCE_MS.write)
      .then((quote) => ({ proposedDest: { ...proposal, quote } }));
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
