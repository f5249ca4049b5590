import { jobsApi } from '@taxi/domain/api/jobs';
import type { Context } from '../../context';
import { registerAssignmentRoutes } from './assignment-routes';
import { registerBookings } from './bookings';
import { registerClaimRoutes } from './claim-routes';
import { registerList } from './list-route';
import { loadJobDetail } from '../../core/jobs/queries';
import { registerRequestRoutes } from './request-routes';
import { registerRideRoutes } from './ride-routes';
import { indexForSearch } from './search';
import { registerTripRoutes } from './trip-routes';

export { driverNamed } from './named-crew';
export { jobChangeRoutes } from './change-route';
export { forwarding } from './ordering';
export { searchRows, searchQuery } from './search';

export function registerJobs(context: Context): void {
  const { api, db, jobs } = context;
  jobs.addEffect(indexForSearch);

  registerList(context);
  api.handle(jobsApi.get, ({ actor, params }) => loadJobDetail(db, actor, params.id));

  registerRequestRoutes(context);
  registerAssignmentRoutes(context);
  registerBookings(context);
  registerRideRoutes(context);
  registerTripRoutes(context);
  registerClaimRoutes(context);
}
