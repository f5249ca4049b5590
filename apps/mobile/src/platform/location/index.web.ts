import { promised } from '@taxi/client/promised';
import { fixInTime, toFix } from './fix';
import type { Fix, LocationAccess, Locator } from './types';

const SILENCE_LIMIT_MS = 10_000;
const ACCESS: Record<PermissionState, LocationAccess> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undecided',
};

let receive: ((fixes: Fix[]) => unknown) | undefined;
let watchedFix: Fix | undefined;
let endWatch: (() => void) | undefined;
// Safari and Firefox go on answering "prompt" after a choice that holds for this visit only.
let answerThisVisit: LocationAccess = 'undecided';

// A browser gives a standing device's position the time when it last moved, however recently it checked.
const datedNow = ({ coords }: GeolocationPosition) => ({ coords, timestamp: Date.now() });

const askPosition = () =>
  new Promise<GeolocationPosition>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: true,
      timeout: SILENCE_LIMIT_MS,
    }),
  );

const isRefusal = (error: unknown) =>
  error instanceof GeolocationPositionError && error.code === error.PERMISSION_DENIED;

/** A browser reports movement only, but a new watch always begins with a fix: renew a silent one. */
function watch() {
  endWatch?.();
  let renewal = setTimeout(watch, SILENCE_LIMIT_MS);
  const id = navigator.geolocation.watchPosition(
    (position) => {
      clearTimeout(renewal);
      renewal = setTimeout(watch, SILENCE_LIMIT_MS);
      watchedFix = toFix(datedNow(position));
      receive?.([watchedFix]);
    },
    null,
    { enableHighAccuracy: true },
  );
  endWatch = () => {
    clearTimeout(renewal);
    navigator.geolocation.clearWatch(id);
    watchedFix = undefined;
  };
}

export const locator: Locator = {
  async access() {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? answerThisVisit : ACCESS[state];
  },

  async requestAccess() {
    answerThisVisit = await askPosition().then(
      () => 'granted',
      (error: unknown) => (isRefusal(error) ? 'denied' : 'granted'),
    );
    return answerThisVisit;
  },

  // While a watch is running, a second request is answered only when the device moves.
  currentFix: async () => watchedFix ?? fixInTime(askPosition().then(datedNow)),

  deliverFixesTo(receiver) {
    receive = receiver;
  },

  startTracking: () => promised(watch),

  stopTracking: () => promised(() => endWatch?.()),
};
