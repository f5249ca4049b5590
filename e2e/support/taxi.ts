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

/** Window options for a phone at the pickup, with a clock that the test can move. */
export const WITH_GPS = {
  permissions: ['geolocation'],
  geolocation: geolocationOf(PICKUP),
  async prepare(page: Page) {
    await page.clock.install();
    // The browser's own geolocation, noting on the page each latitude that it has handed to the app.
    await page.addInitScript(() => {
      const { geolocation } = navigator;
      for (const name of ['watchPosition', 'getCurrentPosition'] as const) {
        const original = geolocation[name].bind(geolocation);
        geolocation[name] = (onFix, ...rest) =>
          original(
            (position) => {
              onFix(position);
              document.documentElement.dataset.lat = String(position.coords.latitude);
            },
            ...rest,
          ) as number;
      }
    });
  },
};

export const fixArrives = (page: Page, { lat }: Point) =>
  page.locator(`html[data-lat="${lat}"]`).waitFor({ state: 'attached' });

/** Puts the phone somewhere else, that many seconds later. */
export async function moveTo(page: Page, point: Point, seconds: number) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
  await page.context().setGeolocation(geolocationOf(point));
}

/** Moves the phone while the app is following it. */
export async function driveTo(page: Page, point: Point, seconds: number) {
  await moveTo(page, point, seconds);
  await fixArrives(page, point);
}
