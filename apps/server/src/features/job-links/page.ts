import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { Context } from '../../context';
import { providerPageFolder } from '../../paths';

const CONTENT_POLICY = [
  "default-src 'self'",
  "img-src 'self' data:",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** The page is the same for every link, so a mail scanner or a chat's preview learns nothing and changes nothing. */
export function registerPage({ http }: Context): void {
  const serve = (path: string, file: string, type: string) =>
    http.get(path, { schema: { hide: true } }, async (_request, reply) =>
      reply
        .header('content-security-policy', CONTENT_POLICY)
        .type(`${type}; charset=utf-8`)
        .send(await readFile(join(providerPageFolder, file))),
    );
  serve('/j/:token', 'index.html', 'text/html');
  // A service worker controls only the pages beside and below it.
  serve('/j/worker.js', 'worker.js', 'text/javascript');

  void http.register(fastifyStatic, {
    root: providerPageFolder,
    prefix: '/j/assets/',
    index: false,
    preCompressed: true,
    decorateReply: false,
  });
}
