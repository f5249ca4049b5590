import { expect, test } from 'vitest';
import { dropoffAtClock } from './finished';

test.each([
  ['later that day', '2026-12-29T09:00:00.000Z', '11:20', '2026-12-29T10:20:00.000Z'],
  ['past midnight', '2026-12-31T22:30:00.000Z', '00:40', '2026-12-31T23:40:00.000Z'],
  ['after the clocks go forward', '2027-03-27T22:30:00.000Z', '03:30', '2027-03-28T01:30:00.000Z'],
  ['mistyped, so before boarding', '2026-12-29T09:00:00.000Z', '09:20', '2026-12-29T08:20:00.000Z'],
])('a drop-off given by its time alone: %s', (_name, boardedAt, time, dropoffAt) => {
  expect(dropoffAtClock(boardedAt, time, 'Europe/Madrid')).toBe(dropoffAt);
});
