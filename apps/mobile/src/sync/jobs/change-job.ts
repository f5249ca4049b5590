import type { Endpoint, RequestOf } from '@taxi/domain/api/endpoint';
import type { Job } from '@taxi/domain/jobs/model';
import { useState } from 'react';
import { toastError } from '@/ui/feedback/toast-error';
import { refetchAfterChange } from '../cache/query-client';
import { api } from '../device';
import { isConflict } from '@taxi/client/http/api-error';
import type { CallOptions } from '@taxi/client/http/client';
import { ownChanges } from '../live/messages';
import { jobKeys, jobStore } from './app-jobs';

type JobEndpoint = Endpoint & { response: typeof Job };

/** A write that needs a connection. On a conflict it reloads, says so, and is never sent again. */
export async function changeJob<E extends JobEndpoint>(
  endpoint: E,
  request: RequestOf<E>,
  options?: CallOptions,
): Promise<Job> {
  const call = api as (endpoint: JobEndpoint, request: unknown, options?: CallOptions) => Promise<Job>;
  try {
    const job = await call(endpoint, request, options);
    jobStore.hear(job);
    ownChanges.emit(job.id);
    return job;
  } catch (error) {
    if (isConflict(error)) {
      toastError(error);
      await refetchAfterChange(jobKeys.all);
    }
    throw error;
  }
}

export function useJobChange() {
  const [underWay, setUnderWay] = useState(0);
  const change: typeof changeJob = (endpoint, request) => {
    setUnderWay((count) => count + 1);
    return changeJob(endpoint, request).finally(() => setUnderWay((count) => count - 1));
  };
  return { change, isPending: underWay > 0 };
}
