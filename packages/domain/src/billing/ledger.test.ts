import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyEuros, completedJob, termsWith } from '../../test/billing';
import { toCents } from '../common/money';
import { type Entry, openEntry, sumOf } from './ledger';
import { addMonths } from './month';
import { lineOf, totalsOf } from './statement';

test('whatever is edited and closed in whatever order, the entries add up to the job and only open months change', () => {
  const anyEdit = fc.record({
    fareEur: anyEuros(0, 500),
    tollsEur: anyEuros(0, 30),
    dropoffAt: fc.constantFrom(
      '2027-01-31T22:59:00.000Z',
      '2027-01-31T23:00:00.000Z',
      '2027-03-10T12:00:00.000Z',
    ),
  });
  const property = fc.property(fc.array(fc.oneof(anyEdit, fc.constant('close' as const))), (steps) => {
    let job = completedJob();
    let closedThrough = '2026-12';
    const stored: Entry[] = [];
    for (const step of steps) {
      if (step === 'close') {
        const entry = openEntry(job, stored, closedThrough);
        closedThrough = addMonths(closedThrough, 1);
        if (entry?.month === closedThrough) stored.push(entry);
      } else {
        job = completedJob({}, step);
      }
      const open = openEntry(job, stored, closedThrough);
      const entries = open ? [...stored, open] : stored;
      expect(open === null || open.month > closedThrough).toBe(true);
      expect(sumOf(entries, (entry) => entry.fareEur)).toBe(job.completion!.fareEur);
      expect(sumOf(entries, (entry) => entry.tollsEur)).toBe(job.completion!.tollsEur);
      expect(entries.filter((entry) => entry.kind === 'ride')).toHaveLength(1);
      expect(new Set(entries.map((entry) => entry.id)).size).toBe(entries.length);
    }
  });
  fc.assert(property, { seed: 6 });
});

const lineFor = (fareEur: number, job = completedJob()) =>
  lineOf({ ...openEntry(job, [], null)!, fareEur }, job, undefined);

test('a fare is its net plus its VAT, and its refund cancels both', () => {
  const property = fc.property(anyEuros(0, 99_999), anyEuros(0, 30), (fareEur, vatPercent) => {
    const job = completedJob({ tariff: termsWith({ vatPercent }) });
    const line = lineFor(fareEur, job);
    expect(toCents(line.netEur) + toCents(line.vatEur)).toBe(toCents(fareEur));
    expect(Math.abs(line.netEur - fareEur / (1 + vatPercent / 100))).toBeLessThan(0.00501);
    expect(totalsOf([line, lineFor(0 - fareEur, job)])).toMatchObject({ netEur: 0, vatEur: 0 });
  });
  fc.assert(property, { seed: 6 });
});

test('without a tariff, VAT is 10 % on the mainland and none in the Canaries', () => {
  const inZone = (timeZone: string) => lineFor(110, completedJob({ tariff: null, timeZone }));
  expect(inZone('Europe/Madrid')).toMatchObject({ netEur: 100, vatEur: 10 });
  expect(inZone('Atlantic/Canary')).toMatchObject({ netEur: 110, vatEur: 0 });
});
