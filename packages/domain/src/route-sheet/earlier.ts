import { valuesOf } from '../jobs/changes/change';
import type { JobEvent } from '../jobs/model';
import type { SheetJob } from './template';

/**
 * The job with its completion as it was before these events, which come newest first.
 * Notes and the signed name are read back from the timeline, so that no other copy of them has to be erased.
 */
export function beforeEvents<Sheet extends SheetJob>(
  job: Sheet,
  events: Pick<JobEvent, 'type' | 'details'>[],
): Sheet {
  let { completion, signature } = job;
  if (!completion) return job;
  for (const { type, details } of events) {
    if (type === 'completion_edit') {
      const notErased = details?.changes?.filter(({ from }) => from !== null) ?? [];
      completion = { ...completion, ...valuesOf(notErased, 'from') };
    } else if (details?.replaced) {
      const { gpsKm = null, gpsEstimated } = details.replaced;
      completion = {
        ...completion,
        ...details.replaced.completion,
        gpsKm,
        gpsEstimated: gpsEstimated ?? false,
      };
      signature = details.replaced.signature;
    }
  }
  return { ...job, completion, signature };
}
