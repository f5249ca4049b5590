import { createHash, timingSafeEqual } from 'node:crypto';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from '@prometheus-io/client';
import { addMs, MINUTE } from '@taxi/domain/common/time';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { NEVER } from '../runtime/tasks';
import { routeOf } from './request-log';

interface Reading {
  name: string;
  help: string;
  read: () => number | Promise<number>;
}

export function readingsOf({ db, clock, http }: Context, isDatabaseUp: () => Promise<boolean>): Reading[] {
  const countTasks = async (comparison: '<' | '=', time: string) => {
    const { count } = await db.sql
      .selectFrom('tasks')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('runAt', comparison, time)
      .executeTakeFirstOrThrow();
    return count;
  };
  return [
    {
      name: 'taxi_database_up',
      help: '1 while the database answers.',
      read: async () => Number(await isDatabaseUp()),
    },
    {
      name: 'taxi_open_sockets',
      help: 'WebSockets open on this instance.',
      read: () => http.websocketServer.clients.size,
    },
    {
      name: 'taxi_tasks_waiting',
      help: 'Pushes, webhooks and timers still to do.',
      read: () => countTasks('<', NEVER),
    },
    {
      name: 'taxi_tasks_overdue',
      help: 'Of those, the ones over a minute late.',
      read: () => countTasks('<', addMs(clock.now(), -MINUTE)),
    },
    {
      name: 'taxi_tasks_failed',
      help: 'Tasks that failed every time, and are no longer tried.',
      read: () => countTasks('=', NEVER),
    },
  ];
}

const digest = (text: string) => createHash('sha256').update(text).digest();

/** Serves `/metrics` to the holder of `token`. To anyone else the route does not exist. */
export function addMetrics(http: FastifyInstance, token: string, readings: Reading[]): void {
  const register = new Registry();
  collectDefaultMetrics({ register });
  for (const { name, help, read } of readings) {
    new Gauge({
      name,
      help,
      registers: [register],
      async collect() {
        // The other figures matter most just when the database is away.
        this.set(await Promise.resolve(read()).catch(() => NaN));
      },
    });
  }
  const duration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time taken to answer, by route.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.001, 0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [register],
  });
  http.addHook('onResponse', (request, reply, done) => {
    const labels = { method: request.method, route: routeOf(request), status: reply.statusCode };
    duration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  const expected = digest(`Bearer ${token}`);
  http.get('/metrics', { schema: { hide: true } }, async (request, reply) => {
    if (timingSafeEqual(digest(request.headers.authorization ?? ''), expected)) {
      return reply.type(register.contentType).send(await register.metrics());
    }
    reply.callNotFound();
    return reply;
  });
}
