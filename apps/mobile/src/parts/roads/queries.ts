import { useQuery } from '@tanstack/react-query';
import { roadsApi } from '@taxi/domain/api/roads';
import type { Point } from '@taxi/domain/common/geo';
import { HOUR, MINUTE, SECOND } from '@taxi/domain/common/time';
import { type Job, placesOf } from '@taxi/domain/jobs/model';
import type { Arrival } from '@taxi/domain/roads/arrival';
import type { MapLine } from '@/platform/map';
import { api } from '@/sync';

const ARRIVALS_EVERY_MS = 20 * SECOND;

/** The road route where one is known, and otherwise a line that is plainly straight. */
export const routeLine = (
  line: readonly Point[] | undefined,
  places: readonly Point[],
  color: string,
): MapLine =>
  line?.length ? { kind: 'route', color, points: line } : { kind: 'straight', color, points: places };

export const useRoute = (job: Job) =>
  useQuery({
    queryKey: ['route', job.id, placesOf(job)],
    queryFn: ({ signal }) => api(roadsApi.route, { params: { id: job.id } }, { signal }),
    staleTime: ({ state }) => (state.data?.source === 'roads' ? HOUR : MINUTE),
    gcTime: 5 * MINUTE,
  }).data;

/** One request serves every job on the screen. For the offices. */
export const useArrivals = <Selected>(select: (arrivals: Arrival[]) => Selected, enabled = true) =>
  useQuery({
    queryKey: ['arrivals'],
    queryFn: async () => (await api(roadsApi.arrivals)).items,
    select,
    staleTime: 2 * SECOND,
    refetchInterval: ARRIVALS_EVERY_MS,
    gcTime: MINUTE,
    enabled,
  }).data;
