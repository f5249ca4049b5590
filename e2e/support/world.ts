import { membersApi } from '@taxi/domain/api/orgs';
import type { NewRequest } from '@taxi/domain/jobs/inputs';
import type { JobStatus } from '@taxi/domain/jobs/status';
import type { OrganisationType, Role } from '@taxi/domain/orgs/model';
import * as build from '../../apps/server/test/builders';

export const newEmail = () => `${build.unique()}@example.com`;

const withApi = <Someone extends build.Person>(someone: Someone) => ({ ...someone, api: someone.call });

export type Person = ReturnType<typeof withApi<build.Staff>>;

const REQUEST = {
  caseRef: 'EXP-1001',
  clientName: 'Carmen Vidal',
  pickupAddress: 'Calle de Alcalá 12, Madrid',
  destAddress: 'Plaza Mayor 1, Segovia',
  destLat: 40.9502,
  destLng: -4.1238,
};

/** The server tests' builders, with fixed names that a test can look for on the screen. */
export function createWorld(site: build.Site) {
  const newUser = () => build.signIn(site).then(withApi);

  const found = (type: OrganisationType, name: string, displayName: string, drives = false) =>
    build.foundOrganisation(site, type, { name, displayName, drives }).then(withApi);

  /** A new driver is on duty. */
  const join = (admin: Person, role: Role, displayName: string) =>
    build.addMember(site, admin, role, displayName).then(withApi);

  /** Two linked companies, with one four-seat taxi and its driver on duty. */
  async function team() {
    const [operator, dispatcher] = await Promise.all([
      found('assistance', 'Ruta Asistencia', 'Olga Prieto'),
      found('provider', 'Taxis Norte', 'Diego Sanz'),
    ]);
    const [driver, vehicle] = await Promise.all([
      join(dispatcher, 'driver', 'Marta Ruiz'),
      build.addVehicle(dispatcher, { plate: '1234-ABC' }),
      build.link(operator, dispatcher),
    ]);
    await dispatcher.api(membersApi.update, {
      params: { id: driver.id },
      body: { defaultVehicleId: vehicle.id },
    });
    const cast = { operator, dispatcher, driver, vehicle };

    /** A new request, taken as far as `status`. */
    async function job(status: JobStatus = 'received', details: Partial<NewRequest> = {}) {
      if (status !== 'completed') return build.jobIn(cast, status, { ...REQUEST, ...details });
      const ride = await build.jobIn(cast, 'passenger_on_board', { ...REQUEST, ...details });
      return build.complete(driver, ride, {
        distanceKm: 92.4,
        tollsEur: 9.5,
        fareEur: 128.4,
        signedBy: ride.clientName,
      });
    }

    return { ...cast, job };
  }

  return { newUser, found, join, link: build.link, team };
}

export type World = ReturnType<typeof createWorld>;
export type Team = Awaited<ReturnType<World['team']>>;
