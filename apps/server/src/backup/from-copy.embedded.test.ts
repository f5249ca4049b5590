import { mkdirSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test, vi } from 'vitest';
import { temporaryFolder } from '../../test/temporary-folder';
import { backUpFromCopy } from './from-copy';

const { signal } = new AbortController();

test('a backup that would not fit is refused in words, before anything is written', async () => {
  const copyTo = vi.fn();
  await expect(
    backUpFromCopy({ bytes: 2 ** 60, copyTo }, join(temporaryFolder(), 'all'), signal),
  ).rejects.toThrow(/^Cannot write .*all: making it takes \d+ MB of disk space, and \d+ MB are free\.$/);
  expect(copyTo).not.toHaveBeenCalled();
});

test('a disk that fills meanwhile gets its room back', async () => {
  const folder = temporaryFolder();
  async function copyTo(target) {
    mkdirSync(join(target, 'database'), { recursive: true });
    throw Object.assign(new Error('no space left on device'), { errno: -28, syscall: 'copyfile' });
  }
  await expect(backUpFromCopy({ bytes: 1, copyTo }, join(folder, 'all'), signal)).rejects.toThrow(
    /^Cannot write .*all: no space left on device\.$/,
  );
  expect(readdirSync(folder)).toEqual([]);
});
