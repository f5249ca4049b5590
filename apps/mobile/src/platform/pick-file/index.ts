import { File } from 'expo-file-system';
import type { PickedFile } from './types';

/** Opens the system's file picker. Null when it is closed without a choice. */
export async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  const picked = await File.pickFileAsync({ mimeTypes });
  if (picked.canceled) return null;
  const file = picked.result;
  return { name: file.name, size: file.size, bytes: () => file.bytes(), base64: () => file.base64() };
}
