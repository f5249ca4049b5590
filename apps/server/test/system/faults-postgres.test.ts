import { randomInt } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { findPostgres } from '../../../../scripts/find-programs.mjs';
import { signIn } from '../builders';
import { runSql, startPostgres, type PostgresCluster } from '../postgres-cluster';
import { eventually } from '../waiting';
import { isLongRun, startTrial } from './faults/trial';
import { PatientClient, Network } from './support/patient-client';

const KILLS = isLongRun ? 100 : 3;
const CRASHES = isLongRun ? 20 : 2;
const CUTS = isLongRun ? 20 : 2;
const ROLLS = isLongRun ? 5 : 1;
const LISTENERS = "pg_stat_activity where datname = current_database() and application_name like '%listener'";

describe.skipIf(!findPostgres())('on PostgreSQL, nothing is lost through', () => {
  let cluster: PostgresCluster;
  beforeAll(async () => {
    cluster = await startPostgres();
  });
  afterAll(() => cluster.stop());

  async function startOnNewDatabase(instances: number) {
    const url = await cluster.createDatabase();
    return { url, ...(await startTrial({ DATABASE_URL: url }, instances)) };
  }

  test(`${KILLS} kill -9s of one of two instances`, async ({ task }) => {
    const trial = await startOnNewDatabase(2);
    for (let kill = 0; kill < KILLS; kill++) {
      await trial.fleet.progress(randomInt(1, 60));
      await setTimeout(randomInt(10));
      await trial.restart(kill % 2, 'SIGKILL');
    }
    await trial.audit(task.name);
  });

  test(`${CRASHES} crashes of the database`, async ({ task }) => {
    const trial = await startOnNewDatabase(2);
    for (let crash = 0; crash < CRASHES; crash++) {
      await trial.fleet.progress(randomInt(1, 60));
      await cluster.crash();
      const headers = { authorization: `Bearer ${trial.operator.token}` };
      for (const path of ['/health', '/jobs']) {
        expect(await trial.network.attempt('GET', path, headers)).toMatchObject({
          status: 503,
          body: { code: 'unavailable' },
        });
      }
      await cluster.start();
    }
    await trial.audit(task.name);
  });

  test(`${CUTS} cuts of the LISTEN connections, and a sign-out during one still holds`, async ({ task }) => {
    const trial = await startOnNewDatabase(2);
    const { token } = await signIn({ url: trial.network.nextUrl(), mailbox: trial.mailbox });
    const [here, there] = trial.servers.map(({ url }) => new PatientClient(new Network([url]), token));
    for (let cut = 1; cut <= CUTS; cut++) {
      await trial.fleet.progress(20);
      await eventually(async () =>
        expect(await runSql(trial.url, `select from ${LISTENERS}`)).toHaveLength(2),
      );
      await there!.must('GET', '/me');
      await runSql(trial.url, `select pg_terminate_backend(pid, 10000) from ${LISTENERS}`);
    }
    await here!.must('DELETE', '/auth/session');
    expect(await there!.send('GET', '/me')).toMatchObject({ status: 401 });
    await trial.audit(task.name);
  });

  test(`${ROLLS} rolling restart of three instances, with no request refused`, async ({ task }) => {
    const trial = await startOnNewDatabase(3);
    for (let turn = 0; turn < ROLLS * 3; turn++) {
      await trial.fleet.progress(20);
      expect(await trial.restart(turn % 3, 'SIGTERM')).toBe(0);
    }
    await trial.audit(task.name);
    expect(trial.network.answers[503]).toBeUndefined();
  });
});
