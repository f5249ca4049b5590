import { locator } from '@/platform/location';
import { storage } from '@/platform/storage';
import { enqueuePing } from '@/sync/queue/commands';
import { clock, currentAccount, session } from '@/sync/device';
import { createRecorder } from './recorder';
import { noteFixForTrial } from './trial';

export const recorder = createRecorder({
  storage,
  correct: (deviceTime) => Date.parse(clock.correct(deviceTime)),
  sendPings: (pings, waitMs) => Promise.all(pings.map((ping) => enqueuePing(ping, waitMs))),
  stopTracking: locator.stopTracking,
});

locator.deliverFixesTo(async (fixes) => {
  noteFixForTrial();
  // With no screen, this is also what restores the session and the clock's correction.
  await currentAccount();
  await recorder.receive(fixes);
});

// Tracking outlives the screens, so its end on a sign-out or a deactivation cannot be left to them.
session.state.subscribe(({ me }) => {
  if (!me?.member?.drives) void recorder.follow(null).then(locator.stopTracking);
});
