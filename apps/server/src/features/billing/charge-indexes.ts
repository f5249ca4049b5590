import { chargeOf } from '@taxi/domain/billing/charge';
import { msBetween } from '@taxi/domain/common/time';
import { COMPLETION_EDIT_WINDOW_MS } from '@taxi/domain/jobs/actions';
import type { Effect } from '../../core/jobs/store';
import type { Rows } from '../../db/bulk-write';

/** A charge that changes within this time of its job's end is found through the job's `closed_at`. */
export const SETTLED_AFTER_MS = COMPLETION_EDIT_WINDOW_MS;

/** Keeps the two small tables that statements search. An index of `jobs` on these times would slow every step. */
export const indexCharge: Effect = ({ before, after }) => {
  if (after.closedAt === null || after === before) return undefined;
  const { id: jobId, driverId, boardedAt, completion, closedAt, updatedAt } = after;
  const rows: Rows = {};
  if (driverId && boardedAt && completion)
    rows.rideSpans = [{ jobId, driverId, boardedAt, dropoffAt: completion.dropoffAt }];
  const isLate = before && msBetween(closedAt, updatedAt) > SETTLED_AFTER_MS;
  if (isLate && JSON.stringify(chargeOf(before)) !== JSON.stringify(chargeOf(after)))
    rows.lateCharges = [{ jobId, at: updatedAt }];
  return { rows };
};
