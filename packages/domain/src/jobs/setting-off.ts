import { type Instant, MINUTE, msBetween } from '../common/time';
import type { Job } from './model';

/** Few pickups are further away than this. */
const LONG_APPROACH_MS = 90 * MINUTE;

/** Why "Go to pickup" on this job is probably a slip, given all the driver's jobs. It is asked, never refused. */
export function doubtAboutSettingOff(job: Job, held: readonly Job[], now: Instant) {
  if (held.some(({ status }) => status === 'passenger_on_board')) return 'passenger_on_board';
  return msBetween(now, job.scheduledAt) > LONG_APPROACH_MS ? 'too_early' : null;
}
