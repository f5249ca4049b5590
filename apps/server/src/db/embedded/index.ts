import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Driver } from '../driver';
import { driverFor } from './connection';
import { startEngineInFolder } from './engine';
import { lockFolder } from './folder-lock';

export const databaseFolder = (dataDir: string) => join(dataDir, 'database');

/** PostgreSQL inside this process, stored under `dataDir`. */
export async function openEmbedded(dataDir: string): Promise<Driver> {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const unlock = lockFolder(dataDir);
  try {
    const driver = await driverFor(() => startEngineInFolder(databaseFolder(dataDir)));
    return {
      ...driver,
      async close() {
        await driver.close();
        unlock();
      },
    };
  } catch (error) {
    unlock();
    throw error;
  }
}
