/** A desk's browser ignores the request for a camera, and opens its file picker. */
export const hasCamera = matchMedia('(pointer: coarse)').matches;

export const discardCopy = (uri: string): void => URL.revokeObjectURL(uri);
