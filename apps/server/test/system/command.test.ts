import { once } from 'node:events';
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { version } from '../../../../package.json';
import { buildWorld, jobIn, requestDetails } from '../builders';
import { listenOnLoopback } from '../outside/loopback';
import { temporaryFolder } from '../temporary-folder';
import { eventually, freePort } from '../waiting';
import { PatientClient, Network } from './support/patient-client';
import { runCommand, startServer } from './support/command';
import { mailboxForTest } from './support/site';

const oneSentence = (pattern: RegExp) => ({
  exitCode: 1,
  stderr: expect.stringMatching(new RegExp(`^.*${pattern.source}.*\\.\\n$`)),
});

test('--version and --help answer without touching a database', async () => {
  const DATA_DIR = join(temporaryFolder(), 'unused');
  expect(await runCommand(['--version'], { DATA_DIR })).toMatchObject({
    exitCode: 0,
    stdout: `${version}\n`,
  });
  expect((await runCommand(['--help'], { DATA_DIR })).stdout).toMatch(
    /serve[^]+demo[^]+import-addresses[^]+backup[^]+restore[^]+DATABASE_URL/,
  );
  expect(existsSync(DATA_DIR)).toBe(false);
});

test('what stops a start is told in one sentence', async () => {
  const folder = temporaryFolder();
  const other = createServer();
  const PORT = String(await listenOnLoopback(other));
  onTestFinished(() => void other.close());
  writeFileSync(join(folder, 'file'), '');
  const serve = (settings: object) => runCommand(['serve'], { DATA_DIR: folder, ...settings });

  expect(await serve({ PORT: 'eighty' })).toMatchObject(oneSentence(/PORT must be/));
  expect(await serve({ PORT })).toMatchObject(oneSentence(/already in use/));
  expect(await serve({ DATA_DIR: join(folder, 'file', 'data') })).toMatchObject(
    oneSentence(/DATA_DIR.*not a directory/),
  );
  const noDatabase = await serve({
    DATABASE_URL: `postgres://taxi:hunter2@127.0.0.1:${await freePort()}/taxi`,
  });
  expect(noDatabase).toMatchObject(oneSentence(/PostgreSQL cannot be used/));
  expect(noDatabase.stderr).not.toContain('hunter2');
  expect(await runCommand(['backup', join(folder, 'out')], { DATA_DIR: folder })).toMatchObject(
    oneSentence(/no database/),
  );
});

test('a server keeps its files, logs and metrics private, and drains on SIGTERM', async () => {
  const mailbox = await mailboxForTest();
  const METRICS_TOKEN = 'a-token-for-prometheus';
  const settings = {
    DATA_DIR: join(temporaryFolder(), 'data'),
    SMTP_URL: mailbox.url,
    LOG_LEVEL: 'debug',
    METRICS_TOKEN,
  };
  const server = await startServer(settings);
  const network = new Network([server.url]);
  const world = await buildWorld({ url: server.url, mailbox });
  const operator = new PatientClient(network, world.operator.token);
  const job = await jobIn(world, 'received');
  const link = await operator.must('POST', `/jobs/${job.id}/tracking-link`);
  await new PatientClient(network).must('GET', `/tracking/${link.token}`);
  await operator.send('GET', `/no-such-route/${link.token}`);
  await operator.must('GET', '/jobs?q=Ortega');
  await jobIn(world, 'completed');

  expect(await runCommand(['serve'], settings)).toMatchObject(oneSentence(/Another taxi-dispatch is using/));
  expect(await operator.send('GET', '/demo/people')).toMatchObject({ status: 404 });
  expect(await operator.send('GET', '/metrics')).toMatchObject({ status: 404 });
  const metrics = await fetch(`${server.url}/metrics`, {
    headers: { authorization: `Bearer ${METRICS_TOKEN}` },
  });
  expect(await metrics.text()).toMatch(
    /taxi_database_up 1[^]+_count{method="POST",route="\/jobs",status="201"} 2/,
  );
  const files = ['.', ...readdirSync(settings.DATA_DIR, { recursive: true, encoding: 'utf8' })];
  expect(
    files.filter(
      (file) => (statSync(join(settings.DATA_DIR, file), { throwIfNoEntry: false })?.mode ?? 0) & 0o077,
    ),
  ).toEqual([]);

  const headers = {
    authorization: `Bearer ${operator.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const underWay = request(`${server.url}/jobs`, { method: 'POST', headers });
  await once(underWay, 'continue');
  const ended = server.signal('SIGTERM');
  await eventually(async () => expect((await network.attempt('GET', '/health', {}))?.status).not.toBe(200));
  const [answer] = await once(
    underWay.end(JSON.stringify(requestDetails({ providerOrgId: job.providerOrgId }))),
    'response',
  );
  expect(answer.resume().statusCode).toBe(201);

  const { exitCode, stdout, stderr } = await ended;
  expect(exitCode).toBe(0);
  expect(
    stderr
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toContainEqual(
    expect.objectContaining({ reqId: answer.headers['x-request-id'], route: '/jobs', status: 201 }),
  );
  for (const secret of [
    operator.token,
    link.token,
    'Ortega',
    job.clientPhone,
    job.pickupAddress,
    world.operator.email,
  ]) {
    expect(stdout + stderr).not.toContain(secret);
  }
});

test('the demo stays on loopback, in a folder of its own', async () => {
  const DATA_DIR = join(temporaryFolder(), 'data');
  const real = { DATA_DIR, HOST: '0.0.0.0', DATABASE_URL: `postgres://127.0.0.1:${await freePort()}/real` };
  const demo = await startServer(real, 'demo');
  expect(demo.url).toMatch(/^http:\/\/127\.0\.0\.1:/);
  expect(await new PatientClient(new Network([demo.url])).must('GET', '/demo/people')).not.toHaveLength(0);
  expect([existsSync(DATA_DIR), existsSync(`${DATA_DIR}-demo`)]).toEqual([false, true]);
  expect(await demo.signal('SIGINT')).toMatchObject({ exitCode: 0 });
});
