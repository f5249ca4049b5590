import { BLANK_JOB } from '@taxi/domain/jobs/fields';
import { expect, test } from 'vitest';
import { filterJobs, sortJobs } from './table-view';

const viewer = { id: 'olga', isOperator: true, nameOf: (id: string | null) => id ?? '' };
const MADRID = { pickupLat: 40.4, pickupLng: -3.7, timeZone: 'Europe/Madrid' };
const TENERIFE = { pickupLat: 28.46, pickupLng: -16.25 };
const jobs = [
  { id: 'a', scheduledAt: '2027-03-27T23:30:00.000Z', driverId: 'z', driverName: 'Zoe', caseRef: 'E-10' },
  { id: 'b', scheduledAt: '2027-03-27T23:40:00.000Z', ...TENERIFE, ownerId: 'olga', caseRef: 'E-9' },
  {
    id: 'c',
    scheduledAt: '2027-03-28T22:10:00.000Z',
    driverId: 'á',
    driverName: 'Álvaro',
    status: 'assigned' as const,
  },
].map((job) => ({ ...BLANK_JOB, ...MADRID, ...job }));
const ids = (list: { id: string }[]) => list.map(({ id }) => id).join('');

// Late on the eve of a day of 23 hours.
test.each([
  [{}, 'abc'],
  [{ day: 'today' }, 'b'],
  [{ day: 'tomorrow' }, 'a'],
  [{ day: '2027-03-29' }, 'c'],
  [{ owner: 'me' }, 'b'],
  [{ owner: 'none', status: 'received' }, 'a'],
  [{ driver: 'none' }, 'b'],
  [{ status: 'nonsense' }, ''],
])('the filters %j leave "%s"', (view, left) => {
  expect(ids(filterJobs(jobs, view, viewer, '2027-03-27T22:30:00.000Z'))).toBe(left);
});

test.each([
  [undefined, 'cab'],
  ['nonsense', 'cab'],
  ['-time', 'cba'],
  ['driver', 'cab'],
  ['-driver', 'acb'],
  ['case', 'bac'],
])('sorting by %s gives %s', (sort, order) => {
  expect(ids(sortJobs(jobs, sort, viewer, ['c']))).toBe(order);
});
