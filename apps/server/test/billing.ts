import { statementsApi, tariffsApi } from '@taxi/domain/api/billing';
import { jobsApi } from '@taxi/domain/api/jobs';
import type { NewTariff } from '@taxi/domain/billing/tariff';
import type { FinishedRide } from '@taxi/domain/jobs/changes/finished';
import type { CompletionData, NewRequest } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import { extractText } from 'unpdf';
import { termsWith } from '../../../packages/domain/test/billing';
import { complete, completionData, jobIn, requestDetails, type World } from './builders';
import type { Client } from './client';

export const setTariff = (admin: Client, tariff: Partial<NewTariff> = {}) =>
  admin.call(tariffsApi.save, { body: { ...termsWith(), startsOn: '2020-01-01', ...tariff } });

/** A new job, completed with these figures. */
export const ride = async (
  world: World,
  completion: Partial<CompletionData>,
  request: Partial<NewRequest> = {},
) => complete(world.driver, await jobIn(world, 'passenger_on_board', request), completion);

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
