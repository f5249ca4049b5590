import { DAY, HOUR, MINUTE, SECOND, toInstant } from '@taxi/domain/common/time';
import type { Ping } from '@taxi/domain/location/positions';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createMemoryDevice } from '@taxi/client/storage/memory';
import { trackingPlan } from './plan';
import { createRecorder } from './recorder';

const START = Date.parse('2027-01-12T10:00:00Z');
const KM_PER_DEGREE = 111.195;
const toPickup = { rides: [{ jobId: 'job', boardedAt: null }] };
const onBoard = { rides: [{ jobId: 'job', boardedAt: toInstant(START) }] };

function phone({ clockOffMs = 0 } = {}) {
  const device = createMemoryDevice();
  const pings: Ping[] = [];
  const stopTracking = vi.fn(async () => {});
  const launch = () =>
    createRecorder({
      storage: device.open(),
      correct: (deviceTime) => deviceTime - clockOffMs,
      sendPings: async (sent) => pings.push(...sent),
      stopTracking,
    });
  /** A fix of a taxi going north at 72 km/h. It also moves the clock to that moment. */
  function fixAt(seconds: number) {
    const deviceTime = START + clockOffMs + seconds * SECOND;
    vi.setSystemTime(deviceTime);
    return { lat: 40 + (seconds * 0.02) / KM_PER_DEGREE, lng: -3.7, accuracyM: 5, deviceTime };
  }
  async function drive(recorders: ReturnType<typeof launch>[], from: number, to: number, every = 2) {
    for (let second = from; second <= to; second += every) {
      for (const recorder of recorders) await recorder.receive([fixAt(second)]);
    }
  }
  const pingSeconds = () => pings.map(({ at }) => (Date.parse(at) - START) / SECOND);
  return { launch, fixAt, drive, pings, pingSeconds, stopTracking };
}

beforeEach(() => void vi.setSystemTime(START));
afterEach(() => void vi.useRealTimers());

describe('when the position is followed', () => {
  const driver = { id: 'me', onDuty: true };
  const job = { id: 'job', driverId: 'me', boardedAt: null };

  test.each(['en_route', 'on_site', 'passenger_on_board'] as const)('during a job that is %s', (status) => {
    expect(trackingPlan(driver, [{ ...job, status }], false)).toEqual(toPickup);
    expect(trackingPlan({ ...driver, onDuty: false }, [{ ...job, status }], true)).toBeNull();
    expect(trackingPlan(driver, [{ ...job, status, driverId: 'a colleague' }], false)).toBeNull();
  });

  test.each(['assigned', 'completed', 'cancelled'] as const)(
    'only by choice with one that is %s',
    (status) => {
      expect(trackingPlan(driver, [{ ...job, status }], false)).toBeNull();
      expect(trackingPlan(driver, [{ ...job, status }], true)).toEqual({ rides: [] });
    },
  );
});

describe('pings', () => {
  test('go out every 30 s, once, however many tabs hear the fixes', async () => {
    const { launch, drive, pingSeconds } = phone();
    const tab = launch();
    await tab.follow(toPickup);
    await drive([tab, launch()], 0, 100);
    expect(pingSeconds()).toEqual([0, 30, 60, 90]);
  });

  test('average 30 s whatever the rhythm of the fixes', async () => {
    await fc.assert(
      fc.asyncProperty(fc.double({ min: 1, max: 12, noNaN: true }), async (every) => {
        const { launch, drive, pings } = phone();
        const recorder = launch();
        await recorder.follow(toPickup);
        await drive([recorder], 0, 615, every);
        expect(pings).toHaveLength(21);
      }),
      { seed: 3, numRuns: 25 },
    );
  });

  test('keep the times of a batch that the system held back', async () => {
    const { launch, fixAt, pingSeconds } = phone();
    const recorder = launch();
    await recorder.follow(toPickup);
    await recorder.receive([0, 10, 20, 30, 40, 50, 60].map(fixAt).reverse());
    expect(pingSeconds()).toEqual([0, 30, 60]);
  });

  test('carry the corrected time on a phone whose clock is wrong', async () => {
    const { launch, drive, pingSeconds } = phone({ clockOffMs: 3 * HOUR });
    const recorder = launch();
    await recorder.follow(toPickup);
    await drive([recorder], 0, 30);
    expect(pingSeconds()).toEqual([0, 30]);
  });

  test('are neither made nor held up by a fix dated 2003 or next week', async () => {
    const { launch, fixAt, drive, pingSeconds } = phone();
    const recorder = launch();
    await recorder.follow(toPickup);
    await recorder.receive(
      [Date.parse('2003-05-01'), START + 7 * DAY].map((deviceTime) => ({ ...fixAt(0), deviceTime })),
    );
    expect(recorder.tapPosition()).toBeUndefined();
    await drive([recorder], 0, 30);
    expect(pingSeconds()).toEqual([0, 30]);
  });

  test('name no job between jobs, and a new ride at once', async () => {
    const { launch, drive, pings } = phone();
    const recorder = launch();
    await recorder.follow({ rides: [] });
    await drive([recorder], 0, 4);
    await recorder.follow(toPickup);
    await drive([recorder], 6, 10);
    expect(pings.map(({ jobId }) => jobId)).toEqual([null, 'job']);
  });

  test.each([
    ['the ride has ended', null, 0],
    ['no screen has confirmed the ride for half a day', toPickup, (13 * HOUR) / SECOND],
  ])('stop, and so does the GPS, once %s', async (_when, plan, second) => {
    const { launch, fixAt, pings, stopTracking } = phone();
    await launch().follow(plan);
    await launch().receive([fixAt(second)]);
    expect(pings).toEqual([]);
    expect(stopTracking).toHaveBeenCalledOnce();
  });
});

describe('kilometres', () => {
  const ends = { from: { lat: 0, lng: 0 }, to: { lat: 0, lng: 0 } };

  test('count from boarding, through a restart and a sign-out', async () => {
    const { launch, drive } = phone();
    const first = launch();
    await first.follow(toPickup);
    await drive([first], -100, -2);
    await first.follow(onBoard);
    await drive([first], 0, 200);
    await first.follow(null);
    const second = launch();
    await second.follow(onBoard);
    await drive([second], 202, 500);
    expect(await second.measure('job', ends)).toEqual({ km: 10, isEstimate: false });
  });

  test('are an estimate after a stretch with no fixes', async () => {
    const { launch, drive } = phone();
    const recorder = launch();
    await recorder.follow(onBoard);
    await drive([recorder], 0, 100);
    await drive([recorder], 400, 500);
    expect(await recorder.measure('job', ends)).toEqual({ km: 11.5, isEstimate: true });
  });
});

test('a tap takes the latest fix while it is recent, and sends nothing', () => {
  const { launch, fixAt, pings } = phone();
  const recorder = launch();
  recorder.noteFix(fixAt(0));
  expect(recorder.tapPosition()).toEqual({ lat: 40, lng: -3.7 });
  vi.setSystemTime(START + 3 * MINUTE);
  expect(recorder.tapPosition()).toBeUndefined();
  expect(pings).toEqual([]);
});
