import type { z } from 'zod';
import type { Endpoint, RequestOf } from '@taxi/domain/api/endpoint';
import type { Job } from '@taxi/domain/jobs/model';
import { isConflict, useJobChange } from '@/sync';
import { toastError } from '@/ui';

type JobWrite = Endpoint & { body: z.ZodType; response: typeof Job };

/**
 * Changes the job at the version given, and tells the user of any failure. `onSettled` runs when there is
 * nothing left to retry: the change was made, or someone else changed the job first.
 */
export function useJobWrite({ id, version }: Job, { onSettled }: { onSettled?: () => void } = {}) {
  const { change, isPending } = useJobChange();

  async function write<E extends JobWrite>(endpoint: E, body: Omit<z.input<E['body']>, 'version'>) {
    if (isPending) return null;
    const request = { params: { id }, body: { ...body, version } } as RequestOf<E>;
    try {
      const job = await change(endpoint, request);
      onSettled?.();
      return job;
    } catch (error) {
      if (isConflict(error)) onSettled?.();
      else toastError(error);
      return null;
    }
  }

  return { write, isWriting: isPending };
}
