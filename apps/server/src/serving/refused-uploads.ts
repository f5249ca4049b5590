import type { FastifyInstance } from 'fastify';
import { MAX_BODY_BYTES } from '../http/server';

/** To keep a connection alive after an early refusal, Node would read the rest of the body, however long. */
export function hangUpOnRefusedUploads(http: FastifyInstance): void {
  http.addHook('onError', ({ headers }, reply, _error, done) => {
    if (headers['transfer-encoding'] || Number(headers['content-length']) > MAX_BODY_BYTES)
      reply.header('connection', 'close');
    done();
  });
}
