import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMs, MINUTE, msBetween } from '../common/time';
import { deadlinesOf } from './deadlines';
import { DEFAULT_WAITS } from './settings';

const START = '2027-03-01T09:00:00.000Z';
const at = (minutes) => addMs(START, minutes * MINUTE);
const jobWith = (fields) => ({
  createdAt: START,
  scheduledAt: START,
  statusAt: START,
  promisedAt: null,
  ...fields,
});

const minutesTo = (fields, waits = DEFAULT_WAITS) =>
  Object.fromEntries(
    deadlinesOf(jobWith(fields), waits).map(({ kind, at }) => [kind, msBetween(START, at) / MINUTE]),
  );

describe('deadlines', () => {
  test.each([
    ['a call for now', { status: 'received' }, { still_waiting: 2, unanswered: 5 }],
    [
      'a pickup within the hour',
      { status: 'received', scheduledAt: at(60) },
      { still_waiting: 2, unanswered: 5 },
    ],
    [
      "tomorrow's booking",
      { status: 'received', scheduledAt: at(1440) },
      { still_waiting: 20, unanswered: 50 },
    ],
    [
      'a booking that comes close',
      { status: 'received', scheduledAt: at(65) },
      { still_waiting: 20, unanswered: 40 },
    ],
    ['an accepted call for now', { status: 'accepted', statusAt: at(1) }, { due_without_driver: 6 }],
    ['an accepted booking', { status: 'accepted', scheduledAt: at(180) }, { due_without_driver: 150 }],
    ['an assignment', { status: 'assigned', assignedAt: at(3) }, { unseen: 5 }],
    ['a promise', { status: 'en_route', assignedAt: at(3), promisedAt: at(20) }, { promise_passed: 20 }],
    ...['on_site', 'passenger_on_board', 'completed', 'cancelled', 'rejected'].map((status) => [
      `a job that is ${status}`,
      { status, assignedAt: at(3), promisedAt: at(20) },
      {},
    ]),
  ])('of %s', (_name, fields, expected) => {
    expect(minutesTo(fields)).toEqual(expected);
  });

  test('a booking never waits less than a call for now, and a longer wait never fires sooner', () => {
    const wait = fc.integer({ min: 1, max: 120 });
    fc.assert(
      fc.property(wait, wait, fc.nat(10_000), (a, b, notice) => {
        const waits = { remindAfterMin: Math.min(a, b), escalateAfterMin: Math.max(a, b) };
        const minutes = minutesTo({ status: 'received', scheduledAt: at(notice) }, waits);
        expect(minutes.still_waiting).toBeGreaterThanOrEqual(waits.remindAfterMin);
        expect(minutes.unanswered).toBeGreaterThanOrEqual(
          Math.max(waits.escalateAfterMin, minutes.still_waiting),
        );
      }),
      { seed: 7 },
    );
  });
});
