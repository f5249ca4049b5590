import { HOUR, SECOND } from '@taxi/domain/common/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ApiError } from './http/api-error';
import { backoffMs, createRetryLoop } from './retry-loop';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('it never gives up, and never waits over 20 s', async () => {
  const work = vi.fn().mockRejectedValue(new ApiError('offline'));
  await createRetryLoop(work).run();
  await vi.advanceTimersByTimeAsync(8 * HOUR);
  work.mockClear().mockResolvedValue(undefined);
  await vi.advanceTimersByTimeAsync(20 * SECOND);
  expect(work).toHaveBeenCalledOnce();
  expect(vi.getTimerCount()).toBe(0);
});

test('it waits as long as a 429 asks', async () => {
  const work = vi
    .fn()
    .mockRejectedValueOnce(new ApiError('rate_limited', { status: 429, retryAfterMs: 60 * SECOND }));
  await createRetryLoop(work).run();
  await vi.advanceTimersByTimeAsync(60 * SECOND);
  expect(work).toHaveBeenCalledTimes(1);
  await vi.advanceTimersByTimeAsync(SECOND);
  expect(work).toHaveBeenCalledTimes(2);
});

test('a 401 pauses it', async () => {
  await createRetryLoop(vi.fn().mockRejectedValue(new ApiError('unauthenticated', { status: 401 }))).run();
  expect(vi.getTimerCount()).toBe(0);
});

test('calls during an attempt lead to one more attempt, after it', async () => {
  const work = vi.fn(() => new Promise<void>((resolve) => setTimeout(resolve, SECOND)));
  const loop = createRetryLoop(work);
  const calls = Promise.all([loop.run(), loop.run(), loop.run()]);
  expect(work).toHaveBeenCalledTimes(1);
  await vi.runAllTimersAsync();
  await calls;
  expect(work).toHaveBeenCalledTimes(2);
});

test('a fleet that failed together comes back spread out', () => {
  const seconds = new Set(Array.from({ length: 1000 }, () => Math.floor(backoffMs(9) / SECOND)));
  expect([...seconds].sort()).toEqual([10, 11, 12, 13, 14, 15, 16, 17, 18, 19]);
});
