import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyEuros, completedJob, termsWith } from '../../test/billing';
import { toCents } from '../common/money';
import {
  adjustmentOf,
  adjustmentRefusal,
  entriesOf,
  type Entry,
  isAdjustment,
  owedCents,
  sumOf,
} from './ledger';
import { lineOf } from './lines';
import { addMonths } from './month';
import { totalsOf } from './statement';

const anyEdit = fc.record({
  fareEur: anyEuros(0, 500),
  tollsEur: anyEuros(0, 30),
  dropoffAt: fc.constantFrom(
    '2027-01-31T22:59:00.000Z',
    '2027-01-31T23:00:00.000Z',
    '2027-03-10T12:00:00.000Z',
  ),
});
const anyAdjustment = fc.record({
  fareEur: anyEuros(-200, 50),
  tollsEur: anyEuros(-3, 3),
  reason: fc.constant('Agreed'),
});
const anyCover = fc.record({
  capEur: fc.option(anyEuros(0, 400), { freq: 2 }),
  capKm: fc.option(fc.integer({ min: 0, max: 100 }), { freq: 2 }),
  splitsAtCap: fc.constant(true),
});
const anyStep = fc.oneof(anyEdit, anyAdjustment, fc.constantFrom('close', 'start closing'));

test('whatever is edited, adjusted and closed in whatever order, each cent is in one month and closed ones stay', () => {
  const property = fc.property(fc.array(anyStep, { size: 'medium' }), anyCover, (steps, cover) => {
    let job = completedJob(cover);
    let closedThrough = '2026-12';
    const stored: Entry[] = [];
    const entries = () => entriesOf(job, stored, closedThrough);
    const closed = () => entries().filter(({ month }) => month <= closedThrough);
    let frozen = closed();

    for (const step of steps) {
      if (typeof step === 'string') {
        const month = addMonths(closedThrough, 1);
        const ofMonth = entries().filter((entry) => entry.month <= month);
        stored.push(...ofMonth.filter(({ id }) => !stored.some((entry) => entry.id === id)));
        if (step === 'close') [closedThrough, frozen] = [month, ofMonth];
      } else if ('dropoffAt' in step) {
        job = completedJob(cover, step);
      } else if (!adjustmentRefusal(entries(), step)) {
        const before = toCents(sumOf(entries(), (entry) => entry.fareEur));
        stored.push(adjustmentOf(entries()[0]!, { job, stored, closedThrough }, step));
        expect(toCents(sumOf(entries(), (entry) => entry.fareEur))).toBe(before + toCents(step.fareEur));
      }

      const all = entries();
      const adjustments = all.filter(isAdjustment);
      const collected = toCents(sumOf(all, (entry) => entry.collectedEur));
      expect(collected).toBeGreaterThanOrEqual(0);
      expect(toCents(job.completion!.fareEur) - collected).toBeLessThanOrEqual(toCents(cover.capEur ?? 500));
      for (const key of ['fareEur', 'tollsEur'] as const) {
        const total = toCents(sumOf(all, (entry) => entry[key]));
        const charged = toCents(job.completion![key]) - (key === 'fareEur' ? collected : 0);
        const added = toCents(sumOf(adjustments, (entry) => Math.max(0, entry[key])));
        expect(total).toBeGreaterThanOrEqual(
          Math.max(0, charged + toCents(sumOf(adjustments, (entry) => entry[key]))),
        );
        expect(total).toBeLessThanOrEqual(charged + added);
      }
      expect(closed()).toEqual(frozen);
      expect(all.filter((entry) => entry.kind === 'ride')).toHaveLength(1);
      expect(adjustments.filter(({ month }) => month < all[0]!.month)).toEqual([]);
      expect(new Set(all.map((entry) => entry.id)).size).toBe(all.length);
    }
  });
  fc.assert(property, { seed: 6, numRuns: 200 });
});

test.each([
  [21, [[48, -27]], 21],
  [40, [[48, -27]], 21],
  [10, [[48, -27]], 10],
  [60, [[48, -27]], 33],
  [
    33,
    [
      [48, -10],
      [48, -10],
    ],
    28,
  ],
  [
    18,
    [
      [48, -27],
      [21, -5],
    ],
    16,
  ],
  [21, [[48, 5]], 26],
])('a fare of %d after the adjustments %j comes to %d', (fareEur, made, total) => {
  const adjustments = made.map(([from, by]) => ({
    fareEur: by!,
    tollsEur: 0,
    declared: { fareEur: from!, tollsEur: 0 },
  }));
  expect(owedCents({ fareEur, tollsEur: 0 }, adjustments, 'fareEur')).toBe(total * 100);
});

function lineFor(fareEur: number, job = completedJob()) {
  const entry = { ...entriesOf(job, [], null)[0]!, fareEur };
  const ledger = { job: { ...job, overlaps: false }, parties: job, closedThrough: null };
  return lineOf({ ...ledger, stored: [], entries: [entry], reviews: [] }, entry);
}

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
