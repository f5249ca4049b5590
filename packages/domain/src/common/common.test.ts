import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { checkFields } from './field-errors';
import { Code, Email, text, Timestamp } from './fields';
import { distanceKm } from './geo';
import { fromWallClock, toInstant, wallClock } from './time';

const seeded = { seed: 2027 };
const errorOf = (schema, value) =>
  checkFields(z.object({ field: schema }), { field: value }).errors?.[0].code;

describe('fields', () => {
  test.each([
    [undefined, 'required'],
    ['  ', 'required'],
    ['a\0b', 'bad_characters'],
    ['a\ud800', 'bad_characters'],
    ['x'.repeat(11), 'too_long'],
    [5, 'invalid'],
    ['Łódź 🚕', undefined],
  ])('the text %j gives %s', (value, code) => expect(errorOf(text(10), value)).toBe(code));

  test.each([
    '2027-02-30T10:00:00Z',
    '2027-01-06T10:00:00',
    '0000-01-01T00:00:00Z',
    '9999-01-01T00:00:00Z',
    'soon',
  ])('%s is not a time', (value) => expect(errorOf(Timestamp, value)).toBe('invalid'));

  test.each([
    '2027-01-06T09:00Z',
    '2027-01-06T10:00+01:00',
    '2027-01-06T10:00:00+0100',
    '2027-01-06T05:30:00.000123-0330',
  ])('%s is nine in UTC', (value) => expect(Timestamp.parse(value)).toBe('2027-01-06T09:00:00.000Z'));

  test.each([
    [
      Timestamp,
      '2027-01-06T10:00:00',
      'field must be a time with its offset, such as 2027-01-31T10:30:00+01:00',
    ],
    [z.enum(['en', 'es']), 'fr', 'field must be one of: en, es'],
    [text(10).optional(), null, 'field must not be null'],
  ])("a program's mistake %# is named", (schema, field, message) =>
    expect(checkFields(z.object({ field: schema }), { field }).errors).toMatchObject([{ message }]),
  );

  test('spelling that makes no difference is ironed out', () => {
    expect(Timestamp.parse('2027-01-06T10:00:00+01:00')).toBe('2027-01-06T09:00:00.000Z');
    expect(Email.parse('  Ana@Example.COM ')).toBe('ana@example.com');
    expect(Code.parse(' ab2c-3d 4e ')).toBe('AB2C3D4E');
  });
});

describe('wall clocks', () => {
  test.each([
    ['2027-01-31T23:30:00.000Z', 'Europe/Madrid', '2027-02-01', '00:30', 1],
    ['2027-01-31T23:30:00.000Z', 'Atlantic/Canary', '2027-01-31', '23:30', 7],
    ['2027-03-28T00:59:00.000Z', 'Europe/Madrid', '2027-03-28', '01:59', 7],
    ['2027-03-28T01:00:00.000Z', 'Europe/Madrid', '2027-03-28', '03:00', 7],
  ])('%s in %s is %s %s', (at, zone, date, time, weekday) => {
    expect(wallClock(at, zone)).toEqual({ date, time, weekday });
    expect(fromWallClock(date, time, zone)).toBe(at);
  });

  test('any time that a clock shows leads back to a moment when it shows it', () => {
    const minute = fc.integer({ min: 0, max: 2 * 365 * 24 * 60 });
    fc.assert(
      fc.property(
        minute,
        fc.constantFrom('Europe/Madrid', 'Atlantic/Canary', 'America/Santiago'),
        (minutes, zone) => {
          const shown = wallClock(toInstant(Date.UTC(2026, 0, 1, 0, minutes)), zone);
          expect(wallClock(fromWallClock(shown.date, shown.time, zone), zone)).toEqual(shown);
        },
      ),
      { ...seeded, numRuns: 500 },
    );
  });
});

test('Madrid to Barcelona is 505 km as the crow flies', () => {
  expect(distanceKm({ lat: 40.4168, lng: -3.7038 }, { lat: 41.3874, lng: 2.1686 })).toBeCloseTo(505, 0);
});
