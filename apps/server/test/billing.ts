import { statementsApi, tariffsApi } from '@taxi/domain/api/billing';
import { directoryApi } from '@taxi/domain/api/directory';
import { jobsApi } from '@taxi/domain/api/jobs';
import type { Tariff } from '@taxi/domain/billing/tariff';
import type { FinishedRide } from '@taxi/domain/jobs/changes/finished';
import type { CompletionData, NewRequest } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import { extractText } from 'unpdf';
import { termsWith } from '../../../packages/domain/test/billing';
import { advance, complete, completionData, jobIn, requestDetails, unique, type World } from './builders';
import type { Client } from './client';

export const setTariff = (admin: Client, tariff: Partial<Tariff> = {}) =>
  admin.call(tariffsApi.save, { body: { ...termsWith(), startsOn: '2020-01-01', ...tariff } });

/** A new job, completed with these figures. */
export const ride = async (
  world: World,
  completion: Partial<CompletionData>,
  request: Partial<NewRequest> = {},
) => complete(world.driver, await jobIn(world, 'passenger_on_board', request), completion);

export const listProvider = (admin: Client, name = `Taxi ${unique()}`) =>
  admin.call(directoryApi.create, {
    body: { name, email: `${unique()}@example.com`, baseLat: 40.42, baseLng: -3.7, radiusKm: 50 },
  });

/** A job of a provider with no account, with every step recorded by the operator. */
export async function rideByPhone(
  operator: Client,
  providerOrgId: string,
  request: Partial<NewRequest> = {},
) {
  const { id, version } = await operator.call(jobsApi.create, {
    body: { ...requestDetails(request), providerOrgId },
  });
  let job = await operator.call(jobsApi.take, {
    params: { id },
    body: { version, driverName: 'Paco', plate: '1234 BCD' },
  });
  for (const step of ['en_route', 'on_site', 'passenger_on_board'] as const)
    job = await advance(operator, job, step);
  return complete(operator, job);
}

export const correct = ({ dispatcher }: World, job: Job, changes: Partial<CompletionData>) =>
  dispatcher.call(jobsApi.editCompletion, {
    params: { id: job.id },
    body: { ...changes, version: job.version },
  });

export const statementOf = (who: Client, month: string, counterpart?: string) =>
  who.call(statementsApi.get, { query: { month, with: counterpart } });

export const bytesOf = async (response: Promise<Response>) =>
  Buffer.from(await (await response).arrayBuffer());

/** The text of each page, with all white space as single spaces. */
export async function pdfPages(bytes: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(bytes));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

/** The body of `POST /jobs/finished`. */
export const finishedRide = (
  { driver, vehicle }: World,
  boardedAt: string,
  overrides: Partial<FinishedRide> = {},
) => ({
  ...requestDetails(),
  customerName: 'Hotel Sol',
  driverId: driver.id,
  vehicleId: vehicle.id,
  boardedAt,
  ...completionData({ boardedAt } as Job),
  ...overrides,
});

export const SMALL_PDF = Buffer.from('%PDF-1.4\n%\xe2\xe3\xcf\xd3\n%%EOF\n', 'latin1').toString('base64');
