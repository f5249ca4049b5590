import { expect, test, vi } from 'vitest';
import { eraseDrafts } from '@/sync/session/drafts';
import { toFormValues } from './typed-completion';
import { unsentDraft } from './unsent-draft';

vi.mock('@/platform/storage', async () => ({
  storage: (await import('@/platform/storage/memory')).createMemoryDevice().open(),
}));

const figures = { distanceKm: 60, waitingMin: 0, tollsEur: 0, fareEur: 98.55 };
const filledIn = toFormValues(
  { ...figures, dropoffAt: '2027-01-12T11:00:00.000Z', signedBy: 'Carmen' },
  'en',
);

test('a draft comes back only to the person who typed it, on that job, whoever uses the phone between', async () => {
  await unsentDraft('marta', 'job').write({ ...filledIn, fareEur: '90' }, filledIn);
  expect(await unsentDraft('iker', 'job').read()).toEqual({});
  await unsentDraft('iker', 'job').write({ ...filledIn, notes: 'Two bags' }, filledIn);

  expect(await unsentDraft('marta', 'another job').read()).toEqual({});
  expect(await unsentDraft('marta', 'job').read()).toEqual({ fareEur: '90' });
});

test("signing out erases that person's drafts and nobody else's", async () => {
  for (const member of ['marta', 'iker'])
    await unsentDraft(member, 'job').write({ ...filledIn, fareEur: '90' }, filledIn);
  await eraseDrafts('marta');
  expect(await unsentDraft('marta', 'job').read()).toEqual({});
  expect(await unsentDraft('iker', 'job').read()).toEqual({ fareEur: '90' });
});
