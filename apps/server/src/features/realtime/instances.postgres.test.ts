import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { membersApi } from '@taxi/domain/api/orgs';
import { advanceJob } from '@taxi/domain/jobs/changes/advance';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { addMember, advance, assign, buildWorld, jobIn, unique } from '../../../test/builders';
import { createClient } from '../../../test/client';
import { createTestDatabaseUrl } from '../../../test/databases';
import { runSql } from '../../../test/postgres-cluster';
import { startTestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';
import { startRelay } from '../../../test/tcp-relay';
import { openPostgres } from '../../db/postgres';
import { loadJob } from '../../core/jobs/queries';
import { writeJobs } from '../../core/jobs/rows';

describe('two instances on one database', () => {
  let url, here, there;
  beforeAll(async () => {
    url = await createTestDatabaseUrl();
    here = await startTestServer({ driver: openPostgres(url) });
    there = await startTestServer({ driver: openPostgres(url) });
  });
  afterAll(() => Promise.all([here.close(), there.close()]));
  const viaThere = (who) => ({ ...who, ...createClient(there.url, who.token) });

  test('changes, alerts and positions made on one reach sockets on the other, long notes included', async () => {
    const world = await buildWorld(here);
    const socket = await subscribe(viaThere(world.dispatcher));
    const notes = '€'.repeat(4000);
    const job = await jobIn(world, 'en_route', { notes });
    await world.driver.call(locationApi.ping, {
      body: { pings: [{ jobId: job.id, lat: 40, lng: -3, at: here.clock.now() }] },
    });

    expect((await socket.receive('position')).position.lat).toBe(40);
    expect((await socket.receive('job', (message) => message.job.version === job.version)).job).toEqual(job);
    expect(socket.all('alert')).toHaveLength(1);
  });

  test('a sign-out or a deactivation holds on the other as soon as it is answered', async () => {
    const { operator, dispatcher, driver } = await buildWorld(here);
    const socket = await subscribe(viaThere(driver));
    await viaThere(operator).call(jobsApi.list);

    await operator.call(authApi.signOut);
    expect(await viaThere(operator).refusal(jobsApi.list)).toMatchObject({ status: 401 });
    await dispatcher.call(membersApi.update, { params: driver, body: { active: false } });
    expect(await viaThere(driver).refusal(jobsApi.list)).toMatchObject({ status: 403 });
    expect(await socket.closed).toBe(4403);
  });

  test('the limits on sign-in codes and on a driver hold across them', async () => {
    const body = { email: `${unique()}@example.com` };
    const codes = await Promise.all(
      [here, there, here, there, here, there].map(({ stranger }) =>
        stranger.refusal(authApi.requestCode, { body }),
      ),
    );
    expect(codes.filter(Boolean)).toMatchObject([{ status: 429 }]);

    const world = await buildWorld(here);
    const jobs = await Promise.all(Array.from({ length: 12 }, () => jobIn(world, 'accepted')));
    const desks = [world.dispatcher, viaThere(world.dispatcher)];
    await Promise.allSettled(
      jobs.map((job, index) => assign({ ...world, dispatcher: desks[index % 2] }, job)),
    );
    expect((await world.driver.call(jobsApi.list)).items).toHaveLength(3);
  });

  test('a change whose instance died before telling anyone still reaches sockets, and stale memory decides nothing', async () => {
    const world = await buildWorld(here);
    const job = await jobIn(world, 'received');
    const socket = await subscribe(world.operator);
    const { db, clock } = there.context;
    const act = { actor: world.dispatcher.member, now: clock.now() };
    await writeJobs(db, [
      { change: advanceJob(act, await loadJob(db, job.id), { toStatus: 'accepted', version: 1 }), rows: [] },
    ]);

    await expect(advance(world.dispatcher, job, 'rejected', { reason: 'Stale' })).rejects.toThrow(
      'version_conflict',
    );
    expect((await socket.receive('job')).job).toMatchObject({ id: job.id, status: 'accepted' });
  });

  test.each(['stalls', 'is ended without its knowing'])(
    "a removed member's socket gets nothing more from an instance whose LISTEN %s",
    async (fault) => {
      const relay = await startRelay(url);
      const behindRelay = openPostgres(relay.url);
      const deaf = await startTestServer({
        driver: { ...openPostgres(url), openListener: behindRelay.openListener },
      });
      onTestFinished(async () => {
        relay.close();
        await Promise.all([deaf.close(), behindRelay.close()]);
      });
      const viaDeaf = (who) => ({ ...who, ...createClient(deaf.url, who.token) });
      const world = await buildWorld(here);
      const removed = await addMember(here, world.dispatcher, 'dispatcher');
      const [staying, leaving] = [
        await subscribe(viaDeaf(world.dispatcher)),
        await subscribe(viaDeaf(removed)),
      ];

      relay.set('frozen');
      if (fault !== 'stalls')
        await runSql(
          url,
          'select pg_terminate_backend(pid) from pg_stat_activity where client_port = any($1)',
          [relay.ports()],
        );
      await world.dispatcher.call(membersApi.update, { params: removed, body: { active: false } });
      const job = await jobIn({ ...world, operator: viaDeaf(world.operator) }, 'received');
      expect(await viaDeaf(removed).refusal(jobsApi.list)).toMatchObject({ status: 403 });

      relay.set('cut');
      relay.set('open');
      expect((await staying.receive('job')).job.id).toBe(job.id);
      expect(await leaving.closed).toBe(4403);
      expect(leaving.all('job')).toEqual([]);
    },
  );

  test('after the LISTEN connections are cut, sockets catch up and those who lost access meanwhile are closed', async () => {
    const world = await buildWorld(here);
    const job = await jobIn(world, 'assigned');
    const [desk, phone] = [
      await subscribe(viaThere(world.operator)),
      await subscribe(viaThere(world.driver)),
    ];

    await runSql(
      url,
      `update members set active = false, on_duty = false where id = '${world.driver.id}';
       select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name like '%listener'`,
    );
    await advance(world.dispatcher, job, 'en_route');

    expect((await desk.receive('job', (message) => message.job.status === 'en_route')).job.id).toBe(job.id);
    expect(await phone.closed).toBe(4403);
    expect(await viaThere(world.driver).refusal(jobsApi.list)).toMatchObject({ status: 403 });
  });
});
