import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { QuoteRequest } from '@taxi/domain/api/roads';
import { fieldError } from '@taxi/domain/common/field-errors';
import { baseOf } from '@taxi/domain/directory/coverage';
import { demandOf } from '@taxi/domain/directory/fit';
import type { Provider } from '@taxi/domain/directory/provider';
import { firstChoice, isFit, type ProviderQuote } from '@taxi/domain/directory/ranking';
import type { RequestDetails } from '@taxi/domain/jobs/inputs';
import { quoteQuery } from '@/parts/providers/quote-query';
import { useInstant } from '@/parts/use-instant';
import { storage } from '@/platform/storage';
import { useDirectory, useMember } from '@/sync';
import { quoteRequestOf } from './use-quote';
import type { RequestControl } from './values';

export const useLastProvider = create<{ id: string | null }>()(
  persist((): { id: string | null } => ({ id: null }), {
    name: 'last-provider',
    storage: createJSONStorage(() => storage),
  }),
);

/** Until a company has areas to rank by, the form stays with the provider that it was last sent to. */
function suggestedId(directory: Provider[], ranked: ProviderQuote[]): string | undefined {
  if (directory.some(baseOf)) return firstChoice(ranked)?.providerOrgId;
  if (directory.length === 1) return directory[0]?.providerOrgId;
  const last = ranked.find((quote) => quote.providerOrgId === useLastProvider.getState().id && isFit(quote));
  return (last ?? firstChoice(ranked, { mayLackArea: true }))?.providerOrgId;
}

/** The form's `providerOrgId` holds only the operator's own choice. While it is null, the ranking chooses. */
export function useProviderChoice(control: RequestControl) {
  const isOperator = useMember().role === 'operator';
  const { data: directory = [] } = useDirectory(isOperator);
  const now = useInstant();
  const { ownId, request, isWholeTrip } = useWatch({
    control,
    compute(values) {
      const wholeTrip = quoteRequestOf(values);
      return {
        ownId: values.providerOrgId,
        isWholeTrip: wholeTrip !== null,
        request:
          wholeTrip ?? quoteRequestOf({ ...values, destLat: values.pickupLat, destLng: values.pickupLng }),
      };
    },
  });
  const quote = useQuery({ ...quoteQuery(isOperator ? request : null), placeholderData: keepPreviousData });
  const quoted = (request && quote.data?.providers) ?? [];
  const ranked = isWholeTrip ? quoted : quoted.map((offer) => ({ ...offer, fareEur: null }));
  const withId = (id: string | null | undefined) =>
    directory.find(({ providerOrgId }) => providerOrgId === id);
  const suggested = withId(suggestedId(directory, ranked));
  return {
    directory,
    ranked,
    demand: request && demandOf(request, now),
    isRanked: request !== null && quote.data !== undefined,
    suggested,
    chosen: withId(ownId) ?? suggested,
  };
}

/** The same choice at the moment of sending, which may come before the quote has. */
export function useFinalProviderId() {
  const queryClient = useQueryClient();
  const { data: directory = [] } = useDirectory();
  return async (request: RequestDetails & { providerOrgId: string | null }): Promise<string> => {
    const id =
      directory.find(({ providerOrgId }) => providerOrgId === request.providerOrgId)?.providerOrgId ??
      suggestedId(directory, []) ??
      suggestedId(
        directory,
        (await queryClient.query({ ...quoteQuery(QuoteRequest.parse(request)), staleTime: 'static' }))
          .providers,
      );
    if (id) return id;
    throw Object.assign(new Error('No provider is chosen.'), {
      errors: [fieldError('providerOrgId', 'required')],
    });
  };
}
