import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';

/** Every answer starts with these. Pages and static files replace the policy and the caching with their own. */
export function addSecurityHeaders(http: FastifyInstance, publicUrl: string): void {
  const headers = {
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'DENY',
    ...(publicUrl.startsWith('https:') && {
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
    }),
  };
  http.addHook('onRequest', (_request, reply, done) => {
    reply.headers(headers);
    done();
  });
}

/** Lets a copy of the web app on one other origin, such as the development server's, call the API. */
export async function allowOrigin(http: FastifyInstance, origin: string): Promise<void> {
  await http.register(cors, {
    origin: [origin],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['date', 'retry-after', 'content-disposition'],
  });
}
