import { isDeepStrictEqual } from 'node:util';
import { type Quote, roadsApi } from '@taxi/domain/api/roads';
import { payerOf } from '@taxi/domain/billing/charge';
import { found } from '@taxi/domain/common/refusals';
import { baseOf } from '@taxi/domain/directory/coverage';
import { type Demand, demandOf } from '@taxi/domain/directory/fit';
import type { ProviderQuote } from '@taxi/domain/directory/ranking';
import { placesOf } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { expectedFareEur } from '@taxi/domain/roads/quote';
import type { Trip } from '@taxi/domain/roads/trip';
import type { Context } from '../../context';
import { loadProfile } from '../../core/providers';
import { PATIENCE_MS } from '../../core/roads';
import { payerFor, requireCustomer, tariffFor } from '../billing';
import { rankProviders } from '../directory';

/**
 * Gives a new job its quote, and renews it when a place moves. An order does not wait for a slow engine, so an estimate
 * gives way to the route at the job's next step.
 */
export function keepQuotes({ jobs, roads }: Context): void {
  jobs.addAmendment(({ before, after, patch, events }) => {
    const quoted = () => roads.trip(placesOf(after), PATIENCE_MS.write).then((quote) => ({ quote }));
    if (!before) return quoted();
    if (!patch) return undefined;
    const isEdit = events.some(({ type }) => type === 'edit' || type === 'client_moved');
    if (isEdit && !(before.quote && isDeepStrictEqual(placesOf(before), placesOf(after)))) return quoted();
    const isStep = isEdit || (after.status !== before.status && !isFinal(after.status));
    return isStep && after.quote?.source !== 'roads' && roads.hasMap() ? quoted() : undefined;
  });
}

export function registerQuotes(context: Context): void {
  const { api, db, roads, organisations } = context;

  async function ownQuote(
    providerOrgId: string,
    { at: scheduledAt, passengers, pickup, destination }: Demand,
    trip: Trip,
    customerId?: string | null,
  ): Promise<Pick<Quote, 'providers' | 'ownPrices'>> {
    const { name, timeZone } = found(await organisations.get(providerOrgId));
    const payer = customerId && (await payerFor(db, await requireCustomer(db, providerOrgId, customerId)));
    const tariff = await tariffFor(db, providerOrgId, payer ? payerOf(payer) : null, scheduledAt);
    const base = baseOf(await loadProfile(db, providerOrgId));
    const baseLegs = base && (await roads.baseLegs(tariff, { base, pickup, destination }, PATIENCE_MS.list));
    const ownPrices = { tariff, timeZone, passengers, baseLegs };
    const fareEur = expectedFareEur({ ...ownPrices, scheduledAt }, trip);
    const own: ProviderQuote = {
      providerOrgId,
      name,
      approachKm: null,
      approachMin: null,
      fareEur,
      preference: 'normal',
      record: null,
      shortfalls: [],
    };
    return { providers: [own], ownPrices };
  }

  api.handle(roadsApi.quote, async ({ actor, body, now }) => {
    const demand = demandOf(body, now);
    const route = roads.route(placesOf(body), PATIENCE_MS.screen);
    const prices =
      actor.role === 'operator'
        ? {
            providers: await rankProviders(
              context,
              actor.orgId,
              { ...demand, including: body.including },
              route,
              now,
            ),
          }
        : await ownQuote(actor.orgId, demand, await route, body.customerId);
    return { ...(await route), ...prices };
  });
}
