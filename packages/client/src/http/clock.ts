import { SECOND, toInstant, type Instant } from '@taxi/domain/common/time';
import { CLOCK_TOLERANCE_MS } from '@taxi/domain/location/positions';
import type { DeviceStorage } from '../storage/types';

const OFFSET_KEY = 'clock-offset';
/** A `Date` header counts whole seconds and takes time to arrive, so it is no more exact than this. */
const PRECISION_MS = 10 * SECOND;

/** The device's clock, corrected by the server's when the two are over 2 minutes apart. */
export function createClock(storage: DeviceStorage, deviceNow: () => number) {
  let offsetMs = 0;
  const correct = (deviceTime: number): Instant => toInstant(deviceTime + offsetMs);

  return {
    correct,
    now: () => correct(deviceNow()),
    async restore() {
      offsetMs = Number(await storage.getItem(OFFSET_KEY)) || 0;
    },
    /** Call as a request leaves, and give the answer's `Date` header to the function that it returns. */
    compare() {
      const sentAt = deviceNow();
      return (serverDate: string | null) => {
        const measured = Date.parse(serverDate ?? '') - deviceNow();
        // A phone that slept on the answer would take its nap for an offset.
        if (Number.isNaN(measured) || Math.abs(deviceNow() - sentAt) > PRECISION_MS) return;
        const next = Math.abs(measured) > CLOCK_TOLERANCE_MS ? measured : 0;
        if (Math.abs(next - offsetMs) <= PRECISION_MS) return;
        offsetMs = next;
        void storage.setItem(OFFSET_KEY, String(next));
      };
    },
  };
}

export type Clock = ReturnType<typeof createClock>;
