import { jobLinksApi } from '@taxi/domain/api/job-links';
import { deskApi } from '@taxi/domain/api/desk';
import { directoryApi } from '@taxi/domain/api/directory';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { messagesApi } from '@taxi/domain/api/messages';
import { webhooksApi } from '@taxi/domain/api/partners';
import { privacyApi } from '@taxi/domain/api/privacy';
import { MESSAGE_LIMITS } from '@taxi/domain/messages/model';
import { afterAll, expect, test } from 'vitest';
import {
  addMember,
  advance,
  assign,
  buildWorld,
  foundOrganisation,
  jobIn,
  link,
  requestDetails,
} from '../../../test/builders';
import { createClient } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';

const server = await startTestServer({ env: { WEBHOOK_ALLOW_HOSTS: '127.0.0.1' } });
afterAll(() => server.close());

const on = ({ id }, body?) => ({ params: { id }, body });
const write = (who, job, text, shared = true) => who.call(messagesApi.write, on(job, { text, shared }));
const thread = async (who, job) => (await who.call(messagesApi.list, on(job))).items;
const texts = async (who, job) => (await thread(who, job)).map(({ text }) => text);
const marks = async (who) => (await who.call(messagesApi.conversations)).items;
const read = async (who, job) =>
  who.call(messagesApi.markRead, on(job, { messageIds: (await thread(who, job)).map(({ id }) => id) }));
const alertsOf = async (who) =>
  (await who.call(alertsApi.list)).items
    .map(({ kind }) => kind)
    .filter((kind) => /message|note|complaint/.test(kind))
    .sort();
const erase = (admin, job) => admin.call(privacyApi.eraseClient, { body: { clientPhone: job.clientPhone } });

test('a shared message reaches all three, live and with an alert, also after the job has ended', async () => {
  const { operator, dispatcher, driver, vehicle } = await buildWorld(server);
  const job = await jobIn({ operator, dispatcher, driver, vehicle }, 'completed');
  const phone = await subscribe(driver);
  await write(operator, job, 'Did she leave a bag?');
  await phone.receive('messages', ({ jobId }) => jobId === job.id);
  await write(driver, job, 'Yes');

  for (const who of [operator, dispatcher, driver])
    expect(await texts(who, job)).toEqual(['Did she leave a bag?', 'Yes']);
  expect(await Promise.all([operator, dispatcher, driver].map(alertsOf))).toEqual([
    ['driver_message'],
    ['driver_message', 'operator_message'],
    ['operator_message'],
  ]);
  expect((await operator.call(jobsApi.get, on(job))).version).toBe(job.version);
});

test.each([
  ['operator', 'dispatcher'],
  ['dispatcher', 'operator'],
] as const)("the %s's note leaves no trace for the %s or the driver", async (writer, other) => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'en_route');
  const colleague = await addMember(server, world[writer], writer);
  const webhook = await world[other].call(webhooksApi.create, { body: { url: `${server.url}/nowhere` } });
  const outsiders = [world[other], world.driver];
  const sockets = await Promise.all(outsiders.map((who) => subscribe(who)));
  await write(world[writer], job, 'Between us', false);

  expect(await texts(colleague, job)).toEqual(['Between us']);
  expect(await marks(colleague)).toMatchObject([{ jobId: job.id, unread: 1 }]);
  await read(colleague, job);
  for (const who of outsiders)
    expect([await thread(who, job), await marks(who), await alertsOf(who)]).toEqual([[], [], []]);
  for (const socket of sockets) {
    await socket.flush();
    expect([socket.all('messages'), socket.all('alert'), socket.all('changed')]).toEqual([[], [], []]);
  }
  expect((await world[other].call(webhooksApi.deliveries, on(webhook))).items).toEqual([]);
  expect(JSON.stringify(await world[other].call(privacyApi.export))).not.toContain('Between us');
  expect((await world[writer].call(privacyApi.export)).messages).toMatchObject([{ text: 'Between us' }]);
  expect(
    await world.driver.refusal(messagesApi.write, on(job, { text: 'Psst', shared: false })),
  ).toMatchObject({ status: 403 });
});

test("a job's link reads and writes shared messages, and nothing else", async () => {
  const operator = await foundOrganisation(server, 'assistance');
  const { providerOrgId } = await operator.call(directoryApi.create, {
    body: { name: 'Taxi Paco', phone: '600 111 333', baseLat: 40.4, baseLng: -3.7, radiusKm: 50 },
  });
  const job = await operator.call(jobsApi.create, { body: { ...requestDetails(), providerOrgId } });
  const holder = createClient(server.url, (await operator.call(jobLinksApi.create, on(job))).token);
  await advance(holder, job, 'accepted');
  await write(operator, job, 'Between us', false);
  await operator.call(messagesApi.complain, on(job, { text: 'Slow' }));
  await write(operator, job, 'She is in the café');
  await write(holder, job, 'Understood');

  expect(await texts(holder, job)).toEqual(['She is in the café', 'Understood']);
  expect(await holder.refusal(messagesApi.write, on(job, { text: 'Psst', shared: false }))).toMatchObject({
    status: 403,
  });
});

test("one reader clears an office's mark, and each person keeps their own in the thread", async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'assigned');
  const colleague = await addMember(server, world.operator, 'operator');
  await write(world.dispatcher, job, 'Which exit?');
  await write(world.dispatcher, job, 'North or south?');
  expect(await marks(world.dispatcher)).toEqual([]);
  expect(await marks(colleague)).toMatchObject([{ unread: 2 }]);

  await read(world.operator, job);
  expect(await marks(colleague)).toEqual([]);
  expect(await thread(colleague, job)).toMatchObject([{ unread: true }, { unread: true }]);
  expect(await thread(world.operator, job)).toMatchObject([{ unread: false }, { unread: false }]);
  expect(await marks(world.driver)).toMatchObject([{ unread: 2 }]);
});

test("reading deals with the alert, and a colleague's reading hides nothing from the job's owner", async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'accepted');
  const waiting = async () => [
    await marks(world.operator),
    (await world.operator.call(deskApi.openAlerts)).items,
  ];
  await write(world.dispatcher, job, 'Which exit?');

  await read(await addMember(server, world.operator, 'operator'), job);
  expect(await waiting()).toMatchObject([[{ unread: 1 }], [{ kind: 'dispatcher_message' }]]);
  await read(world.operator, job);
  expect(await waiting()).toEqual([[], []]);
});

test('a complaint stays open for both offices until one resolves it, and the driver sees none of it', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'completed');
  const complaint = await world.operator.call(messagesApi.complain, on(job, { text: 'He smoked' }));
  await read(world.dispatcher, job);
  for (const office of [world.operator, world.dispatcher])
    expect(await marks(office)).toMatchObject([{ unread: 0, complaintSince: complaint.receivedAt }]);

  const resolution = { params: { id: job.id, complaintId: complaint.id }, body: { text: 'Warned' } };
  expect(await world.driver.refusal(messagesApi.resolve, resolution)).toMatchObject({ status: 403 });
  await world.dispatcher.call(messagesApi.resolve, resolution);
  expect(await marks(world.operator)).toMatchObject([{ unread: 1, complaintSince: null }]);
  expect(await alertsOf(world.operator)).toEqual(['complaint_resolved']);
  expect(await world.operator.refusal(messagesApi.resolve, resolution)).toMatchObject({
    code: 'already_resolved',
  });
  expect([await thread(world.driver, job), await marks(world.driver), await alertsOf(world.driver)]).toEqual([
    [],
    [],
    [],
  ]);
});

test("a company's notes follow its request, and the provider that lost it keeps nothing", async () => {
  const world = await buildWorld(server);
  const next = await foundOrganisation(server, 'provider');
  await link(world.operator, next);
  const job = await jobIn(world, 'received');
  await write(world.operator, job, 'Ring her son at six', false);
  await write(world.operator, job, 'She is diabetic');
  const sentOn = await world.operator.call(
    jobsApi.forward,
    on(job, { providerOrgId: next.orgId, version: job.version }),
  );
  server.clock.advance(1);
  await world.operator.call(messagesApi.complain, on(job, { text: 'Lucía waited an hour' }));

  expect(await texts(world.operator, sentOn)).toEqual(['Ring her son at six']);
  expect(await texts(next, sentOn)).toEqual([]);
  expect(await texts(world.dispatcher, job)).toEqual(['— waited an hour']);
});

test('what a driver queued before losing the job still arrives, once', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'assigned');
  const queued = { ...on(job, { text: 'Flat tyre', shared: true, at: server.clock.now() }), key: 'tyre' };
  await assign({ ...world, driver: await addMember(server, world.dispatcher, 'driver') }, job);
  expect(await world.driver.call(messagesApi.write, queued)).toEqual(
    await world.driver.call(messagesApi.write, queued),
  );

  expect(await thread(world.dispatcher, job)).toMatchObject([{ text: 'Flat tyre', at: queued.body.at }]);
  expect(await world.driver.refusal(messagesApi.list, on(job))).toMatchObject({ status: 404 });
  expect(
    await world.driver.refusal(messagesApi.write, on(job, { text: 'Hello', shared: true })),
  ).toMatchObject({ status: 404 });
});

test("a provider's erasure takes its own copy, and the company's takes every message", async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'completed');
  const stored = async () =>
    (await server.context.db.prepared('select text from job_messages where job_id = $1', [job.id])).length;
  await write(world.operator, job, 'She is diabetic');
  await write(world.dispatcher, job, 'She tips well', false);

  await erase(world.dispatcher, job);
  expect([
    await texts(world.dispatcher, job),
    await texts(world.driver, job),
    await marks(world.driver),
  ]).toEqual([[], [], []]);
  expect([await texts(world.operator, job), await stored()]).toEqual([['She is diabetic'], 1]);

  await erase(world.operator, job);
  expect(await stored()).toBe(0);
  expect(
    await world.driver.refusal(messagesApi.write, on(job, { text: 'Lucía', shared: true })),
  ).toMatchObject({ code: 'client_erased' });
});

test('a blank or overlong text, or one with no audience, is refused by field', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'received');
  const fieldOf = async (body) =>
    (await world.operator.refusal(messagesApi.write, on(job, body)))?.errors?.[0]?.field;
  expect(await fieldOf({ text: '  ', shared: true })).toBe('text');
  expect(await fieldOf({ text: 'a'.repeat(MESSAGE_LIMITS.characters + 1), shared: true })).toBe('text');
  expect(await fieldOf({ text: 'Hello' })).toBe('shared');
});

test("one side cannot use up the other's share of a thread, which is read in pages", async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'received');
  for (let count = 0; count < MESSAGE_LIMITS.perJobAndSide; count++)
    await write(world.operator, job, String(count));
  expect(
    await world.operator.refusal(messagesApi.write, on(job, { text: 'More', shared: true })),
  ).toMatchObject({ code: 'limit_reached' });
  await write(world.dispatcher, job, 'Enough');

  const page = (query) => world.dispatcher.call(messagesApi.list, { ...on(job), query });
  const { nextCursor } = await page({ limit: MESSAGE_LIMITS.perJobAndSide });
  expect(await page({ cursor: nextCursor })).toMatchObject({ items: [{ text: 'Enough' }], nextCursor: null });
});
