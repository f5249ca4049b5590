import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { ridesApi } from '@taxi/domain/api/rides';
import { allPages, onOwnChange, onServerMessage, refetchAfterChange, useMember } from '@/sync';
import { jobKeys } from '@/sync/jobs/app-jobs';

const queryKey = [...jobKeys.all, 'claims'];

/** The drivers' reports that wait for a dispatcher, oldest first. */
export const useOpenClaims = () =>
  useQuery({
    queryKey,
    queryFn: () => allPages(ridesApi.openClaims),
    enabled: useMember().role === 'dispatcher',
  }).data;

/** Keeps them current. Call it once. */
export function useLiveOpenClaims() {
  const claims = useOpenClaims();
  const onJobChange = useEffectEvent((id: string) => {
    if (claims?.some(({ jobId }) => jobId === id)) void refetchAfterChange(queryKey);
  });
  useEffect(() => onOwnChange(onJobChange), []);
  useEffect(
    () =>
      onServerMessage((message) => {
        if (message.type === 'job') onJobChange(message.job.id);
        if (message.type === 'timeline') onJobChange(message.jobId);
        if (message.type === 'alert' && ['late_report', 'correction_requested'].includes(message.alert.kind))
          void refetchAfterChange(queryKey);
      }),
    [],
  );
  return claims;
}
