import { jobsApi } from '@taxi/domain/api/jobs';
import { WebhookPayload, webhooksApi } from '@taxi/domain/api/partners';
import { addMs, DAY, HOUR, msBetween, SECOND } from '@taxi/domain/common/time';
import fc from 'fast-check';
import { Webhook } from 'standardwebhooks';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { advance, buildWorld, foundOrganisation, jobIn, link } from '../../../../test/builders';
import { startReceiver } from '../../../../test/outside/loopback';
import { startTestServer } from '../../../../test/server';
import { retryWaitMs } from './retry-schedule';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { WEBHOOK_ALLOW_HOSTS: '127.0.0.1' } });
});
afterAll(() => server.close());

const after = (ms) => server.passTime(ms);

async function receiverFor(admin, answer) {
  const { url, received } = await startReceiver(answer);
  const { id, secret } = await admin.call(webhooksApi.create, { body: { url: `${url}/hook?from=taxi` } });
  const params = { id };
  onTestFinished(() => admin.refusal(webhooksApi.remove, { params }));
  return {
    params,
    secret,
    received,
    payloads: () => received.map(({ body }) => JSON.parse(body)),
    log: async (query) => (await admin.call(webhooksApi.deliveries, { params, query })).items,
    resend: (delivery) => admin.call(webhooksApi.resend, { params: { id, deliveryId: delivery.id } }),
  };
}

test('each side gets each change once, signed, with the job as that side may see it', async () => {
  const world = await buildWorld(server);
  const next = await foundOrganisation(server, 'provider');
  await link(world.operator, next);
  const [company, provider, stranger] = [
    await receiverFor(world.operator),
    await receiverFor(world.dispatcher),
    await receiverFor((await buildWorld(server)).operator),
  ];

  const job = await jobIn(world, 'received');
  await world.operator.call(jobsApi.edit, { params: job, body: { passengers: 3, version: 1 } });
  const second = await world.operator.call(jobsApi.forward, {
    params: job,
    body: { providerOrgId: next.orgId, version: 2 },
  });
  await after(0);

  expect(provider.payloads().map(({ type }) => type)).toEqual([
    'job.received',
    'job.updated',
    'job.cancelled',
  ]);
  expect(provider.payloads()[0]).toEqual({
    type: 'job.received',
    timestamp: job.updatedAt,
    data: { job: { ...job, ownerId: null } },
  });
  expect(JSON.stringify(provider.payloads())).not.toContain(second.id);
  expect(company.payloads()).toHaveLength(4);
  expect(company.payloads().find(({ type }) => type === 'job.cancelled').data.job.nextJobId).toBe(second.id);
  expect(stranger.received).toEqual([]);

  for (const { path, headers, body } of company.received) {
    const signedAt = new Date(headers['webhook-timestamp'] * SECOND);
    expect(headers['webhook-signature']).toBe(
      new Webhook(company.secret).sign(headers['webhook-id'], signedAt, body),
    );
    expect(WebhookPayload.parse(JSON.parse(body))).toEqual(JSON.parse(body));
    expect(path).toBe('/hook?from=taxi');
  }
});

test('a change that is refused sends nothing', async () => {
  const world = await buildWorld(server);
  const job = await jobIn(world, 'received');
  const receiver = await receiverFor(world.operator);
  await Promise.allSettled([1, 2, 3].map(() => advance(world.dispatcher, job, 'accepted')));
  await after(0);
  expect(receiver.payloads().map(({ type }) => type)).toEqual(['job.accepted']);
});

describe("a job's deliveries", () => {
  async function rideDuringOutage() {
    const world = await buildWorld(server);
    const outage = { isOver: false };
    const taken = [];
    const receiver = await receiverFor(world.operator, ({ body }) => {
      const { type, data } = JSON.parse(body);
      if (data.job.caseRef === 'UNLUCKY' && !outage.isOver) return { status: 503 };
      taken.push(`${data.job.caseRef} ${type}`);
      return { status: 204 };
    });
    await jobIn(world, 'completed', { caseRef: 'UNLUCKY' });
    await jobIn(world, 'accepted', { caseRef: 'OTHER' });
    await after(0);
    return { receiver, outage, taken };
  }
  const RIDE = 'received accepted assigned en_route on_site passenger_on_board completed'.split(' ');

  test('arrive in order after an outage, and hold up no other job', async () => {
    const { outage, taken } = await rideDuringOutage();
    expect(taken.splice(0)).toEqual(['OTHER job.received', 'OTHER job.accepted']);
    await after(HOUR);
    outage.isOver = true;
    await after(HOUR);
    expect(taken).toEqual(RIDE.map((status) => `UNLUCKY job.${status}`));
  });

  test('are each tried before they are given up, a day after their change', async () => {
    const { receiver } = await rideDuringOutage();
    await after(DAY + HOUR);
    const failed = await receiver.log({ state: 'failed' });
    expect(failed.map(({ attempts }) => attempts > 0)).toEqual(RIDE.map(() => true));
  });

  test('go on when the one in front has left the log', async () => {
    const { receiver, outage, taken } = await rideDuringOutage();
    const first = (await receiver.log()).at(-1);
    await server.context.db.sql.deleteFrom('webhookDeliveries').where('id', '=', first.id).execute();
    outage.isOver = true;
    await server.context.background.runChores();
    await after(0);
    expect(taken.slice(2)).toEqual(RIDE.slice(1).map((status) => `UNLUCKY job.${status}`));
  });
});

describe('a delivery that fails', () => {
  async function failingWith(answer) {
    const world = await buildWorld(server);
    const reply = { answer };
    const receiver = await receiverFor(world.operator, () => reply.answer);
    await jobIn(world, 'received', { scheduledAt: addMs(server.clock.now(), 300 * DAY) });
    await after(0);
    return { world, receiver, reply };
  }

  test('is repeated within 10 seconds, with the same id and body', async () => {
    const { receiver, reply } = await failingWith({ status: 500 });
    const [failed] = await receiver.log();
    expect(failed).toMatchObject({ state: 'pending', responseStatus: 500, failure: 'bad_status' });

    reply.answer = { status: 200 };
    await after(9 * SECOND);
    expect(await receiver.log()).toMatchObject([{ state: 'delivered', failure: null, nextAttemptAt: null }]);
    const [first, last] = [receiver.received[0], receiver.received.at(-1)];
    expect([last.headers['webhook-id'], last.body]).toEqual([failed.id, first.body]);
  });

  test('is given up after a day, can then be resent, and leaves the log after a week', async () => {
    const { receiver, reply } = await failingWith({ status: 503 });
    for (let hours = 0; hours < 23; hours++) await after(HOUR);
    expect(await receiver.log({ state: 'pending' })).toHaveLength(1);
    await after(2 * HOUR);
    const [failed] = await receiver.log({ state: 'failed' });
    expect(failed.attempts).toBe(receiver.received.length);

    reply.answer = { status: 204 };
    await receiver.resend(failed);
    await after(0);
    expect(await receiver.log()).toMatchObject([
      { id: failed.id, state: 'delivered', attempts: failed.attempts + 1 },
    ]);

    server.clock.advance(7 * DAY);
    await server.context.background.runChores();
    expect(await receiver.log()).toEqual([]);
  });

  test('waits as long as the receiver asks, unless it is resent, which ends its retries', async () => {
    const { receiver, reply } = await failingWith({ status: 429, headers: { 'retry-after': '3600' } });
    const [waiting] = await receiver.log();
    expect(msBetween(waiting.attemptedAt, waiting.nextAttemptAt)).toBe(HOUR);

    reply.answer = { status: 204 };
    await receiver.resend(waiting);
    await after(0);
    await after(2 * HOUR);
    expect(receiver.received).toHaveLength(2);
  });

  test('with 410 pauses the webhook until it is resumed', async () => {
    const { world, receiver, reply } = await failingWith({ status: 410 });
    await jobIn(world, 'received');
    await after(HOUR);
    expect(receiver.received).toHaveLength(1);
    expect((await world.operator.call(webhooksApi.list)).items).toMatchObject([{ active: false }]);

    reply.answer = { status: 204 };
    await world.operator.call(webhooksApi.update, { params: receiver.params, body: { active: true } });
    await jobIn(world, 'received');
    await after(0);
    expect((await receiver.log()).map(({ state }) => state)).toEqual(['delivered', 'failed']);
  });

  test('with a redirect does not follow it', async () => {
    const target = await startReceiver();
    const { receiver } = await failingWith({ status: 307, headers: { location: target.url } });
    expect(await receiver.log()).toMatchObject([{ state: 'pending', responseStatus: 307 }]);
    expect(target.received).toEqual([]);
  });

  test('is not repeated once its webhook is deleted', async () => {
    const { world, receiver } = await failingWith({ status: 500, headers: { 'retry-after': '600' } });
    await world.operator.call(webhooksApi.remove, { params: receiver.params });
    await jobIn(world, 'received');
    await after(HOUR);
    expect(receiver.received).toHaveLength(1);
  });

  test('is tried for a whole day and no longer, whatever the receiver asks for', () => {
    fc.assert(
      fc.property(
        fc.infiniteStream(fc.option(fc.double({ min: 0, noNaN: true }), { nil: undefined })),
        (asked) => {
          let [attempt, elapsed] = [1, 0];
          for (let wait; (wait = retryWaitMs(attempt, elapsed, asked.next().value)) !== null; attempt++)
            elapsed += wait;
          expect(elapsed).toBeCloseTo(DAY);
          expect(attempt).toBeLessThan(25);
        },
      ),
      { seed: 7 },
    );
  });
});

test('a receiver that hangs delays nobody else, not even its own company', async () => {
  const world = await buildWorld(server);
  const dead = await receiverFor(world.operator, () => 'hang');
  const alive = await receiverFor(world.operator);
  await Promise.all(Array.from({ length: 150 }, () => jobIn(world, 'received')));

  await expect.poll(() => alive.received.length, { timeout: 30_000 }).toBe(150);
  expect(dead.received.length).toBeLessThan(150);
});

test('a private host is refused when saved, and again when delivering', async () => {
  const world = await buildWorld(server);
  const { port } = await startReceiver();
  const url = `https://localhost:${port}/hook`;
  expect(await world.operator.refusal(webhooksApi.create, { body: { url } })).toMatchObject({
    status: 400,
    errors: [{ field: 'url', code: 'private_host' }],
  });

  // As when a host is taken off WEBHOOK_ALLOW_HOSTS.
  const receiver = await receiverFor(world.operator);
  await server.context.db.sql
    .updateTable('webhooks')
    .set({ url })
    .where('id', '=', receiver.params.id)
    .execute();
  await jobIn(world, 'received');
  await after(0);
  expect(await receiver.log()).toMatchObject([{ failure: 'private_host' }]);
});

test("a webhook, its log and its secret are its organisation's alone", async () => {
  const world = await buildWorld(server);
  const receiver = await receiverFor(world.operator);
  const own = await receiverFor(world.dispatcher);
  await jobIn(world, 'received');
  const [{ id: deliveryId }] = await receiver.log();

  const params = { ...receiver.params, deliveryId };
  for (const [endpoint, input] of [
    [webhooksApi.deliveries, { params }],
    [webhooksApi.update, { params, body: { active: false } }],
    [webhooksApi.remove, { params }],
    [webhooksApi.resend, { params }],
    [webhooksApi.resend, { params: { ...own.params, deliveryId } }],
  ]) {
    expect(await world.dispatcher.refusal(endpoint, input)).toMatchObject({ status: 404 });
  }
  expect(JSON.stringify(await world.operator.call(webhooksApi.list))).not.toContain(receiver.secret);
  await after(0);
});
