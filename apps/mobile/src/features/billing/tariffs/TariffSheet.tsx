import { tariffsApi } from '@taxi/domain/api/billing';
import { payerOf } from '@taxi/domain/billing/charge';
import { billedTo } from '@taxi/domain/billing/customer';
import { type NewTariff, type Tariff } from '@taxi/domain/billing/tariff';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, useLinks } from '@/sync';
import {
  Banner,
  ChoiceField,
  Columns,
  DateTimeField,
  Fact,
  FormSheet,
  useSubmit,
  Text,
  toast,
  useLayout,
  useZodForm,
} from '@/ui';
import { useBillingChange, useCustomers } from '../queries';
import { useLanguage } from '@/i18n/use-language';
import { TariffFields } from './TariffFields';
import { TariffForm, valuesOf } from './tariff-form';

export interface TariffDraft {
  tariff: NewTariff;
  /** Set when an existing tariff is edited, whose company and start date then stay. */
  editing?: string;
}

interface TariffSheetProps extends TariffDraft {
  existing: readonly Tariff[];
  /** Set when a company enters the tariff of a provider with no account. */
  provider?: { providerOrgId: string; name: string };
  onClose: () => void;
}

export function TariffSheet({ tariff, editing, existing, provider, onClose }: TariffSheetProps) {
  const { t } = useTranslation(['billing', 'common']);
  const { isDesk } = useLayout();
  const links = useLinks().data ?? [];
  const customers = useCustomers().data?.filter(({ assistanceOrgId }) => assistanceOrgId === null) ?? [];
  const form = useZodForm(TariffForm, valuesOf(tariff, useLanguage()));
  const { control } = form;
  const [company, startsOn] = useWatch({ control, name: ['assistanceOrgId', 'startsOn'] });
  const replaces = existing.some((other) => payerOf(other) === company && other.startsOn === startsOn);
  const save = useBillingChange((body: NewTariff) =>
    api(tariffsApi.save, { body: { ...body, providerOrgId: provider?.providerOrgId } }),
  );

  const { submit } = useSubmit(form, async (values) => {
    const customer = customers.find(({ id }) => id === values.assistanceOrgId);
    await save.mutateAsync({ ...values, customerId: null, ...(customer && billedTo(customer)) });
    toast.success(t('tariffs.saved'));
    onClose();
  });

  const companies = [
    { value: null, label: t('tariffs.default') },
    ...links
      .filter((link) => link.active)
      .map((link) => ({ value: link.assistanceOrgId, label: link.assistanceName })),
    ...customers.filter(({ active }) => active).map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <FormSheet
      control={form.control}
      width={isDesk ? 'wide' : undefined}
      title={t(editing ? 'tariffs.edit' : 'tariffs.add')}
      subtitle={editing ?? t('tariffs.subtitle')}
      onClose={onClose}
      submitLabel={t('common:save')}
      onSubmit={submit}
    >
      {!editing && (
        <>
          <Columns
            first={
              provider ? (
                <Fact label={t('statements.provider')}>{provider.name}</Fact>
              ) : (
                <ChoiceField
                  control={control}
                  name="assistanceOrgId"
                  label={t('tariffs.appliesTo')}
                  options={companies}
                />
              )
            }
            second={
              <DateTimeField control={control} name="startsOn" mode="date" label={t('tariffs.startsOn')} />
            }
          />
          {replaces && !save.isPending && <Banner tone="warning" message={t('tariffs.replaces')} />}
        </>
      )}
      <TariffFields control={control} onSubmit={submit} />
      <Text variant="small" color="textMuted">
        {t('tariffs.keeps')}
      </Text>
    </FormSheet>
  );
}
