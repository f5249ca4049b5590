import { expect, jest, test } from '@jest/globals';
import { File } from 'expo-file-system';
import { pickFile } from '@/platform/pick-file';
import { shareFile } from '@/platform/share';
import { signOut } from '@/sync';
import { sharedUris } from './device/share-sheet';
import { world } from './outside';
import { launch } from './phone';

test('a shared file stays for the app that got it, and goes at the sign-out', async () => {
  await launch((await world.team()).driver);
  await shareFile({ name: '2027/014.pdf', mimeType: 'application/pdf', bytes: new Uint8Array([1, 2]) });
  const shared = new File(sharedUris.pop()!);
  expect([shared.name, shared.size]).toEqual(['2027-014.pdf', 2]);
  await signOut();
  expect(shared.exists).toBe(false);
});

test.each([
  ['file:///tmp/Inbox/Taxis%202027.xlsx', 'Taxis 2027.xlsx'],
  ['content://com.android.externalstorage.documents/document/primary%3Ataxis.csv', 'taxis.csv'],
  ['content://com.android.providers.downloads.documents/document/msf%3A1042', 'The chosen file'],
])('the file picked at %s is called %s', async (uri, name) => {
  jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ canceled: false, result: new File(uri) } as never);
  expect((await pickFile([]))?.name).toBe(name);
});
