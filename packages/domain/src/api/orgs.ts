import { z } from 'zod';
import { because, Code, Email, Id, OptionalPhone, text } from '../common/fields';
import { isTimeZone } from '../common/time';
import { Invite, Member, Organisation, OrganisationType, ProviderLink, Role } from '../orgs/model';
import { ById, endpoint, NoContent, pageOf, PageQuery } from './endpoint';

const DisplayName = text(120);

const OrganisationDetails = z.object({
  name: text(200),
  taxId: text(40),
  phone: OptionalPhone.optional(),
  timeZone: text(64)
    .refine((name) => /^[A-Z]/.test(name) && isTimeZone(name), because('bad_time_zone'))
    .optional(),
});

export const orgsApi = {
  create: endpoint({
    method: 'POST',
    path: '/organisations',
    summary: 'Found an organisation and become its admin',
    permission: 'person',
    body: OrganisationDetails.extend({
      type: OrganisationType,
      displayName: DisplayName.optional(),
      drives: z.boolean().optional().describe('The founder of a provider also drives.'),
      linkTo: z
        .array(Id)
        .max(20)
        .optional()
        .describe('Link at once to these, which invited you as a partner.'),
    }),
    status: 201,
    response: Organisation,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/organisation',
    summary: "Change your organisation's details",
    permission: 'admin',
    body: OrganisationDetails.partial(),
    response: Organisation,
  }),
};

export const membersApi = {
  list: endpoint({
    method: 'GET',
    path: '/members',
    summary: "List your organisation's members",
    permission: 'officeMember',
    query: PageQuery,
    response: pageOf(Member),
  }),
  addDriver: endpoint({
    method: 'POST',
    path: '/members',
    summary: 'Add a driver who has no account; the office takes their steps',
    permission: 'providerAdmin',
    body: z.object({
      displayName: DisplayName,
      phone: OptionalPhone.optional(),
      defaultVehicleId: Id.nullish(),
      onDuty: z.boolean().optional(),
    }),
    status: 201,
    response: Member,
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/members/:id',
    summary: 'Change or deactivate a member. Any dispatcher may set `onDuty`; the rest takes an admin',
    permission: 'officeMember',
    params: ById,
    body: z
      .object({
        active: z.boolean(),
        isAdmin: z.boolean(),
        canBill: z.boolean(),
        drives: z.boolean(),
        onDuty: z.boolean(),
        role: Role,
        defaultVehicleId: Id.nullable(),
        displayName: DisplayName,
        phone: OptionalPhone,
      })
      .partial(),
    response: Member,
  }),
};

export const invitesApi = {
  create: endpoint({
    method: 'POST',
    path: '/invites',
    summary: 'Mail an invite, valid for 7 days',
    permission: 'admin',
    body: z.object({
      email: Email,
      role: Role,
      memberId: Id.optional().describe('A driver with no app, whose jobs and history become theirs.'),
    }),
    status: 201,
    response: Invite,
  }),
  createMany: endpoint({
    method: 'POST',
    path: '/invites/bulk',
    summary: 'Mail an invite to each of up to 200 addresses',
    permission: 'admin',
    body: z.object({
      emails: text(50_000).describe("Any text that holds them, such as a list or a spreadsheet's cells."),
      role: Role,
    }),
    status: 201,
    response: z.object({
      invited: z.array(Invite),
      alreadyMembers: z.array(z.string()),
      mistyped: z.array(z.string()).describe('What has an @ but is no address.'),
    }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/invites',
    summary: 'List the invites that are still open',
    permission: 'admin',
    query: PageQuery,
    response: pageOf(Invite),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/invites/:id',
    summary: 'Revoke an invite',
    permission: 'admin',
    params: ById,
    response: NoContent,
  }),
  accept: endpoint({
    method: 'POST',
    path: '/invites/accept',
    summary: 'Join an organisation with an invite code',
    permission: 'person',
    body: z.object({ code: Code, displayName: DisplayName.optional(), phone: OptionalPhone.optional() }),
    response: Member,
  }),
};

const LinkCode = z.object({ code: z.string() });

export const linksApi = {
  code: endpoint({
    method: 'GET',
    path: '/links/code',
    summary: 'The code that assistance companies link with',
    permission: 'providerAdmin',
    response: LinkCode,
  }),
  renewCode: endpoint({
    method: 'POST',
    path: '/links/code',
    summary: 'Replace the link code; existing links stay',
    permission: 'providerAdmin',
    response: LinkCode,
  }),
  preview: endpoint({
    method: 'GET',
    path: '/links/preview',
    summary: 'See whose link code this is before linking',
    permission: 'assistanceAdmin',
    query: z.object({ code: Code }),
    response: z.object({ providerOrgId: Id, providerName: z.string() }),
  }),
  create: endpoint({
    method: 'POST',
    path: '/links',
    summary: 'Link to a provider by its code',
    permission: 'assistanceAdmin',
    body: z.object({ code: Code }),
    status: 201,
    response: ProviderLink,
  }),
  list: endpoint({
    method: 'GET',
    path: '/links',
    summary: 'List your links, past ones included',
    permission: 'office',
    query: PageQuery,
    response: pageOf(ProviderLink),
  }),
  unlink: endpoint({
    method: 'DELETE',
    path: '/links/:id',
    summary: 'Unlink from the organisation with this id; open jobs go on',
    permission: 'admin',
    params: ById,
    response: NoContent,
  }),
};
