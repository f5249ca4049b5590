import { useQueries } from '@tanstack/react-query';
import { useEffect, useLayoutEffect } from 'react';
import { jobsNamedIn, needsAttention } from '@taxi/domain/jobs/needs-attention';
import { useLiveOpenAlerts } from '@/features/alerts';
import { useInstant } from '@/parts/use-instant';
import { useJobs, useJobsWhere, useMember, useMembers, useVehicles } from '@/sync';
import { timelineQuery } from '@/sync/jobs/queries';
import { useDesk } from './attention-store';
import { useFlagged } from './use-flagged';

const FETCHED_AT_ONCE = 20;

/** Fetches those that the device lacks, which have ended. */
function useNamedJobs(ids: Set<string>) {
  const known = useJobsWhere(({ id }) => ids.has(id));
  const knownIds = new Set(known.map(({ id }) => id));
  const missing = [...ids].filter((id) => !knownIds.has(id));
  useQueries({ queries: missing.slice(0, FETCHED_AT_ONCE).map((id) => timelineQuery(id)) });
  return known;
}

/** Mounted once for an operator or a dispatcher. It keeps `useDesk` current. */
export function DeskRuntime() {
  const member = useMember();
  const now = useInstant();
  const { data: members } = useMembers();
  const { data: vehicles } = useVehicles(member.role === 'dispatcher');
  const alerts = useLiveOpenAlerts();
  const flagged = useFlagged();
  const { data: open } = useJobs({ view: 'open' });
  const named = useNamedJobs(jobsNamedIn({ alerts, flagged }));

  useLayoutEffect(() => {
    if (!open) return;
    const jobs = new Map([...named, ...open].map((job) => [job.id, job]));
    const fleet = { members: members ?? [], vehicles: vehicles ?? [] };
    const rows = needsAttention(member, [...jobs.values()], { fleet, alerts, flagged }, now);
    const byJob = new Map(rows.map((row) => [row.job.id, row]));
    useDesk.setState({
      rows,
      byJob,
      count: new Set([...byJob.keys(), ...alerts.map(({ jobId }) => jobId)]).size,
    });
  }, [member, open, named, members, vehicles, alerts, flagged, now]);
  // Whoever signs in next must not find it filled.
  useEffect(() => () => useDesk.setState(useDesk.getInitialState()), []);
  return null;
}
