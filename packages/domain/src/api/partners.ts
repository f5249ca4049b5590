import { z } from 'zod';
import { Id, text, Timestamp } from '../common/fields';
import { Job } from '../jobs/model';
import { JobStatus } from '../jobs/status';
import { ById, endpoint, NoContent, pageOf, PageQuery } from './endpoint';

export const MAX_API_KEYS = 50;
export const MAX_WEBHOOKS = 10;

export const ApiKey = z.object({
  id: Id,
  name: z.string(),
  createdAt: Timestamp,
  lastUsedAt: Timestamp.nullable().describe('To the hour.'),
});
export type ApiKey = z.infer<typeof ApiKey>;

export const NewApiKey = z.object({
  name: text(80).describe('The timeline shows it as the author of each change.'),
});

export const apiKeysApi = {
  create: endpoint({
    method: 'POST',
    path: '/api-keys',
    summary: "Make a key with an operator's rights; it is shown only here",
    permission: 'assistanceAdmin',
    body: NewApiKey,
    status: 201,
    response: ApiKey.extend({ key: z.string().describe('The bearer token.') }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/api-keys',
    summary: 'List the keys in force',
    permission: 'assistanceAdmin',
    query: PageQuery,
    response: pageOf(ApiKey),
  }),
  revoke: endpoint({
    method: 'DELETE',
    path: '/api-keys/:id',
    summary: 'Revoke a key at once',
    permission: 'assistanceAdmin',
    params: ById,
    response: NoContent,
  }),
};

export const Webhook = z.object({
  id: Id,
  url: z.string(),
  active: z.boolean().describe('False once paused, or after the receiver answered 410 Gone.'),
  createdAt: Timestamp,
});
export type Webhook = z.infer<typeof Webhook>;

export const NewWebhook = z.object({ url: text(2000).check(z.url()) });

export const WebhookType = z.enum([
  ...JobStatus.options.map((status) => `job.${status}` as const),
  'job.updated',
]);
export type WebhookType = z.infer<typeof WebhookType>;

/** The body that a receiver gets. */
export const WebhookPayload = z.object({
  type: WebhookType.describe('The status that the job took, or `job.updated` for any other change.'),
  timestamp: Timestamp.describe('When the change was made.'),
  data: z.object({ job: Job }),
});
export type WebhookPayload = z.infer<typeof WebhookPayload>;

export const DeliveryFailure = z.enum(['bad_status', 'timeout', 'unreachable', 'private_host', 'paused']);
export type DeliveryFailure = z.infer<typeof DeliveryFailure>;

export const WebhookDelivery = z.object({
  id: Id.describe('The `webhook-id` header.'),
  type: WebhookType,
  jobId: Id,
  caseRef: z.string(),
  state: z.enum(['pending', 'delivered', 'failed']),
  attempts: z.int(),
  responseStatus: z.int().nullable().describe('Of the last attempt.'),
  failure: DeliveryFailure.nullable().describe('Why the last attempt failed.'),
  attemptedAt: Timestamp.nullable(),
  nextAttemptAt: Timestamp.nullable(),
  createdAt: Timestamp,
});
export type WebhookDelivery = z.infer<typeof WebhookDelivery>;

export const webhooksApi = {
  create: endpoint({
    method: 'POST',
    path: '/webhooks',
    summary: 'Have every change to your jobs posted to a URL; the secret is shown only here',
    permission: 'admin',
    body: NewWebhook,
    status: 201,
    response: Webhook.extend({ secret: z.string().describe('Verifies the `webhook-signature` header.') }),
  }),
  list: endpoint({
    method: 'GET',
    path: '/webhooks',
    summary: 'List your webhooks',
    permission: 'admin',
    query: PageQuery,
    response: pageOf(Webhook),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/webhooks/:id',
    summary: 'Pause or resume a webhook',
    permission: 'admin',
    params: ById,
    body: Webhook.pick({ active: true }),
    response: Webhook,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/webhooks/:id',
    summary: 'Delete a webhook with its log',
    permission: 'admin',
    params: ById,
    response: NoContent,
  }),
  deliveries: endpoint({
    method: 'GET',
    path: '/webhooks/:id/deliveries',
    summary: 'The delivery log of the last 7 days, newest first',
    permission: 'admin',
    params: ById,
    query: PageQuery.extend({ state: WebhookDelivery.shape.state.optional() }),
    response: pageOf(WebhookDelivery),
  }),
  resend: endpoint({
    method: 'POST',
    path: '/webhooks/:id/deliveries/:deliveryId/resend',
    summary: 'Send a delivery again, with the same `webhook-id` and body',
    permission: 'admin',
    params: ById.extend({ deliveryId: Id }),
    response: WebhookDelivery,
  }),
};
