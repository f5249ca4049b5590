import { Refusal } from '@taxi/domain/common/refusals';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Context } from '../context';
import { freeBytes, MB } from '../db/disk';

/** The route is public, so callers that overlap share one question to the database. */
export function databaseCheck({ db, config }: Pick<Context, 'db' | 'config'>): () => Promise<boolean> {
  async function check() {
    await db.check();
    return db.driver.kind === 'postgres' || (await freeBytes(config.dataDir)) > MB;
  }
  let pending: Promise<boolean> | undefined;
  return () =>
    (pending ??= check()
      .catch(() => false)
      .finally(() => (pending = undefined)));
}

export function addHealth(http: FastifyInstance, isReady: () => Promise<boolean>): void {
  const schema = {
    summary:
      'Whether this instance can work; 503 while its database is away, its disk is full or it is stopping',
    tags: ['system'],
    security: [],
    response: { 200: z.object({ status: z.literal('ready') }) },
  };
  http.get('/health', { schema }, async () => {
    if (!(await isReady())) throw new Refusal('unavailable');
    return { status: 'ready' };
  });
}
