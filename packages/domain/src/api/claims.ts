import { z } from 'zod';
import { Code, Id, text } from '../common/fields';
import { Organisation } from '../orgs/model';
import { ById, endpoint, NoContent } from './endpoint';

export const MAX_RECORDS_PER_CLAIM = 20;

/** A provider as one company has listed it. */
export const ListedRecord = z.object({
  providerOrgId: Id,
  name: z.string(),
  taxId: z.string(),
  companyName: z.string(),
  jobs: z.int().describe('How many it has completed.'),
});
export type ListedRecord = z.infer<typeof ListedRecord>;

export const claimsApi = {
  requestCode: endpoint({
    method: 'POST',
    path: '/claims/code',
    summary: 'Send a code to a contact that a company has on file; the answer is the same when none has',
    permission: 'person',
    body: z.object({ contact: text(254).describe('An e-mail address or a mobile number.') }),
    response: NoContent,
  }),
  handOver: endpoint({
    method: 'POST',
    path: '/providers/:id/claim-code',
    summary: 'Make a code, to pass on yourself, with which this provider takes over its record within 7 days',
    permission: 'assistanceAdmin',
    params: ById,
    status: 201,
    response: z.object({
      code: z.string(),
      message: z.string().describe("What to do with it, in the provider's language."),
      phone: z.string().nullable().describe("The provider's, in international form."),
    }),
  }),
  preview: endpoint({
    method: 'POST',
    path: '/claims/preview',
    summary: 'The records that a code can claim',
    permission: 'person',
    body: z.object({ code: Code }),
    response: z.array(ListedRecord),
  }),
  claim: endpoint({
    method: 'POST',
    path: '/claims',
    summary: 'Take over records with their history, as a new provider or into the one whose admin you are',
    permission: 'person',
    body: z.object({
      code: Code,
      providerOrgIds: z.array(Id).min(1).max(MAX_RECORDS_PER_CLAIM),
      name: text(200).optional().describe('This and the rest are for a new provider.'),
      taxId: text(40).optional(),
      displayName: text(120).optional(),
      drives: z.boolean().optional(),
    }),
    response: Organisation,
  }),
};
