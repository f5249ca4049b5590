import { expect, test } from '@jest/globals';
import { jobsApi } from '@taxi/domain/api/jobs';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { wallClock } from '@taxi/domain/common/time';
import { DriverStep } from '@taxi/domain/jobs/status';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { readJob, reaches } from '../../../e2e/support/job-on-server';
import { gps, isTracking } from './device/gps';
import { setAirplaneMode } from './device/network';
import { tapNotification, tray } from './device/notifications';
import { printDialogs } from './device/printer';
import { mailbox, serverUrl, world } from './outside';
import {
  find,
  goTo,
  inFront,
  jobDetails,
  launch,
  listensForAlerts,
  sees,
  shows,
  tap,
  type,
  withId,
} from './phone';

const clockTime = (at: string) => wallClock(at, 'Europe/Madrid').time;

test('1. New provider', async () => {
  const email = `new-provider-${Platform.OS}@example.com`;
  await launch(null);
  await type('Server address', serverUrl);
  await tap('Connect');
  await type('E-mail', email);
  await tap('Send me a code');
  await type('Code', await mailbox.nextCode(email));

  await tap(/^Taxi provider/);
  await type('Company name', 'Taxis Sur');
  await type('Tax ID', 'B12345674');
  await type('Your name', 'Nuria Gil');
  await tap('Create company');
  await tap('Add vehicle');
  await type('Plate', '1234-ABC');
  await type('Model', 'Toyota Corolla');
  await tap('4', 'radio');
  await tap('Save');
  await waitFor(() => expect(screen.queryByLabelText('Plate')).toBeNull());
  await sees('No jobs yet');

  await goTo('/team?tab=vehicles');
  await shows(() => inFront('button', /1234-ABC/), /4 seats.*Active/);
});

test('2. Request arrives', async () => {
  const team = await world.team();
  await launch(team.dispatcher);
  await sees('No incoming jobs');
  await listensForAlerts(team.dispatcher);

  const job = await team.job();
  await waitFor(() => expect(tray).toHaveLength(1), { timeout: 10_000 });
  expect(tray[0]!.content).toMatchObject({ title: 'New job', data: { jobId: job.id } });
  await shows(() => withId(`job-${job.id}`), /Calle de Alcalá 12/);

  await act(() => tapNotification(tray[0]!));
  await shows(jobDetails, /Received/);
});

test('3. Reject needs a reason', async () => {
  const team = await world.team();
  const job = await team.job();
  await launch(team.dispatcher);
  await tap('Reject');
  await tap('Reject job');
  await sees('Fill this in.');
  expect((await readJob(team, job)).status).toBe('received');

  await type('Reason', 'No car free tonight');
  await tap('Reject job');
  await reaches(team, job, 'rejected');

  await launch(team.operator, `/jobs/${job.id}`);
  await shows(jobDetails, /Rejected.*No car free tonight/);
});

test('4. Seat check', async () => {
  const team = await world.team();
  const job = await team.job('accepted', { passengers: 6 });
  await launch(team.dispatcher, `/jobs/${job.id}`);
  await tap('Assign');
  const car = () => inFront('radio', /1234-ABC/);
  await shows(car, /Not enough seats/);
  expect(car()).toBeDisabled();
});

test('5. Driver job limit', async () => {
  const team = await world.team();
  for (const status of ['assigned', 'assigned', 'en_route'] as const) await team.job(status);
  const job = await team.job('accepted');
  await launch(team.dispatcher, `/jobs/${job.id}`);
  await tap('Assign');
  const driver = () => inFront('radio', /^Marta Ruiz/);
  await shows(driver, /At the job limit/);
  expect(driver()).toBeDisabled();
});

test('6. Status flow', async () => {
  const team = await world.team();
  const job = await team.job('assigned');
  await launch(team.driver);
  for (const step of ['Go to pickup', 'Arrived at pickup', 'Passenger on board']) await tap(step);
  const { events } = await reaches(team, job, 'passenger_on_board');
  const steps = events.filter(({ toValue }) => DriverStep.safeParse(toValue).success);
  expect(steps.map(({ toValue }) => toValue)).toEqual(DriverStep.options);

  await tap('Details', 'link');
  const timeline = () => screen.getByLabelText('Timeline');
  for (const [index, label] of ['En route', 'On site', 'Passenger on board'].entries()) {
    await shows(timeline, clockTime(steps[index]!.at) + label);
  }
});

test('7. Completion validation', async () => {
  const team = await world.team();
  const job = await team.job('passenger_on_board');
  await launch(team.driver);
  await tap('Finish the ride');
  await type('Distance', '-5');
  await type('Fare', '45,50');
  await tap('Complete job');
  await sees(/Enter 0 or more/);
  expect(screen.getByLabelText('Distance')).toHaveProp('aria-invalid', true);
  expect((await readJob(team, job)).status).toBe('passenger_on_board');

  await type('Distance', '31.2');
  await tap('Complete job');
  const { completion } = await reaches(team, job, 'completed');
  expect(completion).toMatchObject({ distanceKm: 31.2, fareEur: 45.5, signedBy: 'Carmen Vidal' });
});

test('8. Vehicle change', async () => {
  const team = await world.team();
  await team.dispatcher.api(vehiclesApi.create, {
    body: { plate: '5678-DEF', model: 'Seat León', seats: 4 },
  });
  const job = await team.job('en_route');
  await launch(team.driver);
  await tap('Change vehicle');
  await tap(/5678-DEF/, 'radio');
  await type('Reason', 'Flat tyre');
  await tap('Change vehicle');
  await waitFor(() => expect(screen.queryByLabelText('Reason')).toBeNull());

  await tap('Details', 'link');
  await waitFor(() => expect(within(jobDetails()).getByText('5678-DEF')).toBeOnTheScreen());
  expect((await readJob(team, job)).events.at(-1)).toMatchObject({
    type: 'vehicle_change',
    fromValue: '1234-ABC',
    toValue: '5678-DEF',
    reason: 'Flat tyre',
  });
});

test('9. Offline queue', async () => {
  const team = await world.team();
  const job = await team.job('on_site');
  await launch(team.driver);
  await find('button', 'Passenger on board');
  setAirplaneMode(true);

  const before = new Date().toISOString();
  await tap('Passenger on board');
  await sees('Offline – 1 action pending');
  const after = new Date().toISOString();
  expect((await readJob(team, job)).status).toBe('on_site');

  setAirplaneMode(false);
  const boarding = (await reaches(team, job, 'passenger_on_board')).events.at(-1)!;
  expect([before, boarding.at, after, boarding.receivedAt].sort()).toEqual([
    before,
    boarding.at,
    after,
    boarding.receivedAt,
  ]);
  await waitFor(() => expect(screen.queryByText(/pending/)).toBeNull());
});

test('10. Route sheet', async () => {
  const team = await world.team();
  const job = await team.job('completed');
  await launch(team.dispatcher, `/jobs/${job.id}`);
  await tap('Print');
  await waitFor(() => expect(printDialogs).toHaveLength(1));
  expect(printDialogs[0]).toMatchObject({ width: 595, height: 842 });
  for (const text of [
    '1234-ABC',
    clockTime(job.boardedAt!),
    clockTime(job.completion!.dropoffAt),
    '128.40',
  ]) {
    expect(printDialogs[0]!.html).toContain(text);
  }
});

test('11. Location permission denied', async () => {
  Object.assign(gps, { permission: 'undetermined', answer: 'denied' });
  const team = await world.team();
  const job = await team.job('assigned');
  await launch(team.driver);
  await tap('Go to pickup');
  await sees(/During a ride, your position goes to/);
  expect(gps.dialogs).toBe(0);
  await tap('Continue');
  await sees(/The dispatcher cannot see you/);
  expect(gps.dialogs).toBe(1);
  await tap('Arrived at pickup');
  const { events } = await reaches(team, job, 'on_site');
  expect(events.at(-1)).toMatchObject({ toValue: 'on_site', lat: null, lng: null });
  expect(isTracking()).toBe(false);
});

test('12. Concurrent edit', async () => {
  const team = await world.team();
  const colleague = await world.join(team.dispatcher, 'dispatcher', 'Pablo Mora');
  const otherDriver = await world.join(team.dispatcher, 'driver', 'Iker Soto');
  const job = await team.job('accepted');
  await launch(team.dispatcher, `/jobs/${job.id}`);
  await tap('Assign');
  await tap(/^Marta Ruiz/, 'radio');

  await colleague.api(jobsApi.assign, {
    params: { id: job.id },
    body: { driverId: otherDriver.id, vehicleId: team.vehicle.id, version: job.version },
  });
  await tap('Assign to Marta Ruiz');
  await sees('This job was updated by someone else.');
  expect((await readJob(team, job)).driverName).toBe('Iker Soto');
});
