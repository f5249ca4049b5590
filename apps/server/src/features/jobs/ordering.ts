import { payerOf } from '@taxi/domain/billing/charge';
import { fieldError } from '@taxi/domain/common/field-errors';
import { badFields, found, Refusal } from '@taxi/domain/common/refusals';
import { type Instant, later } from '@taxi/domain/common/time';
import { type Act, permit } from '@taxi/domain/jobs/changes/change';
import { forwardJob, type Order } from '@taxi/domain/jobs/changes/create';
import type { Payer } from '@taxi/domain/jobs/changes/customer';
import type { PhoneInJob } from '@taxi/domain/jobs/inputs';
import type { JobRecord } from '@taxi/domain/jobs/model';
import type { Context } from '../../context';
import type { Executor } from '../../db/database';
import { newId } from '../../runtime/secrets';
import { payerFor, requireCustomer, tariffFor } from '../billing';

type Dependencies = Pick<Context, 'organisations'>;

// A claims system may still name a record that its provider has since taken over.
const SELECT_LINK = `select id, listed_by is not null as "byLink" from provider_links
  join organisations on id = provider_org_id where assistance_org_id = $1 and active
    and provider_org_id = coalesce((select merged_into from merged_providers where record_id = $2), $2)`;

export async function companyOrder(
  { organisations }: Dependencies,
  executor: Executor,
  assistanceOrgId: string,
  providerOrgId: string,
  scheduledAt: Instant,
): Promise<Order> {
  const [link] = await executor.prepared<{ id: string; byLink: boolean }>(SELECT_LINK, [
    assistanceOrgId,
    providerOrgId,
  ]);
  if (!link) throw new Refusal('not_linked');
  return {
    byLink: link.byLink,
    id: newId(),
    customer: found(await organisations.get(assistanceOrgId, executor)),
    provider: found(await organisations.get(link.id, executor)),
    tariff: await tariffFor(executor, link.id, assistanceOrgId, scheduledAt),
  };
}

type Caller = Pick<PhoneInJob, 'customerId' | 'customerName'>;

async function payerWhoPhoned(executor: Executor, providerOrgId: string, caller: Caller): Promise<Payer> {
  const { customerId, customerName } = caller;
  if (customerId) return payerFor(executor, await requireCustomer(executor, providerOrgId, customerId));
  if (!customerName) throw badFields(fieldError('customerName', 'required'));
  return { assistanceOrgId: null, customerId: null, customerName, customerTaxId: '' };
}

export async function phoneInOrder(
  { organisations }: Dependencies,
  executor: Executor,
  caller: Caller,
  providerOrgId: string,
  scheduledAt: Instant,
): Promise<Order> {
  const customer = await payerWhoPhoned(executor, providerOrgId, caller);
  return {
    id: newId(),
    customer,
    provider: found(await organisations.get(providerOrgId, executor)),
    tariff: await tariffFor(executor, providerOrgId, payerOf(customer), scheduledAt),
  };
}

/** The two changes that send a request to another provider, for `jobs.commitIn`. */
export async function forwarding(
  dependencies: Dependencies,
  executor: Executor,
  act: Act,
  job: JobRecord,
  { providerOrgId, version }: { providerOrgId: string; version: number },
) {
  permit(act, job, 'forward', version);
  const order = await companyOrder(
    dependencies,
    executor,
    act.actor.orgId,
    providerOrgId,
    later(job.scheduledAt, act.now),
  );
  return forwardJob(act, job, order, version);
}
