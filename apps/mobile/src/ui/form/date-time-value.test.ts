import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { momentOf, valueOf, wallClock } from './date-time-value';

afterEach(() => vi.unstubAllEnvs());

test('a picker shows the device’s clock, in winter and in summer', () => {
  vi.stubEnv('TZ', 'Europe/Madrid');
  expect(wallClock(new Date('2027-01-06T23:30:00Z'))).toBe('2027-01-07T00:30');
  expect(wallClock(new Date('2027-07-06T23:30:00Z'))).toBe('2027-07-07T01:30');
});

test.each(['Europe/Madrid', 'Atlantic/Canary', 'America/Mexico_City'])(
  'a day or a time survives a picker in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    const moments = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2035-01-01'),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(moments, (moment) => {
        const [day, time] = [moment.toISOString().slice(0, 10), moment.toISOString().slice(11, 16)];
        expect(valueOf(momentOf(day, 'date'), 'date')).toBe(day);
        expect(valueOf(momentOf(time, 'time'), 'time')).toBe(time);
      }),
      { seed: 1 },
    );
  },
);
