import type { Endpoint } from '../api/endpoint';
import { jobLinksApi } from '../api/job-links';
import { jobsApi } from '../api/jobs';
import { locationApi } from '../api/location';
import { messagesApi } from '../api/messages';
import { photosApi } from '../api/photos';
import { ridesApi } from '../api/rides';
import { routeSheetsApi } from '../api/route-sheets';
import { tripsApi } from '../api/trips';

/** The only routes that take a job's link as their token. The table of actions still decides on each call. */
export const LINK_ROUTES: ReadonlySet<Endpoint> = new Set<Endpoint>([
  jobLinksApi.view,
  jobsApi.get,
  jobsApi.advance,
  jobsApi.take,
  jobsApi.promise,
  jobsApi.markSeen,
  jobsApi.reportNoShow,
  jobsApi.correctStepTime,
  jobsApi.complete,
  jobsApi.editCompletion,
  jobsApi.lateReport,
  ridesApi.undo,
  tripsApi.tapStop,
  messagesApi.list,
  messagesApi.write,
  photosApi.add,
  locationApi.ping,
  routeSheetsApi.ofJob,
]);
