import { locationApi, type DriverOnDuty, type Trace } from '@taxi/domain/api/location';
import { MINUTE, SECOND } from '@taxi/domain/common/time';
import { newerPosition, type Position } from '@taxi/domain/location/positions';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient, refetchAfterChange } from '../cache/query-client';
import { api } from '../device';
import { allPages } from '../lists';
import { serverMessages } from './messages';
import { withPositions, withTracePoint } from './moving';

// Under `members`, since who is on duty changes with them.
const DRIVERS_KEY = ['members', 'positions'];
/** 500 drivers send 17 positions a second; the map is redrawn once for all of them. */
const REDRAW_INTERVAL_MS = SECOND;

/** Every driver on duty. A driver keeps their identity until they move or their job changes. */
export function usePositions() {
  useEffect(() => {
    const heard = new Map<string, Position>();
    let hasJobChanged = false;
    const stopListening = serverMessages.listen((message) => {
      if (message.type === 'job') hasJobChanged = true;
      if (message.type !== 'position') return;
      const { position } = message;
      heard.set(position.memberId, newerPosition(heard.get(position.memberId), position));
    });
    const timer = setInterval(() => {
      if (queryClient.isFetching({ queryKey: DRIVERS_KEY })) return;
      if (heard.size > 0) {
        queryClient.setQueryData<DriverOnDuty[]>(
          DRIVERS_KEY,
          (drivers) => drivers && withPositions(drivers, heard),
        );
      }
      if (hasJobChanged) void queryClient.invalidateQueries({ queryKey: DRIVERS_KEY });
      heard.clear();
      hasJobChanged = false;
    }, REDRAW_INTERVAL_MS);
    return () => {
      stopListening();
      clearInterval(timer);
    };
  }, []);
  return useQuery({ queryKey: DRIVERS_KEY, queryFn: () => allPages(locationApi.drivers) });
}

/** A job's driver and the way that they have driven, as far as the user may see them. */
export function useTrace(jobId: string, enabled = true) {
  useEffect(() => {
    if (!enabled) return;
    const queryKey = ['trace', jobId];
    return serverMessages.listen((message) => {
      if (message.type === 'position' && message.position.jobId === jobId) {
        queryClient.setQueryData<Trace>(
          queryKey,
          (trace) => trace && withTracePoint(trace, message.position),
        );
      }
      // Who drives, and whether the user may see them, changes with the job.
      if (message.type === 'job' && message.job.id === jobId) void refetchAfterChange(queryKey);
    });
  }, [jobId, enabled]);
  return useQuery({
    queryKey: ['trace', jobId],
    queryFn: ({ signal }) => api(locationApi.trace, { params: { id: jobId } }, { signal }),
    gcTime: MINUTE,
    enabled,
  });
}
