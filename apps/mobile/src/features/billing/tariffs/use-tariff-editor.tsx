import { blankTerms } from '@taxi/domain/billing/blank-terms';
import { tariffsApi } from '@taxi/domain/api/billing';
import type { ProviderPrices } from '@taxi/domain/billing/agreement';
import type { Tariff } from '@taxi/domain/billing/tariff';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, useMember } from '@/sync';
import { Button, ConfirmSheet, toastError } from '@/ui';
import { useBillingChange, useMay, useOrganisationDay } from '../queries';
import { type TariffDraft, TariffSheet } from './TariffSheet';

/** For one's own tariffs, or those of a provider with no account. Undefined for someone who may only look. */
export function useTariffEditor(existing: readonly Tariff[], provider?: ProviderPrices) {
  const { t } = useTranslation(['billing', 'common']);
  const { orgId } = useMember();
  const { today, timeZone } = useOrganisationDay();
  const [draft, setDraft] = useState<TariffDraft | null>(null);
  const [doomed, setDoomed] = useState<Tariff | null>(null);
  const remove = useBillingChange((id: string) => api(tariffsApi.remove, { params: { id } }));
  if (!useMay(tariffsApi.save) || provider?.hasAccount) return undefined;

  const payer = { assistanceOrgId: provider ? orgId : null, customerId: null };
  const add = () => setDraft({ tariff: { ...blankTerms(timeZone), ...payer, startsOn: today } });
  return {
    actions: { open: setDraft, remove: setDoomed },
    addButton: <Button variant="primary" icon={Plus} label={t('tariffs.add')} onPress={add} />,
    sheets: (
      <>
        {draft && <TariffSheet {...draft} {...{ existing, provider }} onClose={() => setDraft(null)} />}
        {doomed && (
          <ConfirmSheet
            destructive
            title={t('tariffs.deleteTitle')}
            message={t(provider ? 'agreed.jobsKeep' : 'tariffs.keeps')}
            confirmLabel={t('common:delete')}
            loading={remove.isPending}
            onConfirm={() =>
              remove.mutate(doomed.id, { onSuccess: () => setDoomed(null), onError: toastError })
            }
            onClose={() => setDoomed(null)}
          />
        )}
      </>
    ),
  };
}
