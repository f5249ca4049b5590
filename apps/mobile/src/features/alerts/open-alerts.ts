import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { deskApi } from '@taxi/domain/api/desk';
import { MAX_PAGE_SIZE } from '@taxi/domain/api/endpoint';
import type { Alert } from '@taxi/domain/jobs/alerts';
import {
  allPages,
  api,
  KEPT_OFFLINE,
  onOwnChange,
  onServerMessage,
  queryClient,
  refetchAfterChange,
  useMember,
} from '@/sync';
import { toastError } from '@/ui';

const queryKey = ['alerts', 'open'];
const NONE: Alert[] = [];
/** A busy office hears of many changes a second, and asks once for them all. */
const GATHER_MS = 500;

/** The alerts that nobody in the office has dealt with, newest first. */
export const useOpenAlerts = () =>
  useQuery({
    queryKey,
    queryFn: () => allPages(deskApi.openAlerts),
    meta: KEPT_OFFLINE,
    staleTime: Infinity,
    enabled: useMember().role !== 'driver',
  });

/** Keeps the list current. Call it once. */
export function useLiveOpenAlerts(): Alert[] {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refetchSoon() {
      timer ??= setTimeout(() => {
        timer = undefined;
        if (queryClient.isFetching({ queryKey })) refetchSoon();
        else void refetchAfterChange(queryKey);
      }, GATHER_MS);
    }
    function onJobChange(id: string) {
      const hasAlert = queryClient.getQueryData<Alert[]>(queryKey)?.some(({ jobId }) => jobId === id);
      // An answer on its way may bring an alert that this change has dealt with.
      if (hasAlert || queryClient.isFetching({ queryKey })) refetchSoon();
    }
    const stoppers = [
      () => clearTimeout(timer),
      onOwnChange(onJobChange),
      onServerMessage((message) => {
        if (message.type === 'alert') refetchSoon();
        if (message.type === 'job') onJobChange(message.job.id);
        if (message.type === 'timeline') onJobChange(message.jobId);
      }),
    ];
    return () => stoppers.forEach((stop) => stop());
  }, []);
  return useOpenAlerts().data ?? NONE;
}

export const useDealWith = () =>
  useMutation({
    async mutationFn(alerts: Alert[]) {
      const ids = alerts.map(({ id }) => id);
      while (ids.length > 0)
        await api(deskApi.dealWithAlerts, { body: { ids: ids.splice(0, MAX_PAGE_SIZE) } });
    },
    onError: (error) => toastError(error),
    onSettled: () => refetchAfterChange(queryKey),
  });
