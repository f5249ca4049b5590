import { promised } from '@taxi/client/promised';
import type { SharedFile } from './types';

/** Browsers read the address some time after the click. */
const DOWNLOAD_GRACE_MS = 60_000;

export const shareFile = ({ name, mimeType, bytes }: SharedFile) =>
  promised(() => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    link.download = name;
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_GRACE_MS);
  });

/** A download is the user's own file. */
export const eraseSharedFiles = (): void => {};
