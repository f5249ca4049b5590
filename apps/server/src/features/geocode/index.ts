import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { geocodeApi, type RegionPage } from '@taxi/domain/api/geocode';
import type { Point } from '@taxi/domain/common/geo';
import { isPermitted } from '@taxi/domain/orgs/access';
import type { Context } from '../../context';
import { backToBack } from './back-to-back';
import { LiveIndex } from './live-index';
import { importsAfter, listCredits } from './queries';
import { createRegions } from './regions';
import { registerSavedPlaces } from './saved-places';

export { cleanCell, parseNumber, parsePostcode } from './import/cells';
export { CSV_OPTIONS, DELIMITERS } from './import/csv-rows';
export { nearestStarterTown, townOfPlace } from './import/starter-towns';

export function registerGeocode(context: Context): void {
  const { api, db, organisations, background } = context;
  const savedPlaces = registerSavedPlaces(context);
  const index = new LiveIndex(db);
  const regionAround = createRegions(index);
  const withOthers = backToBack();

  async function areaOf(orgId: string): Promise<Point | undefined> {
    const { areaLat: lat = null, areaLng: lng = null } = (await organisations.get(orgId)) ?? {};
    return lat === null || lng === null ? undefined : { lat, lng };
  }

  // The starter places alone are indexed in a moment, on the first search; imported ones get a head start.
  background.start('addresses', async () => {
    if ((await importsAfter(db, 0)).length > 0) await index.catchUp();
  });

  api.handle(geocodeApi.search, async ({ query, actor }) => {
    await index.readyToSearch();
    const area = actor ? await areaOf(actor.orgId) : undefined;
    const withSaved =
      actor && isPermitted({ userId: null, actor }, 'office') && (await savedPlaces.get(actor.orgId));
    const found = await withOthers(() => index.gazetteer.search(query.q, area));
    return withSaved ? withSaved(query.q, found) : found;
  });

  api.handle(geocodeApi.credits, () => listCredits(db));

  api.handle(geocodeApi.map, async () => ({
    extracts: (await importsAfter(db, 0)).flatMap(({ extract }) => extract ?? []),
  }));

  api.handle(geocodeApi.region, async ({ query, actor, request, reply }) => {
    const { revision, pages } = await regionAround(await areaOf(actor.orgId));
    const entries = query.unless === revision ? [] : (pages[query.page] ?? []);
    const page: RegionPage = { revision, pageCount: pages.length, entries };
    reply.header('vary', 'accept-encoding');
    if (!request.headers['accept-encoding']?.includes('gzip')) return page;
    reply.header('content-encoding', 'gzip');
    return promisify(gzip)(JSON.stringify(page));
  });
}
