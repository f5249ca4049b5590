// Plays expo-image-picker and expo-image-manipulator. A picture's address holds its own bytes.
import type { ImagePickerResult } from 'expo-image-picker';

/** Pictures are in base64. With none in view, the user backs out. */
export const camera = { isAllowed: true, inView: '', pending: '' };

const resultOf = (base64: string): ImagePickerResult =>
  base64
    ? { canceled: false, assets: [{ uri: `data:,${base64}`, width: 4000, height: 3000 }] }
    : { canceled: true, assets: null };

export const requestCameraPermissionsAsync = async () => ({ granted: camera.isAllowed });

export async function launchCameraAsync() {
  if (!camera.isAllowed) throw new Error('Missing camera or camera roll permission');
  return resultOf(camera.inView);
}

export const launchImageLibraryAsync = async () => resultOf(camera.inView);

export async function getPendingResultAsync() {
  const { pending } = camera;
  camera.pending = '';
  return pending ? resultOf(pending) : null;
}

export const SaveFormat = { JPEG: 'jpeg' };

export const ImageManipulator = {
  manipulate: (uri: string) => ({
    release() {},
    renderAsync: async () => ({
      release() {},
      saveAsync: async ({ base64 = false }) => ({ uri, base64: base64 ? uri.split(',')[1] : undefined }),
    }),
  }),
};
