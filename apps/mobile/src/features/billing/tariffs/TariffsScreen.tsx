import { payerOf } from '@taxi/domain/billing/charge';
import type { Tariff } from '@taxi/domain/billing/tariff';
import { sideOf } from '@taxi/domain/jobs/visibility';
import type { ProviderLink } from '@taxi/domain/orgs/model';
import Tags from 'lucide-react-native/icons/tags';
import { useTranslation } from 'react-i18next';
import { useLinks, useMember } from '@/sync';
import { EmptyState, QueryView, Screen } from '@/ui';
import { useCustomers, useOrganisationDay, useTariffs } from '../queries';
import { CompanyTariffs } from './CompanyTariffs';
import { TariffChanges } from './TariffChanges';
import { TariffSkeleton } from './TariffFacts';
import { type TariffGroup, TariffHistory } from './TariffHistory';
import { useTariffEditor } from './use-tariff-editor';

/** The default, and then each company's and customer's. */
function useTariffGroups(tariffs: Tariff[], links: ProviderLink[]): TariffGroup[] {
  const { t } = useTranslation('billing');
  return [
    { title: t('tariffs.default'), description: t('tariffs.defaultHint'), payerId: null },
    ...links.map((link) => ({ title: link.assistanceName, payerId: link.assistanceOrgId })),
    ...(useCustomers().data ?? []).map(({ id, name }) => ({ title: name, payerId: id })),
  ]
    .map((group) => ({ ...group, tariffs: tariffs.filter((tariff) => payerOf(tariff) === group.payerId) }))
    .filter((group) => group.tariffs.length > 0);
}

function OwnTariffs() {
  const { t } = useTranslation('billing');
  const query = useTariffs();
  const links = useLinks();
  const groups = useTariffGroups(query.data ?? [], links.data ?? []);
  const { today } = useOrganisationDay();
  const editor = useTariffEditor(query.data ?? []);

  return (
    <Screen
      layout="page"
      title={t('tariffs.title')}
      subtitle={t('tariffs.subtitle')}
      actions={groups.length > 0 && editor?.addButton}
    >
      <TariffChanges />
      {/* Without the links that name them, a company's tariffs would look like none. */}
      <QueryView query={query.data ? links : query} loading={<TariffSkeleton />}>
        {() =>
          groups.length === 0 ? (
            <EmptyState
              icon={Tags}
              title={t('tariffs.emptyTitle')}
              message={t(editor ? 'tariffs.emptyProvider' : 'tariffs.emptyDispatcher')}
              action={editor?.addButton}
            />
          ) : (
            groups.map((group) => (
              <TariffHistory
                key={group.payerId ?? 'default'}
                group={group}
                today={today}
                actions={editor?.actions}
              />
            ))
          )
        }
      </QueryView>
      {editor?.sheets}
    </Screen>
  );
}

export const TariffsScreen = () => (sideOf(useMember()) === 'provider' ? <OwnTariffs /> : <CompanyTariffs />);
