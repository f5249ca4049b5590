import { Client, type Network } from './client';
import type { Mailbox } from './mailbox';

export type Companies = Awaited<ReturnType<typeof setUpCompanies>>;
export type FleetDriver = Companies['drivers'][number];

export const PASSENGER = { clientName: 'Ñusta Quispe-Łukasz', clientPhone: '+34 600 555 019' };

export async function signIn(network: Network, mailbox: Mailbox, email: string) {
  const visitor = new Client(network);
  await visitor.must('POST', '/auth/code', { email });
  const { token } = await visitor.must('POST', '/auth/session', {
    email,
    code: await mailbox.codeFor(email),
  });
  return new Client(network, token);
}

/** An assistance company linked to a provider whose drivers are on duty, made through the public API alone. */
export async function setUpCompanies(network: Network, mailbox: Mailbox, driverCount: number) {
  const [operator, dispatcher] = await Promise.all([
    signIn(network, mailbox, 'operator@assist.example'),
    signIn(network, mailbox, 'dispatcher@taxis.example'),
  ]);
  await operator.must('POST', '/organisations', { type: 'assistance', name: 'Assist', taxId: 'A00000001' });
  const provider = await dispatcher.must('POST', '/organisations', {
    type: 'provider',
    name: 'Taxis',
    taxId: 'B00000002',
  });
  await operator.must('POST', '/links', await dispatcher.must('GET', '/links/code'));

  async function hireDriver(number: number) {
    const email = `driver${number}@taxis.example`;
    const client = await signIn(network, mailbox, email);
    const { code } = await dispatcher.must('POST', '/invites', { email, role: 'driver' });
    const member = await client.must('POST', '/invites/accept', { code, displayName: `Driver ${number}` });
    const vehicle = await dispatcher.must('POST', '/vehicles', {
      plate: `100${number}-BCD`,
      model: 'Estate',
      seats: 4,
    });
    await client.must('PATCH', '/me', { onDuty: true });
    return { client, driverId: member.id as string, vehicleId: vehicle.id as string };
  }
  const drivers = await Promise.all(Array.from({ length: driverCount }, (_, index) => hireDriver(index)));

  const request = (caseRef: string) => ({
    providerOrgId: provider.id,
    caseRef,
    ...PASSENGER,
    pickupAddress: 'Calle Mayor 1, Madrid',
    pickupLat: 40.4165,
    pickupLng: -3.7044,
    destAddress: 'Plaza de Zocodover, Toledo',
    destLat: 39.8597,
    destLng: -4.0214,
    passengers: 2,
  });
  return { operator, dispatcher, drivers, request };
}

export const completionData = () => ({
  dropoffAt: new Date(Date.now() + 60_000).toISOString(),
  distanceKm: 72.4,
  waitingMin: 5,
  tollsEur: 3.1,
  fareEur: 98.55,
  signedBy: PASSENGER.clientName,
});

/** Takes a new request through to completed. */
export async function driveOneJob({ operator, dispatcher, drivers, request }: Companies, caseRef: string) {
  const { client, driverId, vehicleId } = drivers[0]!;
  let job = await operator.must('POST', '/jobs', request(caseRef));
  async function step(who: Client, path: string, body: object) {
    job = await who.must('POST', `/jobs/${job.id}/${path}`, { ...body, version: job.version });
  }
  await step(dispatcher, 'advance', { toStatus: 'accepted' });
  await step(dispatcher, 'assign', { driverId, vehicleId });
  for (const toStatus of ['en_route', 'on_site', 'passenger_on_board'])
    await step(client, 'advance', { toStatus });
  await step(client, 'completion', completionData());
  return job;
}
