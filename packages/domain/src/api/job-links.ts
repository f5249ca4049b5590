import { z } from 'zod';
import { LinkView } from '../job-links/view';
import { ById, endpoint, NoContent } from './endpoint';

export const jobLinksApi = {
  create: endpoint({
    method: 'POST',
    path: '/jobs/:id/provider-link',
    summary: 'Make a link on which a provider with no account does the job; earlier links go on working',
    permission: 'operator',
    params: ById,
    status: 201,
    response: z.object({
      url: z.string(),
      token: z.string().describe('A bearer token for this job alone.'),
      message: z.string().describe("The offer with its link, in the provider's language."),
      phone: z.string().nullable().describe("The provider's, in international form."),
    }),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/jobs/:id/provider-link',
    summary: "Revoke every link of the job's provider, those sent by e-mail and SMS too",
    permission: 'operator',
    params: ById,
    response: NoContent,
  }),
  view: endpoint({
    method: 'GET',
    path: '/provider-link',
    summary: "What the provider's page shows",
    permission: 'jobLink',
    response: LinkView,
  }),
};
