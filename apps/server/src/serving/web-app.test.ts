import { createHash } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import pino from 'pino';
import { beforeEach, expect, test } from 'vitest';
import { temporaryFolder } from '../../test/temporary-folder';
import { readConfig } from '../config';
import { createHttpServer } from '../http/server';
import { addSecurityHeaders } from './security-headers';
import { addWebApp } from './web-app';

const BUNDLE = `entry-${'a1'.repeat(16)}.js`;
const PAGE = `<script>start()</script><script src="/app/${BUNDLE}"></script>`;
let get: (
  url: string,
  headers?: Record<string, string>,
) => Promise<{ statusCode: number; body: string; headers: Record<string, unknown> }>;

beforeEach(() => {
  const folder = join(temporaryFolder(), 'web');
  mkdirSync(folder);
  const files = {
    'index.html': PAGE,
    'sw.js': '',
    [BUNDLE]: 'code',
    [`${BUNDLE}.br`]: brotliCompressSync('code'),
    '.built-from': 'secret',
    '../outside.txt': 'secret',
  };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  const http = createHttpServer(readConfig({}), pino({ level: 'silent' }));
  addSecurityHeaders(http, 'https://taxi.example');
  addWebApp(http, folder, 'https://tiles.example/styles/day');
  get = (url, headers) => http.inject({ url, headers });
});

test("the root leads to the app, and every screen's address gives the page", async () => {
  expect(await get('/')).toMatchObject({ statusCode: 302, headers: { location: '/app/' } });
  for (const url of ['/app/', '/app/inbox/done', '/app/search?q=a.b']) {
    expect(await get(url)).toMatchObject({
      statusCode: 200,
      body: PAGE,
      headers: { 'cache-control': 'no-cache' },
    });
  }
});

test('the page may run only its own scripts, and reach only its server and the map', async () => {
  const { headers } = await get('/app/');
  expect(String(headers['content-security-policy']).split('; ')).toEqual(
    expect.arrayContaining([
      `script-src 'self' 'sha256-${createHash('sha256').update('start()').digest('base64')}'`,
      "connect-src 'self' https://tiles.example",
      "frame-ancestors 'none'",
    ]),
  );
  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'strict-transport-security': expect.stringContaining('max-age'),
  });
});

test('hashed files come compressed and immutable, and nothing else is cached', async () => {
  expect((await get(`/app/${BUNDLE}`, { 'accept-encoding': 'gzip, br' })).headers).toMatchObject({
    'content-encoding': 'br',
    'content-type': expect.stringContaining('javascript'),
    'cache-control': expect.stringContaining('immutable'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect(await get(`/app/${BUNDLE}`)).toMatchObject({ body: 'code' });
  expect(await get(`/app/gone-${BUNDLE}`)).toMatchObject({
    statusCode: 404,
    headers: { 'cache-control': 'no-cache' },
  });
  expect((await get('/app/sw.js')).headers['cache-control']).toBe('no-cache');
  expect((await get(`/app/search?q=${BUNDLE}`)).headers['cache-control']).toBe('no-cache');
});

test.each([
  '..%2foutside.txt',
  '%2e%2e/outside.txt',
  '.built-from',
  '%00.js',
  'sw.js/x.js',
  '/sw.js',
  `${'a'.repeat(300)}.js`,
  '%ff.js',
])('/app/%s gives away nothing and breaks nothing', async (path) => {
  const { statusCode, body } = await get(`/app/${path}`);
  expect(statusCode).toBeLessThan(500);
  expect(body).not.toContain('secret');
});
