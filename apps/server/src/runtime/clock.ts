import { type Instant, toInstant } from '@taxi/domain/common/time';

export interface Clock {
  now(): Instant;
}

let latest = { ms: NaN, instant: '' };

export const systemClock: Clock = {
  // A busy server asks many times a millisecond, and writing the time out is slow.
  now() {
    const ms = Date.now();
    if (ms !== latest.ms) latest = { ms, instant: toInstant(ms) };
    return latest.instant;
  },
};
