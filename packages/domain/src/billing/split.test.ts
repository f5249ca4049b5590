import { expect, test } from 'vitest';
import { completedJob } from '../../test/billing';
import { chargeOf } from './charge';

test.each([
  [{}, 98.55, 0],
  [{ capEur: 98.55 }, 98.55, 0],
  [{ capEur: 98.54 }, 98.54, 0.01],
  [{ capEur: 0 }, 0, 98.55],
  [{ capKm: 60 }, 98.55, 0],
  [{ capKm: 30 }, 49.28, 49.27],
  [{ capKm: 30, capEur: 40 }, 40, 58.55],
  [{ capKm: 30, capEur: 90 }, 49.28, 49.27],
  [{ capEur: 40, splitsAtCap: false }, 98.55, 0],
])('98.55 for 60 km under %j is %d for the company and %d for the client', (cover, fareEur, collectedEur) => {
  const job = completedJob({ splitsAtCap: true, ...cover }, { tollsEur: 7 });
  expect(chargeOf(job)).toMatchObject({ fareEur, collectedEur, tollsEur: 7 });
});
