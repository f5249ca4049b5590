import { setImmediate } from 'node:timers/promises';
import type { Pacer } from '@taxi/domain/addresses/in-slices';

export const betweenRequests: Pacer = { nowMs: () => performance.now(), pause: () => setImmediate() };
