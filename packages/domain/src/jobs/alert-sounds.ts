import type { AlertKind } from './alerts';

/** What a push can be about: an alert, or a person trying their own phone. */
export type PushKind = AlertKind | 'test';

/** The file that the phone apps are built with. */
export const NEW_JOB_SOUND = 'new_job.wav';

/** Android fixes a channel's sound when it is made, so each sound has a channel. `default` is the phone's own. */
export const ALERT_CHANNELS = {
  newJobs: { id: 'new-jobs', sound: NEW_JOB_SOUND },
  changes: { id: 'jobs', sound: 'default' },
} as const;

const NEW_WORK: readonly string[] = [
  'new_job',
  'still_waiting',
  'assigned',
  'nobody_left',
  'test',
] satisfies PushKind[];

/** Work that waits for an answer rings long, and unlike anything else on the phone. */
export const channelOf = (kind = '') => ALERT_CHANNELS[NEW_WORK.includes(kind) ? 'newJobs' : 'changes'];
