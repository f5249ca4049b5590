import { addFix, readOdometer, startOdometer, type Ends, type Odometer } from '@taxi/domain/billing/odometer';
import type { Point } from '@taxi/domain/common/geo';
import { HOUR, MINUTE, SECOND, toInstant } from '@taxi/domain/common/time';
import { CLOCK_TOLERANCE_MS, PING_INTERVAL_MS, type Ping } from '@taxi/domain/location/positions';
import type { Fix } from '@/platform/location/types';
import type { DeviceStorage } from '@taxi/client/storage/types';
import type { TrackingPlan } from './plan';

const STORAGE_KEY = 'driver-tracking';
/** An app that was swiped away never hears that its ride has ended, so a plan also runs out. */
const PLAN_LIFETIME_MS = 12 * HOUR;
const TRIAL_LIFETIME_MS = 5 * MINUTE;
/** Android runs each fix's task as an expedited job, and rations the time that those take. */
const SEND_WAIT_MS = SECOND;
/** An older fix no longer says where a tap was made. */
const TAP_FIX_LIFETIME_MS = 2 * MINUTE;

interface Stored {
  plan: (TrackingPlan & { expiresAt: number }) | null;
  nextPingAt: number;
  odometers: Record<string, Odometer>;
}

interface Dependencies {
  storage: DeviceStorage;
  /** The corrected time, for a reading of the device's clock. */
  correct: (deviceTime: number) => number;
  /** Resolves once they are stored, and sent or `waitMs` has passed. */
  sendPings: (pings: Ping[], waitMs?: number) => Promise<unknown>;
  stopTracking: () => Promise<void>;
}

type TimedFix = Fix & { time: number };

const parse = (text: string | null): Stored =>
  text ? (JSON.parse(text) as Stored) : { plan: null, nextPingAt: 0, odometers: {} };

const toPing = ({ lat, lng, accuracyM, time }: TimedFix, jobId: string | null): Ping => ({
  jobId,
  lat,
  lng,
  accuracyM,
  at: toInstant(time),
});

/** Counts one fix towards each ride's kilometres, and answers the pings that it is due to become. */
function record(state: Stored, { rides, isTrial }: TrackingPlan, fix: TimedFix): Ping[] {
  if (isTrial) return [];
  for (const { jobId } of rides) {
    const odometer = state.odometers[jobId];
    if (odometer) state.odometers[jobId] = addFix(odometer, fix);
  }

  const lateBy = fix.time - state.nextPingAt;
  const clockWentBack = lateBy < -CLOCK_TOLERANCE_MS;
  if (lateBy < 0 && !clockWentBack) return [];
  // Keeping to the beat, rather than counting from each fix, makes the average exactly one interval.
  const isOnBeat = Math.abs(lateBy) < PING_INTERVAL_MS / 2;
  state.nextPingAt = (isOnBeat ? state.nextPingAt : fix.time) + PING_INTERVAL_MS;
  return rides.length > 0 ? rides.map(({ jobId }) => toPing(fix, jobId)) : [toPing(fix, null)];
}

/**
 * Turns the device's fixes into pings and measured kilometres. Its state is in storage, because a phone
 * delivers fixes to an app that it has restarted with no screen, and a browser to several tabs.
 */
export function createRecorder({ storage, correct, sendPings, stopTracking }: Dependencies) {
  const now = () => correct(Date.now());
  const timed = (fix: Fix): TimedFix => ({ ...fix, time: correct(fix.deviceTime) });
  const isBelievable = ({ time }: TimedFix) => time - now() <= CLOCK_TOLERANCE_MS && now() - time < HOUR;
  let latest: TimedFix | undefined;

  function remember(fix: TimedFix) {
    if (isBelievable(fix) && (!latest || fix.time >= latest.time)) latest = fix;
  }

  async function update<Result>(change: (state: Stored) => Result) {
    let result: Result | undefined;
    await storage.updateItem(STORAGE_KEY, (text) => {
      const state = parse(text);
      result = change(state);
      return JSON.stringify(state);
    });
    return result;
  }

  return {
    follow: (plan: TrackingPlan | null) =>
      update((state) => {
        const isNewRide = plan?.rides.some(
          (ride) => !state.plan?.rides.some(({ jobId }) => jobId === ride.jobId),
        );
        if (isNewRide) state.nextPingAt = 0;
        state.plan = plan && {
          ...plan,
          expiresAt: now() + (plan.isTrial ? TRIAL_LIFETIME_MS : PLAN_LIFETIME_MS),
        };
        // Signing out and in again mid-ride must not cost the kilometres, so only another ride clears them.
        if (!plan?.rides.length) return;
        state.odometers = Object.fromEntries(
          plan.rides.flatMap(({ jobId, boardedAt }) =>
            boardedAt ? [[jobId, state.odometers[jobId] ?? startOdometer(Date.parse(boardedAt))]] : [],
          ),
        );
      }),

    async receive(deviceFixes: Fix[]) {
      const fixes = deviceFixes.map(timed).filter(isBelievable);
      fixes.sort((a, b) => a.time - b.time).forEach(remember);
      const pings = await update((state) => {
        const { plan } = state;
        return plan && now() < plan.expiresAt ? fixes.flatMap((fix) => record(state, plan, fix)) : null;
      });
      if (!pings) await stopTracking();
      else if (pings.length > 0) await sendPings(pings, SEND_WAIT_MS);
    },

    /** Keeps a fix for the next tap. It stays on the device until then. */
    noteFix: (fix: Fix) => remember(timed(fix)),

    tapPosition: (): Point | undefined =>
      latest && now() - latest.time <= TAP_FIX_LIFETIME_MS ? { lat: latest.lat, lng: latest.lng } : undefined,

    sendOnce: (fix: Fix) => sendPings([toPing(timed(fix), null)]),

    /** The kilometres since boarding, or null when this device has not seen the taxi move. */
    async measure(jobId: string, ends: Ends) {
      const odometer = parse(await storage.getItem(STORAGE_KEY)).odometers[jobId];
      return odometer ? readOdometer(odometer, now(), ends) : null;
    },
  };
}
