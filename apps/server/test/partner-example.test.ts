import { execFile, spawn } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { jobsApi } from '@taxi/domain/api/jobs';
import { apiKeysApi, webhooksApi } from '@taxi/domain/api/partners';
import { JobStatus } from '@taxi/domain/jobs/status';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { advance, assign, buildWorld, complete, jobIn } from './builders';
import { startTestServer } from './server';
import { eventually, freePort } from './waiting';

const ROOT = join(import.meta.dirname, '../../..');

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { WEBHOOK_ALLOW_HOSTS: '127.0.0.1' } });
});
afterAll(() => server.close());

/** Does what the guide says, in a folder from which the project's libraries can be found. */
async function followTheGuide(): Promise<string> {
  const guide = await readFile(join(ROOT, 'docs/partner-api.md'), 'utf8');
  await mkdir(join(ROOT, '.cache'), { recursive: true });
  const cwd = await mkdtemp(join(ROOT, '.cache/partner-'));
  onTestFinished(() => rm(cwd, { recursive: true }));
  const run = (command) => {
    const [program, ...options] = command.split(' ');
    return promisify(execFile)(join(ROOT, 'node_modules/.bin', program), options, { cwd });
  };

  await writeFile(join(cwd, 'openapi.json'), await (await fetch(`${server.url}/openapi.json`)).text());
  await run(/^npx (oazapfts .+)$/m.exec(guide)[1]);
  await writeFile(join(cwd, 'claims.mts'), /```ts\n(.+?)```/s.exec(guide)[1]);
  await run('tsc claims.mts --noEmit --strict --skipLibCheck --module preserve --types node --ignoreConfig');
  return join(cwd, 'claims.mts');
}

test("the guide's example orders one taxi with two calls, and verifies a webhook for every status", async () => {
  const program = await followTheGuide();
  const world = await buildWorld(server);
  const { operator, dispatcher, driver } = world;
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  const env = {
    TAXI_URL: server.url,
    TAXI_KEY: (await operator.call(apiKeysApi.create, { body: { name: 'Claims' } })).key,
    WEBHOOK_SECRET: (await operator.call(webhooksApi.create, { body: { url } })).secret,
    WEBHOOK_PORT: String(port),
  };
  const claims = spawn(process.execPath, ['--import', 'tsx', program], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void claims.kill());
  const lines = [];
  createInterface(claims.stdout).on('line', (line) => lines.push(line));
  const said = (verb) => lines.filter((line) => line.startsWith(verb)).map((line) => line.split(' ')[1]);

  await eventually(() => expect(said('requested')).toHaveLength(2));
  const { items } = await operator.call(jobsApi.list);
  expect(items).toHaveLength(1);
  expect(said('requested')).toEqual([items[0].id, items[0].id]);

  let job = await assign(world, await advance(dispatcher, items[0], 'accepted'));
  for (const step of ['en_route', 'on_site', 'passenger_on_board']) job = await advance(driver, job, step);
  await complete(driver, job);
  await jobIn(world, 'rejected');
  await jobIn(world, 'cancelled');
  await eventually(() =>
    expect(new Set(said('verified'))).toEqual(new Set(JobStatus.options.map((status) => `job.${status}`))),
  );

  const unsigned = await fetch(url, {
    method: 'POST',
    body: JSON.stringify({ type: 'job.completed', data: { job } }),
  });
  expect(unsigned.status).toBe(400);
});

test('the reference shows every route, and neither runs nor loads anything', async () => {
  const page = await (await fetch(`${server.url}/docs`)).text();
  const words = page.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
  for (const { summary } of server.context.api.endpoints) expect(words).toContain(summary);
  expect(page).not.toMatch(/<script|<link|<img|url\(|@import/);
  for (const [, target] of page.matchAll(/href="#(.+?)"/g)) expect(page).toContain(`id="${target}"`);
});
