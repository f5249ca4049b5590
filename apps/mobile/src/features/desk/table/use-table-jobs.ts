import { isFinal, JobStatus } from '@taxi/domain/jobs/status';
import { useInstant } from '@/parts/use-instant';
import { useJobs } from '@/sync';
import { useDesk } from '../attention-store';
import { filterJobs, sortJobs, type TableView, type Viewer } from './table-view';

/** Every open job is on the device. Ended ones come a page at a time, the last ended first. */
export function useTableJobs(view: TableView, viewer: Viewer) {
  const now = useInstant();
  const status = JobStatus.safeParse(view.status).data;
  const query = useJobs({ view: status && isFinal(status) ? 'done' : 'open' });
  const urgentIds = [...useDesk(({ byJob }) => byJob).keys()];
  return {
    ...query,
    unfiltered: query.data ?? [],
    data: query.data && sortJobs(filterJobs(query.data, view, viewer, now), view.sort, viewer, urgentIds),
  };
}
