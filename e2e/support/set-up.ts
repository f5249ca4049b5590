import { startPostgres } from '../../apps/server/test/postgres-cluster';
import { buildServer } from '../../scripts/build.mjs';
import { findPostgres } from '../../scripts/find-programs.mjs';

/** Runs once, before any worker. A server starts and answers on PostgreSQL with far less CPU. */
export default async function setUp() {
  const [cluster] = await Promise.all([
    findPostgres() && startPostgres({ fsync: 'off', max_connections: '300' }),
    buildServer(),
  ]);
  if (!cluster) return;
  process.env.TEST_POSTGRES_URL = cluster.url;
  return cluster.stop;
}
