import { isProxy } from '../actions';
import type { Job, JobRecord } from '../model';
import { sideOf } from '../visibility';
import type { Actor } from '../../orgs/access';
import { type Act, changed, eventOf, type JobChange, noted, permit } from './change';
import { isPriceOpen, priceDetails } from './price';

/** A provider agrees to a request's price by accepting it, and one with no account through the operator on the phone. */
export const setsPriceAlone = (actor: Actor, job: Job): boolean =>
  job.assistanceOrgId === null || (actor.role === 'operator' && isPriceOpen(job)) || isProxy(actor, job);

/**
 * One side says what the price should be. The other side's offer agrees it, the job's own price turns
 * down or withdraws an offer, and any other is a new offer.
 */
export function namePrice(
  act: Act,
  job: JobRecord,
  fixedPriceEur: number | null,
  version: number,
): JobChange {
  permit(act, job, 'namePrice', version);
  const { priceOffer: offer } = job;
  const by = sideOf(act.actor);
  if (fixedPriceEur === job.fixedPriceEur)
    return offer ? changed(act, job, { priceOffer: null }, eventOf(act, 'price_kept')) : noted(job);

  const details = priceDetails(job, fixedPriceEur);
  const isAccepting = offer?.fixedPriceEur === fixedPriceEur && offer.by !== by;
  if (!isAccepting && !setsPriceAlone(act.actor, job))
    return changed(
      act,
      job,
      { priceOffer: { fixedPriceEur, by } },
      eventOf(act, 'price_offered', { details }),
    );

  const onBehalf = !isPriceOpen(job) && isProxy(act.actor, job);
  const type = isAccepting || onBehalf ? 'price_agreed' : 'edit';
  return changed(act, job, { fixedPriceEur, priceOffer: null }, eventOf(act, type, { details, onBehalf }));
}
