import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { webhooksApi } from '@taxi/domain/api/partners';
import { privacyApi } from '@taxi/domain/api/privacy';
import { trackingApi } from '@taxi/domain/api/tracking';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { advance, buildWorld, foundOrganisation, jobIn, link } from '../../../test/builders';
import { startReceiver } from '../../../test/outside/loopback';
import { startTestServer } from '../../../test/server';
import { subscribe } from '../../../test/socket';

let server;
beforeAll(async () => {
  server = await startTestServer({ env: { WEBHOOK_ALLOW_HOSTS: '127.0.0.1' } });
});
afterAll(() => server.close());

const client = {
  clientName: 'Zenobia Quirós',
  clientPhone: '+34 655 987 654',
  notes: 'Carries insulin',
  needs: ['wheelchair'],
  pickupAddress: 'Calle del Pez 3, 28004 Madrid',
  pickupLat: 40.42351,
  destAddress: 'Calle Libreros 8, Alcalá de Henares',
};
const TRACES = /zenobia|quirós|655 987|insulin|wheelchair|Pez|Libreros|Colegios|40\.42351|40\.42777/i;

const ENDINGS = {
  rejected: ({ dispatcher }, job) => advance(dispatcher, job, 'rejected', { reason: 'No car for Zenobia' }),
  cancelled: ({ operator }, job) => advance(operator, job, 'cancelled', { reason: '655 987 654 is off' }),
  async 'withdrawn and forwarded'({ operator }, job) {
    const next = await foundOrganisation(server, 'provider');
    await link(operator, next);
    const body = { providerOrgId: next.orgId, version: job.version };
    expect(await operator.call(jobsApi.forward, { params: job, body })).toMatchObject({
      notes: client.notes,
    });
  },
};

test.each(Object.keys(ENDINGS))(
  'of a request that was %s, its provider keeps case, time and towns',
  async (how) => {
    const world = await buildWorld(server);
    const { operator, dispatcher } = world;
    const receiver = await startReceiver();
    const webhook = await dispatcher.call(webhooksApi.create, { body: { url: receiver.url } });
    const created = await jobIn(world, 'received', client);
    const job = await operator.call(jobsApi.edit, {
      params: created,
      body: { destAddress: 'Calle Colegios 2, Alcalá de Henares', version: created.version },
    });
    const tracking = await dispatcher.call(trackingApi.createLink, { params: job });
    await server.stranger.call(trackingApi.sendPosition, {
      params: tracking,
      body: { lat: 40.42777, lng: -3.7 },
    });
    await server.context.tasks.settle();
    const sentBefore = receiver.received.length;
    const socket = await subscribe(dispatcher);
    onTestFinished(() => socket.socket.close());

    await ENDINGS[how](world, job);

    await server.context.tasks.settle();
    const { items: deliveries } = await dispatcher.call(webhooksApi.deliveries, { params: webhook });
    await dispatcher.call(webhooksApi.resend, {
      params: { id: webhook.id, deliveryId: deliveries.at(-1).id },
    });
    await server.context.tasks.settle();
    expect(receiver.received.length).toBe(sentBefore + 2);
    await socket.receive('job');
    await socket.flush();

    const detail = await dispatcher.call(jobsApi.get, { params: job });
    expect(detail).toMatchObject({
      caseRef: job.caseRef,
      scheduledAt: job.scheduledAt,
      pickupAddress: 'Madrid',
      destAddress: 'Alcalá de Henares',
    });
    const everything = {
      detail,
      list: await dispatcher.call(jobsApi.list),
      alerts: await dispatcher.call(alertsApi.list),
      export: await dispatcher.call(privacyApi.export),
      preview: await dispatcher.call(privacyApi.eraseClient, { body: { clientPhone: client.clientPhone } }),
      socket: [socket.all('job'), socket.all('alert')],
      webhooks: receiver.received.slice(sentBefore).map(({ body }) => String(body)),
    };
    for (const [route, answer] of Object.entries(everything))
      expect(JSON.stringify(answer), route).not.toMatch(TRACES);

    const hits = async (who, q) => (await who.call(jobsApi.list, { query: { q } })).items.map(({ id }) => id);
    for (const q of ['zenobia', '655987654', 'pez']) {
      expect(await hits(dispatcher, q)).toEqual([]);
      expect(await hits(operator, q)).toContain(job.id);
    }
    expect(await hits(dispatcher, job.caseRef)).toEqual([job.id]);
  },
);
