import type { TestProject } from 'vitest/node';
import { startPostgres } from './postgres-cluster';

/** One cluster for the whole `postgres` project. Nothing there survives a crash, so it need not flush. */
export default async function setUp(project: TestProject) {
  const cluster = await startPostgres({ fsync: 'off', max_connections: '300' });
  project.config.env = { ...project.config.env, TEST_POSTGRES_URL: cluster.url };
  return () => cluster.stop();
}
