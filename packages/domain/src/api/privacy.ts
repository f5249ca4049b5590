import { z } from 'zod';
import { Phone, Timestamp } from '../common/fields';
import { JobDetail } from '../jobs/model';
import { Member, Organisation, ProviderLink, Vehicle } from '../orgs/model';
import { endpoint, NoContent } from './endpoint';

export const OrganisationExport = z.looseObject({
  exportedAt: Timestamp,
  organisation: Organisation,
  members: z.array(Member),
  vehicles: z.array(Vehicle),
  links: z.array(ProviderLink),
  jobs: z.array(JobDetail),
});

export const ClientErasure = z.object({
  clientNames: z.array(z.string()).describe('The names on the ended jobs with this phone number.'),
  endedJobs: z.int().describe('The jobs that are erased.'),
  openJobs: z.int().describe('Jobs still under way, which keep the name and phone.'),
  keptByCompany: z.int().describe('Of the erased jobs, those that a company ordered. It keeps its own copy.'),
});
export type ClientErasure = z.infer<typeof ClientErasure>;

export const privacyApi = {
  export: endpoint({
    method: 'GET',
    path: '/organisation/export',
    summary: "Download your organisation's data as one JSON file",
    permission: 'admin',
    response: OrganisationExport,
    produces: ['application/json'],
  }),
  eraseClient: endpoint({
    method: 'POST',
    path: '/organisation/client-erasures',
    summary: "Erase a client's name and phone from your ended jobs",
    permission: 'admin',
    body: z.object({
      clientPhone: Phone,
      preview: z.boolean().optional().describe('Only say what would be erased.'),
    }),
    response: ClientErasure,
  }),
  deleteAccount: endpoint({
    method: 'DELETE',
    path: '/me',
    summary: 'Delete your account',
    permission: 'person',
    response: NoContent,
  }),
};
