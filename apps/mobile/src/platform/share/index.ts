import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { SharedFile } from './types';

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  // Names hold users' text, such as the case reference 2027/014, which must not become a path.
  const file = new File(sharedFolder(), name.replace(/[^\p{L}\p{N}.-]+/gu, '-'));
  file.create({ overwrite: true, intermediates: true });
  await file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** They name passengers. The app that was handed one may read it much later, so they stay until the sign-out. */
export function eraseSharedFiles(): void {
  try {
    const folder = sharedFolder();
    if (folder.exists) folder.delete();
  } catch (error) {
    console.warn(error);
  }
}
