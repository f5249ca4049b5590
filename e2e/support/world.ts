import { randomInt, randomUUID } from 'node:crypto';
import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { invitesApi, linksApi, membersApi, orgsApi } from '@taxi/domain/api/orgs';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import type { NewRequest } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import { DriverStep } from '@taxi/domain/jobs/status';
import type { Member, OrganisationType, Role } from '@taxi/domain/orgs/model';
import { createClient, type Client } from './client';
import type { Mailbox } from './mailbox';

export interface User {
  email: string;
  token: string;
  api: Client;
}

export interface Person extends User {
  member: Member;
}

export const newEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

const REQUEST = {
  caseRef: 'EXP-1001',
  clientName: 'Carmen Vidal',
  clientPhone: '+34 600 111 222',
  pickupAddress: 'Calle de Alcalá 12, Madrid',
  pickupLat: 40.4178,
  pickupLng: -3.7003,
  destAddress: 'Plaza Mayor 1, Segovia',
  destLat: 40.9502,
  destLng: -4.1238,
  passengers: 2,
};

const PATH_OF_A_JOB = ['received', 'accepted', 'assigned', ...DriverStep.options, 'completed'] as const;

/** Makes people, companies and jobs through the API, the way users would. */
export function createWorld(serverUrl: string, mailbox: Mailbox) {
  async function newUser(): Promise<User> {
    const email = newEmail();
    // Codes are limited per caller, and all these people would otherwise be one.
    const visitor = createClient(serverUrl, {
      'x-forwarded-for': `10.${randomInt(256)}.${randomInt(256)}.1`,
    });
    await visitor(authApi.requestCode, { body: { email, language: 'en' } });
    const code = await mailbox.signInCode(email);
    const { token } = await visitor(authApi.signIn, { body: { email, code, language: 'en' } });
    return { email, token, api: createClient(serverUrl, { authorization: `Bearer ${token}` }) };
  }

  async function found(
    type: OrganisationType,
    name: string,
    displayName: string,
    drives = false,
  ): Promise<Person> {
    const user = await newUser();
    const taxId = type === 'provider' ? 'B12345674' : 'A58818501';
    await user.api(orgsApi.create, {
      body: { type, name, taxId, displayName, drives, phone: '+34 910 000 000' },
    });
    return { ...user, member: (await user.api(authApi.me)).member! };
  }

  /** A new driver is on duty. */
  async function join(admin: Person, role: Role, displayName: string): Promise<Person> {
    const user = await newUser();
    const { code } = await admin.api(invitesApi.create, { body: { email: user.email, role } });
    await user.api(invitesApi.accept, { body: { code: code!, displayName, phone: '+34 600 000 000' } });
    const { member } = await user.api(authApi.updateMe, { body: role === 'driver' ? { onDuty: true } : {} });
    return { ...user, member: member! };
  }

  async function link(operator: Person, dispatcher: Person) {
    await operator.api(linksApi.create, { body: await dispatcher.api(linksApi.code) });
  }

  /** Two linked companies, with one four-seat taxi and its driver on duty. */
  async function team() {
    const [operator, dispatcher] = await Promise.all([
      found('assistance', 'Ruta Asistencia', 'Olga Prieto'),
      found('provider', 'Taxis Norte', 'Diego Sanz'),
    ]);
    const [driver, vehicle] = await Promise.all([
      join(dispatcher, 'driver', 'Marta Ruiz'),
      dispatcher.api(vehiclesApi.create, { body: { plate: '1234-ABC', model: 'Toyota Corolla', seats: 4 } }),
      link(operator, dispatcher),
    ]);
    const { id: driverId } = driver.member;
    await dispatcher.api(membersApi.update, {
      params: { id: driverId },
      body: { defaultVehicleId: vehicle.id },
    });

    function stepTo(toStatus: (typeof PATH_OF_A_JOB)[number], { id, version }: Job) {
      const params = { id };
      if (toStatus === 'assigned') {
        return dispatcher.api(jobsApi.assign, { params, body: { driverId, vehicleId: vehicle.id, version } });
      }
      if (toStatus === 'completed') {
        const figures = {
          distanceKm: 92.4,
          waitingMin: 5,
          tollsEur: 9.5,
          fareEur: 128.4,
          signedBy: REQUEST.clientName,
        };
        return driver.api(jobsApi.complete, {
          params,
          body: { ...figures, dropoffAt: new Date().toISOString(), version },
        });
      }
      return (toStatus === 'accepted' ? dispatcher : driver).api(jobsApi.advance, {
        params,
        body: { toStatus, version },
      });
    }

    /** A new request, taken as far as `status`. */
    async function job(
      status: (typeof PATH_OF_A_JOB)[number] = 'received',
      details: Partial<NewRequest> = {},
    ) {
      const body = { ...REQUEST, providerOrgId: dispatcher.member.orgId, ...details };
      let current = await operator.api(jobsApi.create, { body });
      for (const step of PATH_OF_A_JOB.slice(1, PATH_OF_A_JOB.indexOf(status) + 1))
        current = await stepTo(step, current);
      return current;
    }

    return { operator, dispatcher, driver, vehicle, job };
  }

  return { newUser, found, join, link, team };
}

export type World = ReturnType<typeof createWorld>;
export type Team = Awaited<ReturnType<World['team']>>;
