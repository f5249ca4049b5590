import { setImmediate } from 'node:timers/promises';

/**
 * Runs the work of requests that arrive together back to back. Answering each before starting the next
 * would push the work's code out of the processor's cache every time, which doubles its cost.
 */
export function backToBack(): <Result>(work: () => Result) => Promise<Result> {
  let nextTurn: Promise<unknown> | undefined;
  return (work) => (nextTurn ??= setImmediate().then(() => (nextTurn = undefined))).then(work);
}
