import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import type { SharedFile } from './types';

/** Hands a file to the user: the share sheet on a phone, a download in a browser. */
export async function shareFile({ name, mimeType, bytes }: SharedFile): Promise<void> {
  // Names hold users' text, such as the case reference 2027/014, which must not become a path.
  const file = new File(Paths.cache, name.replace(/[^\p{L}\p{N}.-]+/gu, '-'));
  file.create({ overwrite: true });
  await file.write(bytes);
  await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
}
