import { onTestFinished } from 'vitest';
import { findPostgres } from '../../../../../scripts/find-programs.mjs';
import { startPostgres } from '../../postgres-cluster';
import { temporaryFolder } from '../../temporary-folder';
import type { Settings } from './command';

export const DATABASE_KINDS = findPostgres() ? ['embedded', 'postgres'] : ['embedded'];

/** The settings that name a new, empty database, which lasts as long as the test. */
export async function newDatabase(kind: string): Promise<Settings> {
  if (kind === 'embedded') return { DATA_DIR: temporaryFolder() };
  const cluster = await startPostgres({ fsync: 'off' });
  onTestFinished(() => cluster.stop());
  return { DATABASE_URL: cluster.url };
}
