import type { Page } from '@playwright/test';
import { tariffsApi } from '@taxi/domain/api/billing';
import type { Point } from '@taxi/domain/common/geo';
import type { Team } from './world';

const METRES_PER_DEGREE = 111_195;

export const PICKUP = { lat: 40.4179, lng: -3.6995 };
export const northOfPickup = (metres: number): Point => ({
  ...PICKUP,
  lat: PICKUP.lat + metres / METRES_PER_DEGREE,
});

/** 2.55 to start and 1.60 a kilometre at any hour, so that a fare does not depend on when a test runs. */
export const setFlatTariff = ({ dispatcher }: Team) =>
  dispatcher.api(tariffsApi.save, {
    body: {
      startsOn: '2020-01-01',
      startEur: 2.55,
      minimumEur: 0,
      dayRateEur: 1.6,
      nightRateEur: 1.6,
      distanceBasis: 'one_way',
      waitingRateEur: 24,
      freeWaitingMin: 10,
      nightFrom: '00:00',
      nightTo: '00:00',
      weekendDays: [],
      holidays: [],
      noShowFeeEur: 0,
      vatPercent: 10,
    },
  });

const geolocationOf = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng, accuracy: 5 });

/** Window options for a phone at the pickup, whose fixes are dated by a clock that the test can move. */
export const WITH_GPS = {
  permissions: ['geolocation'],
  geolocation: geolocationOf(PICKUP),
  async prepare(page: Page) {
    await page.clock.install();
    await page.addInitScript(() =>
      Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() }),
    );
  },
};

/** Lets that many seconds pass, and then has the browser report the new position. */
export async function driveTo(page: Page, point: Point, seconds: number) {
  await page.clock.fastForward(seconds * 1000);
  await page.context().setGeolocation(geolocationOf(point));
  await page.evaluate(
    (lat) =>
      new Promise<void>((resolve) => {
        const id = navigator.geolocation.watchPosition(({ coords }) => {
          if (coords.latitude !== lat) return;
          navigator.geolocation.clearWatch(id);
          resolve();
        });
      }),
    point.lat,
  );
}
