import type { ProviderPrices } from '@taxi/domain/billing/agreement';
import { PRINT_FORMAT } from '@taxi/domain/billing/print-format';
import { useLocalSearchParams } from 'expo-router';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/i18n/use-language';
import { SearchedList } from '@/parts/SearchedList';
import { useMember } from '@/sync';
import { Badge, ChipGroup, EmptyState, ListRow, QueryView, RowsSkeleton, Screen, Section } from '@/ui';
import { useOrganisationDay, useProviderPrices, useTariffsWith } from '../queries';
import { TariffChanges } from './TariffChanges';
import { TariffSkeleton } from './TariffFacts';
import { TariffHistory } from './TariffHistory';
import { useTariffEditor } from './use-tariff-editor';

function TariffsOfProvider({ provider, isOnly }: { provider: ProviderPrices; isOnly: boolean }) {
  const { t } = useTranslation('billing');
  const { orgId } = useMember();
  const { today } = useOrganisationDay();
  const query = useTariffsWith(provider.providerOrgId);
  const editor = useTariffEditor(query.data ?? [], provider);
  return (
    <Screen
      layout="page"
      title={t('tariffs.title')}
      subtitle={t('tariffs.subtitle')}
      back={isOnly ? undefined : '/tariffs'}
      actions={!!query.data?.length && editor?.addButton}
    >
      <TariffChanges providerOrgId={provider.providerOrgId} />
      <QueryView query={query} loading={<TariffSkeleton />}>
        {(tariffs) =>
          tariffs.length === 0 ? (
            <EmptyState
              icon={Tags}
              title={t('tariffs.emptyTitle')}
              message={
                provider.hasAccount
                  ? t('tariffs.emptyCompany')
                  : t('agreed.enterTheirs', { name: provider.name })
              }
              action={editor?.addButton}
            />
          ) : (
            <TariffHistory
              group={{ title: provider.name, payerId: orgId, tariffs }}
              today={today}
              actions={editor?.actions}
            />
          )
        }
      </QueryView>
      {editor?.sheets}
    </Screen>
  );
}

function ProviderList({ providers }: { providers: ProviderPrices[] }) {
  const { t } = useTranslation('billing');
  const { rate } = PRINT_FORMAT[useLanguage()];
  const [onlyUnpriced, setOnlyUnpriced] = useState(false);
  const unpriced = providers.filter(({ prices }) => prices === null);
  const filters = [
    { value: false, label: `${t('agreed.all')} (${providers.length})` },
    { value: true, label: `${t('figures.noTariff')} (${unpriced.length})` },
  ];
  const summaryOf = ({ prices }: ProviderPrices) =>
    prices
      ? `${t('agreed.rates', { day: rate(prices.dayRateEur), night: rate(prices.nightRateEur) })} · ${t(`tariffs.basis.${prices.distanceBasis}`)}`
      : t('figures.noTariff');

  return (
    <Section
      title={t('agreed.providers')}
      action={
        <ChipGroup
          label={t('agreed.providers')}
          options={filters}
          value={onlyUnpriced}
          onChange={setOnlyUnpriced}
        />
      }
    >
      <SearchedList
        items={onlyUnpriced ? unpriced : providers}
        searchLabel={t('findByName')}
        searchText={({ name }) => name}
      >
        {(shown) =>
          shown.map((provider) => (
            <ListRow
              key={provider.providerOrgId}
              title={provider.name}
              subtitle={summaryOf(provider)}
              trailing={!provider.hasAccount && <Badge label={t('agreed.noAccount')} />}
              href={{ pathname: '/tariffs', params: { with: provider.providerOrgId } }}
            />
          ))
        }
      </SearchedList>
    </Section>
  );
}

/** Every provider's main prices, or all the tariffs of the one named in the URL. */
export function CompanyTariffs() {
  const { t } = useTranslation('billing');
  const query = useProviderPrices();
  const named = useLocalSearchParams().with;
  const isOnly = query.data?.length === 1;
  const provider = query.data?.find(({ providerOrgId }) => isOnly || providerOrgId === named);
  if (provider) return <TariffsOfProvider key={provider.providerOrgId} {...{ provider, isOnly }} />;
  return (
    <Screen layout="page" title={t('tariffs.title')} subtitle={t('tariffs.subtitle')}>
      <TariffChanges />
      <QueryView query={query} loading={<RowsSkeleton />}>
        {(providers) =>
          providers.length === 0 ? (
            <EmptyState icon={Tags} title={t('tariffs.emptyTitle')} message={t('tariffs.emptyCompany')} />
          ) : (
            <ProviderList providers={providers} />
          )
        }
      </QueryView>
    </Screen>
  );
}
