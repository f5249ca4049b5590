import { BLANK_JOB } from '@taxi/domain/jobs/fields';
import { expect, test } from 'vitest';
import { openingForm, orphanedForm } from './opening-form';

const at = (time: string) => `2027-01-12T${time}:00.000Z`;
const job = { ...BLANK_JOB, scheduledAt: at('09:00'), boardedAt: at('10:00'), clientName: 'Carmen' };
const open = (time: string, km: number, more = {}, onJob = job) =>
  openingForm(onJob, { now: at(time), language: 'es', measure: { km, isEstimate: false }, ...more });

const first = open('11:00', 60);
const kept = { ...first, values: { ...first.values, fareEur: '80', signature: 'M1 1' }, isTouched: true };

test('reopening the form after driving on changes nothing in it', () => {
  expect(first.values).toMatchObject({ distanceKm: '60', dropoffAt: at('11:00') });
  expect(open('11:20', 72, { kept })).toEqual(kept);
});

test("what was typed stays on a device whose clock is behind the server's", () => {
  const early = { ...kept, takenAt: at('09:59') };
  expect(open('10:01', 72, { kept: early })).toEqual(early);
});

test('after boarding again, the ride is measured anew and the signature stays', () => {
  const { values } = open('12:00', 5, { kept }, { ...job, boardedAt: at('11:30') });
  expect(values).toMatchObject({ distanceKm: '5', fareEur: '', dropoffAt: at('12:00'), signature: 'M1 1' });
});

test('a draft of the first release is taken over', () => {
  expect(open('11:00', 60, { draft: { signature: 'M2 2' } })).toMatchObject({
    values: { distanceKm: '60', signature: 'M2 2' },
    isTouched: true,
  });
});

test('the spare form that is kept at boarding fixes neither the distance nor the drop-off', () => {
  const spare = { ...open('10:00', 0), isSpare: true };
  expect(open('11:00', 60, { kept: spare })).toEqual(first);
  expect(orphanedForm(spare, at('11:00')).values).toMatchObject({
    dropoffAt: at('11:00'),
    signedBy: 'Carmen',
  });
  expect(orphanedForm(kept, at('12:00'))).toEqual(kept);
});
