import type { z } from 'zod';
import type { Endpoint, RequestOf } from '@taxi/domain/api/endpoint';
import type { Job } from '@taxi/domain/jobs/model';
import { isConflict, useJobChange } from '@/sync';
import { toastError } from '@/ui';

type JobWrite = Endpoint & { body: z.ZodType; response: typeof Job };

interface Outcomes {
  /** There is nothing left to retry: the change was made, or someone else changed the job first. */
  onSettled?: () => void;
  /** Takes the place of `onSettled` in the second case. */
  onConflict?: () => void;
}

/** Changes the job at the version given, and tells the user of any failure. */
export function useJobWrite({ id, version }: Job, { onSettled, onConflict = onSettled }: Outcomes = {}) {
  const { change, isPending } = useJobChange();

  async function write<E extends JobWrite>(endpoint: E, body: Omit<z.input<E['body']>, 'version'>) {
    if (isPending) return null;
    const request = { params: { id }, body: { ...body, version } } as RequestOf<E>;
    try {
      const job = await change(endpoint, request);
      onSettled?.();
      return job;
    } catch (error) {
      if (isConflict(error)) onConflict?.();
      else toastError(error);
      return null;
    }
  }

  return { write, isWriting: isPending };
}
