import { onTestFinished } from 'vitest';
import { startLoopback } from './loopback-server';

export * from './loopback-server';

/** A loopback server for the length of one test. */
export async function startReceiver(answer?: Parameters<typeof startLoopback>[0]) {
  const receiver = await startLoopback(answer);
  onTestFinished(receiver.close);
  return receiver;
}
