import { z } from 'zod';
import { Id } from '../common/fields';
import { MAX_ON_CALL } from '../escalation/waking';
import { ById, endpoint } from './endpoint';

const OnCall = z.object({
  memberIds: z
    .array(Id)
    .max(MAX_ON_CALL)
    .describe('Dispatchers with a phone number, in the order in which they are phoned.'),
});
const OnCallState = OnCall.extend({
  hasGateway: z.boolean().describe('Whether this server can text and phone them.'),
});

export const onCallApi = {
  get: endpoint({
    method: 'GET',
    path: '/on-call',
    summary: 'Who is woken for a request that nobody answers',
    permission: 'dispatcher',
    response: OnCallState,
  }),
  set: endpoint({
    method: 'PUT',
    path: '/on-call',
    summary: "Name who is on call; with nobody, the organisation's own number is used",
    permission: 'dispatcher',
    body: OnCall,
    response: OnCallState,
  }),
  ofJob: endpoint({
    method: 'GET',
    path: '/jobs/:id/on-call',
    summary: 'Whom to phone at the provider: those on call while the request is unanswered, then its office',
    permission: 'operator',
    params: ById,
    response: z.array(z.object({ name: z.string(), phone: z.string() })),
  }),
};
