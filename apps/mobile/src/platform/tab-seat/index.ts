import type { TakeSeat } from './types';

/** A phone has one window. */
export const takeSeat: TakeSeat = () => Promise.resolve({ number: 0, leave() {} });
