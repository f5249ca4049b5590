import { statfs } from 'node:fs/promises';

export const MB = 1024 * 1024;

export async function freeBytes(path: string): Promise<number> {
  const { bavail, bsize } = await statfs(path);
  return bavail * bsize;
}

/** PostgreSQL has a code for a full disk, but only words for a quota or a file-size limit. */
export const isOutOfSpace = (error: unknown): boolean =>
  error instanceof Error &&
  (('code' in error && error.code === '53100') || /^could not (extend|write)/.test(error.message));
