import { tariffsApi } from '@taxi/domain/api/billing';
import { payerOf } from '@taxi/domain/billing/charge';
import { billedTo } from '@taxi/domain/billing/customer';
import { quoteAtBand } from '@taxi/domain/billing/fare';
import { type NewTariff, type Tariff, TariffTerms } from '@taxi/domain/billing/tariff';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, useLinks } from '@/sync';
import {
  Banner,
  ChoiceField,
  Columns,
  DateTimeField,
  Fact,
  Row,
  Section,
  FormSheet,
  useSubmit,
  Text,
  TextField,
  toast,
  useLayout,
  useZodForm,
} from '@/ui';
import { FareSum } from '@/parts/job/FareSum';
import { useBillingChange, useCustomers } from '../queries';
import { useLanguage } from '@/i18n/use-language';
import { Holidays, WeekendDays } from './NightDays';
import { TariffForm, type TariffValues, valuesOf } from './tariff-form';

const EXAMPLE_RIDE = { distanceKm: 60, waitingMin: 0 };

function Example({ control }: { control: Control<TariffValues, unknown, NewTariff> }) {
  const { t } = useTranslation('billing');
  const { data: terms } = TariffForm.safeParse(useWatch({ control }));
  return (
    terms && <FareSum quote={quoteAtBand(terms, 'day', EXAMPLE_RIDE)} totalLabel={t('tariffs.example')} />
  );
}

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
  const bases = TariffTerms.shape.distanceBasis.options.map((value) => ({
    value,
    label: t(`tariffs.basis.${value}`),
  }));
  const amount = (
    name: Exclude<
      `${string}${'Eur' | 'Min' | 'Percent'}` & keyof TariffValues,
      'nightStartEur' | 'nightMinimumEur' | 'nightWaitingRateEur' | 'waitingBlockMin'
    >,
    unit: string,
    hint?: string,
  ) => (
    <TextField
      grow
      {...{ control, name, unit, hint }}
      label={t(`tariffs.${name}`)}
      kind={name === 'freeWaitingMin' ? 'integer' : 'decimal'}
      onSubmitEditing={submit}
    />
  );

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
      <Columns
        first={
          <Section title={t('tariffs.prices')}>
            <Row gap="md" align="flex-start">
              {amount('startEur', '€')}
              {amount('minimumEur', '€')}
            </Row>
            <Row gap="md" align="flex-start">
              {amount('dayRateEur', '€/km')}
              {amount('nightRateEur', '€/km', t('tariffs.nightRateHint'))}
            </Row>
            <ChoiceField
              control={control}
              name="distanceBasis"
              label={t('tariffs.distanceBasis')}
              options={bases}
            />
            <Row gap="md" align="flex-start">
              {amount('waitingRateEur', '€/h')}
              {amount('freeWaitingMin', 'min')}
            </Row>
            <Row gap="md" align="flex-end">
              {amount('noShowFeeEur', '€')}
              {amount('vatPercent', '%')}
            </Row>
            <Example control={control} />
          </Section>
        }
        second={
          <Section title={t('tariffs.nightTimes')} description={t('tariffs.nightTimesHint')}>
            <Row gap="md" align="flex-start">
              <DateTimeField
                grow
                control={control}
                name="nightFrom"
                mode="time"
                label={t('tariffs.nightFrom')}
              />
              <DateTimeField grow control={control} name="nightTo" mode="time" label={t('tariffs.nightTo')} />
            </Row>
            <WeekendDays control={control} />
            <Holidays control={control} />
          </Section>
        }
      />
      <Text variant="small" color="textMuted">
        {t('tariffs.keeps')}
      </Text>
    </FormSheet>
  );
}
