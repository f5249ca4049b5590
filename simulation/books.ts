import { statementsApi } from '@taxi/domain/api/billing';
import { isFirstCharge } from '@taxi/domain/billing/ledger';
import { monthAt } from '@taxi/domain/billing/month';
import type { JobDetail } from '@taxi/domain/jobs/model';
import { expect } from 'vitest';
import type { Fleet } from './office';
import type { Shift } from './shift';

/** Every job of a shift is for now, so any two that drivers hold at once overlap. */
function noCarIsOnTwoRides({ boards }: Shift) {
  for (const board of boards) {
    for (const { vehicleId, driverId } of board) {
      const clashes = board.filter((other) => other.vehicleId === vehicleId && other.driverId !== driverId);
      expect(clashes, "other drivers' jobs in the same car").toEqual([]);
    }
  }
}

function noRequestIsOutOfSight({ unserved, inSight }: Shift) {
  const idsIn = (list: { id: string }[]) => list.map(({ id }) => id);
  for (const { id, status } of unserved) {
    expect(idsIn(inSight.operator), `the operator's Open list, of a job that is ${status}`).toContain(id);
    if (status !== 'rejected')
      expect(idsIn(inSight.dispatcher), "the dispatcher's Active list").toContain(id);
  }
}

/** The completions that the driver meant, by job. */
const drivenOn = ({ taps }: Shift, job: JobDetail) =>
  taps.flatMap(({ jobId, intent, wasCorrected }) =>
    jobId === job.id && intent.kind === 'completion' && !wasCorrected ? intent.completion : [],
  );

function noSignatureIsLost(shift: Shift) {
  for (const job of shift.settled) {
    const signatures = drivenOn(shift, job).map(({ signature }) => signature);
    const onTimeline = job.events.flatMap(({ details }) => [
      details?.report?.signature,
      details?.replaced?.signature,
    ]);
    expect([job.signature, ...onTimeline], 'signatures on the server').toEqual(
      expect.arrayContaining(signatures),
    );
    if (signatures.length > 0) expect(signatures, "the route sheet's signature").toContain(job.signature);
  }
}

async function everyRideIsBilledOnce({ operator }: Fleet, shift: Shift) {
  const timesOf = (job: JobDetail) => [
    job.createdAt,
    job.statusAt,
    job.completion?.dropoffAt ?? job.statusAt,
  ];
  const months = new Set(shift.settled.flatMap((job) => timesOf(job).map((at) => monthAt(at, job.timeZone))));
  const statements = await Promise.all(
    [...months].map((month) => operator.call(statementsApi.get, { query: { month } })),
  );

  for (const job of shift.settled) {
    const charges = statements.flatMap(({ lines }) =>
      lines.filter((line) => line.jobId === job.id && isFirstCharge(line)),
    );
    const fares = drivenOn(shift, job).map(({ fareEur }) => fareEur);
    if (fares.length > 0) expect(charges).toMatchObject([{ kind: 'ride', fareEur: expect.toBeOneOf(fares) }]);
    else expect(charges).toHaveLength(job.completion || job.cancelChargeEur ? 1 : 0);
  }
}

/** Checks the office's record of a shift, once the dispatcher has accepted its late reports. */
export async function checkBooks(fleet: Fleet, shift: Shift) {
  noCarIsOnTwoRides(shift);
  noRequestIsOutOfSight(shift);
  noSignatureIsLost(shift);
  await everyRideIsBilledOnce(fleet, shift);
}
