import { invoicesApi } from '@taxi/domain/api/accounts';
import { authApi } from '@taxi/domain/api/auth';
import { statementsApi } from '@taxi/domain/api/billing';
import { claimsApi } from '@taxi/domain/api/claims';
import { directoryApi } from '@taxi/domain/api/directory';
import { jobLinksApi } from '@taxi/domain/api/job-links';
import { jobsApi } from '@taxi/domain/api/jobs';
import { membersApi } from '@taxi/domain/api/orgs';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import { MINUTE } from '@taxi/domain/common/time';
import { afterAll, expect, test } from 'vitest';
import { ride, setTariff, statementOf } from '../../../test/billing';
import {
  advance,
  buildWorld,
  complete,
  foundOrganisation,
  requestDetails,
  signIn,
  unique,
} from '../../../test/builders';
import { createClient } from '../../../test/client';
import { startLoopback } from '../../../test/outside/loopback';
import { createTwilio, twilioSettings } from '../../../test/outside/twilio';
import { startTestServer } from '../../../test/server';
import { eventually } from '../../../test/waiting';

const twilio = createTwilio();
const gateway = await startLoopback(twilio.answer);
const server = await startTestServer({ env: { ...twilioSettings(gateway.url), FOUNDERS: '@example.com' } });
server.clock.set('2031-03-28T10:00:00Z');
afterAll(async () => {
  await server.close();
  gateway.close();
});

const newcomer = () => signIn(server, `${unique()}@taxi.example`);

async function listed(details = {}, company) {
  company ??= await foundOrganisation(server, 'assistance');
  const body = { name: 'Taxi Paco', baseLat: 40.4, baseLng: -3.7, radiusKm: 30, ...details };
  const { providerOrgId: id } = await company.call(directoryApi.create, { body });
  const order = () => company.call(jobsApi.create, { body: { ...requestDetails(), providerOrgId: id } });
  return { id, company, order };
}

async function taken({ company, order }, plate = '1234 BCD') {
  const ordered = await order();
  const link = createClient(server.url, (await company.call(jobLinksApi.create, { params: ordered })).token);
  const job = await link.call(jobsApi.take, {
    params: ordered,
    body: { version: ordered.version, driverName: 'Paco', plate },
  });
  async function drive(...steps) {
    let current = await link.call(jobsApi.get, { params: job });
    for (const step of steps)
      current = await (step === 'completed' ? complete(link, current) : advance(link, current, step));
    return current;
  }
  return { ...job, drive };
}
const RIDE = ['en_route', 'on_site', 'passenger_on_board', 'completed'];
const done = async (record, plate) => (await taken(record, plate)).drive(...RIDE);

const handed = async ({ company, id }) => (await company.call(claimsApi.handOver, { params: { id } })).code;
const claiming = (code, ...records) => ({ body: { code, providerOrgIds: records.map(({ id }) => id) } });
const idsOf = (jobs) => jobs.map(({ id }) => id).sort();
const jobsOf = async (who, query) => idsOf((await who.call(jobsApi.list, { query })).items);

test('a newcomer in two directories claims both by one mailed code, and neither company learns of the other', async () => {
  const [paco, email] = [await newcomer(), `${unique()}@taxi.example`];
  const [first, second, unwanted] = [
    await listed({ email }),
    await listed({ email, preference: 'last_resort' }),
    await listed({ email }),
  ];
  await paco.call(claimsApi.requestCode, { body: { contact: email.toUpperCase() } });
  const code = await server.mailbox.nextCode(email);
  const jobs = [await done(first), await done(second)];

  expect((await paco.call(claimsApi.preview, { body: { code } })).map((record) => record.jobs)).toEqual([
    1, 1, 0,
  ]);
  expect(await paco.call(claimsApi.claim, claiming(code, first, second))).toMatchObject({ id: first.id });
  await server.passTime(0);

  expect((await paco.call(authApi.me)).member).toMatchObject({ role: 'dispatcher', isAdmin: true });
  expect(await jobsOf(paco)).toEqual(idsOf(jobs));
  expect(await jobsOf(paco, { q: jobs[1].caseRef })).toEqual([jobs[1].id]);
  expect(await jobsOf(second.company)).toEqual([jobs[1].id]);
  const directory = await second.company.call(directoryApi.list);
  expect(directory.items).toMatchObject([
    { providerOrgId: first.id, hasAccount: true, preference: 'last_resort' },
  ]);
  expect(JSON.stringify(directory)).not.toContain(first.company.orgId);
  expect((await first.company.call(directoryApi.list)).items).toMatchObject([{ preference: 'normal' }]);
  expect(await paco.refusal(claimsApi.claim, claiming(code, unwanted))).toMatchObject({
    code: 'invalid_claim',
  });

  const next = await second.order();
  expect([next.providerOrgId, Boolean(next.byLink)]).toEqual([first.id, false]);
});

test('after a claim, the company can no longer change the figures of a job that has ended', async () => {
  const [paco, adopted, merged] = [await newcomer(), await listed(), await listed()];
  for (const record of [adopted, merged]) {
    const [past, riding] = [await done(record), await taken(record)];
    await riding.drive('en_route');
    await paco.call(claimsApi.claim, claiming(await handed(record), record));
    await server.passTime(0);
    for (const params of [past, await riding.drive(...RIDE.slice(1))]) {
      const { version } = await record.company.call(jobsApi.get, { params });
      const body = { version, fareEur: 1, reason: 'Too dear' };
      expect(await record.company.refusal(jobsApi.editCompletion, { params, body })).toMatchObject({
        code: 'forbidden',
      });
    }
  }
});

test('an owner who drove on links is that driver, unless a link still needs them', async () => {
  for (const [progress, isSame] of [
    [done, true],
    [taken, false],
  ]) {
    const [paco, record] = [await newcomer(), await listed()];
    const { driverId } = await progress(record);
    const { body } = claiming(await handed(record), record);
    await paco.call(claimsApi.claim, { body: { ...body, displayName: 'PACO', drives: true } });
    const { member } = await paco.call(authApi.me);
    expect([member.id === driverId, member.isAdmin]).toEqual([isSame, true]);
  }
});

test('a code is texted to the number on file however it is typed, and an unknown one gets the same answer', async () => {
  const [paco, record] = [await newcomer(), await listed({ phone: '956 11 22 33, 655.44.33.22' })];
  expect(await paco.refusal(claimsApi.requestCode, { body: { contact: '699 00 00 00' } })).toBeNull();
  await paco.call(claimsApi.requestCode, { body: { contact: '+34 655443322' } });
  const code = await eventually(() => twilio.taken.find(({ to }) => to === '+34655443322').words.slice(0, 8));
  expect(await paco.call(claimsApi.claim, claiming(code, record))).toMatchObject({ name: 'Taxi Paco' });
  expect(twilio.taken.map(({ to }) => to)).not.toContain('+34699000000');
});

test('a code opens its own record only, once, for a week, and not after the contact is corrected', async () => {
  const [paco, rival, record, other] = [await newcomer(), await newcomer(), await listed(), await listed()];
  const refusal = async (who, ...claim) => (await who.refusal(claimsApi.claim, claiming(...claim)))?.code;
  const stale = await handed(record);
  expect(await refusal(paco, stale, record, other)).toBe('invalid_claim');
  expect(await refusal(other.company, stale, record)).toBe('forbidden');
  expect(await refusal((await buildWorld(server)).driver, stale, record)).toBe('forbidden');
  await record.company.call(directoryApi.update, { params: record, body: { phone: '677 00 11 22' } });
  expect(await refusal(paco, stale, record)).toBe('invalid_claim');

  const old = await handed(record);
  server.clock.advance(7 * 1440 * MINUTE);
  expect(await refusal(paco, old, record)).toBe('invalid_claim');

  const code = await handed(record);
  expect((await Promise.all([paco, rival].map((who) => refusal(who, code, record)))).sort()).toEqual([
    'invalid_claim',
    undefined,
  ]);
});

test('a provider with an account gains the jobs, their prices and their months, and links go on working', async () => {
  server.clock.set('2031-04-28T10:00:00Z');
  const [{ dispatcher, vehicle }, record] = [await buildWorld(server), await listed()];
  await setTariff(dispatcher, { minimumEur: 99 });
  await setTariff(record.company, { providerOrgId: record.id, minimumEur: 12 });
  const past = [];
  for (let count = 0; count < 4; count++) past.push(await done(record, vehicle.plate));
  server.clock.set('2031-05-02T10:00:00Z');
  await dispatcher.call(statementsApi.close, { body: { month: '2031-04' } });
  const [waiting, assigned, riding] = [await record.order(), await taken(record), await taken(record)];
  await riding.drive('en_route');
  const { totals } = await statementOf(record.company, '2031-04');

  await dispatcher.call(claimsApi.claim, claiming(await handed(record), record));
  await server.passTime(0);
  expect(await jobsOf(dispatcher)).toEqual(idsOf([...past, waiting, assigned]));
  for (const who of [dispatcher, record.company]) {
    expect((await statementOf(who, '2031-04')).totals).toEqual({ ...totals, jobs: 4 });
    expect((await statementOf(who, '2031-05')).lines).toEqual([]);
  }
  expect((await dispatcher.call(vehiclesApi.list)).items).toHaveLength(2);
  expect((await record.order()).tariff).toMatchObject({ minimumEur: 12 });
  expect((await record.company.call(directoryApi.list)).items).toMatchObject([{ radiusKm: 30 }]);
  const oldSheet = new TextEncoder().encode('Nombre;Latitud;Longitud\nTaxi Paco;40,4;-3,7');
  expect(await record.company.call(directoryApi.import, { body: oldSheet })).toMatchObject({
    added: 0,
    skipped: [{ code: 'has_account' }],
  });

  await dispatcher.call(membersApi.update, {
    params: dispatcher,
    body: { drives: true, onDuty: true, defaultVehicleId: vehicle.id },
  });
  const { version } = await dispatcher.call(jobsApi.get, { params: waiting });
  expect(await dispatcher.call(jobsApi.take, { params: waiting, body: { version } })).toMatchObject({
    driverId: dispatcher.id,
  });
  await riding.drive(...RIDE.slice(1));
  await assigned.drive(...RIDE);
  await server.passTime(2 * MINUTE);
  expect((await statementOf(dispatcher, '2031-05')).totals.jobs).toBe(2);
});

test.each([
  [['provider'], { june: 100, july: 57.3, uninvoiced: [] }],
  [['record'], { june: 157.3, july: 0, uninvoiced: [100] }],
  [['provider', 'record'], { june: 157.3, july: 0, uninvoiced: [] }],
  [[], { june: 157.3, july: 0, uninvoiced: [157.3] }],
])('after a merge every ride is invoiced once, when June had invoices from %j', async (issuers, expected) => {
  server.clock.set('2031-06-28T10:00:00Z');
  const world = await buildWorld(server);
  const { dispatcher, operator } = world;
  const record = await listed({}, operator);
  await ride(world, { fareEur: 100, tollsEur: 0 });
  await done(record);
  server.clock.set('2031-07-02T10:00:00Z');
  const month = '2031-06';
  const invoice = (who, other) =>
    who.call(invoicesApi.save, { body: { month, with: other, number: unique(), issuedOn: '2031-07-02' } });
  await dispatcher.call(statementsApi.close, { body: { month } });
  if (issuers.includes('provider')) await invoice(dispatcher, operator.orgId);
  if (issuers.includes('record')) {
    server.clock.set('2031-07-05T10:00:00Z');
    await server.context.background.runChores();
    await server.passTime(MINUTE);
    await invoice(operator, record.id);
  }

  await dispatcher.call(claimsApi.claim, claiming(await handed(record), record));
  await server.passTime(0);
  for (const who of [dispatcher, operator]) {
    expect((await statementOf(who, month)).totals.totalEur).toBe(expected.june);
    expect((await statementOf(who, '2031-07')).totals.totalEur).toBe(expected.july);
  }
  const { uninvoiced } = await dispatcher.call(invoicesApi.balances);
  expect(uninvoiced.map(({ totalEur }) => totalEur)).toEqual(expected.uninvoiced);
  for (const { totalEur } of uninvoiced)
    expect(await invoice(dispatcher, operator.orgId)).toMatchObject({ totalEur, rates: [{ totalEur }] });
  for (const who of [dispatcher, operator])
    expect((await who.call(invoicesApi.balances)).balances).toMatchObject([{ owedEur: expected.june }]);
});

test("every table that ties a job to an organisation is one that a claim's move has considered", async () => {
  const tables = await server.context.db.prepared(
    `select table_name as name from information_schema.columns where table_schema = current_schema()
     group by 1 having bool_or(column_name = 'job_id') and bool_or(column_name in ('org_id', 'provider_org_id')) order by 1`,
    [],
  );
  // Alerts to a provider with no account were for nobody, and stay behind.
  expect(tables.map(({ name }) => name)).toEqual([
    'alerts',
    'job_messages',
    'job_photos',
    'statement_entries',
    'tracking_links',
  ]);
});

test("a merged job's positions follow it to its driver at the provider", async () => {
  const { db, tasks } = server.context;
  const [record, provider] = [await listed(), await foundOrganisation(server, 'provider')];
  const job = await done(record);
  await db.prepared(
    `insert into location_pings (member_id, at, job_id, lat, lng)
     select driver_id, unnest(array[created_at, closed_at + interval '1 hour']), id, 40, -3 from jobs where id = $1`,
    [job.id],
  );
  await provider.call(claimsApi.claim, claiming(await handed(record), record));
  await tasks.settle();

  const { driverId } = await provider.call(jobsApi.get, { params: job });
  expect(driverId).not.toBe(job.driverId);
  expect(
    await db.prepared('select member_id as "driverId" from location_pings where job_id = $1', [job.id]),
  ).toEqual([{ driverId }, { driverId }]);
});
