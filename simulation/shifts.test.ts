import { toInstant } from '@taxi/domain/common/time';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer, type TestClock } from '../apps/server/test/server';
import { audit } from './audit';
import { checkBooks } from './books';
import { buildFleet } from './office';
import { workShift } from './shift';

const SHIFTS = Number(process.env.SHIFTS ?? 25);
const FIRST_SEED = Number(process.env.SEED ?? 1);

/** Moves only when told to, so that a seed gives the same shift on any machine. */
function stoppedClock(): TestClock {
  let time = Date.parse('2027-01-13T06:00:00Z');
  return {
    now: () => toInstant(time),
    advance: (ms) => void (time += ms),
    set: (at) => void (time = Date.parse(at)),
  };
}

test(
  `through ${SHIFTS} shifts, every tap is applied once with its time or parked with its data, and the books are right`,
  { timeout: 120_000 + SHIFTS * 10_000 },
  async () => {
    const server = await startTestServer({ clock: stoppedClock() });
    onTestFinished(server.close);
    const fleet = await buildFleet(server);
    const tally: Record<string, number> = {};

    for (let seed = FIRST_SEED; seed < FIRST_SEED + SHIFTS; seed++) {
      try {
        const shift = await workShift(server, fleet, seed);
        const resends = shift.verdicts.filter((verdict) => verdict === 'resend');
        const billedLate = shift.settled.filter((job) => job.lateAcceptedAt).map(() => 'billed late');
        await checkBooks(fleet, shift);
        for (const outcome of [...audit(shift, fleet.driver.id), ...resends, ...shift.mishaps, ...billedLate])
          tally[outcome] = (tally[outcome] ?? 0) + 1;
      } catch (cause) {
        throw new Error(`Repeat this shift with SEED=${seed} SHIFTS=1`, { cause });
      }
    }

    console.info(`Taps and mishaps in ${SHIFTS} shifts:`, tally);
    // A run that never met the hard cases would prove nothing.
    if (SHIFTS >= 25)
      expect(Object.keys(tally)).toEqual(
        expect.arrayContaining([
          'applied',
          'parked',
          'made for them',
          'resend',
          'taken back',
          'billed late',
          'handed back',
          'deactivated',
          'vehicle_in_use',
        ]),
      );
  },
);
