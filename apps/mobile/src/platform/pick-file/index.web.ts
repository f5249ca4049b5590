import type { PickedFile } from './types';

const bytesOf = async (file: File) => new Uint8Array(await file.arrayBuffer());

const base64Of = (file: File) =>
  new Promise<string>((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve((reader.result as string).replace(/^[^,]*,/, ''));
    reader.onerror = () => reject(reader.error ?? new Error('The file could not be read.'));
    reader.readAsDataURL(file);
  });

export const pickFile = (mimeTypes: string[]) =>
  new Promise<PickedFile | null>((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: mimeTypes.join() });
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(
        file
          ? { name: file.name, size: file.size, bytes: () => bytesOf(file), base64: () => base64Of(file) }
          : null,
      );
    };
    input.click();
  });
