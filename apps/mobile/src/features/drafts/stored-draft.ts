import { z } from 'zod';
import { storage } from '@/platform/storage';
import { parseJson } from '@/sync/parse-json';
import { draftKey } from '@/sync/session/drafts';

export interface DraftPlace<Values> {
  /** Each slot holds one draft, so copying a job leaves a half-typed request alone. */
  slot: string;
  /** What the form is about, such as a job. A draft comes back only to a form with the same origin. */
  origin: string;
  schema: z.ZodType<Partial<Values>>;
}

/** What a member typed and has not sent. It holds only what was changed, so that the rest is always current. */
export function storedDraft<Values extends object>(
  memberId: string,
  { slot, origin, schema }: DraftPlace<Values>,
) {
  const key = draftKey(memberId, slot);
  const Stored = z.object({ origin: z.literal(origin), typed: schema });
  return {
    async read() {
      const typed = parseJson(Stored, await storage.getItem(key))?.typed;
      return typed && Object.keys(typed).length > 0 ? typed : null;
    },
    write(values: Values, initial: Values) {
      const changed = Object.entries(values).filter(
        ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Values]),
      );
      return storage.setItem(key, JSON.stringify({ origin, typed: Object.fromEntries(changed) }));
    },
    erase: () => storage.removeItem(key),
  };
}
