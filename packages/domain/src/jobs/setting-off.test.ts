import { expect, test } from 'vitest';
import { addMs, HOUR } from '../common/time';
import { BLANK_JOB } from './fields';
import { doubtAboutSettingOff } from './setting-off';

const NOW = '2027-01-12T10:00:00.000Z';

test.each([
  [0, 'en_route', null],
  [1, 'assigned', null],
  [2, 'assigned', 'too_early'],
  [0, 'passenger_on_board', 'passenger_on_board'],
] as const)('a pickup in %i h, beside a job that is %s, raises the doubt %s', (hours, status, doubt) => {
  const job = { ...BLANK_JOB, status: 'assigned' as const, scheduledAt: addMs(NOW, hours * HOUR) };
  expect(doubtAboutSettingOff(job, [job, { ...BLANK_JOB, status }], NOW)).toBe(doubt);
});
