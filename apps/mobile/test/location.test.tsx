import { expect, jest, test } from '@jest/globals';
import { jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { SECOND } from '@taxi/domain/common/time';
import { cleanup, waitFor } from '@testing-library/react-native';
import { currentMe, signOut } from '@/sync';
import { readJob, reaches } from '../../../e2e/support/job-on-server';
import { northOfPickup, setFlatTariff } from '../../../e2e/support/taxi';
import { deliverFixes, isTracking } from './device/gps';
import { disk } from './device/disk';
import { setAirplaneMode } from './device/network';
import { world } from './outside';
import { find, launch, sees, tap } from './phone';

/** A fix every 2 s of a taxi going north at 72 km/h from now on. The server takes up to 2 minutes of those. */
const drive = (seconds: number) =>
  Array.from({ length: seconds / 2 + 1 }, (_, index) => ({
    ...northOfPickup(40 * index),
    time: Date.now() + 2 * index * SECOND,
  }));

const tracking = (isOn: boolean) => waitFor(() => expect(isTracking()).toBe(isOn));

test('pings go on with no screen, and those of a gap in coverage arrive later', async () => {
  const team = await world.team();
  const job = await team.job('en_route');
  await launch(team.driver);
  await tracking(true);
  await cleanup();

  setAirplaneMode(true);
  await deliverFixes(drive(70));
  const trace = () => team.dispatcher.api(locationApi.trace, { params: { id: job.id } });
  expect((await trace()).points).toEqual([]);

  setAirplaneMode(false);
  await waitFor(async () => expect((await trace()).points).toHaveLength(3));
  expect((await trace()).position?.lat).toBeCloseTo(northOfPickup(1200).lat, 4);
});

test('a tap does not wait for a GPS that never answers, and tracking lasts as long as the ride', async () => {
  const team = await world.team();
  const job = await team.job('assigned');
  await launch(team.driver);
  await find('button', 'Go to pickup');
  expect(isTracking()).toBe(false);

  await tap('Go to pickup');
  await reaches(team, job, 'en_route');
  await tracking(true);
  const { version } = await readJob(team, job);
  await team.dispatcher.api(jobsApi.advance, {
    params: { id: job.id },
    body: { toStatus: 'cancelled', reason: 'Car repaired', version },
  });
  await tracking(false);
});

test("a fix's task ends with its ping stored, though the network hangs", async () => {
  const team = await world.team();
  await team.job('en_route');
  await launch(team.driver);
  await tracking(true);
  await cleanup();

  let giveUp = () => {};
  const silence = new Promise<Response>((_, reject) => (giveUp = () => reject(new TypeError('No answer'))));
  const hanging = jest.spyOn(globalThis, 'fetch').mockReturnValue(silence);
  await deliverFixes(drive(0));
  const [, request] = hanging.mock.calls.find(([url]) => String(url).endsWith('/pings'))!;
  hanging.mockRestore();
  expect(request?.signal?.aborted).toBe(false);
  expect(disk.get(`pings:${currentMe()?.userId}`)).toContain('"accuracyM":5');
  giveUp();
});

test('signing out mid-ride stops the tracking', async () => {
  const team = await world.team();
  await team.job('on_site');
  await launch(team.driver);
  await tracking(true);
  await signOut();
  await tracking(false);
});

test('the kilometres measured in the background fill in the completion', async () => {
  const team = await world.team();
  await setFlatTariff(team);
  const job = await team.job('passenger_on_board');
  await launch(team.driver);
  await tracking(true);
  await deliverFixes(drive(100));
  await tap('Finish the ride');
  await sees('GPS: 2 km');
  await tap('Complete job');
  const { completion } = await reaches(team, job, 'completed');
  expect(completion).toMatchObject({ distanceKm: 2, gpsKm: 2, fareEur: 5.75 });
  await tracking(false);
});
