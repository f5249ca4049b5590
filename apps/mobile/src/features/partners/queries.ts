import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { escalationApi } from '@taxi/domain/api/escalation';
import {
  apiKeysApi,
  MAX_API_KEYS,
  MAX_WEBHOOKS,
  type WebhookDelivery,
  webhooksApi,
} from '@taxi/domain/api/partners';
import { type CompanyEscalation, hasOwnSettings } from '@taxi/domain/escalation/settings';
import { api, refetchAfterChange } from '@/sync';
import { toastError } from '@/ui';

const INTEGRATIONS = ['integrations'];
const ESCALATION = [...INTEGRATIONS, 'escalation'];
const LOG_REFRESH_MS = 5000;

/** Nothing on the socket announces a change to these, so they are fetched whenever they are shown. */
const alwaysFresh = { staleTime: 0 };

export const useApiKeys = () =>
  useQuery({
    ...alwaysFresh,
    queryKey: [...INTEGRATIONS, 'keys'],
    queryFn: () => api(apiKeysApi.list, { query: { limit: MAX_API_KEYS } }),
  });

export const useWebhooks = () =>
  useQuery({
    ...alwaysFresh,
    queryKey: [...INTEGRATIONS, 'webhooks'],
    queryFn: () => api(webhooksApi.list, { query: { limit: MAX_WEBHOOKS } }),
  });

export const useDeliveries = (id: string, state?: WebhookDelivery['state']) =>
  useInfiniteQuery({
    ...alwaysFresh,
    queryKey: [...INTEGRATIONS, 'deliveries', id, state],
    queryFn: ({ pageParam }) =>
      api(webhooksApi.deliveries, { params: { id }, query: { state, cursor: pageParam } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    refetchInterval: LOG_REFRESH_MS,
  });

/** A write that refreshes these lists. The answer may hold a secret, so it is not kept once off screen. */
export function useIntegrationChange<Input, Answer>(write: (input: Input) => Promise<Answer>) {
  return useMutation({
    mutationFn: write,
    gcTime: 0,
    onSuccess: () => void refetchAfterChange(INTEGRATIONS),
  });
}

export const useEscalation = () =>
  useQuery({ ...alwaysFresh, queryKey: ESCALATION, queryFn: () => api(escalationApi.get) });

/** Shows the change at once. Saves go one at a time, so quick reordering ends as it looks. */
export function useSaveEscalation() {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: 'escalation' },
    mutationFn: ({ autoForward, providers }: CompanyEscalation) =>
      api(escalationApi.save, { body: { autoForward, providers: providers.filter(hasOwnSettings) } }),
    onMutate(settings) {
      void queryClient.cancelQueries({ queryKey: ESCALATION });
      queryClient.setQueryData(ESCALATION, settings);
    },
    onError(error) {
      toastError(error);
      void queryClient.resetQueries({ queryKey: ESCALATION });
    },
  });
}
