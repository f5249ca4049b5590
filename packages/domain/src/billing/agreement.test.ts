import fc from 'fast-check';
import { expect, test } from 'vitest';
import { termsWith } from '../../test/billing';
import { changesBetween } from './agreement';

const DAYS = Array.from({ length: 9 }, (_, index) => `2027-01-0${index + 1}`);
const TODAY = '2027-01-04';
const anySchedule = fc
  .tuple(fc.subarray(DAYS), fc.infiniteStream(fc.integer({ min: 1, max: 3 })))
  .map(([days, rates]) =>
    days.map((startsOn) => ({ startsOn, terms: termsWith({ dayRateEur: rates.next().value }) })),
  );
const rateOn = (schedule, day) =>
  schedule.filter(({ startsOn }) => startsOn <= day).sort((a, b) => b.startsOn.localeCompare(a.startsOn))[0]
    ?.terms.dayRateEur;

test('accepting every change gives the offered prices from today on, and leaves the past as it was', () => {
  const property = fc.property(anySchedule, anySchedule, fc.boolean(), (offered, before, isLatestFirst) => {
    let agreed = before;
    for (let round = 0; round < 50; round++) {
      const change = changesBetween(offered, agreed, TODAY).at(isLatestFirst ? -1 : 0);
      if (!change) break;
      const { startsOn, endsOn, tariff } = change;
      const kept = agreed.filter((one) => one.startsOn < startsOn || one.startsOn >= (endsOn ?? 'never'));
      agreed = [...kept, { startsOn, terms: tariff.terms }];
    }
    expect(changesBetween(offered, agreed, TODAY)).toEqual([]);
    for (const day of DAYS)
      expect(rateOn(agreed, day)).toBe((day >= TODAY && rateOn(offered, day)) || rateOn(before, day));
  });
  fc.assert(property, { seed: 17, numRuns: 300 });
});
