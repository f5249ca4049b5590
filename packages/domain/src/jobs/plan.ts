import { MINUTE } from '../common/time';
import { tripOf } from '../roads/quote';
import { estimateTrip } from '../roads/trip';
import { destinationOf, type Job, pickupOf } from './model';
import { isFinal } from './status';

/** Getting in takes about this long, and so does each stop. */
const HALT_MIN = 5;

/** The time that a job is expected to keep its driver, in milliseconds since the epoch. */
export interface Slot {
  job: Job;
  start: number;
  end: number;
}

export interface Clash {
  /** `too_far`: they do not overlap, but there is no time to drive from one to the other. */
  kind: 'overlap' | 'too_far';
  other: Job;
}

export type PlannedSlot = Slot & { clash: Clash | null };

export const plannedDriverId = (job: Job): string | null =>
  isFinal(job.status) ? null : (job.driverId ?? job.pencilledDriverId);

export function slotOf(job: Job): Slot {
  const start = Date.parse(job.boardedAt ?? job.promisedAt ?? job.scheduledAt);
  const halts = (job.stops?.length ?? 0) + (job.boardedAt ? 0 : 1);
  return { job, start, end: start + (tripOf(job).durationMin + halts * HALT_MIN) * MINUTE };
}

const byStart = (a: Slot, b: Slot) => a.start - b.start || (a.job.id < b.job.id ? -1 : 1);

function clashKind(one: Slot, other: Slot): Clash['kind'] | null {
  const [first, second] = byStart(one, other) < 0 ? [one, other] : [other, one];
  if (second.start < first.end) return 'overlap';
  const { durationMin } = estimateTrip([destinationOf(first.job), pickupOf(second.job)]);
  return second.start < first.end + durationMin * MINUTE ? 'too_far' : null;
}

/** What would keep the driver of `theirs` from doing this job too. An overlap is told first. */
export function clashWith(slot: Slot, theirs: readonly Slot[]): Clash | null {
  let found: Clash | null = null;
  for (const other of theirs) {
    const kind = other.job.id === slot.job.id ? null : clashKind(slot, other);
    if (kind === 'overlap') return { kind, other: other.job };
    if (kind) found ??= { kind, other: other.job };
  }
  return found;
}

/** Each slot is held against the one that frees its driver last, which finds every overlap in one pass. */
function markClashes(inOrder: PlannedSlot[]): void {
  let last: PlannedSlot | undefined;
  for (const slot of inOrder) {
    const kind = last && clashKind(last, slot);
    if (last && kind) {
      slot.clash = { kind, other: last.job };
      if (last.clash?.kind !== 'overlap') last.clash = { kind, other: slot.job };
    }
    if (!last || slot.end > last.end) last = slot;
  }
}

/** A provider's accepted and unfinished jobs in order of time, by driver. Those with nobody are under null. */
export function planOf(jobs: readonly Job[]): Map<string | null, PlannedSlot[]> {
  const plan = new Map<string | null, PlannedSlot[]>();
  const taken = jobs.filter(({ status }) => status !== 'received' && !isFinal(status));
  for (const slot of taken.map(slotOf).sort(byStart)) {
    const driverId = plannedDriverId(slot.job);
    const theirs = plan.get(driverId) ?? [];
    theirs.push({ ...slot, clash: null });
    plan.set(driverId, theirs);
  }
  for (const [driverId, theirs] of plan) if (driverId !== null) markClashes(theirs);
  return plan;
}
