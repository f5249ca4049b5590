import { tripsApi } from '@taxi/domain/api/trips';
import {
  approveDestination,
  dropProposal,
  followClient,
  proposeDestination,
  tapStop,
} from '@taxi/domain/jobs/changes/trip';
import type { Context } from '../../context';
import { requireSensible } from '../../core/jobs/sensible-request';
import { jobChangeRoutes } from './change-route';

/** Stops, a client who has moved, and a change of destination. */
export function registerTripRoutes(context: Context): void {
  const route = jobChangeRoutes(context);

  route.decided(tripsApi.tapStop, (call, job) => tapStop(call, job, call.body));
  route.decided(tripsApi.clientMoved, (call, job) => {
    const change = followClient(call, job, call.body);
    requireSensible(change.after, call.now, job);
    return change;
  });
  route.decided(tripsApi.proposeDestination, (call, job) => {
    const change = proposeDestination(call, job, call.body);
    requireSensible({ ...job, ...call.body }, call.now, job);
    return change;
  });
  route.decided(tripsApi.approveDestination, (call, job) => approveDestination(call, job, call.body.version));
  route.decided(tripsApi.dropProposal, (call, job) => dropProposal(call, job, call.body));
}
