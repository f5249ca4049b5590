import { randomUUID } from 'node:crypto';
import { authApi } from '@taxi/domain/api/auth';
import { jobsApi } from '@taxi/domain/api/jobs';
import { invitesApi, linksApi, membersApi, orgsApi } from '@taxi/domain/api/orgs';
import { vehiclesApi } from '@taxi/domain/api/vehicles';
import type { CompletionData, NewRequest } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import type { JobStatus } from '@taxi/domain/jobs/status';
import type { Member, OrganisationType, Role, Vehicle } from '@taxi/domain/orgs/model';
import { type Client, createClient } from './client';
import type { Mailbox } from './mailbox';

/** Any running server, in this process or another, and the mailbox that it sends to. */
export interface Site {
  url: string;
  mailbox: Pick<Mailbox, 'nextCode'>;
}

export type Person = Client & { token: string; email: string };
export type Staff = Person & { member: Member; id: string; orgId: string };

export const unique = () => randomUUID().slice(0, 8);

export async function signIn({ url, mailbox }: Site, email = `${unique()}@example.com`): Promise<Person> {
  const stranger = createClient(url);
  await stranger.call(authApi.requestCode, { body: { email } });
  const { token } = await stranger.call(authApi.signIn, {
    body: { email, code: await mailbox.nextCode(email) },
  });
  return { ...createClient(url, token), token, email };
}

const asStaff = (person: Person, member: Member): Staff => ({
  ...person,
  member,
  id: member.id,
  orgId: member.orgId,
});

export async function foundOrganisation(
  site: Site,
  type: OrganisationType,
  details: { name?: string; timeZone?: string; displayName?: string; drives?: boolean } = {},
) {
  const person = await signIn(site);
  await person.call(orgsApi.create, {
    body: { type, name: `${type} ${unique()}`, taxId: 'B12345674', ...details },
  });
  return asStaff(person, (await person.call(authApi.me)).member!);
}

/** A driver starts on duty. */
export async function addMember(
  site: Site,
  admin: Staff,
  role: Role,
  displayName = `${role} ${unique()}`,
): Promise<Staff> {
  const person = await signIn(site);
  await admin.call(invitesApi.create, { body: { email: person.email, role } });
  await person.call(invitesApi.accept, {
    body: { code: await site.mailbox.nextCode(person.email), displayName },
  });
  const me = await person.call(authApi.updateMe, { body: { onDuty: role === 'driver' } });
  return asStaff(person, me.member!);
}

export const addVehicle = (admin: Staff, details: Partial<Vehicle> = {}) =>
  admin.call(vehiclesApi.create, {
    body: { plate: unique().toUpperCase(), model: 'Toyota Corolla', seats: 4, ...details },
  });

export async function link(operator: Staff, dispatcher: Staff) {
  return operator.call(linksApi.create, { body: await dispatcher.call(linksApi.code) });
}

export interface World {
  operator: Staff;
  dispatcher: Staff;
  driver: Staff;
  vehicle: Vehicle;
}

/** An assistance company linked to a provider with one driver on duty and their car. Both founders are admins. */
export async function buildWorld(
  site: Site,
  provider: { name?: string; timeZone?: string } = {},
): Promise<World> {
  const [operator, dispatcher] = await Promise.all([
    foundOrganisation(site, 'assistance'),
    foundOrganisation(site, 'provider', provider),
  ]);
  const [driver, vehicle] = await Promise.all([
    addMember(site, dispatcher, 'driver'),
    addVehicle(dispatcher),
    link(operator, dispatcher),
  ]);
  await dispatcher.call(membersApi.update, {
    params: { id: driver.id },
    body: { defaultVehicleId: vehicle.id },
  });
  return { operator, dispatcher, driver, vehicle };
}

export const requestDetails = (overrides: Partial<NewRequest> = {}) => ({
  caseRef: `EXP-${unique()}`,
  clientName: 'Lucía Ortega',
  clientPhone: '+34 600 111 222',
  pickupAddress: 'Calle de Alcalá 20, Madrid',
  pickupLat: 40.4179,
  pickupLng: -3.6995,
  destAddress: 'Plaza de Cervantes, Alcalá de Henares',
  destLat: 40.4823,
  destLng: -3.364,
  passengers: 2,
  ...overrides,
});

export const completionData = (job: Job, overrides: Partial<CompletionData> = {}): CompletionData => ({
  dropoffAt: job.boardedAt ?? job.statusAt,
  distanceKm: 34.2,
  waitingMin: 5,
  tollsEur: 0,
  fareEur: 57.3,
  signedBy: 'Lucía Ortega',
  ...overrides,
});

export const advance = (who: Client, job: Job, toStatus: JobStatus, extra: object = {}) =>
  who.call(jobsApi.advance, { params: { id: job.id }, body: { toStatus, version: job.version, ...extra } });

export const assign = ({ dispatcher, driver, vehicle }: Omit<World, 'operator'>, job: Job) =>
  dispatcher.call(jobsApi.assign, {
    params: { id: job.id },
    body: { driverId: driver.id, vehicleId: vehicle.id, version: job.version },
  });

export const complete = (who: Client, job: Job, overrides: Partial<CompletionData> = {}) =>
  who.call(jobsApi.complete, {
    params: { id: job.id },
    body: { ...completionData(job, overrides), version: job.version },
  });

/** A new job, taken through the API as far as `status`. */
export async function jobIn(
  world: World,
  status: JobStatus,
  overrides: Partial<NewRequest> = {},
): Promise<Job> {
  const { operator, dispatcher, driver } = world;
  let job = await operator.call(jobsApi.create, {
    body: { ...requestDetails(overrides), providerOrgId: dispatcher.orgId },
  });
  if (status === 'rejected' || status === 'cancelled')
    return advance(dispatcher, job, status, { reason: 'No car free' });

  const steps = [
    () => advance(dispatcher, job, 'accepted'),
    () => assign(world, job),
    () => advance(driver, job, 'en_route'),
    () => advance(driver, job, 'on_site'),
    () => advance(driver, job, 'passenger_on_board'),
    () => complete(driver, job),
  ];
  for (const step of steps) if (job.status !== status) job = await step();
  return job;
}
