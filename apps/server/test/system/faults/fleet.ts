import { setTimeout } from 'node:timers/promises';
import { PING_SPACING_MS } from '@taxi/domain/location/positions';
import { expect } from 'vitest';
import { completionData } from '../../builders';
import type { PatientClient } from '../support/patient-client';
import type { Companies, FleetDriver } from '../support/companies';

const DRIVER_LIMIT = 3;
/** A pause between steps, which keeps the load steady without taking the whole machine. */
const STEP_PAUSE_MS = 40;

/** Everything that the server has acknowledged about one job. */
export interface Ride {
  caseRef: string;
  id: string;
  writes: { version: number; status: string }[];
  pingTimes: string[];
}

/** Operators, dispatchers and drivers who keep working through whatever happens to the servers. */
export class Fleet {
  readonly rides: Ride[] = [];
  acknowledged = 0;
  /** Counted from an acknowledged assignment until just before the request that ends the job. */
  private readonly surelyHeld = new Map<FleetDriver, number>();
  private readonly desks: Promise<unknown>;
  private failure?: unknown;
  private requested = 0;
  private working = true;

  constructor(private readonly companies: Companies) {
    // More jobs than the drivers may hold, so that assignments keep racing for the limit.
    const jobsAtOnce = companies.drivers.length * DRIVER_LIMIT + 3;
    const desk = async () => {
      while (this.working) await this.ride(this.requested++);
    };
    this.desks = Promise.all(
      Array.from({ length: jobsAtOnce }, () => desk().catch((error) => (this.failure ??= error))),
    );
  }

  /** Resolves once this many more writes have been acknowledged. */
  async progress(writes: number) {
    const target = this.acknowledged + writes;
    while (this.acknowledged < target && !this.failure) await setTimeout(5);
    if (this.failure) throw this.failure;
  }

  /** Finishes the jobs under way. */
  async stop() {
    this.working = false;
    await this.desks;
    if (this.failure) throw this.failure;
  }

  private async ride(number: number) {
    const { operator, dispatcher, request } = this.companies;
    const caseRef = `CASE-${number}`;
    const { id, version, status } = await operator.must('POST', '/jobs', request(caseRef));
    const ride: Ride = { caseRef, id, writes: [{ version, status }], pingTimes: [] };
    this.rides.push(ride);
    this.acknowledged++;
    const advance = (who: PatientClient, toStatus: string, reason?: string) =>
      this.write(ride, who, 'advance', { toStatus, reason });

    if (number % 11 === 0) return expect(await advance(dispatcher, 'rejected', 'No car free')).toBe('done');
    expect(await advance(dispatcher, 'accepted')).toBe('done');
    const driver = await this.assign(ride, number);

    if (number % 5 === 0) {
      this.countHeld(driver, -1);
      const outcomes = await Promise.all([
        advance(operator, 'cancelled', 'Car started'),
        advance(driver.client, 'en_route'),
      ]);
      expect(outcomes.toSorted()).toEqual(['done', 'version_conflict']);
      if (outcomes[0] === 'done') return;
      this.countHeld(driver, +1);
    } else {
      expect(await advance(driver.client, 'en_route')).toBe('done');
    }
    for (const toStatus of ['on_site', 'passenger_on_board']) {
      await this.ping(ride, driver);
      expect(await advance(driver.client, toStatus)).toBe('done');
    }
    this.countHeld(driver, -1);
    expect(
      await this.write(
        ride,
        driver.client,
        'completion',
        completionData(await driver.client.must('GET', `/jobs/${id}`)),
      ),
    ).toBe('done');
  }

  private async assign(ride: Ride, firstChoice: number) {
    const { dispatcher, drivers } = this.companies;
    for (let choice = firstChoice; !this.failure; choice++) {
      const driver = drivers[choice % drivers.length]!;
      const outcome = await this.write(ride, dispatcher, 'assign', {
        driverId: driver.driverId,
        vehicleId: driver.vehicleId,
      });
      if (outcome === 'driver_at_limit') continue;
      expect(outcome).toBe('done');
      this.countHeld(driver, +1);
      return driver;
    }
    throw this.failure;
  }

  private countHeld(driver: FleetDriver, change: number) {
    const held = (this.surelyHeld.get(driver) ?? 0) + change;
    expect(held, 'jobs held by one driver').toBeLessThanOrEqual(DRIVER_LIMIT);
    this.surelyHeld.set(driver, held);
  }

  /** Gives "done" or the code of the refusal. */
  private async write(ride: Ride, who: PatientClient, path: string, fields: object): Promise<string> {
    const { version } = ride.writes.at(-1)!;
    await setTimeout(STEP_PAUSE_MS);
    const { status, body } = await who.send('POST', `/jobs/${ride.id}/${path}`, { ...fields, version });
    if (status >= 300) return body.code;
    ride.writes.push({ version: body.version, status: body.status });
    this.acknowledged++;
    return 'done';
  }

  private async ping(ride: Ride, { client }: FleetDriver) {
    const previous = ride.pingTimes.at(-1);
    const at = new Date(
      Math.max(Date.now(), previous ? Date.parse(previous) + PING_SPACING_MS : 0),
    ).toISOString();
    await client.must('POST', '/pings', {
      pings: [{ jobId: ride.id, lat: 40.4, lng: -3.7, accuracyM: 8, at }],
    });
    ride.pingTimes.push(at);
    this.acknowledged++;
  }
}
