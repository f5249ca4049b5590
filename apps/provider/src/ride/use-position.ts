import { MINUTE, msBetween } from '@taxi/domain/common/time';
import type { Job } from '@taxi/domain/jobs/model';
import { isHeld, isRide } from '@taxi/domain/jobs/status';
import { type Ping, PING_INTERVAL_MS } from '@taxi/domain/location/positions';
import { useEffect, useRef, useState } from 'preact/hooks';
import { clock, queuesOf } from './device';

/** An older fix no longer says where a tap was made. */
const TAP_FIX_LIFETIME_MS = 2 * MINUTE;

/** A browser gives positions only to a page on screen. None leaves the phone before the driver sets off. */
export function usePosition({ id: jobId, status }: Job) {
  const latest = useRef<Ping>();
  const [isDenied, setDenied] = useState(false);
  const [isWatched, isShared] = [isHeld(status), isRide(status)];

  useEffect(() => {
    if (!isWatched) return;
    let nextPingAt = 0;
    const watch = navigator.geolocation.watchPosition(
      ({ coords: { latitude: lat, longitude: lng, accuracy }, timestamp }) => {
        latest.current = { jobId, lat, lng, accuracyM: accuracy, at: clock.correct(timestamp) };
        if (!isShared || timestamp < nextPingAt) return;
        nextPingAt = timestamp + PING_INTERVAL_MS;
        queuesOf(jobId).pings.add(latest.current).catch(console.warn);
      },
      (error) => setDenied(error.code === error.PERMISSION_DENIED),
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watch);
  }, [jobId, isWatched, isShared]);

  function here() {
    const fix = latest.current;
    return fix && msBetween(fix.at, clock.now()) <= TAP_FIX_LIFETIME_MS ? fix : undefined;
  }
  return { here, isDenied: isDenied && isWatched };
}
