import { type Instant, toInstant } from '@taxi/domain/common/time';

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => toInstant(Date.now()) };
