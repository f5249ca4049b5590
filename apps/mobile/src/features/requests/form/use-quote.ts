import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { QuoteRequest, roadsApi } from '@taxi/domain/api/roads';
import { MINUTE } from '@taxi/domain/common/time';
import { api } from '@/sync';
import type { RequestControl } from './values';

/** The trip as typed so far. Nothing until both ends are known. */
export function useQuote(control: RequestControl) {
  const body = useWatch({
    control,
    compute: ({ isForLater, scheduledAt, ...values }) =>
      QuoteRequest.safeParse({
        ...values,
        stops: values.stops.filter(({ lat }) => lat !== null),
        scheduledAt: (isForLater && scheduledAt) || null,
      }).data ?? null,
  });
  const query = useQuery({
    queryKey: ['quote', body],
    queryFn: body ? ({ signal }) => api(roadsApi.quote, { body }, { signal }) : skipToken,
    placeholderData: keepPreviousData,
    staleTime: MINUTE,
    gcTime: MINUTE,
  });
  return {
    quote: body ? query.data : undefined,
    isStale: query.isPlaceholderData,
    isLoading: query.isLoading,
  };
}
