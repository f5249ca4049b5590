import { DAY } from '@taxi/domain/common/time';
import { expect, onTestFinished, test, vi } from 'vitest';
import { z } from 'zod';
import { storage } from '@/platform/storage';
import { draftKey, eraseDrafts } from '@/sync/session/drafts';
import { storedDraft } from './stored-draft';

vi.mock('@/platform/storage', async () => ({
  storage: (await import('@taxi/client/storage/memory')).createMemoryDevice().open(),
}));

const schema = z.object({ fare: z.string(), notes: z.string(), needs: z.array(z.string()) }).partial();
const initial = { fare: '98.55', notes: '', needs: ['pet'] };
const draftOf = (memberId: string, origin = 'job') =>
  storedDraft<typeof initial>(memberId, { slot: 'completion', origin, schema });

test('a draft comes back only to the person who typed it, on that job, whoever uses the phone between', async () => {
  await draftOf('marta').write({ ...initial, fare: '90', needs: ['pet'] }, initial);
  expect(await draftOf('iker').read()).toBeNull();
  await draftOf('iker').write({ ...initial, notes: 'Two bags' }, initial);

  expect(await draftOf('marta', 'another job').read()).toBeNull();
  expect(await draftOf('marta').read()).toEqual({ fare: '90' });
});

test('a change that was typed back again leaves no draft', async () => {
  await draftOf('marta').write({ ...initial, fare: '90' }, initial);
  await draftOf('marta').write(initial, initial);
  expect(await draftOf('marta').read()).toBeNull();
});

test("signing out erases that person's drafts and nobody else's", async () => {
  for (const member of ['marta', 'iker']) await draftOf(member).write({ ...initial, fare: '90' }, initial);
  await eraseDrafts('marta');
  expect(await draftOf('marta').read()).toBeNull();
  expect(await draftOf('iker').read()).toEqual({ fare: '90' });
});

test("typing about a second job, or sending it, leaves the first job's draft alone", async () => {
  await draftOf('nuria', 'first').write({ ...initial, fare: '90' }, initial);
  await draftOf('nuria', 'second').write({ ...initial, fare: '12' }, initial);
  expect(await draftOf('nuria', 'second').read()).toEqual({ fare: '12' });

  await draftOf('nuria', 'second').erase();
  expect(await draftOf('nuria', 'second').read()).toBeNull();
  expect(await draftOf('nuria', 'first').read()).toEqual({ fare: '90' });
});

test('a draft untouched for a week is not offered, and leaves the device with the next one', async () => {
  onTestFinished(() => void vi.useRealTimers());
  await draftOf('pau', 'abandoned').write({ ...initial, notes: 'Señora Ortiz' }, initial);
  vi.setSystemTime(Date.now() + 6 * DAY);
  expect(await draftOf('pau', 'abandoned').read()).toEqual({ notes: 'Señora Ortiz' });

  vi.setSystemTime(Date.now() + DAY);
  expect(await draftOf('pau', 'abandoned').read()).toBeNull();
  await draftOf('pau').write({ ...initial, fare: '90' }, initial);
  expect(await storage.getItem(draftKey('pau', 'completion'))).not.toContain('Ortiz');
});
