import { File } from 'expo-file-system';
import { i18n } from '@/i18n';
import type { PickedFile } from './types';

/** On Android `name` is the end of a document's id: `primary:taxis.csv` at best, and often just `msf:1042`. */
const nameOf = ({ name }: File) => /[^:]+\.\w+$/.exec(name)?.[0] ?? i18n.t('chosenFile');

/** Opens the system's file picker. Null when it is closed without a choice. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const picked = await File.pickFileAsync({ mimeTypes });
  if (picked.canceled) return null;
  const file = picked.result;
  return { name: nameOf(file), size: file.size, bytes: () => file.bytes(), base64: () => file.base64() };
}
