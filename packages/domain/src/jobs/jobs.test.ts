import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../common/refusals';
import { addMs, HOUR, MINUTE } from '../common/time';
import { alertText } from './alerts';
import { urgencyOf } from './attention';
import { advanceJob } from './changes/advance';
import { assignJob } from './changes/assign';
import { completeJob } from './changes/complete';
import { createJob } from './changes/create';
import { queryWords, searchTerms } from './search';
import { isFinal, JobStatus } from './status';
import { dropoffError, stepTime } from './timing';

const now = '2027-01-06T10:00:00.000Z';
const minutes = (count) => addMs(now, count * MINUTE);

const member = (id, role, more = {}) => ({
  id,
  role,
  orgId: role === 'operator' ? 'company' : 'provider',
  displayName: id,
  drives: role === 'driver',
  active: true,
  onDuty: true,
  defaultVehicleId: null,
  ...more,
});
const car = (id, seats) => ({
  id,
  orgId: 'provider',
  plate: id,
  model: 'Car',
  seats,
  equipment: [],
  active: true,
});
const operator = member('operator', 'operator');

const newJob = (fields = {}) => ({
  ...createJob(
    { actor: operator, now },
    { id: 'job', provider: { id: 'provider' }, customer: { id: 'company' }, tariff: null },
    {
      caseRef: 'EXP-27-0042',
      clientName: 'José Muñoz',
      clientPhone: '+34 600 123 456',
      pickupAddress: 'Calle de Alcalá 20',
      pickupLat: 40,
      pickupLng: -3,
      destAddress: 'Getafe',
      passengers: 5,
    },
  ).after,
  ...fields,
});

test('whoever tries whatever, whenever: versions count changes, time never runs back and the end is final', () => {
  const actors = [
    operator,
    member('dispatcher', 'dispatcher'),
    member('ana', 'driver'),
    member('bea', 'driver'),
  ];
  const attempt = fc.record({
    actor: fc.constantFrom(...actors),
    driver: fc.constantFrom(...actors),
    toStatus: fc.constantFrom(...JobStatus.options.filter((status) => status !== 'rejected')),
    claimed: fc.integer({ min: -90, max: 90 }),
  });
  const reached = new Set();

  fc.assert(
    fc.property(fc.array(attempt, { minLength: 150, maxLength: 200 }), (attempts) => {
      let job = newJob();
      for (const { actor, driver, toStatus, claimed } of attempts) {
        if (toStatus === 'cancelled' && claimed < 85) continue;
        const act = { actor, now };
        const input = {
          toStatus,
          version: job.version,
          at: minutes(claimed),
          reason: 'Because',
          dropoffAt: job.statusAt,
        };
        let after;
        try {
          if (toStatus === 'assigned')
            ({ after } = assignJob(act, job, { driver, held: [], vehicle: car('van', 8) }, input));
          else ({ after } = (toStatus === 'completed' ? completeJob : advanceJob)(act, job, input));
        } catch (error) {
          if (error instanceof Refusal) continue;
          throw error;
        }
        expect(isFinal(job.status)).toBe(false);
        if (after === job) {
          expect([toStatus, driver.id]).toEqual(['assigned', job.driverId]);
          continue;
        }
        expect(after.version).toBe(job.version + 1);
        expect(after.statusAt >= job.statusAt && after.statusAt <= minutes(5)).toBe(true);
        expect(after.formerDriverIds).not.toContain(after.driverId);
        job = after;
        reached.add(job.status);
      }
    }),
    { seed: 2027 },
  );
  expect(reached).toContain('completed');
});

describe('times', () => {
  test.each([
    ['a true claim is kept', -3, -3, null],
    ['a claim a little ahead is kept', 5, 5, null],
    ['a claim before the previous status takes its time', -20, -10, 'before_previous'],
    ['a claim over 5 minutes ahead takes the time received', 6, 0, 'in_future'],
  ])('%s', (_name, claimed, expected, timeFlag) => {
    expect(stepTime(minutes(claimed), minutes(-10), now)).toEqual({
      at: minutes(expected),
      claimedAt: minutes(claimed),
      timeFlag,
    });
  });

  test.each([
    ['2027-01-06T09:29:59.000Z', 'before_boarding'],
    ['2027-01-06T09:30:00.000Z', undefined],
    ['2027-01-06T10:05:00.000Z', undefined],
    ['2027-01-06T10:05:01.000Z', 'in_future'],
  ])('after boarding at 09:30:40, a drop-off at %s gives %s', (dropoffAt, code) => {
    expect(dropoffError(dropoffAt, { boardedAt: '2027-01-06T09:30:40.000Z' }, now)?.code).toBe(code);
  });
});

describe('what needs attention', () => {
  const tomorrow = addMs(now, 24 * HOUR);
  test.each([
    [{}, 1, null],
    [{}, 2, 'unanswered'],
    [{ scheduledAt: tomorrow }, 19, null],
    [{ scheduledAt: tomorrow }, 20, 'unanswered'],
    [{ status: 'accepted', scheduledAt: tomorrow }, 60, null],
    [{ status: 'accepted', scheduledAt: tomorrow }, 23.6 * 60, 'due_without_driver'],
    [{ status: 'en_route', driverId: 'ana', promisedAt: minutes(15) }, 15, null],
    [{ status: 'en_route', driverId: 'ana', promisedAt: minutes(15) }, 16, 'late'],
    [{ status: 'on_site', driverId: 'ana', promisedAt: minutes(15), onSiteAt: now }, 16, null],
    [{ status: 'en_route', cancelRequestReason: 'Repaired' }, 1, 'cancel_requested'],
    [{ status: 'cancelled' }, 500, null],
  ])('%j after %d minutes is %s', (fields, later, urgency) =>
    expect(urgencyOf(newJob(fields), minutes(later))).toBe(urgency),
  );
});

describe('search', () => {
  const terms = searchTerms(newJob({ vehiclePlate: '1234 ABC' }));
  const finds = (query) => queryWords(query).every((word) => terms.some((term) => term.startsWith(word)));

  test.each([
    'exp-27-0042',
    'EXP270042',
    '0042',
    '42',
    'jose munoz',
    'MUÑ',
    '600123456',
    '600 123 456',
    '+34 600-123-456',
    '3456',
    '0034 600',
    '+34 600 12',
    '0034600123456',
    '1234-abc',
    'abc',
    'alcala 20',
  ])('%s finds the job', (query) => expect(finds(query)).toBe(true));
  test.each(['exp-27-0043', 'jose garcia', '600123457'])('%s does not', (query) =>
    expect(finds(query)).toBe(false),
  );

  test('a query can hold nothing but letters and digits', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (query) =>
        queryWords(query).every((word) => /^[\p{L}\p{N}]+$/u.test(word)),
      ),
      { seed: 2027 },
    );
    expect(queryWords("o'neil & !x:*")).toEqual(['oneil', 'x']);
  });
});

test("an alert gives the pickup in the organisation's time and the reader's language", () => {
  const alert = {
    kind: 'new_job',
    scheduledAt: '2027-01-06T09:30:00.000Z',
    pickupAddress: 'Av. Example 12',
    createdAt: now,
  };
  expect(alertText(alert, 'en', 'Europe/Madrid')).toEqual({
    title: 'New job',
    body: 'Pickup 10:30 – Av. Example 12',
  });
  expect(alertText({ ...alert, pickupTimeZone: 'Atlantic/Canary' }, 'en', 'Europe/Madrid').body).toBe(
    'Pickup 09:30 (Canary time) – Av. Example 12',
  );
  expect(alertText({ ...alert, scheduledAt: '2027-01-08T09:30:00.000Z' }, 'es', 'Atlantic/Canary').body).toBe(
    'Recogida 08/01 09:30 – Av. Example 12',
  );
});
