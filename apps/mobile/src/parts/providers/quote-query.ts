import { queryOptions, skipToken } from '@tanstack/react-query';
import { type QuoteRequest, roadsApi } from '@taxi/domain/api/roads';
import { MINUTE } from '@taxi/domain/common/time';
import { api } from '@/sync';

/** Under `links`, so that it is asked again when a provider closes, moves or is paused. */
export const quoteQuery = (body: QuoteRequest | null) =>
  queryOptions({
    queryKey: ['links', 'quote', body],
    queryFn: body ? () => api(roadsApi.quote, { body }) : skipToken,
    staleTime: MINUTE,
    gcTime: MINUTE,
  });
