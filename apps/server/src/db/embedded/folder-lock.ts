import { closeSync, openSync } from 'node:fs';
import { join } from 'node:path';
// Pinned: release 1.6 crashes Node 20 as it loads.
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../../operator-error';

export class FolderInUse extends OperatorError {
  constructor(folder: string) {
    super(`Another taxi-dispatch is using ${folder}; stop it, or set DATA_DIR to a different folder.`);
  }
}

/**
 * Two processes on one folder would corrupt it silently. The kernel holds this lock,
 * so it goes away with the process however that ends. Returns the function that unlocks.
 */
export function lockFolder(folder: string): () => void {
  const descriptor = openSync(join(folder, 'lock'), 'a', 0o600);
  const unlock = () => closeSync(descriptor);
  if (tryLock(descriptor)) return unlock;
  unlock();
  throw new FolderInUse(folder);
}
