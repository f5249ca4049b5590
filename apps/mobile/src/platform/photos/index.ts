import { PHOTO_LIMITS, PHOTO_SIDE_PX } from '@taxi/domain/photos/photo';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { discardCopy } from './device';

export { hasCamera } from './device';

export type PhotoSource = 'camera' | 'files';

const urisOf = ({ assets }: ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

/** Where the pictures are: none when the user backs out. The system's own picker needs no permission. */
export async function pickPhotos(source: PhotoSource): Promise<string[] | 'denied'> {
  if (source === 'files')
    return urisOf(
      await launchImageLibraryAsync({
        allowsMultipleSelection: true,
        selectionLimit: PHOTO_LIMITS.perJobAndSide,
      }),
    );
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? urisOf(await launchCameraAsync()) : 'denied';
}

/** Android may close the app's screen while the camera is open, and keeps the result for its next start. */
export async function interruptedPhotos(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? urisOf(result) : [];
}

/** A JPEG in base64, light enough for a weak signal. The picture is scaled as it is decoded, to spare memory. */
export async function shrinkPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: PHOTO_SIDE_PX, maxHeight: PHOTO_SIDE_PX });
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: 0.8, base64: true })
    .finally(() => image.release());
  if (!saved.base64) throw new Error('The picture was saved without its bytes.');
  [uri, saved.uri].forEach(discardCopy);
  return saved.base64;
}
