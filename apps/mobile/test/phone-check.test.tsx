import { expect, jest, test } from '@jest/globals';
import { locationApi } from '@taxi/domain/api/location';
import { SECOND } from '@taxi/domain/common/time';
import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { northOfPickup } from '../../../e2e/support/taxi';
import { moveApp } from './device/app-state';
import { battery } from './device/battery';
import { deliverFixes, gps, isTracking } from './device/gps';
import { phoneFetch } from './device/network';
import { channels, deliverPush, pushService, tray } from './device/notifications';
import { world } from './outside';
import { find, goTo, launch, sees, shows, tap, withId } from './phone';

// The platforms run at once on one server, where a token belongs to whoever registered it last.
const TOKEN = Platform.OS === 'ios' ? 'ee01' : 'ee02';

const row = (name: string) => () => withId(`check-${name}`);
const press = async (name: string, label: string) =>
  userEvent.press(await waitFor(() => within(row(name)()).getByRole('button', { name: label })));

test("a driver's first run offers the check, which a sound phone passes without sending a position", async () => {
  gps.position = northOfPickup(0);
  pushService.token = TOKEN;
  // This server has no push credentials, so the push service's part is played here.
  const requests = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const answer = await phoneFetch(url, init);
    if (!String(url).endsWith('/push/test')) return answer;
    const { alertId } = await answer.json();
    await deliverPush({ title: 'Test alert', data: { alertId, kind: 'test' } });
    return Object.assign(answer, {
      json: async () => ({ alertId, outcome: 'sent' }),
    });
  });
  await launch((await world.team()).driver);
  await tap('Check this phone');
  await shows(row('push'), 'A test alert from the server has arrived.');
  await waitFor(() => expect(tray).toMatchObject([{ content: { sound: 'new_job.wav' } }]));
  if (Platform.OS === 'android') expect(channels.get('new-jobs')).toMatchObject({ sound: 'new_job.wav' });
  await tap('I heard it');

  await tap('Start the test');
  await waitFor(() => expect(isTracking()).toBe(true));
  await act(() => moveApp('background'));
  await deliverFixes([{ ...northOfPickup(0), time: Date.now() }]);
  await shows(row('background'), 'Lock the screen now');
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 11 * SECOND);
  await deliverFixes([{ ...northOfPickup(0), time: Date.now() }]);
  later.mockRestore();
  await act(() => moveApp('active'));

  await sees('7 of 7 in order');
  await waitFor(() => expect(isTracking()).toBe(false));
  expect(requests.mock.calls.filter(([url]) => String(url).endsWith(locationApi.ping.path))).toEqual([]);
  expect(gps.dialogs).toBe(0);

  await goTo('/my-jobs');
  await find('switch', /On duty/);
  expect(screen.queryByText('Will a job wake you?')).toBeNull();
});

test('each fault is named and leads to its remedy, and coming back tries again', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
  Object.assign(pushService, { isMuted: true, token: TOKEN });
  Object.assign(gps, { permission: 'undetermined', position: northOfPickup(0) });
  battery.isSaving = true;
  await launch((await world.team()).driver, '/phone-check');

  await shows(row('push'), 'The server is not set up to alert this kind of phone');
  await shows(row('sound'), 'Job alerts are silenced');
  await press('sound', 'Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);

  await press('battery', 'Open settings');
  if (Platform.OS === 'android')
    expect(sendIntent.mock.lastCall).toEqual(['android.settings.BATTERY_SAVER_SETTINGS']);
  else expect(openSettings).toHaveBeenCalledTimes(2);
  battery.isSaving = false;
  await act(() => moveApp('active'));
  await shows(row('battery'), 'Nothing holds the app back.');

  await shows(row('location'), 'also while the app is behind another');
  await press('location', 'Continue');
  await shows(row('location'), 'The GPS has found you.');

  await tap('Start the test');
  await act(() => moveApp('background'));
  const later = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 30 * SECOND);
  moveApp('active');
  later.mockRestore();
  await shows(row('background'), 'No position came');
});
