import { z } from 'zod';
import { Email, Id, Timestamp } from '../common/fields';
import { MailDelivery, OrganisationType } from '../orgs/model';
import { ById, endpoint, NoContent, pageOf, PageQuery } from './endpoint';

export const PartnerInvite = z.object({
  id: Id,
  email: z.string(),
  expiresAt: Timestamp,
  delivery: MailDelivery.optional(),
});
export type PartnerInvite = z.infer<typeof PartnerInvite>;

export const Inviter = z.object({ orgId: Id, name: z.string(), type: OrganisationType });
export type Inviter = z.infer<typeof Inviter>;

export const partnerInvitesApi = {
  create: endpoint({
    method: 'POST',
    path: '/partner-invites',
    summary: 'Invite another company to set itself up on this server, within 7 days',
    permission: 'admin',
    body: z.object({ email: Email }),
    status: 201,
    response: PartnerInvite,
  }),
  list: endpoint({
    method: 'GET',
    path: '/partner-invites',
    summary: 'List the partner invites that are still open',
    permission: 'admin',
    query: PageQuery,
    response: pageOf(PartnerInvite),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/partner-invites/:id',
    summary: 'Revoke a partner invite',
    permission: 'admin',
    params: ById,
    response: NoContent,
  }),
  founding: endpoint({
    method: 'GET',
    path: '/me/founding',
    summary: 'Whether you may found an organisation, and who has invited you as a partner',
    permission: 'person',
    response: z.object({ mayFound: z.boolean(), invitedBy: z.array(Inviter) }),
  }),
};
