import { storage } from '@/platform/storage';
import type { FormValues } from './typed-completion';

const KEY = 'completion-draft';

interface Draft {
  jobId: string;
  /** Only what was changed, so that the rest is filled in afresh if the ride went on. */
  typed: Partial<FormValues>;
}

/** What was typed and not yet sent, kept through a wrong tap on Back or a restart. One job's at a time. */
export const unsentDraft = {
  async read(jobId: string): Promise<Partial<FormValues>> {
    const draft = JSON.parse((await storage.getItem(KEY)) ?? 'null') as Draft | null;
    return draft?.jobId === jobId ? draft.typed : {};
  },
  write(jobId: string, values: FormValues, filledIn: FormValues) {
    const changed = Object.entries(values).filter(
      ([name, value]) => value !== filledIn[name as keyof FormValues],
    );
    return storage.setItem(KEY, JSON.stringify({ jobId, typed: Object.fromEntries(changed) }));
  },
  erase: () => storage.removeItem(KEY),
};
