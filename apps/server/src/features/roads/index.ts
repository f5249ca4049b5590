import { roadsApi } from '@taxi/domain/api/roads';
import { placesOf } from '@taxi/domain/jobs/model';
import { jobAsSeenBy, sideOf } from '@taxi/domain/jobs/visibility';
import type { Context } from '../../context';
import { visibleTo } from '../../core/jobs/queries';
import { PATIENCE_MS } from '../../core/roads';
import { registerArrivals } from './arrivals';
import { keepQuotes, registerQuotes } from './quotes';

export function registerRoads(context: Context): void {
  const { api, jobs, roads } = context;
  keepQuotes(context);
  registerQuotes(context);
  registerArrivals(context);

  api.handle(roadsApi.route, async ({ actor, params }) => {
    const job = jobAsSeenBy(sideOf(actor), visibleTo(actor, await jobs.load(params.id)));
    return roads.route(placesOf(job), PATIENCE_MS.screen);
  });
}
