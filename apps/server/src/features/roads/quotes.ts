import { isDeepStrictEqual } from 'node:util';
import { roadsApi } from '@taxi/domain/api/roads';
import { placesOf } from '@taxi/domain/jobs/model';
import type { Actor } from '@taxi/domain/orgs/access';
import { expectedFareEur } from '@taxi/domain/roads/quote';
import type { Context } from '../../context';
import { PATIENCE_MS } from '../../core/roads';
import { tariffFor } from '../billing';

/** Gives a new job its quote, and renews it when an edit moves a place or finds it still an estimate. */
export function keepQuotes({ jobs, roads }: Context): void {
  jobs.addAmendment(({ before, after, patch, events }) => {
    if (before) {
      if (!patch || !events.some(({ type }) => type === 'edit' || type === 'client_moved')) return undefined;
      if (before.quote?.source === 'roads' && isDeepStrictEqual(placesOf(before), placesOf(after)))
        return undefined;
    }
    return roads.trip(placesOf(after), PATIENCE_MS.write).then((quote) => ({ quote }));
  });
}

export function registerQuotes({ api, db, roads }: Context): void {
  function providersOf({ role, orgId }: Actor) {
    const organisations = db.sql.selectFrom('organisations').select(['id', 'name', 'timeZone']);
    if (role === 'dispatcher') return organisations.where('id', '=', orgId).execute();
    return organisations
      .innerJoin('providerLinks', 'providerOrgId', 'id')
      .where((row) => row.and({ assistanceOrgId: orgId, active: true }))
      .execute();
  }

  api.handle(roadsApi.quote, async ({ actor, body, now }) => {
    const scheduledAt = body.scheduledAt ?? now;
    const companyId = actor.role === 'operator' ? actor.orgId : null;
    const [route, providers] = await Promise.all([
      roads.route(placesOf(body), PATIENCE_MS.screen),
      providersOf(actor),
    ]);
    const quotes = await Promise.all(
      providers.map(async ({ id, name, timeZone }) => {
        const tariff = await tariffFor(db, id, companyId, scheduledAt);
        const fareEur = expectedFareEur(
          { tariff, scheduledAt, timeZone, passengers: body.passengers, baseLegs: null },
          route,
        );
        return { providerOrgId: id, name, approachKm: null, fareEur };
      }),
    );
    return { ...route, providers: quotes.sort((a, b) => (a.fareEur ?? Infinity) - (b.fareEur ?? Infinity)) };
  });
}
