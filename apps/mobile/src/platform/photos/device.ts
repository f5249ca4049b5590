import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const ANDROID_10 = 29;

/** Before Android 10 the picker opens the camera only with access to all storage, which the app does not ask for. */
export const hasCamera = !(Platform.OS === 'android' && Platform.Version < ANDROID_10);

/** The libraries leave copies in the app's cache. One that cannot be deleted must not cost the photo. */
export function discardCopy(uri: string): void {
  try {
    if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
  } catch (error) {
    console.warn(error);
  }
}
