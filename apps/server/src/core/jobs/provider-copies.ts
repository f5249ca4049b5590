// Alerts and webhooks are stored with the job as it then was. A provider that has since lost it gets less.
import type { WebhookPayload } from '@taxi/domain/api/partners';
import type { Alert } from '@taxi/domain/jobs/alerts';
import {
  isLostToProvider,
  providerCopy,
  providerKnowsClient,
  townWithoutClient,
} from '@taxi/domain/privacy/provider-copy';
import type { Executor } from '../../db/database';
import { loadJob, loadJobs } from './queries';

export async function alertsAsKeptBy<Row extends Alert>(executor: Executor, orgId: string, alerts: Row[]) {
  if (alerts.length === 0) return alerts;
  const ended = await executor.prepared<{ id: string }>(
    'select id from jobs where id = any($1::uuid[]) and provider_org_id = $2 and closed_at is not null',
    [alerts.map(({ jobId }) => jobId), orgId],
  );
  if (ended.length === 0) return alerts;
  const jobs = await loadJobs(
    executor,
    ended.map(({ id }) => id),
  );
  const towns = new Map(
    jobs.filter(isLostToProvider).map((job) => [job.id, townWithoutClient(job.pickupAddress, job)]),
  );
  return alerts.map((alert) => ({ ...alert, pickupAddress: towns.get(alert.jobId) ?? alert.pickupAddress }));
}

export async function webhookBodyFor(executor: Executor, orgId: string, body: string): Promise<string> {
  const payload = JSON.parse(body) as WebhookPayload;
  const sent = payload.data.job;
  const job = sent.providerOrgId === orgId && (await loadJob(executor, sent.id));
  if (!job || providerKnowsClient(job)) return body;
  return JSON.stringify({ ...payload, data: { job: providerCopy(sent, job) } });
}
