import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { addMs, DAY, HOUR } from '@taxi/domain/common/time';
import { afterAll, describe, expect, test } from 'vitest';
import { advance, buildWorld, foundOrganisation, jobIn, link, requestDetails } from '../../../test/builders';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
afterAll(() => server.close());
const world = await buildWorld(server);
const { operator, dispatcher } = world;
const fromNow = (ms) => addMs(server.clock.now(), ms);
const on = (job, body = {}) => ({ params: { id: job.id }, body: { version: job.version, ...body } });

describe('a request that cannot be meant', () => {
  test.each([
    ['pickupLat', 'no_place', { pickupLat: 0, pickupLng: 0 }],
    ['pickupLat', 'too_far_apart', { pickupLat: -3.7, pickupLng: 40.4 }],
    ['destLat', 'too_far_apart', { destLat: 4.6, destLng: -74.1 }],
    ['scheduledAt', 'over_a_day_past', { scheduledAt: fromNow(-25 * HOUR) }],
    ['scheduledAt', 'over_a_year_ahead', { scheduledAt: fromNow(367 * DAY) }],
    ['clientPhone', 'bad_phone', { clientPhone: '123' }],
    ['clientPhone', 'bad_phone', { clientPhone: '600 111 2223' }],
  ])('is refused naming %s (%s), whether ordered, phoned in or edited', async (field, code, wrong) => {
    const body = { ...requestDetails(wrong), providerOrgId: dispatcher.orgId, customerName: 'Hotel Sol' };
    const refusals = [
      await operator.refusal(jobsApi.create, { body }),
      await dispatcher.refusal(jobsApi.phoneIn, { body }),
      await operator.refusal(jobsApi.edit, on(await jobIn(world, 'received'), wrong)),
    ];
    for (const refusal of refusals) expect(refusal).toMatchObject({ status: 400, errors: [{ field, code }] });
  });

  test('is not one to the Canaries, from last night, or whose time has passed since', async () => {
    const scheduledAt = fromNow(-23 * HOUR);
    const job = await jobIn(world, 'accepted', { destLat: 28.47, destLng: -16.25, scheduledAt });
    server.clock.advance(2 * HOUR);
    expect(await operator.refusal(jobsApi.edit, on(job, { scheduledAt, notes: 'Ferry' }))).toBeNull();
  });
});

test.each(['0034 677', '+34 677 11', '677112233', '07700 900123', '+44 7700'])(
  'searching %s finds a client with two numbers',
  async (q) => {
    const job = await jobIn(world, 'received', { clientPhone: '677 11 22 33 / +44 7700 900123' });
    expect((await operator.call(jobsApi.list, { query: { q } })).items[0]?.id).toBe(job.id);
  },
);

describe('a client with no taxi', async () => {
  const other = await foundOrganisation(server, 'provider');
  await link(operator, other);
  const isOpenFor = async (who, job) =>
    (await who.call(jobsApi.list, { query: { view: 'open', limit: 500 } })).items.some(
      ({ id }) => id === job.id,
    );
  const sendOn = (job) => operator.call(jobsApi.forward, on(job, { providerOrgId: other.orgId }));

  test.each(['rejected', 'cancelled'])(
    'stays open once %s, until it is sent on or let go',
    async (status) => {
      for (const settle of [sendOn, (job) => operator.call(jobsApi.noTaxiNeeded, on(job))]) {
        const job = await jobIn(world, status);
        expect([await isOpenFor(operator, job), await isOpenFor(dispatcher, job), job.needsTaxi]).toEqual([
          true,
          false,
          false,
        ]);
        await settle(job);
        expect(await isOpenFor(operator, job)).toBe(false);
        expect((await operator.call(jobsApi.get, { params: job })).status).toBe(status);
      }
    },
  );

  test('is taken from a provider that accepted and has no driver, unless one is assigned first', async () => {
    const job = await jobIn(world, 'accepted');
    expect(await sendOn(job)).toMatchObject({ status: 'received', providerOrgId: other.orgId });
    expect(await dispatcher.call(jobsApi.get, { params: job })).toMatchObject({ status: 'cancelled' });
    await expect(sendOn(await jobIn(world, 'assigned'))).rejects.toThrow('illegal_transition');
  });

  test("is not one whose operator asked to cancel, which is announced as the operator's", async () => {
    const asked = await operator.call(
      jobsApi.requestCancel,
      on(await jobIn(world, 'en_route'), { reason: 'Repaired' }),
    );
    const job = await advance(dispatcher, asked, 'cancelled', { reason: 'Repaired' });
    expect([job.cancelledBy, await isOpenFor(operator, job)]).toEqual(['operator', false]);
    const alerts = (await operator.call(alertsApi.list)).items.filter(({ jobId }) => jobId === job.id);
    expect(alerts.map(({ kind }) => kind)).toEqual(['cancel_agreed']);
  });
});
