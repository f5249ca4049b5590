import type { FastifyInstance, FastifyRequest } from 'fastify';

/** The route's pattern stands in for the URL, which can hold a tracking token or a passenger's name. */
export const routeOf = (request: FastifyRequest) => request.routeOptions.url ?? 'unknown';

export function addRequestLog(http: FastifyInstance): void {
  http.addHook('onRequest', (request, reply, done) => {
    reply.header('x-request-id', request.id);
    done();
  });
  if (!['info', 'debug'].includes(http.log.level)) return;
  http.addHook('onResponse', (request, reply, done) => {
    const route = routeOf(request);
    const { statusCode: status } = reply;
    const level = route === '/health' && status === 200 ? 'debug' : 'info';
    const ms = Math.round(reply.elapsedTime * 10) / 10;
    request.log[level](
      { method: request.method, route, status, ms, ip: request.ip, caller: request.caller?.id },
      'request',
    );
    done();
  });
}
