import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../temporary-folder';
import { startTrial } from './faults/trial';
import { PatientClient, Network } from './support/patient-client';
import { runCommand, startServer } from './support/command';
import { DATABASE_KINDS, newDatabase } from './support/database';

const refusal = (pattern: RegExp) => ({ exitCode: 1, stderr: expect.stringMatching(pattern) });

test.for(DATABASE_KINDS)('a backup of a busy %s server restores whole into the other kind', async (kind) => {
  const folder = temporaryFolder();
  const file = join(folder, 'all.backup');
  // Deeper than the path of a socket may be.
  const source = { ...(await newDatabase(kind)), DATA_DIR: join(folder, 'deep'.repeat(30)) };
  const trial = await startTrial(source);
  await trial.fleet.progress(100);
  const acknowledged = structuredClone(trial.fleet.rides);
  expect(await runCommand(['backup', file], source)).toMatchObject({ exitCode: 0, stderr: '' });
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(await runCommand(['restore', file], source)).toMatchObject(refusal(/is using/));
  await trial.audit('a backup');
  await trial.servers[0]!.signal('SIGTERM');
  expect(await runCommand(['restore', file], source)).toMatchObject(refusal(/already holds data/));

  const target = await newDatabase(DATABASE_KINDS.find((other) => other !== kind) ?? kind);
  expect(await runCommand(['restore', file], target)).toMatchObject({ exitCode: 0, stderr: '' });
  const { url } = await startServer(target);
  const operator = new PatientClient(new Network([url]), trial.operator.token);
  const restored = new Map((await operator.listAll('/jobs')).map((job) => [job.id, job.version]));
  for (const { id, writes } of acknowledged)
    expect(restored.get(id)).toBeGreaterThanOrEqual(writes.at(-1)!.version);
  // Jobs and their events come from one moment.
  for (const id of restored.keys()) {
    const { status, events } = await operator.must('GET', `/jobs/${id}`);
    expect(events.at(-1).toValue).toBe(status);
  }
  await operator.must('POST', '/jobs', trial.request('AFTER-THE-MOVE'));
});

test('a damaged backup is refused before anything is made', async () => {
  const folder = temporaryFolder();
  const whole = readFileSync(new URL('../fixtures/version-0.1.0.backup', import.meta.url));
  const settings = { DATA_DIR: join(folder, 'data') };
  writeFileSync(join(folder, 'cut'), whole.subarray(0, -5));
  expect(await runCommand(['restore', join(folder, 'cut')], settings)).toMatchObject(
    refusal(/^.* is damaged.*\n$/),
  );
  expect(await runCommand(['restore', join(folder, 'missing')], settings)).toMatchObject(
    refusal(/^Cannot read .*: no such file.*\n$/),
  );
  expect(existsSync(settings.DATA_DIR)).toBe(false);
});

test('addresses imported beside a running server reach its search', async () => {
  const settings = await newDatabase('embedded');
  const { operator, fleet } = await startTrial(settings);
  const file = join(temporaryFolder(), 'addresses.csv');
  writeFileSync(file, 'street,number,city,lat,lon\nCalle del Zahorí Dormido,7,Toledo,39.86,-4.02\n');
  expect(await runCommand(['import-addresses', file], settings)).toMatchObject({ exitCode: 0 });
  await expect
    .poll(async () => (await operator.must('GET', '/geocode?q=zahori dormido 7'))[0]?.label)
    .toMatch(/Zahorí Dormido/);
  await fleet.stop();
});
