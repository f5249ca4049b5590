import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { distanceKm } from '@taxi/domain/common/geo';
import { baseOf } from '@taxi/domain/directory/coverage';
import type { Demand } from '@taxi/domain/directory/fit';
import type { Provider } from '@taxi/domain/directory/provider';
import type { ProviderQuote } from '@taxi/domain/directory/ranking';
import { Badge, Column, type IconSource, ListRow, Text, useLayout } from '@/ui';
import { ProviderSearch } from './ProviderSearch';
import { useProviderSearch } from './use-provider-search';
import { useReasons } from './use-reasons';

const SHOWN = 8;

interface Props {
  providers: readonly Provider[];
  ranked: readonly ProviderQuote[];
  demand: Demand | null;
  triedIds?: readonly string[];
  icon?: IconSource;
  onPick: (providerOrgId: string) => unknown;
}

/** The ranking's first few, then the nearest of the rest, and a search for any other. */
export function ProviderPicker({ providers, ranked, demand, triedIds = [], icon, onPick }: Props) {
  const { t } = useTranslation(['directory', 'job']);
  const { isDesk } = useLayout();
  const reasonsOf = useReasons();
  const [query, setQuery] = useState('');
  const places = useMemo(
    () => new Map(ranked.map(({ providerOrgId }, place) => [providerOrgId, place])),
    [ranked],
  );
  const matches = useProviderSearch(providers, query)
    .map((provider) => {
      const base = baseOf(provider);
      return {
        provider,
        wasTried: triedIds.includes(provider.providerOrgId),
        place: places.get(provider.providerOrgId) ?? ranked.length,
        km: base && demand ? distanceKm(base, demand.pickup) : Number.MAX_VALUE,
      };
    })
    .sort((a, b) => Number(a.wasTried) - Number(b.wasTried) || a.place - b.place || a.km - b.km);

  return (
    <Column gap="sm">
      {providers.length > SHOWN && (
        <ProviderSearch
          value={query}
          onChangeText={setQuery}
          autoFocus={isDesk}
          onSubmitEditing={() => query && matches[0] && onPick(matches[0].provider.providerOrgId)}
        />
      )}
      <Column>
        {matches.slice(0, SHOWN).map(({ provider, place, wasTried }) => {
          const { facts, obstacles } = reasonsOf(provider, demand, ranked[place]);
          return (
            <ListRow
              key={provider.providerOrgId}
              title={provider.name}
              subtitle={[facts, provider.phone].filter(Boolean).join('\n')}
              icon={icon}
              trailing={
                <Column gap="xxs" align="flex-end">
                  {wasTried && <Badge label={t('job:forward.tried')} />}
                  {obstacles.map((label) => (
                    <Badge key={label} tone="warning" label={label} />
                  ))}
                </Column>
              }
              onPress={() => onPick(provider.providerOrgId)}
            />
          );
        })}
      </Column>
      <Text role="status" variant="small" color="textMuted">
        {matches.length === 0 && t('noMatches')}
        {matches.length > SHOWN && t('more', { count: matches.length - SHOWN })}
      </Text>
    </Column>
  );
}
