import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { QuoteRequest } from '@taxi/domain/api/roads';
import { quoteQuery } from '@/parts/providers/quote-query';
import type { RequestControl, RequestValues } from './values';

export const quoteRequestOf = ({ isForLater, scheduledAt, ...values }: RequestValues): QuoteRequest | null =>
  QuoteRequest.safeParse({
    ...values,
    including: values.providerOrgId ?? undefined,
    stops: values.stops.filter(({ lat }) => lat !== null),
    scheduledAt: (values.isFinished ? values.boardedAt : isForLater && scheduledAt) || null,
  }).data ?? null;

/** The trip as typed so far. Nothing until both ends are known. */
export function useQuote(control: RequestControl) {
  const body = useWatch({ control, compute: quoteRequestOf });
  const query = useQuery({ ...quoteQuery(body), placeholderData: keepPreviousData });
  return {
    quote: body ? query.data : undefined,
    request: body,
    isStale: query.isPlaceholderData,
    isLoading: query.isLoading,
  };
}
