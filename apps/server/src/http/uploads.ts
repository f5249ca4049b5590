import { hash } from 'node:crypto';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';

/** A route whose body reaches its handler as bytes, under any media type. With no body, there are none. */
export function addUploadRoute(
  http: FastifyInstance,
  route: RouteOptions,
  consumes: readonly string[],
): void {
  void http.register((scope, _options, registered) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));
    scope.addHook('preValidation', (request, _reply, done) => {
      request.body ??= Buffer.alloc(0);
      done();
    });
    scope.route({ ...route, schema: { ...route.schema, consumes } });
    registered();
  });
}

/** What tells one request's body from another's. */
export const bodyText = ({ body }: FastifyRequest): string =>
  body instanceof Uint8Array ? hash('sha256', body) : JSON.stringify(body);
