import { createECDH, randomBytes } from 'node:crypto';
import type { Job } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { completionData, signIn } from '../../builders';
import type { Mailbox } from '../../mailbox';
import { startReceiver } from '../../outside/loopback';
import { Network } from '../support/patient-client';
import { setUpCompanies } from '../support/companies';
import type { Dice } from './dice';
import type { Route } from './requests';
import type { Known } from './values';

export const STATUSES = [
  'received',
  'accepted',
  'assigned',
  'en_route',
  'on_site',
  'passenger_on_board',
  'completed',
];

/** Real people, jobs and ids, so that a bad request gets past the door and into the code behind it. */
export async function createWorld(url: string, mailbox: Mailbox, dice: Dice) {
  const network = new Network([url]);
  const { operator, dispatcher, drivers, request } = await setUpCompanies(network, mailbox, 2);
  const { client: driver, driverId, vehicleId } = drivers[0]!;
  const newcomer = await signIn({ url, mailbox });
  const receiver = await startReceiver();
  const { providerOrgId } = request('');
  const { organisation: company } = await operator.must('GET', '/me');
  const { code: linkCode } = await dispatcher.must('GET', '/links/code');
  const idsByFirstSegment: Record<string, string> = {
    members: drivers[1]!.driverId,
    vehicles: drivers[1]!.vehicleId,
    links: providerOrgId,
  };
  const pushKeys = {
    p256dh: createECDH('prime256v1').generateKeys('base64url'),
    auth: randomBytes(16).toString('base64url'),
  };

  const listed = await operator.must('POST', '/providers', {
    name: 'Taxi Paco',
    baseLat: 40.42,
    baseLng: -3.7,
    radiusKm: 40,
  });
  idsByFirstSegment.providers = listed.providerOrgId;
  const byLink = await operator.must('POST', '/jobs', {
    ...request('LINK'),
    providerOrgId: listed.providerOrgId,
  });
  const linkHolder = await operator.must('POST', `/jobs/${byLink.id}/provider-link`);

  let job: Job | undefined;
  let trackingToken = '';

  /** Keeps one job in the wanted status, replacing it when a request has moved it on. */
  async function prepareJob(status: string) {
    if (job) job = await dispatcher.must('GET', `/jobs/${job.id}`);
    if (job?.status === status) return;
    async function step(path: string, body: object) {
      job = await dispatcher.must('POST', `/jobs/${job!.id}/${path}`, { ...body, version: job!.version });
    }
    if (job && !isFinal(job.status)) await step('advance', { toStatus: 'cancelled', reason: 'Replaced' });
    // An earlier request may have taken the driver off duty.
    await driver.must('PATCH', '/me', { onDuty: true });
    job = await operator.must('POST', '/jobs', request('FUZZ'));
    trackingToken = (await operator.must('POST', `/jobs/${job!.id}/tracking-link`)).token;
    for (const toStatus of STATUSES.slice(1, STATUSES.indexOf(status) + 1)) {
      if (toStatus === 'assigned') await step('assign', { driverId, vehicleId });
      else if (toStatus === 'completed') await step('completion', completionData(job!));
      else await step('advance', { toStatus });
    }
  }

  const firstSegment = (route: Route) => route.path.split('/')[1]!;
  const knownFor =
    (route: Route): Known =>
    (field) => {
      const today = new Date().toISOString().slice(0, 10);
      const values: Record<string, unknown> = {
        id: route.path.startsWith('/statements')
          ? `${job?.id}.c0`
          : (idsByFirstSegment[firstSegment(route)] ?? job?.id),
        jobId: job?.id,
        deliveryId: job?.id,
        version: job?.version,
        token: route.path.startsWith('/tracking') ? trackingToken : 'abcdef',
        providerOrgId,
        assistanceOrgId: company.id,
        with: dice.pick([providerOrgId, company.id]),
        driverId,
        vehicleId: dice.pick(drivers).vehicleId,
        defaultVehicleId: vehicleId,
        code: linkCode,
        email: `person${Math.floor(dice.fraction() * 1e9)}@fuzz.example`,
        url: `${receiver.url}/hook`,
        endpoint: `${receiver.url}/push`,
        timeZone: 'Atlantic/Canary',
        month: today.slice(0, 7),
        ...pushKeys,
      };
      return values[field];
    };

  return {
    callers: [operator, dispatcher, driver, newcomer, linkHolder].map(({ token }) => token!),
    prepareJob,
    knownFor,
    /** What one route creates, the routes under it then act on. */
    noteCreated(route: Route, body: string) {
      if (route.path.split('/').length === 2 && route.path !== '/jobs')
        idsByFirstSegment[firstSegment(route)] ??= JSON.parse(body).id;
    },
  };
}
