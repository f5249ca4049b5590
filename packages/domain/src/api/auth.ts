import { z } from 'zod';
import { Code, Email, Id, Language, OptionalPhone, text, Timestamp } from '../common/fields';
import { MailDelivery, Member, Organisation } from '../orgs/model';
import { endpoint, NoContent, pageOf, PageQuery } from './endpoint';

export const Me = z.object({
  userId: Id,
  email: z.string(),
  language: Language,
  member: Member.nullable(),
  organisation: Organisation.nullable(),
  removedFrom: z
    .string()
    .optional()
    .describe('With no membership: the organisation that ended the last one.'),
});
export type Me = z.infer<typeof Me>;

export const Session = z.object({
  id: Id,
  userAgent: z.string(),
  createdAt: Timestamp,
  lastUsedAt: Timestamp,
  current: z.boolean(),
});
export type Session = z.infer<typeof Session>;

export const authApi = {
  requestCode: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Mail a sign-in code',
    permission: 'public',
    body: z.object({ email: Email, language: Language.optional() }),
    response: z.object({ expiresInSeconds: z.int(), delivery: MailDelivery.optional() }),
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/session',
    summary: 'Trade a sign-in code for a session token',
    permission: 'public',
    body: z.object({ email: Email, code: Code, language: Language.optional() }),
    response: z.object({ token: z.string() }),
  }),
  signOut: endpoint({
    method: 'DELETE',
    path: '/auth/session',
    summary: 'Sign out',
    permission: 'person',
    response: NoContent,
  }),
  sessions: endpoint({
    method: 'GET',
    path: '/auth/sessions',
    summary: 'List your sessions',
    permission: 'person',
    query: PageQuery,
    response: pageOf(Session),
  }),
  signOutOthers: endpoint({
    method: 'DELETE',
    path: '/auth/sessions',
    summary: 'Sign out every session but this one',
    permission: 'person',
    response: NoContent,
  }),
  me: endpoint({ method: 'GET', path: '/me', summary: 'Who you are', permission: 'person', response: Me }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change your duty, name, phone or language',
    permission: 'person',
    body: z
      .object({
        onDuty: z.boolean(),
        away: z.boolean(),
        displayName: text(120),
        phone: OptionalPhone,
        language: Language,
      })
      .partial(),
    response: Me,
  }),
};
