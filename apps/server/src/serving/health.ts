import { Refusal } from '@taxi/domain/common/refusals';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { withConnection, type Driver } from '../db/driver';

/** The route is public, so callers that overlap share one question to the database. */
export function databaseCheck(driver: Driver): () => Promise<boolean> {
  let pending: Promise<boolean> | undefined;
  return () =>
    (pending ??= withConnection(driver, (connection) => connection.query('select 1'))
      .then(
        () => true,
        () => false,
      )
      .finally(() => (pending = undefined)));
}

export function addHealth(http: FastifyInstance, isReady: () => Promise<boolean>): void {
  const schema = {
    summary: 'Whether this instance can work; 503 while its database is away or it is stopping',
    tags: ['system'],
    security: [],
    response: { 200: z.object({ status: z.literal('ready') }) },
  };
  http.get('/health', { schema }, async () => {
    if (!(await isReady())) throw new Refusal('unavailable');
    return { status: 'ready' };
  });
}
