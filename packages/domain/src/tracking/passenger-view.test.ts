import { expect, test } from 'vitest';
import { JobStatus } from '../jobs/status';
import { passengerView } from './passenger-view';

const NOW = '2027-03-01T09:10:00.000Z';
const fix = { lat: 40.4, lng: -3.7, at: '2027-03-01T09:05:00.000Z' };
const phones = { provider: '911', company: '900', driver: '600' };

const viewOf = (fields, known = {}) =>
  passengerView(
    { status: 'en_route', enRouteAt: '2027-03-01T09:00:00.000Z', driverName: 'Lucía Ortega Gil', ...fields },
    fix,
    { ...phones, ...known },
    NOW,
  );

test('the taxi is shown during the ride alone', () => {
  const shownIn = JobStatus.options.filter((status) => viewOf({ status }).position);
  expect(shownIn).toEqual(['en_route', 'on_site', 'passenger_on_board']);
  expect(viewOf({ enRouteAt: '2027-03-01T09:06:00.000Z' }).position).toBeNull();
});

test.each([
  ['Lucía Ortega Gil', 'Lucía'],
  ['lucia.ortega84', 'lucia'],
  ['lucia-ortega', 'lucia'],
  ['600111222', null],
  [null, null],
])('the driver %s is shown as %s', (driverName, shown) => {
  expect(viewOf({ driverName }).driverFirstName).toBe(shown);
});

test.each([
  ['received', {}, '900'],
  ['rejected', {}, '900'],
  ['assigned', {}, '911'],
  ['assigned', { provider: '' }, '900'],
  ['assigned', { provider: '', company: '' }, null],
  ['on_site', { provider: '', company: '' }, '600'],
  ['completed', { provider: '', company: '' }, null],
])('when %s, with %j, the call button rings %s', (status, known, phone) => {
  expect(viewOf({ status }, known).phone).toBe(phone);
});
