import { expect, jest, test } from '@jest/globals';
import { alertsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { enqueuePing, now } from '@/sync';
import { session, signedIn } from '@/sync/device';
import { moveApp } from './device/app-state';
import { disk } from './device/disk';
import { keychain, secrets } from './device/keychain';
import { setAirplaneMode } from './device/network';
import { deliverPush, pushService, renewPushToken, tapNotification, tray } from './device/notifications';
import { world } from './outside';
import { find, inFront, jobDetails, launch, listensForAlerts, sees, shows, tap, type } from './phone';

/** Ends the app as the system does: what was stored stays, and what was in memory goes. */
async function kill() {
  await cleanup();
  const stored = new Map(disk);
  await signedIn.getState().account?.close();
  stored.forEach((value, key) => disk.set(key, value));
  signedIn.setState({ account: null });
  session.state.setState(session.state.getInitialState());
}

test('a tap on a notification opens its job from a cold start, and only once', async () => {
  const team = await world.team();
  const job = await team.job('assigned');
  await launch(team.driver);
  await kill();

  tapNotification({ content: { data: { alertId: 'tapped', jobId: job.id } }, trigger: { type: 'push' } });
  await launch(null);
  await shows(jobDetails, /Carmen Vidal/);
  await tap('Back');
  await sees('My jobs');

  await kill();
  await launch(null);
  await find('button', 'Go to pickup');
  expect(screen.queryByTestId('job-details')).toBeNull();
});

test("a tap on a notification closes another job's sheet, unless something was typed in it", async () => {
  const team = await world.team();
  const [first, second] = [await team.job(), await team.job('received', { clientName: 'Iván Cano' })];
  const tapAlertOf = ({ id }: { id: string }) =>
    act(() => tapNotification({ content: { data: { alertId: id, jobId: id } }, trigger: null }));
  await launch(team.dispatcher, `/jobs/${first.id}`);
  await tap('Reject');
  await screen.findByLabelText('Reason');
  await tapAlertOf(second);
  await shows(jobDetails, /Iván Cano/);

  await tap('Reject');
  await type('Reason', 'No car');
  await tapAlertOf(first);
  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('No car');
});

test('the app starts with no connection, on its session, its jobs and its queue', async () => {
  const team = await world.team();
  await team.job('assigned');
  await launch(team.driver);
  await waitFor(() => expect([...disk.values()].join()).toMatch(/Carmen Vidal.*"isLoaded":true/));
  setAirplaneMode(true);
  await tap('Go to pickup');
  await sees('Offline – 1 action pending');

  await kill();
  await launch(null);
  await find('button', 'Arrived at pickup');
  await sees('Offline – 1 action pending');
});

test('a background task on a locked phone keeps its ping and signs nobody out', async () => {
  const team = await world.team();
  const { id } = await team.job('en_route');
  await launch(team.driver);
  await kill();

  keychain.isLocked = true;
  await enqueuePing({ jobId: id, lat: 40.42, lng: -3.7, at: now() });
  const trace = () => team.dispatcher.api(locationApi.trace, { params: { id } });
  expect((await trace()).points).toEqual([]);

  keychain.isLocked = false;
  await launch(null);
  await find('button', 'Arrived at pickup');
  await waitFor(async () => expect((await trace()).points).toMatchObject([{ lat: 40.42 }]));
});

test('a token that outlived a reinstall is cleared', async () => {
  await launch((await world.team()).driver);
  await kill();
  disk.clear();

  await launch(null);
  await screen.findByLabelText('E-mail');
  await waitFor(() => expect(secrets.size).toBe(0));
});

test("the device's token goes to the server at launch, and again when it changes", async () => {
  const requests = jest.spyOn(globalThis, 'fetch');
  const registered = () =>
    requests.mock.calls
      .filter(([url]) => String(url).endsWith('/push/device'))
      .map(([, init]) => JSON.parse(String(init?.body)));
  const device =
    Platform.OS === 'ios' ? { platform: 'ios', environment: 'sandbox' } : { platform: 'android' };
  pushService.token = 'ab12';
  await launch((await world.team()).driver);
  await waitFor(() => expect(registered()).toContainEqual({ ...device, token: 'ab12' }));

  renewPushToken('cd34');
  await waitFor(() => expect(registered()).toContainEqual({ ...device, token: 'cd34' }));
});

test('an alert that comes by socket and by push shows once', async () => {
  const team = await world.team();
  await launch(team.driver);
  await listensForAlerts(team.driver);
  const job = await team.job('assigned');
  await waitFor(() => expect(tray).toHaveLength(1));

  const [alert] = (await team.driver.api(alertsApi.list)).items;
  await deliverPush({ title: 'Again', data: { alertId: alert!.id, jobId: job.id } });
  await deliverPush({ title: 'By push alone', data: { alertId: 'another', jobId: job.id } });
  await waitFor(() =>
    expect(tray.map(({ content }) => content.title)).toEqual(['Job assigned to you', 'By push alone']),
  );
});

test('a push that the system showed behind another app is not shown again on the way back', async () => {
  const team = await world.team();
  await launch(team.driver);
  await listensForAlerts(team.driver);
  setAirplaneMode(true);
  await act(() => moveApp('background'));
  const job = await team.job('assigned');
  const [alert] = (await team.driver.api(alertsApi.list)).items;
  await deliverPush({ title: 'Pushed', data: { alertId: alert!.id, jobId: job.id } });

  setAirplaneMode(false);
  await act(() => moveApp('active'));
  await waitFor(() => expect(disk.get('seen-alerts')).toContain(alert!.id));
  await find('button', 'Go to pickup');
  expect(tray.map(({ content }) => content.title)).toEqual(['Pushed']);
});

test('with notifications blocked, the Inbox warns and leads to the settings', async () => {
  pushService.isAllowed = false;
  await launch((await world.team()).dispatcher);
  await sees(/Notifications are off/);
  await waitFor(() => expect(inFront('button', 'Open settings')).toBeEnabled());
});
