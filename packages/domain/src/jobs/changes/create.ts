import type { TariffTerms } from '../../billing/tariff';
import { badFields } from '../../common/refusals';
import { fieldError } from '../../common/field-errors';
import { later } from '../../common/time';
import type { Organisation } from '../../orgs/model';
import { BLANK_JOB, pickFields, REQUEST_FIELDS } from '../fields';
import type { RequestDetails } from '../inputs';
import type { JobRecord } from '../model';
import { isFinal } from '../status';
import { type Act, changed, eventOf, type JobChange, moveTo, permit } from './change';
import type { Payer } from './customer';

export interface Order {
  id: string;
  provider: Organisation;
  /** The provider has no account. */
  byLink?: boolean;
  /** An assistance company, or whoever phoned the provider. */
  customer: Organisation | Payer;
  tariff: TariffTerms | null;
}

export function createJob(
  act: Act,
  { id, provider, byLink = false, customer, tariff }: Order,
  details: RequestDetails,
): JobChange {
  const { now } = act;
  const phonedIn = 'customerId' in customer;
  const job: JobRecord = {
    ...BLANK_JOB,
    ...pickFields(details, REQUEST_FIELDS),
    id,
    ...(phonedIn
      ? customer
      : { assistanceOrgId: customer.id, customerName: customer.name, customerTaxId: customer.taxId }),
    providerOrgId: provider.id,
    providerName: provider.name,
    providerTaxId: provider.taxId,
    timeZone: provider.timeZone,
    byLink,

    scheduledAt: details.scheduledAt ?? now,
    needs: [...new Set(details.needs)],
    tariff,
    splitsAtCap: true,

    status: phonedIn ? 'accepted' : 'received',
    statusAt: now,
    ownerId: phonedIn || act.actor.userId === null ? null : act.actor.id,
    acceptedAt: phonedIn ? now : null,
    createdAt: now,
    updatedAt: now,
  };
  return { before: null, after: job, patch: null, events: [eventOf(act, 'status', { toValue: job.status })] };
}

/** All that the first provider is told, since providers never learn of each other. */
export const WITHDRAWN = 'withdrawn';

/**
 * Ends a request at one provider and opens it at another. Stored together, so a provider that accepts
 * at the same instant either wins, and nothing is forwarded, or gets a version conflict.
 */
export function forwardJob(
  act: Act,
  job: JobRecord,
  order: Order,
  version: number,
): [ended: JobChange, opened: JobChange] {
  permit(act, job, 'forward', version);
  if (order.provider.id === job.providerOrgId) throw badFields(fieldError('providerOrgId', 'invalid'));

  const forwarded = eventOf(act, 'forward', { fromValue: job.providerName, toValue: order.provider.name });
  const link = { nextJobId: order.id, needsTaxi: false };
  const withdrawal = moveTo(act, job, 'cancelled', { reason: WITHDRAWN, at: later(act.now, job.statusAt) });
  const ended = isFinal(job.status)
    ? changed(act, job, link, forwarded)
    : changed(
        act,
        job,
        { ...link, ...withdrawal.patch, cancelReason: WITHDRAWN, cancelledBy: 'operator' },
        withdrawal.event,
        forwarded,
      );

  const opened = createJob(act, order, { ...job, scheduledAt: later(job.scheduledAt, act.now) });
  const chain = {
    ownerId: job.ownerId ?? opened.after.ownerId,
    previousJobId: job.id,
    triedProviderIds: [...job.triedProviderIds, job.providerOrgId],
  };
  return [ended, { ...opened, after: { ...opened.after, ...chain }, events: [...opened.events, forwarded] }];
}

export function noTaxiNeeded(act: Act, job: JobRecord, version: number): JobChange {
  permit(act, job, 'noTaxiNeeded', version);
  return changed(act, job, { needsTaxi: false }, eventOf(act, 'no_taxi_needed'));
}
