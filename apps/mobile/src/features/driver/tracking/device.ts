import { locator } from '@/platform/location';
import { storage } from '@/platform/storage';
import { correctedTime, enqueuePing } from '@/sync';
import { currentAccount } from '@/sync/device';
import { createRecorder } from './recorder';

export const recorder = createRecorder({
  storage,
  correct: (deviceTime) => Date.parse(correctedTime(deviceTime)),
  sendPings: (pings) => Promise.all(pings.map(enqueuePing)),
  stopTracking: locator.stopTracking,
});

locator.deliverFixesTo(async (fixes) => {
  // With no screen, this is also what restores the session and the clock's correction.
  if (await currentAccount()) await recorder.receive(fixes);
  else await locator.stopTracking();
});
