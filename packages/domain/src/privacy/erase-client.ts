import { type Act, changed, eventOf, type JobChange } from '../jobs/changes/change';
import type { Job, JobRecord } from '../jobs/model';
import { sideOf } from '../jobs/visibility';
import type { Actor } from '../orgs/access';
import { isErased } from './erased';
import {
  type Client,
  completionWithoutClient,
  eventWithoutClient,
  fieldsWithoutClient,
} from './without-client';

/** A company's request stays the company's: its provider erases only its own sight of the client. */
export const erasesForBoth = (actor: Pick<Actor, 'role'>, job: Pick<Job, 'assistanceOrgId'>): boolean =>
  sideOf(actor) === 'assistance' || job.assistanceOrgId === null;

export const eraseClient = (act: Act, job: JobRecord, client: Client): JobChange =>
  erasesForBoth(act.actor, job)
    ? changed(act, job, fieldsWithoutClient(job, client), eventOf(act, 'erasure'))
    : changed(act, job, { isErasedForProvider: true }, eventOf(act, 'provider_erasure'));

/** Whatever reaches a job after its erasure, such as a driver's late report, brings no client back. */
export function keptErased(change: JobChange): JobChange {
  const { before, after, patch } = change;
  if (!before || !isErased(before)) return change;

  const events = change.events.map((event) => ({
    ...eventWithoutClient(event, before),
    // The name is no longer known, so it cannot be picked out of words typed before the erasure.
    ...(event.type === 'late_report' && { reason: null }),
  }));
  if (!patch?.completion) return { ...change, events };
  const completion = completionWithoutClient(patch.completion);
  return {
    before,
    after: { ...after, completion },
    patch: { ...patch, completion },
    events,
    signature: null,
  };
}
