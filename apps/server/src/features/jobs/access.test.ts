import { jobsApi } from '@taxi/domain/api/jobs';
import { JobStatus } from '@taxi/domain/jobs/status';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';
import {
  addMember,
  addVehicle,
  advance,
  buildWorld,
  completionData,
  foundOrganisation,
  jobIn,
  link,
} from '../../../test/builders';

const server = await startTestServer();
afterAll(() => server.close());

const world = await buildWorld(server);
const { operator, dispatcher } = world;
const otherDriver = await addMember(server, dispatcher, 'driver');
const spareDriver = await addMember(server, dispatcher, 'driver');
const spareCar = await addVehicle(dispatcher);
const secondProvider = await foundOrganisation(server, 'provider');
await link(operator, secondProvider);

const WITH_DRIVER = ['assigned', 'en_route', 'on_site', 'passenger_on_board'];
const OPEN = ['received', 'accepted', ...WITH_DRIVER];
const to = (toStatus) => [jobsApi.advance, () => ({ toStatus, reason: 'Because' })];
const byDriverOrDispatcher = (...statuses) => ({ driver: statuses, dispatcher: statuses });

/** Written out by hand from the product's rules: the endpoint, its body, and who may call it in which statuses. */
const ACTIONS = {
  accept: [...to('accepted'), { dispatcher: ['received'] }],
  reject: [...to('rejected'), { dispatcher: ['received'] }],
  'set off': [...to('en_route'), byDriverOrDispatcher('assigned')],
  arrive: [...to('on_site'), byDriverOrDispatcher('en_route')],
  board: [...to('passenger_on_board'), byDriverOrDispatcher('on_site')],
  cancel: [...to('cancelled'), { operator: ['received', 'accepted', 'assigned'], dispatcher: OPEN }],
  'skip the Assign sheet': [...to('assigned'), { dispatcher: [] }],
  'skip the completion form': [...to('completed'), byDriverOrDispatcher()],
  'go back to received': [...to('received'), { dispatcher: [] }],
  assign: [
    jobsApi.assign,
    () => ({ driverId: spareDriver.id, vehicleId: spareCar.id }),
    { dispatcher: ['accepted', 'assigned', 'en_route', 'on_site'] },
  ],
  'take it without driving': [jobsApi.take, () => ({}), {}],
  'change vehicle': [
    jobsApi.changeVehicle,
    () => ({ vehicleId: spareCar.id, reason: 'Flat tyre' }),
    byDriverOrDispatcher(...WITH_DRIVER),
  ],
  complete: [jobsApi.complete, completionData, byDriverOrDispatcher('passenger_on_board')],
  'edit the completion': [jobsApi.editCompletion, () => ({ fareEur: 1 }), { dispatcher: ['completed'] }],
  'edit the notes': [jobsApi.edit, () => ({ notes: 'Two suitcases' }), { operator: OPEN }],
  'edit the pickup': [
    jobsApi.edit,
    () => ({ pickupLat: 40 }),
    { operator: ['received', 'accepted', 'assigned', 'en_route'] },
  ],
  pencil: [jobsApi.pencil, () => ({ driverId: spareDriver.id }), { dispatcher: ['accepted'] }],
  promise: [
    jobsApi.promise,
    () => ({ promisedAt: server.clock.now() }),
    { dispatcher: ['accepted', 'assigned', 'en_route'] },
  ],
  'report a no-show': [jobsApi.reportNoShow, () => ({}), byDriverOrDispatcher('on_site')],
  'ask to cancel': [
    jobsApi.requestCancel,
    () => ({ reason: 'Repaired' }),
    { operator: WITH_DRIVER.slice(1) },
  ],
  forward: [
    jobsApi.forward,
    () => ({ providerOrgId: secondProvider.orgId }),
    { operator: ['received', 'accepted', 'rejected', 'cancelled'] },
  ],
  noTaxiNeeded: [jobsApi.noTaxiNeeded, () => ({}), { operator: ['rejected', 'cancelled'] }],
};

function expectedStatus(role, status, allowed) {
  const canSee = role === 'driver' ? [...WITH_DRIVER, 'completed'].includes(status) : role !== 'otherDriver';
  if (!canSee) return 404;
  if (!allowed[role]) return 403;
  return allowed[role].includes(status) ? 200 : 422;
}

/** Keeps the drivers under their limit. */
async function dispose({ id }) {
  const job = await dispatcher.call(jobsApi.get, { params: { id } });
  if (OPEN.includes(job.status)) await advance(dispatcher, job, 'cancelled', { reason: 'Done with it' });
}

describe.each(JobStatus.options)('on a job that is %s', (status) => {
  test('each role can do what the rules allow and nothing else, and a refusal changes nothing', async () => {
    const outcomes = {};
    const expected = {};
    let job = await jobIn(world, status);

    for (const [action, [endpoint, bodyFor, allowed]] of Object.entries(ACTIONS)) {
      for (const [role, who] of Object.entries({ operator, dispatcher, driver: world.driver, otherDriver })) {
        const refusal = await who.refusal(endpoint, {
          params: job,
          body: { ...bodyFor(job), version: job.version },
        });
        outcomes[`${role}: ${action}`] = refusal?.status ?? 200;
        expected[`${role}: ${action}`] = expectedStatus(role, status, allowed);
        if (refusal) continue;
        await dispose(job);
        job = await jobIn(world, status);
      }
    }

    expect(outcomes).toEqual(expected);
    expect((await dispatcher.call(jobsApi.get, { params: job })).version).toBe(job.version);
    await dispose(job);
  });
});
