import { fieldError } from '../../common/field-errors';
import { badFields, enforce, found } from '../../common/refusals';
import { later } from '../../common/time';
import { estimateTrip } from '../../roads/trip';
import { mayDo } from '../actions';
import type { ClientMove, DestinationProposal, ProposalRefusal, StopTap } from '../inputs';
import { destinationOf, type JobRecord, placesOf } from '../model';
import { destinationFields, isSameSpot, isStopToTap } from '../stops';
import { type Act, changed, differences, driverTap, eventOf, type JobChange, noted, permit } from './change';

/** Marks the next stop as reached, or takes the last one back. Completing a ride never waits for these. */
export function tapStop(act: Act, job: JobRecord, input: StopTap): JobChange {
  permit(act, job, 'reachStop', input.version);
  enforce(isStopToTap(job, input) ? null : 'illegal_transition');

  const times = job.stopTimes ?? [];
  const tap = driverTap(act, { ...job, statusAt: times.at(-1) ?? job.statusAt }, input);
  const event = eventOf(act, input.undo ? 'stop_undone' : 'stop_reached', {
    ...tap,
    toValue: String(input.index + 1),
  });
  return changed(act, job, { stopTimes: input.undo ? times.slice(0, -1) : [...times, event.at] }, event);
}

/** The job stays on site, so the arrival and the waiting still count, and a boarding tapped offline still applies. */
export function followClient(act: Act, job: JobRecord, { version, ...place }: ClientMove): JobChange {
  permit(act, job, 'clientMoved', version);
  const pickup = { ...place, pickupPrecision: place.pickupPrecision ?? null };
  const changes = differences(job, pickup);
  if (changes.length === 0) return noted(job);
  const event = eventOf(act, 'client_moved', { at: later(act.now, job.statusAt), details: { changes } });
  return changed(act, job, { ...pickup, pickupMovedAt: event.at, noShowAt: null }, event);
}

export function proposeDestination(act: Act, job: JobRecord, input: DestinationProposal): JobChange {
  permit(act, job, 'proposeDestination', input.version);
  const proposal = {
    address: input.destAddress,
    lat: input.destLat,
    lng: input.destLng,
    precision: input.destPrecision ?? null,
    reason: input.reason || null,
    by: act.actor.displayName,
    at: act.now,
  };
  if (!job.destProvisional && isSameSpot(proposal, destinationOf(job)))
    throw badFields(fieldError('destAddress', 'same_destination'));

  // The server puts the way by road in the estimate's place, and prices it.
  const quote = estimateTrip(placesOf({ ...job, ...destinationFields(proposal) }));
  const event = eventOf(act, 'destination_proposed', {
    reason: proposal.reason,
    details: { changes: [{ field: 'destAddress', from: job.destAddress, to: proposal.address }] },
  });
  return changed(act, job, { proposedDest: { ...proposal, quote, baseLegs: null, fareEur: null } }, event);
}

export function approveDestination(act: Act, job: JobRecord, version: number): JobChange {
  permit(act, job, 'approveDestination', version);
  const proposal = found(job.proposedDest);
  const { destProvisional, ...place } = destinationFields(proposal);
  const event = eventOf(act, 'destination_approved', { details: { changes: differences(job, place) } });
  return changed(act, job, { ...place, destProvisional, quote: proposal.quote, proposedDest: null }, event);
}

/** Whoever could approve a proposal declines it. Anyone else takes it back. */
export function dropProposal(act: Act, job: JobRecord, { reason, version }: ProposalRefusal): JobChange {
  permit(act, job, 'dropProposal', version);
  const type = mayDo(act.actor, job, 'approveDestination', act.now)
    ? 'destination_declined'
    : 'destination_withdrawn';
  return changed(act, job, { proposedDest: null }, eventOf(act, type, { reason: reason || null }));
}
