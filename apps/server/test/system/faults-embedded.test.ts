import { execFileSync, spawnSync } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { temporaryFolder } from '../temporary-folder';
import { eventually } from '../waiting';
import { isLongRun, startTrial } from './faults/trial';
import { runCommand } from './support/command';

const KILLS = isLongRun ? 100 : 3;

test(`the embedded database loses nothing through ${KILLS} kill -9s`, async ({ task }) => {
  const trial = await startTrial({ DATA_DIR: temporaryFolder() });
  for (let kill = 0; kill < KILLS; kill++) {
    await trial.fleet.progress(randomInt(1, 60));
    await setTimeout(randomInt(10));
    await trial.restart(0, 'SIGKILL');
  }
  await trial.audit(task.name);
});

test('a full disk gets 503s, and all recovers by itself once there is room', async ({ task, skip }) => {
  skip(Boolean(spawnSync('prlimit', ['--version']).error), "needs Linux's prlimit");
  const settings = { DATA_DIR: temporaryFolder() };
  const trial = await startTrial(settings);
  const { child, url } = trial.servers[0]!;
  const limitFileSize = (bytes: string) =>
    execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}:`]);

  // With the first, no write succeeds at all; with the second, small files still grow.
  for (const bytes of Array.from({ length: isLongRun ? 5 : 1 }, () => ['0', '65536']).flat()) {
    await trial.fleet.progress(30);
    limitFileSize(bytes);
    await eventually(async () => expect((await fetch(`${url}/health`)).status).toBe(503));
    expect(await runCommand(['backup', `${settings.DATA_DIR}/full.backup`], settings)).toMatchObject({
      exitCode: 1,
    });
    limitFileSize('unlimited');
  }
  await trial.audit(task.name);
});
