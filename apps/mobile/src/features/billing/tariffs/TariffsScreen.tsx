import { tariffsApi } from '@taxi/domain/api/billing';
import { payerOf } from '@taxi/domain/billing/charge';
import type { Tariff } from '@taxi/domain/billing/tariff';
import { sideOf } from '@taxi/domain/jobs/visibility';
import type { ProviderLink } from '@taxi/domain/orgs/model';
import Plus from 'lucide-react-native/icons/plus';
import Tags from 'lucide-react-native/icons/tags';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useLinks, useMember } from '@/sync';
import { Button, ConfirmSheet, EmptyState, QueryView, Screen, toastError } from '@/ui';
import { useBillingChange, useCustomers, useMay, useOrganisationDay, useTariffs } from '../queries';
import { blankTerms } from './tariff-form';
import { TariffSkeleton } from './TariffFacts';
import { type TariffGroup, TariffHistory } from './TariffHistory';
import { type TariffDraft, TariffSheet } from './TariffSheet';

/** A provider sees its default and then each company's and customer's; a company sees each provider's. */
function useTariffGroups(tariffs: Tariff[], links: ProviderLink[]): TariffGroup[] {
  const { t } = useTranslation('billing');
  const isProvider = sideOf(useMember()) === 'provider';
  const defaults = {
    key: 'default',
    title: t('tariffs.default'),
    description: t('tariffs.defaultHint'),
    payerId: null,
    tariffs: tariffs.filter((tariff) => isProvider && payerOf(tariff) === null),
  };
  const linked = links.map(({ assistanceOrgId, assistanceName, providerOrgId, providerName }) => ({
    key: assistanceOrgId + providerOrgId,
    title: isProvider ? assistanceName : providerName,
    payerId: assistanceOrgId,
    tariffs: tariffs.filter((tariff) =>
      isProvider ? tariff.assistanceOrgId === assistanceOrgId : tariff.providerOrgId === providerOrgId,
    ),
  }));
  const ofCustomers = (useCustomers().data ?? []).map(({ id, name }) => ({
    key: id,
    title: name,
    payerId: id,
    tariffs: tariffs.filter(({ customerId }) => customerId === id),
  }));
  return [defaults, ...linked, ...ofCustomers].filter((group) => group.tariffs.length > 0);
}

export function TariffsScreen() {
  const { t } = useTranslation(['billing', 'common']);
  const query = useTariffs();
  const links = useLinks();
  const groups = useTariffGroups(query.data ?? [], links.data ?? []);
  const { today, timeZone } = useOrganisationDay();
  const mayEdit = useMay(tariffsApi.save);
  const isProvider = sideOf(useMember()) === 'provider';
  const [draft, setDraft] = useState<TariffDraft | null>(null);
  const [doomed, setDoomed] = useState<Tariff | null>(null);
  const remove = useBillingChange((id: string) => api(tariffsApi.remove, { params: { id } }));

  const addButton = mayEdit && (
    <Button
      variant="primary"
      icon={Plus}
      label={t('tariffs.add')}
      onPress={() =>
        setDraft({
          tariff: { ...blankTerms(timeZone), assistanceOrgId: null, customerId: null, startsOn: today },
        })
      }
    />
  );
  const emptyMessage = mayEdit ? 'emptyProvider' : isProvider ? 'emptyDispatcher' : 'emptyCompany';

  return (
    <Screen
      layout="page"
      title={t('tariffs.title')}
      subtitle={t('tariffs.subtitle')}
      actions={groups.length > 0 && addButton}
    >
      {/* Without the links that name them, a company's tariffs would look like none. */}
      <QueryView query={query.data ? links : query} loading={<TariffSkeleton />}>
        {() =>
          groups.length === 0 ? (
            <EmptyState
              icon={Tags}
              title={t('tariffs.emptyTitle')}
              message={t(`tariffs.${emptyMessage}`)}
              action={addButton}
            />
          ) : (
            groups.map((group) => (
              <TariffHistory
                key={group.key}
                group={group}
                today={today}
                actions={mayEdit ? { open: setDraft, remove: setDoomed } : undefined}
              />
            ))
          )
        }
      </QueryView>
      {draft && <TariffSheet {...draft} existing={query.data ?? []} onClose={() => setDraft(null)} />}
      {doomed && (
        <ConfirmSheet
          destructive
          title={t('tariffs.deleteTitle')}
          message={t('tariffs.keeps')}
          confirmLabel={t('common:delete')}
          loading={remove.isPending}
          onConfirm={() =>
            remove.mutate(doomed.id, { onSuccess: () => setDoomed(null), onError: toastError })
          }
          onClose={() => setDoomed(null)}
        />
      )}
    </Screen>
  );
}
