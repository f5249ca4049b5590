import { authApi } from '@taxi/domain/api/auth';
import { statementsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { linksApi, membersApi } from '@taxi/domain/api/orgs';
import { apiKeysApi, webhooksApi } from '@taxi/domain/api/partners';
import { privacyApi } from '@taxi/domain/api/privacy';
import { routeSheetsApi } from '@taxi/domain/api/route-sheets';
import { wallClock } from '@taxi/domain/common/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  addMember,
  advance,
  buildWorld,
  completionData,
  foundOrganisation,
  jobIn,
  link,
  signIn,
} from '../../../test/builders';
import { createClient } from '../../../test/client';
import { startReceiver } from '../../../test/outside/loopback';
import { startTestServer, type TestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';
import { listTables } from '../../backup/catalogue';
import { withConnection } from '../../db/driver';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ env: { WEBHOOK_ALLOW_HOSTS: '127.0.0.1' } });
});
afterAll(() => server.close());

/** Reads every table, so a copy that a later feature keeps is found too. */
const tablesHolding = (pattern: string) =>
  withConnection(server.context.db.driver, async (connection) => {
    const holding = [];
    for (const { name } of await listTables(connection)) {
      const { rowCount } = await connection.query(`select from ${name} as stored where stored::text ~* $1`, [
        pattern,
      ]);
      if (rowCount) holding.push(name);
    }
    return holding;
  });

describe('the export', () => {
  test('holds what each admin sees in the app, and nothing of anyone else', async () => {
    const [world, others] = await Promise.all([buildWorld(server), buildWorld(server)]);
    const jobs = [
      await jobIn(world, 'completed'),
      await jobIn(world, 'rejected'),
      await jobIn(world, 'en_route'),
    ];
    await jobIn(others, 'completed');

    for (const admin of [world.operator, world.dispatcher]) {
      const exported = await admin.call(privacyApi.export);
      const seen = await Promise.all(jobs.map(({ id }) => admin.call(jobsApi.get, { params: { id } })));
      expect(exported.jobs).toEqual(seen);
      expect(exported.members).toEqual(expect.arrayContaining((await admin.call(membersApi.list)).items));
      expect(JSON.stringify(exported)).not.toMatch(
        new RegExp(`${others.dispatcher.orgId}|${others.operator.orgId}|hash`, 'i'),
      );
    }
    expect(await world.driver.refusal(privacyApi.export)).toMatchObject({ code: 'forbidden' });
  });

  test('has every job once, also when many share a time', async () => {
    const world = await buildWorld(server);
    expect((await world.operator.call(privacyApi.export)).jobs).toEqual([]);
    const jobs = await Promise.all(Array.from({ length: 205 }, () => jobIn(world, 'received')));
    const exported = await world.operator.call(privacyApi.export);
    expect(exported.jobs.map(({ id }) => id).sort()).toEqual(jobs.map(({ id }) => id).sort());
  });
});

describe('erasing a client', () => {
  test('leaves no copy of the name or the phone in any table, and keeps the amounts', async () => {
    const world = await buildWorld(server);
    const { operator, dispatcher, driver } = world;
    await operator.call(webhooksApi.create, { body: { url: (await startReceiver()).url } });
    const client = { clientName: 'Zenobia Quirós', clientPhone: '+34 655 987 654', notes: 'Ask for Zenobia' };
    const boarded = await jobIn(world, 'passenger_on_board', client);
    const params = { id: boarded.id };
    const typed = completionData(boarded, { signedBy: 'Z. Quirós', notes: 'Zenobia paid the toll' });
    const edited = await operator.call(jobsApi.edit, {
      params,
      body: { version: boarded.version, notes: 'Zenobia has a dog' },
    });
    const { version } = await driver.call(jobsApi.complete, {
      params,
      body: { ...typed, signature: 'M1 1L9 9', version: edited.version },
    });
    await dispatcher.call(jobsApi.editCompletion, {
      params,
      body: { version, signedBy: 'Zenobia Quirós', fareEur: 60, reason: 'Sra. Quiros asked' },
    });
    await driver.call(jobsApi.lateReport, { params, body: { completion: typed } });
    await operator.call(statementsApi.dispute, {
      params: { id: `${boarded.id}.c0` },
      body: { reason: 'Zenobia says it was shorter' },
    });
    await advance(
      operator,
      await jobIn(world, 'received', { ...client, clientPhone: '655987654' }),
      'cancelled',
      { reason: 'No answer on 655 987 654' },
    );
    await server.context.tasks.settle();
    const traces = 'zenobia|quir[oó]s|655 ?987 ?654|M1 1L9';
    const expected = { clientNames: ['Zenobia Quirós'], endedJobs: 2, openJobs: 0, keptByCompany: 0 };

    expect(
      await operator.call(privacyApi.eraseClient, { body: { clientPhone: '655-987-654', preview: true } }),
    ).toEqual(expected);
    expect(await tablesHolding(traces)).toContain('jobs');
    expect(
      await operator.call(privacyApi.eraseClient, { body: { clientPhone: '655-987-654' }, key: 'once' }),
    ).toEqual(expected);

    expect(await tablesHolding(traces)).toEqual([]);
    const job = await dispatcher.call(jobsApi.get, { params });
    expect(job).toMatchObject({ clientName: '—', completion: { fareEur: 60 } });
    expect(job.events.at(-1)).toMatchObject({ type: 'erasure', actorId: operator.id });
    expect(JSON.stringify(await dispatcher.call(jobsApi.list))).not.toContain('Zenobia');

    await driver.call(jobsApi.lateReport, {
      params,
      body: { completion: typed, signature: 'M1 1L9 9', reason: 'Zenobia left' },
    });
    await dispatcher.call(jobsApi.editCompletion, {
      params,
      body: { version: job.version, signedBy: 'Zenobia' },
    });
    expect(await tablesHolding(traces)).toEqual([]);
  });

  test('takes a forwarded copy with it, whichever phone that has', async () => {
    const world = await buildWorld(server);
    const { operator } = world;
    const next = await foundOrganisation(server, 'provider');
    await link(operator, next);
    const first = await jobIn(world, 'rejected', { clientName: 'Eudoxia Prat', clientPhone: '622 000 111' });
    const second = await operator.call(jobsApi.forward, {
      params: first,
      body: { providerOrgId: next.orgId, version: first.version },
    });
    const body = { clientPhone: '622 000 999' };
    const corrected = await operator.call(jobsApi.edit, {
      params: second,
      body: { ...body, version: second.version },
    });
    await advance(operator, corrected, 'cancelled', { reason: 'Repaired' });
    expect(await operator.call(privacyApi.eraseClient, { body })).toMatchObject({ endedJobs: 2 });
    expect(await tablesHolding('eudoxia|622 000')).toEqual([]);
  });

  test("by a provider takes all that it sees of the client, and none of the company's", async () => {
    const world = await buildWorld(server);
    const { operator, dispatcher, driver } = world;
    const client = { clientName: 'Fermín Otxoa', clientPhone: '633 000 111', notes: 'Fermín limps' };
    const rejected = await jobIn(world, 'rejected', client);
    const boarded = await jobIn(world, 'passenger_on_board', client);
    const ridden = await driver.call(jobsApi.complete, {
      params: boarded,
      body: {
        ...completionData(boarded, { signedBy: 'Otxoa' }),
        signature: 'M7 7L8 8',
        version: boarded.version,
      },
    });
    expect(
      await dispatcher.call(privacyApi.eraseClient, { body: { clientPhone: '633000111' } }),
    ).toMatchObject({
      endedJobs: 1,
      keptByCompany: 1,
    });

    const { date } = wallClock(ridden.scheduledAt, ridden.timeZone);
    const seenBy = async (who) =>
      JSON.stringify([
        await who.call(privacyApi.export),
        await who.call(jobsApi.get, { params: ridden }),
        await who.call(statementsApi.get, { query: { month: date.slice(0, 7) } }),
        await (await who.send(routeSheetsApi.ofJob, { params: ridden })).text(),
        await (await who.send(routeSheetsApi.ofDay, { query: { day: date } })).text(),
      ]);
    expect(await seenBy(dispatcher)).not.toMatch(/Fermín|Otxoa|633 000|M7 7/);
    expect((await dispatcher.call(jobsApi.list, { query: { q: 'otxoa' } })).items).toEqual([]);
    expect(await seenBy(operator)).toContain('M7 7');
    const { items } = await operator.call(jobsApi.list, { query: { q: 'otxoa' } });
    expect(items).toMatchObject([
      { id: ridden.id, ...client },
      { id: rejected.id, ...client },
    ]);
  });

  test.each(['+34 6', '+34 600 11'])('refuses the half-typed number %s', async (clientPhone) => {
    const admin = await foundOrganisation(server, 'assistance');
    expect(
      await admin.refusal(privacyApi.eraseClient, { body: { clientPhone, preview: true } }),
    ).toMatchObject({
      status: 400,
      errors: [{ field: 'clientPhone' }],
    });
  });

  test("touches no open job, no other client and no other organisation's job", async () => {
    const [world, others] = await Promise.all([buildWorld(server), buildWorld(server)]);
    const clientPhone = '+34 611 000 111';
    const kept = [
      { job: await jobIn(world, 'assigned', { clientPhone }), owner: world.operator },
      { job: await jobIn(world, 'cancelled', { clientPhone: '+33 611 000 111' }), owner: world.operator },
      { job: await jobIn(others, 'cancelled', { clientPhone }), owner: others.operator },
    ];
    expect(await world.dispatcher.call(privacyApi.eraseClient, { body: { clientPhone } })).toEqual({
      clientNames: [],
      endedJobs: 0,
      openJobs: 1,
      keptByCompany: 0,
    });
    for (const { job, owner } of kept) {
      expect(await owner.call(jobsApi.get, { params: { id: job.id } })).toMatchObject({
        version: job.version,
        clientName: 'Lucía Ortega',
      });
    }
  });
});

describe('deleting an account', () => {
  test("removes a driver's address, phone, positions and access, and keeps their past jobs", async () => {
    const world = await buildWorld(server);
    const { driver, dispatcher } = world;
    await driver.call(authApi.updateMe, { body: { phone: '+34 699 123 987' } });
    const riding = await advance(driver, await jobIn(world, 'assigned'), 'en_route', {
      lat: 41.23456789,
      lng: -3,
    });
    await driver.call(locationApi.ping, {
      body: { pings: [{ jobId: riding.id, lat: 41.23456789, lng: -3, at: server.clock.now() }] },
    });
    expect(await driver.refusal(privacyApi.deleteAccount)).toMatchObject({ code: 'on_a_ride' });
    await advance(dispatcher, riding, 'cancelled', { reason: 'Car started' });
    const socket = await subscribe(driver);

    await driver.call(privacyApi.deleteAccount);

    await socket.closed;
    expect(await driver.refusal(authApi.me)).toMatchObject({ status: 401 });
    expect(await tablesHolding(`${driver.email}|699 123 987|41\\.23456789`)).toEqual([]);
    expect(await dispatcher.call(jobsApi.get, { params: { id: riding.id } })).toMatchObject({
      driverName: driver.member.displayName,
    });
    expect((await dispatcher.call(membersApi.list)).items).toMatchObject([{ id: dispatcher.id }]);
    expect(
      await dispatcher.refusal(membersApi.update, { params: { id: driver.id }, body: { active: true } }),
    ).toMatchObject({ status: 404 });
    expect(await (await signIn(server, driver.email)).call(authApi.me)).toMatchObject({ member: null });
  });

  test('an admin with colleagues must hand over first', async () => {
    const { dispatcher } = await buildWorld(server);
    expect(await dispatcher.refusal(privacyApi.deleteAccount)).toMatchObject({ code: 'last_admin' });
    const { id } = await addMember(server, dispatcher, 'dispatcher');
    await dispatcher.call(membersApi.update, { params: { id }, body: { isAdmin: true } });
    expect(await dispatcher.refusal(privacyApi.deleteAccount)).toBeNull();
  });

  test('the last member takes the links, keys and webhooks with them', async () => {
    const world = await buildWorld(server);
    const { operator, dispatcher } = world;
    const job = await jobIn(world, 'received');
    const receiver = await startReceiver();
    await operator.call(webhooksApi.create, { body: { url: receiver.url } });
    const { key } = await operator.call(apiKeysApi.create, { body: { name: 'Claims system' } });
    const program = createClient(server.url, key);
    await program.call(jobsApi.list);

    await operator.call(privacyApi.deleteAccount);

    expect(await program.refusal(jobsApi.list)).toMatchObject({ status: 401 });
    expect((await dispatcher.call(linksApi.list)).items).toMatchObject([{ active: false }]);
    await advance(dispatcher, job, 'accepted');
    await server.context.tasks.settle();
    expect(receiver.received).toEqual([]);
  });
});
