import { DAY } from '@taxi/domain/common/time';
import { z } from 'zod';
import { storage } from '@/platform/storage';
import { draftKey } from '@/sync/session/drafts';
import { storedList } from '@taxi/client/stored-list';

export interface DraftPlace<Values> {
  /** The kind of form. */
  slot: string;
  /** What the form is about, such as a job. Each origin has a draft of its own. */
  origin: string;
  schema: z.ZodType<Partial<Values>>;
}

/** An abandoned draft holds a client's details, so it does not stay for ever. */
const LIFETIME_MS = 7 * DAY;

const Stored = z.object({
  origin: z.string(),
  savedAt: z.number(),
  typed: z.record(z.string(), z.unknown()),
});
type Stored = z.output<typeof Stored>;

const isCurrent = ({ savedAt }: Stored) => Date.now() - savedAt < LIFETIME_MS;

/** What a member typed and has not sent. It holds only what was changed, so that the rest is always current. */
export function storedDraft<Values extends object>(
  memberId: string,
  { slot, origin, schema }: DraftPlace<Values>,
) {
  const drafts = storedList(storage, draftKey(memberId, slot), Stored);
  const replaceWith = (...mine: Stored[]) =>
    drafts.update((all) => [...all.filter((draft) => draft.origin !== origin && isCurrent(draft)), ...mine]);

  return {
    async read() {
      const mine = (await drafts.read()).find((draft) => draft.origin === origin && isCurrent(draft));
      return schema.safeParse(mine?.typed).data ?? null;
    },
    write(values: Values, initial: Values) {
      const changed = Object.entries(values).filter(
        ([name, value]) => JSON.stringify(value) !== JSON.stringify(initial[name as keyof Values]),
      );
      if (changed.length === 0) return replaceWith();
      return replaceWith({ origin, savedAt: Date.now(), typed: Object.fromEntries(changed) });
    },
    erase: () => replaceWith(),
  };
}
