import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormats } from './formats';
import { i18n } from './index';

const madrid = createFormats('es-ES', 'Europe/Madrid', i18n.getFixedT('es'));
const canaries = createFormats('es-ES', 'Atlantic/Canary', i18n.getFixedT('es'));
const english = createFormats('en-GB', 'Europe/Madrid', i18n.getFixedT('en'));

test('the Canaries are an hour behind the mainland, and can be a day behind', () => {
  const [pickup, now] = ['2027-01-06T23:30:00Z', '2027-01-06T12:00:00Z'];
  expect(madrid.when(pickup, now)).toBe('Mañana 00:30');
  expect(canaries.when(pickup, now)).toBe('23:30');
});

test('the clock jumps from 01:59 to 03:00 in spring, and shows 02:30 twice in autumn', () => {
  const times = ['2027-03-28T00:59Z', '2027-03-28T01:00Z', '2027-10-31T00:30Z', '2027-10-31T01:30Z'];
  expect(times.map(madrid.time)).toEqual(['01:59', '03:00', '02:30', '02:30']);
});

test('a day of 25 hours is one day, and one of 23 hours is too', () => {
  expect(english.day('2027-10-31T23:50:00+01:00', '2027-10-31T00:10:00+02:00')).toBe('Today');
  expect(english.day('2027-03-29T00:10:00+02:00', '2027-03-28T00:20:00+01:00')).toBe('Tomorrow');
});

test('time waited is real time, across the clock change', () => {
  expect(madrid.ago('2027-03-28T01:50:00+01:00', '2027-03-28T03:10:00+02:00')).toBe('hace 20 min');
});

test('a time slightly ahead of the device is "just now"', () => {
  expect(english.ago('2027-01-06T12:01:00Z', '2027-01-06T12:00:00Z')).toBe('just now');
});

test('a distant day names its year only when it is another one', () => {
  expect(english.day('2027-01-02T12:00Z', '2027-01-06T12:00Z')).toMatch(/^Sat,? 2 Jan$/);
  expect(english.day('2026-12-20T12:00Z', '2027-01-06T12:00Z')).toBe('20 Dec 2026');
});

test('numbers, euros and months follow the language', () => {
  expect([madrid.euros(12345.5), madrid.km(92.44), madrid.month('2027-01')]).toEqual([
    '12.345,50\u00a0€',
    '92,4 km',
    'enero de 2027',
  ]);
  expect([english.euros(12345.5), english.km(92.44)]).toEqual(['€12,345.50', '92.4 km']);
});

test('a duration under two days reads back as its minutes', () => {
  fc.assert(
    fc.property(fc.nat(48 * 60 - 1), (minutes) => {
      const [, hours = 0, rest = 0] = english.duration(minutes).match(/^(?:(\d+) h)? ?(?:(\d+) min)?$/)!;
      expect(Number(hours) * 60 + Number(rest)).toBe(minutes);
    }),
    { seed: 1 },
  );
});
