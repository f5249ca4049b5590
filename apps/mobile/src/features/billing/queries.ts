import { customersApi, driverMonthsApi, invoicesApi } from '@taxi/domain/api/accounts';
import {
  type OverviewQuery,
  overviewApi,
  type StatementScope,
  statementsApi,
  tariffsApi,
} from '@taxi/domain/api/billing';
import type { Endpoint } from '@taxi/domain/api/endpoint';
import { type ScorecardQuery, scorecardsApi } from '@taxi/domain/api/scorecards';
import { MINUTE, SECOND, wallClock } from '@taxi/domain/common/time';
import { isFinal } from '@taxi/domain/jobs/status';
import { isPermitted } from '@taxi/domain/orgs/access';
import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { allPages, api, KEPT_OFFLINE, now, onServerMessage, refetchAfterChange, useMe } from '@/sync';

/** The server's `billing` topic refetches everything under this key. */
const BILLING = 'billing';
const REFRESH_PAUSE = { leastMs: 3 * SECOND, msPerJob: 10 };
/** A national company's month takes longer than the usual ten seconds to arrive. */
export const SLOW_ANSWER_MS = MINUTE;

const refresh = () => refetchAfterChange([BILLING]);

export const useTariffs = (enabled = true) =>
  useQuery({
    enabled,
    queryKey: [BILLING, 'tariffs'],
    queryFn: () => allPages(tariffsApi.list),
    meta: KEPT_OFFLINE,
  });

/** Those that apply between this firm and another. */
export const useTariffsWith = (orgId: string | null | undefined) =>
  useQuery({
    enabled: !!orgId,
    queryKey: [BILLING, 'tariffs', orgId],
    queryFn: () => allPages(tariffsApi.list, { with: orgId }),
  });

/** Only a company has any. */
export const useProviderPrices = () =>
  useQuery({
    enabled: useMay(tariffsApi.inForce),
    queryKey: [BILLING, 'provider prices'],
    queryFn: () => api(tariffsApi.inForce),
  });

export const useTariffChanges = (enabled = true) =>
  useQuery({ enabled, queryKey: [BILLING, 'tariff changes'], queryFn: () => api(tariffsApi.changes) });

/** How many changes of prices wait for this user's answer. */
export function useChangesToAnswer() {
  const mayAnswer = useMay(tariffsApi.accept);
  const changes = useTariffChanges(mayAnswer).data ?? [];
  return mayAnswer ? changes.filter(({ declined }) => !declined).length : 0;
}

/** A company keeps the books of its providers that have no account. */
export function useKeepsBooksOf(providerOrgId: string | undefined) {
  const providers = useProviderPrices().data ?? [];
  const mayBill = useMay(statementsApi.mailToProvider);
  return mayBill && providers.some((one) => one.providerOrgId === providerOrgId && !one.hasAccount);
}

export const useStatementSummary = (month: string, enabled: boolean) =>
  useQuery({
    enabled,
    queryKey: [BILLING, 'summary', month],
    queryFn: ({ signal }) =>
      api(statementsApi.summary, { query: { month } }, { signal, timeoutMs: SLOW_ANSWER_MS }),
  });

export const useStatement = (query: StatementScope, enabled = true) =>
  useQuery({
    enabled,
    queryKey: [BILLING, 'statement', query],
    queryFn: ({ signal }) => api(statementsApi.get, { query }, { signal, timeoutMs: SLOW_ANSWER_MS }),
    gcTime: MINUTE,
  });

export const useJobLines = (jobId: string, enabled = true) =>
  useQuery({
    enabled,
    queryKey: [BILLING, 'job', jobId],
    queryFn: ({ signal }) => api(statementsApi.ofJob, { params: { id: jobId } }, { signal }),
  });

export const useOverview = (query: OverviewQuery) =>
  useQuery({
    queryKey: [BILLING, 'overview', query],
    queryFn: ({ signal }) => api(overviewApi.get, { query }, { signal, timeoutMs: SLOW_ANSWER_MS }),
    placeholderData: keepPreviousData,
  });

export const useScorecards = (query: ScorecardQuery, enabled: boolean) =>
  useQuery({
    enabled,
    queryKey: [BILLING, 'scorecards', query],
    queryFn: ({ signal }) => api(scorecardsApi.get, { query }, { signal, timeoutMs: SLOW_ANSWER_MS }),
  });

/** By name. Only a provider's office has any. */
export const useCustomers = () =>
  useQuery({
    enabled: useMay(customersApi.list),
    queryKey: [BILLING, 'customers'],
    queryFn: async () => (await allPages(customersApi.list)).sort((a, b) => a.name.localeCompare(b.name)),
  });

export const useInvoices = (month: string, enabled: boolean) =>
  useQuery({
    enabled,
    queryKey: [BILLING, 'invoices', month],
    queryFn: () => allPages(invoicesApi.list, { month }),
  });

export const useBalances = () =>
  useQuery({ queryKey: [BILLING, 'balances'], queryFn: () => api(invoicesApi.balances) });

export const useDriverMonths = (month: string, driverId?: string) =>
  useQuery({
    queryKey: [BILLING, 'drivers', month, driverId],
    queryFn: ({ signal }) =>
      api(driverMonthsApi.get, { query: { month, driverId } }, { signal, timeoutMs: SLOW_ANSWER_MS }),
  });

/** A write that refreshes what is shown, after a refusal too: most mean that it was out of date. */
export const useBillingChange = <Input, Answer>(write: (input: Input) => Promise<Answer>) =>
  useMutation({ mutationFn: write, onSettled: () => void refresh() });

/** Keeps the figures current as jobs end, and the more jobs they cover, the less often. */
export function useRefreshAsJobsEnd(jobs = 0) {
  const pauseMs = useEffectEvent(() => REFRESH_PAUSE.leastMs + jobs * REFRESH_PAUSE.msPerJob);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopListening = onServerMessage((message) => {
      if (message.type !== 'job' || !isFinal(message.job.status)) return;
      timer ??= setTimeout(() => {
        timer = undefined;
        void refresh();
      }, pauseMs());
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, []);
}

/** Billing goes by the organisation's calendar, not the device's. */
export function useOrganisationDay() {
  const timeZone = useMe().organisation?.timeZone ?? DEFAULT_TIME_ZONE;
  return { timeZone, today: wallClock(now(), timeZone).date };
}

export function useMay({ permission }: Endpoint) {
  const { userId, member } = useMe();
  return isPermitted({ userId, actor: member }, permission);
}

export const useHasBillingRight = () => useMay(invoicesApi.pay);
