import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Expo puts a hash of the content in the name of each bundle and asset. */
const HASHED_FILE = /[.-][0-9a-f]{32}(@\dx)?\./;
const FILE_NAME = /\.[a-z0-9]+$/i;
const SAFE_PATH = /^[\w@+./-]{1,250}$/;
const INLINE_SCRIPT = /<script(?![^>]*\bsrc=)[^>]*>([^]*?)<\/script>/g;

function contentSecurityPolicy(page: string, mapStyleUrl: string | null): string {
  const mapOrigin = mapStyleUrl ? [new URL(mapStyleUrl).origin] : [];
  const inlineScripts = [...page.matchAll(INLINE_SCRIPT)].map(
    ([, source = '']) => `'sha256-${createHash('sha256').update(source).digest('base64')}'`,
  );
  return Object.entries({
    'default-src': ["'self'"],
    'script-src': ["'self'", ...inlineScripts],
    // React Native for Web writes its styles at run time.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:', ...mapOrigin],
    'connect-src': ["'self'", ...mapOrigin],
    'object-src': ["'none'"],
    'base-uri': ["'none'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
  })
    .map(([directive, sources]) => `${directive} ${sources.join(' ')}`)
    .join('; ');
}

/** Serves the exported web app under `/app/`. Any address there that is not a file is a screen, and gets the page. */
export function addWebApp(http: FastifyInstance, folder: string, mapStyleUrl: string | null): void {
  const hidden = { schema: { hide: true } };
  void http.register(fastifyStatic, {
    root: folder,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    // Called only for a file that exists: during an upgrade, a cached "not found" would break the app for good.
    setHeaders(reply, file) {
      if (HASHED_FILE.test(basename(file)))
        reply.header('cache-control', 'public, max-age=31536000, immutable');
    },
  });
  for (const path of ['/', '/app']) http.get(path, hidden, (_request, reply) => reply.redirect('/app/'));

  http.get<{ Params: { '*': string } }>('/app/*', hidden, async (request, reply) => {
    const path = request.params['*'];
    const isPage = path === 'index.html' || !FILE_NAME.test(path);
    const page = isPage ? await readFile(join(folder, 'index.html'), 'utf8') : '';
    reply.headers({
      // Workers take their policy from their own script's answer, so files need it too.
      'content-security-policy': contentSecurityPolicy(page, mapStyleUrl),
      'cache-control': 'no-cache',
      'cross-origin-opener-policy': 'same-origin',
      'permissions-policy': 'camera=(), microphone=(), geolocation=(self)',
    });
    if (isPage) return reply.type('text/html; charset=utf-8').send(page);
    if (!SAFE_PATH.test(path) || path.includes('..')) {
      reply.callNotFound();
      return reply;
    }
    return reply.sendFile(path);
  });
}
