import { expect, onTestFinished, test, vi } from 'vitest';
import type { z } from 'zod';
import { RequestDraft } from '@/features/requests/form/values';
import { storedDraft } from '@/parts/drafts/stored-draft';
import { CompletionDraft } from '@taxi/client/completion/typed-completion';
import { storage } from '@/platform/storage';
import { recordingOf, RELEASES } from '../../../simulation/releases/recordings';

vi.mock('@/platform/storage', async () => ({
  storage: (await import('@taxi/client/storage/memory')).createMemoryDevice().open(),
}));

const SCHEMAS: Record<string, z.ZodType<object>> = { completion: CompletionDraft, request: RequestDraft };

test.each(RELEASES)('the drafts stored by %s come back whole', async (release) => {
  const { items, scope, drafts, savedAt } = recordingOf(release).phone;
  for (const [key, value] of items) await storage.setItem(key, value);
  vi.setSystemTime(savedAt);
  onTestFinished(() => void vi.useRealTimers());

  const [, memberId = ''] = scope.split(' ');
  expect(drafts).toHaveLength(2);
  for (const { slot, origin, typed } of drafts)
    expect(await storedDraft(memberId, { slot, origin, schema: SCHEMAS[slot]! }).read()).toMatchObject(typed);
});
