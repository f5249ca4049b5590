import polyline from '@googlemaps/polyline-codec';
import { directoryApi } from '@taxi/domain/api/directory';
import { alertsApi, jobsApi } from '@taxi/domain/api/jobs';
import { locationApi } from '@taxi/domain/api/location';
import { roadsApi } from '@taxi/domain/api/roads';
import { trackingApi } from '@taxi/domain/api/tracking';
import { addMs, MINUTE, msBetween } from '@taxi/domain/common/time';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { setTariff } from '../../../test/billing';
import { addMember, advance, buildWorld, jobIn, requestDetails } from '../../../test/builders';
import { startReceiver } from '../../../test/outside/loopback';
import { startTestServer } from '../../../test/server';

const SORIA = { destAddress: 'Soria', destLat: 41.7636, destLng: -2.4649 };
const GUADALAJARA = { lat: 40.6333, lng: -3.1667 };

const ping = (server, driver, job, place) =>
  driver.call(locationApi.ping, { body: { pings: [{ ...place, jobId: job?.id, at: server.clock.now() }] } });

describe('with no map', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  test('a quote is an estimate, priced by each provider, and the job keeps it until a place is edited', async () => {
    const world = await buildWorld(server);
    const { operator, dispatcher } = world;
    const quoted = () => operator.call(roadsApi.quote, { body: requestDetails(SORIA) });
    expect((await quoted()).providers).toMatchObject([{ providerOrgId: dispatcher.orgId, fareEur: null }]);

    await setTariff(dispatcher, { startEur: 0, dayRateEur: 1, nightRateEur: 1, distanceBasis: 'one_way' });
    const quote = await quoted();
    expect(quote).toMatchObject({ source: 'estimate', line: [], hasToll: null });
    expect(quote.distanceKm).toBeCloseTo(232, -1);
    expect(quote.providers[0].fareEur).toBe(quote.distanceKm);

    const job = await jobIn(world, 'received', SORIA);
    expect(job).toMatchObject({ version: 1, quote: { distanceKm: quote.distanceKm, source: 'estimate' } });
    const edited = await operator.call(jobsApi.edit, {
      params: job,
      body: { version: 1, destLat: GUADALAJARA.lat, destLng: GUADALAJARA.lng },
    });
    expect(edited.quote.distanceKm).toBeCloseTo(66, -1);
    expect((await dispatcher.call(jobsApi.get, { params: job })).quote).toEqual(edited.quote);
  });

  test('the operator and the passenger get an arrival time that follows the taxi', async () => {
    const world = await buildWorld(server);
    const job = await jobIn(world, 'en_route');
    const { token } = await world.operator.call(trackingApi.createLink, { params: job });
    const minutesAway = async () => {
      const [arrival] = (await world.operator.call(roadsApi.arrivals)).items;
      const view = await server.stranger.call(trackingApi.view, { params: { token } });
      expect(view.arrival?.at).toBe(arrival?.at);
      return arrival && Math.round(msBetween(server.clock.now(), arrival.at) / MINUTE);
    };
    expect(await minutesAway()).toBeUndefined();
    await ping(server, world.driver, job, GUADALAJARA);
    expect(await minutesAway()).toBeGreaterThan(55);
    server.clock.advance(MINUTE);
    await ping(server, world.driver, job, { lat: 40.43, lng: -3.68 });
    expect(await minutesAway()).toBeLessThan(10);
    server.clock.advance(11 * MINUTE);
    expect(await minutesAway()).toBeUndefined();
  });

  test('both offices are warned once, and early, of a taxi that cannot make it', async () => {
    const [far, near] = [await buildWorld(server), await buildWorld(server)];
    const scheduledAt = addMs(server.clock.now(), 5 * MINUTE);
    await ping(server, far.driver, await jobIn(far, 'en_route', { scheduledAt }), GUADALAJARA);
    await ping(server, near.driver, await jobIn(near, 'en_route', { scheduledAt }), {
      lat: 40.43,
      lng: -3.68,
    });
    for (let minute = 0; minute < 3; minute++) await server.passTime(MINUTE);

    const warnings = async (person) =>
      (await person.call(alertsApi.list)).items.filter(({ kind }) => kind === 'will_be_late').length;
    expect(await Promise.all([far.operator, far.dispatcher, near.operator].map(warnings))).toEqual([1, 1, 0]);
  });
});

describe('with a routing server', () => {
  async function serverAsking(answer) {
    const valhalla = await startReceiver(({ path, body }) => answer(path, JSON.parse(body.toString())));
    const server = await startTestServer({ env: { ROUTING_URL: `${valhalla.url}/` } });
    onTestFinished(() => server.close());
    return { server, world: await buildWorld(server) };
  }
  const routeThrough = (locations) => ({
    trip: {
      legs: [
        {
          shape: polyline.encode(
            locations.map(({ lat, lon }) => [lat, lon]),
            6,
          ),
        },
      ],
      summary: { length: 229.04, time: 7200, has_toll: true },
    },
  });

  test('quotes and jobs go by its routes, and drivers are ranked by its minutes', async () => {
    const { server, world } = await serverAsking((path, { locations, sources, targets }) => ({
      status: 200,
      json:
        path === '/route'
          ? routeThrough(locations)
          : {
              sources,
              targets,
              // The nearer driver is on the wrong side of the motorway.
              sources_to_targets: sources.map(({ lat }) => [
                { distance: 9, time: lat === 40.42 ? 1500 : 300 },
              ]),
            },
    }));
    const quoted = () => world.operator.call(roadsApi.quote, { body: requestDetails(SORIA) });
    await expect.poll(quoted).toMatchObject({ source: 'roads' });
    const quote = await quoted();
    expect(quote).toMatchObject({ distanceKm: 229, durationMin: 126, source: 'roads', hasToll: true });
    const job = await jobIn(world, 'accepted', SORIA);
    expect(job.quote).toEqual({ distanceKm: 229, durationMin: 126, source: 'roads', hasToll: true });
    expect((await world.dispatcher.call(roadsApi.route, { params: job })).line).toEqual(quote.line);

    const further = await addMember(server, world.dispatcher, 'driver');
    await ping(server, world.driver, null, { lat: 40.42, lng: -3.7 });
    await ping(server, further, null, { lat: 40.46, lng: -3.7 });
    const ranked = async () =>
      (await world.dispatcher.call(jobsApi.assignOptions, { params: job })).drivers
        .filter(({ refusal }) => !refusal)
        .map(({ id, distanceKm, roadMin }) => [id, distanceKm, roadMin]);
    await expect.poll(ranked).toEqual([
      [further.id, 4.7, 10],
      [world.driver.id, 0.2, 31],
    ]);
  });

  test('a job ordered before the engine answered gets its route at the next step', async () => {
    let isUp = false;
    const { world } = await serverAsking((_, { locations }) =>
      isUp ? { status: 200, json: routeThrough(locations) } : { status: 503 },
    );
    const job = await jobIn(world, 'received', SORIA);
    expect(job.quote.source).toBe('estimate');
    isUp = true;
    await expect
      .poll(() => world.dispatcher.call(roadsApi.route, { params: job }), { timeout: 15_000 })
      .toMatchObject({ source: 'roads' });
    const { quote } = await advance(world.dispatcher, job, 'accepted');
    expect(quote).toMatchObject({ distanceKm: 229, source: 'roads' });
  });

  test('the km from the base and back go by its routes', async () => {
    const { world } = await serverAsking((_, { locations }) => ({
      status: 200,
      json: routeThrough(locations),
    }));
    await setTariff(world.dispatcher, { chargesFromBase: true, chargesBackToBase: true });
    await world.dispatcher.call(directoryApi.updateOwnProfile, {
      body: { baseLat: 40.5, baseLng: -3.7, radiusKm: 50 },
    });
    await expect
      .poll(async () => (await jobIn(world, 'accepted', SORIA)).baseLegs, { timeout: 10_000 })
      .toMatchObject({ fromBaseKm: 229, backToBaseKm: 229, source: 'roads' });
  });

  test.each([
    ['hangs', 'hang'],
    ['fails', { status: 500 }],
    ['finds no way', { status: 400, json: { error_code: 171 } }],
    ['answers something else', { status: 200, json: { hello: 1 } }],
    [
      'routes between other places',
      {
        status: 200,
        json: routeThrough([
          { lat: 40, lon: -4 },
          { lat: 42, lon: -2 },
        ]),
      },
    ],
  ])('when it %s, orders and quotes are estimates', async (_, answer) => {
    const { world } = await serverAsking(() => answer);
    expect((await jobIn(world, 'received', SORIA)).quote.source).toBe('estimate');
    expect(await world.operator.call(roadsApi.quote, { body: requestDetails(SORIA) })).toMatchObject({
      source: 'estimate',
      line: [],
    });
  });
});
