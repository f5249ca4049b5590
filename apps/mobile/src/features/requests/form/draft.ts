import { useQuery } from '@tanstack/react-query';
import { z } from 'zod';
import { storage } from '@/platform/storage';
import { useMember } from '@/sync';
import { parseJson } from '@/sync/parse-json';
import { draftKey } from '@/sync/session/drafts';
import { RequestValues } from './values';

const StoredDraft = z.object({ origin: z.string(), values: RequestValues });

/**
 * What was typed and not sent. Each `slot` holds one draft, so copying a job leaves a half-typed request alone,
 * and a draft comes back only to a form with the same `origin`.
 */
export function useDraft(slot: string, origin: string) {
  const key = draftKey(useMember().id, `request.${slot}`);
  const query = useQuery({
    queryKey: ['draft', key, origin],
    queryFn: async () => {
      const draft = parseJson(StoredDraft, await storage.getItem(key));
      return draft?.origin === origin ? draft.values : null;
    },
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 0,
  });
  return {
    query,
    save: (values: RequestValues) => storage.setItem(key, JSON.stringify({ origin, values })),
    discard: () => storage.removeItem(key),
  };
}

export type Draft = ReturnType<typeof useDraft>;
