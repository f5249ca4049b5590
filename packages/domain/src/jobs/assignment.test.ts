import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { completedJob } from '../../test/billing';
import { addMs, MINUTE } from '../common/time';
import { assignOptions } from './assignment';
import { assignJob } from './changes/assign';
import { strandedBy } from './stranded';

const now = '2027-01-06T10:00:00.000Z';
const minutes = (count) => addMs(now, count * MINUTE);

const member = (id, more = {}) => ({
  id,
  orgId: 'firm',
  role: 'driver',
  displayName: id,
  drives: true,
  active: true,
  onDuty: true,
  defaultVehicleId: null,
  ...more,
});
const car = (id, seats, more = {}) => ({
  id,
  orgId: 'firm',
  plate: id,
  model: '',
  seats,
  equipment: [],
  active: true,
  ...more,
});
const jobWith = (fields = {}) => ({
  ...completedJob(),
  id: 'job',
  providerOrgId: 'firm',
  status: 'accepted',
  statusAt: now,
  scheduledAt: now,
  promisedAt: null,
  driverId: null,
  vehicleId: null,
  pencilledDriverId: null,
  formerDriverIds: [],
  pickupLat: 40,
  pickupLng: -3,
  passengers: 5,
  needs: [],
  ...fields,
});
const holds = (driverId, vehicleId, dueInMin = 0, status = 'assigned') => ({
  id: `${driverId} ${vehicleId} ${dueInMin}`,
  driverId,
  vehicleId,
  status,
  scheduledAt: minutes(dueInMin),
});
const candidate = (id, { km = 1, age = 0, ...more } = {}) => ({
  driver: member(id, more),
  position: { lat: 40 + km / 111.2, lng: -3, at: minutes(-age) },
});

describe('the Assign sheet', () => {
  const fleet = [car('small', 4), car('bus', 8), car('van', 6)];
  const ranking = (job, candidates, held = [], vehicles = fleet) =>
    assignOptions(job, { candidates, vehicles, held }, now).drivers;
  const ids = (drivers) => drivers.map(({ id }) => id);

  test('puts the nearest free driver whose car fits first, and says why others cannot be picked', () => {
    const drivers = ranking(
      jobWith(),
      [
        candidate('full'),
        candidate('small car', { defaultVehicleId: 'small' }),
        candidate('busy'),
        candidate('stale', { age: 11 }),
        candidate('off', { onDuty: false }),
        candidate('near', { km: 3, defaultVehicleId: 'bus' }),
      ],
      [holds('busy', 'van', 300), ...[300, 400, 500].map((due) => holds('full', 'van', due))],
    );
    expect(
      drivers.map(({ id, distanceKm, vehicleId, refusal }) => [id, distanceKm, vehicleId, refusal]),
    ).toEqual([
      ['near', 3, 'bus', null],
      ['stale', null, 'van', null],
      ['busy', 1, 'van', null],
      ['small car', 1, 'van', null],
      ['off', 1, 'van', 'driver_off_duty'],
      ['full', 1, 'van', 'driver_at_limit'],
    ]);
  });

  test('preselects the pencilled driver, however far', () => {
    const drivers = ranking(jobWith({ pencilledDriverId: 'far' }), [
      candidate('near'),
      candidate('far', { km: 80 }),
    ]);
    expect(ids(drivers)).toEqual(['far', 'near']);
  });

  test.each([10.5, 90])('a driver known to be %d km off comes before one who could be anywhere', (km) => {
    expect(ids(ranking(jobWith(), [candidate('unknown', { age: 11 }), candidate('known', { km })]))).toEqual([
      'known',
      'unknown',
    ]);
  });

  test('keeps a driver in the car that they are driving, and gives the next one a free car', () => {
    const drivers = ranking(
      jobWith(),
      [candidate('ana', { defaultVehicleId: 'bus' }), candidate('bea', { defaultVehicleId: 'van' })],
      [holds('ana', 'van')],
    );
    expect(Object.fromEntries(drivers.map(({ id, vehicleId }) => [id, vehicleId]))).toEqual({
      ana: 'van',
      bea: 'bus',
    });
  });

  test('never preselects a car with no wheelchair access for a wheelchair, but will one with no child seat', () => {
    const drivers = [
      candidate('saloon', { defaultVehicleId: 'van' }),
      candidate('adapted', { km: 30, defaultVehicleId: 'ramp' }),
    ];
    const ramp = car('ramp', 6, { equipment: ['wheelchair', 'child_seat'] });
    const best = (needs, vehicles) => ranking(jobWith({ needs }), drivers, [], vehicles)[0];
    expect(best(['wheelchair'], [...fleet, ramp])).toMatchObject({ id: 'adapted', vehicleId: 'ramp' });
    expect(best(['wheelchair'], fleet).vehicleId).toBeNull();
    expect(best(['child_seat'], [...fleet, ramp]).id).toBe('adapted');
    expect(best(['child_seat', 'luggage'], fleet)).toMatchObject({ id: 'saloon', vehicleId: 'van' });
  });

  test('whatever it preselects can be assigned', () => {
    const names = ['ana', 'bea', 'eva'];
    const [anyDriver, anyCar] = [fc.constantFrom(...names), fc.constantFrom('small', 'bus', 'van')];
    const anyDue = fc.constantFrom(-10, 60, 61, 600);
    const anyHeld = fc
      .tuple(anyDriver, anyCar, anyDue, fc.constantFrom('assigned', 'en_route'))
      .map((parts) => holds(...parts));
    const act = { actor: member('desk', { role: 'dispatcher' }), now };
    fc.assert(
      fc.property(
        fc.array(anyHeld, { maxLength: 5 }),
        fc.tuple(anyCar, anyCar, anyCar),
        anyDue,
        (held, defaults, due) => {
          const job = jobWith({ scheduledAt: minutes(due) });
          const candidates = names.map((id, index) => candidate(id, { defaultVehicleId: defaults[index] }));
          for (const { id, vehicleId, refusal } of ranking(job, candidates, held)) {
            if (refusal || !vehicleId) continue;
            const crew = {
              driver: member(id),
              vehicle: fleet.find((one) => one.id === vehicleId),
              held,
              tariff: null,
            };
            expect(assignJob(act, job, crew, job).after).toMatchObject({ driverId: id, vehicleId });
          }
        },
      ),
      { seed: 2027 },
    );
  });
});

describe('a job is flagged', () => {
  const crewed = { status: 'assigned', driverId: 'ana', vehicleId: 'van' };
  const booked = { pencilledDriverId: 'ana', scheduledAt: minutes(300) };
  test.each([
    [crewed, {}, {}, [], null],
    [crewed, { active: false }, {}, [], 'driver'],
    [crewed, { drives: false }, {}, [], 'driver'],
    [crewed, { onDuty: false }, {}, [], 'driver_off_duty'],
    [crewed, {}, { active: false }, [], 'vehicle'],
    [crewed, {}, { seats: 4 }, [], 'vehicle_too_small'],
    [crewed, {}, {}, [holds('bea', 'van', 60)], 'vehicle_shared'],
    [crewed, {}, {}, [holds('bea', 'van', 61), holds('ana', 'van')], null],
    [{ ...crewed, status: 'completed' }, { active: false }, {}, [], null],
    [booked, { active: false }, {}, [], 'pencilled_driver'],
    [booked, { onDuty: false }, {}, [], null],
    [{ pencilledDriverId: 'ana' }, { onDuty: false }, {}, [], 'pencilled_off_duty'],
    [{}, {}, { active: false }, [], 'no_vehicle'],
  ])('case %#: %j, with driver %j and car %j', (job, driver, vehicle, held, cause) => {
    const fleet = {
      members: [member('ana', driver)],
      vehicles: [car('small', 4), car('van', 6, vehicle)],
      held,
    };
    expect(strandedBy(jobWith(job), fleet, now)).toBe(cause);
  });
});
