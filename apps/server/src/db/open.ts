import type { Config } from '../config';
import { plainSystemError } from '../operator-error';
import type { Driver } from './driver';
import { migrate } from './migrate';
import { migrations } from './migrations';
import { openPostgres } from './postgres';

export async function openDriver(config: Config): Promise<Driver> {
  if (config.databaseUrl) return openPostgres(config.databaseUrl, config.databasePoolSize);
  const { openEmbedded } = await import('./embedded');
  return openEmbedded(config.dataDir).catch((error: unknown) => {
    throw plainSystemError(error, `Cannot use the data folder ${config.dataDir} (DATA_DIR)`);
  });
}

export async function openMigratedDriver(config: Config): Promise<Driver> {
  const driver = await openDriver(config);
  try {
    await migrate(driver, migrations);
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
}
