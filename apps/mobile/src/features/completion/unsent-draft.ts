import { z } from 'zod';
import { storage } from '@/platform/storage';
import { parseJson } from '@/sync/parse-json';
import { draftKey } from '@/sync/session/drafts';
import type { FormValues } from './typed-completion';

const Draft = z.object({
  jobId: z.string(),
  /** Only what was changed, so that the rest is filled in afresh if the ride went on. */
  typed: z.record(z.string(), z.string()),
});

/** What a member typed and has not sent, kept through a wrong tap on Back or a restart. One job's at a time. */
export function unsentDraft(memberId: string, jobId: string) {
  const key = draftKey(memberId, 'completion');
  return {
    async read(): Promise<Partial<FormValues>> {
      const draft = parseJson(Draft, await storage.getItem(key));
      return draft?.jobId === jobId ? draft.typed : {};
    },
    write(values: FormValues, filledIn: FormValues) {
      const changed = Object.entries(values).filter(
        // A cleared date is null.
        ([name, value]) => typeof value === 'string' && value !== filledIn[name as keyof FormValues],
      );
      return storage.setItem(key, JSON.stringify({ jobId, typed: Object.fromEntries(changed) }));
    },
    erase: () => storage.removeItem(key),
  };
}
