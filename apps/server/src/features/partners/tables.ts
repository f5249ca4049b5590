import type { Webhook, WebhookDelivery } from '@taxi/domain/api/partners';

declare module '../../db/tables' {
  interface Tables {
    /** The secret signs each delivery, so unlike an API key it cannot be kept as a hash. */
    webhooks: Webhook & { orgId: string; secret: string };
    /** `taskId` names the one task that may send it: a resend takes over from the retries before it. */
    webhookDeliveries: WebhookDelivery & {
      webhookId: string;
      taskId: string;
      body: string;
      /** With the id, its place in the order of the job's changes. */
      jobVersion: number | null;
      /** The earlier delivery of the same job that must end first. Until then this one has no task. */
      waitsFor: string | null;
    };
  }
}
