import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyReply } from 'fastify';
import type { Context } from '../../context';
import { passengerPageFolder } from '../../paths';

/** A map's style names its own hosts for tiles and fonts, so any of them must be allowed. */
function contentPolicy(mapStyleUrl: string | null): string {
  const mapHosts = mapStyleUrl ? ` https: ${new URL(mapStyleUrl).origin}` : '';
  return [
    "default-src 'self'",
    `connect-src 'self'${mapHosts}`,
    "img-src 'self' data: blob:",
    "base-uri 'none'",
    "frame-ancestors 'none'",
  ].join('; ');
}

/** The page is the same for every link, and asks the API what to show. */
export function registerPage({ http, config }: Context): void {
  const withPolicy = (reply: FastifyReply) =>
    reply.header('content-security-policy', contentPolicy(config.mapStyleUrl));

  http.get('/t/:token', { schema: { hide: true } }, async (_request, reply) =>
    withPolicy(reply)
      .type('text/html; charset=utf-8')
      .send(await readFile(join(passengerPageFolder, 'index.html'))),
  );

  void http.register(fastifyStatic, {
    root: passengerPageFolder,
    prefix: '/t/assets/',
    index: false,
    preCompressed: true,
    decorateReply: false,
    // The map's worker fetches the tiles, and obeys the policy of its own file.
    setHeaders: (reply) => void withPolicy(reply),
  });
}
