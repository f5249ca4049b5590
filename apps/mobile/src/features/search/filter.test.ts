import { expect, test } from 'vitest';
import { filterOf } from './filter';

test.each([
  ['Europe/Madrid', '2027-03-28', '2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z'],
  ['Europe/Madrid', '2027-10-31', '2027-10-30T22:00:00.000Z', '2027-10-31T23:00:00.000Z'],
  ['Atlantic/Canary', '2027-01-31', '2027-01-31T00:00:00.000Z', '2027-02-01T00:00:00.000Z'],
])('in %s, %s is searched from its midnight to the next', (zone, day, from, to) => {
  expect(filterOf({ from: day, to: day }, zone)).toMatchObject({ from, to });
});

test('what a mistyped URL or a half-typed year holds is left out', () => {
  expect(
    filterOf({ q: '  ', from: '0020-01-05', to: '2027-02-30', with: 'anyone' }, 'Europe/Madrid'),
  ).toEqual({});
});
