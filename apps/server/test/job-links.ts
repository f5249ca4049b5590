import { directoryApi } from '@taxi/domain/api/directory';
import type { RequestOf } from '@taxi/domain/api/endpoint';
import { jobLinksApi } from '@taxi/domain/api/job-links';
import { jobsApi } from '@taxi/domain/api/jobs';
import type { NewRequest } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import { requestDetails, type Staff, unique } from './builders';
import { type Client, createClient } from './client';

type Details = Partial<RequestOf<typeof directoryApi.create>['body']>;

/** A provider with no account. */
export const listProvider = (admin: Staff, details: Details = {}) =>
  admin.call(directoryApi.create, {
    body: { name: `Taxi ${unique()}`, baseLat: 40.42, baseLng: -3.7, radiusKm: 40, ...details },
  });

export const orderFrom = (
  operator: Client,
  { providerOrgId }: { providerOrgId: string },
  details: Partial<NewRequest> = {},
) => operator.call(jobsApi.create, { body: { ...requestDetails(details), providerOrgId } });

/** Whoever holds a new link to the job. */
export const holderOfLink = async (operator: Client, { id }: Job) =>
  createClient(operator.url, (await operator.call(jobLinksApi.create, { params: { id } })).token);

export const takeAs = (who: Client, { id, version }: Job, driverName = 'Paco Medina', plate = '4821 KLM') =>
  who.call(jobsApi.take, { params: { id }, body: { version, driverName, plate } });
