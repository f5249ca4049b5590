import { TariffTerms } from '@taxi/domain/billing/tariff';
import { useTranslation } from 'react-i18next';
import {
  ChoiceField,
  Column,
  Columns,
  DateTimeField,
  Row,
  Section,
  SwitchField,
  TextField,
  useLayout,
} from '@/ui';
import { BaseWarning } from './BaseWarning';
import { Holidays, WeekendDays } from './NightDays';
import { SupplementFields } from './SupplementFields';
import type { TariffControl, TariffValues } from './tariff-form';
import { TariffExample } from './TariffExample';

type Figure = `${string}${'Eur' | 'Min' | 'Percent'}` & keyof TariffValues;

/** A tariff's prices and rules, with an example that follows the typing. */
export function TariffFields({ control, onSubmit }: { control: TariffControl; onSubmit: () => void }) {
  const { t } = useTranslation('billing');
  const { isDesk } = useLayout();
  const bases = TariffTerms.shape.distanceBasis.options.map((value) => ({
    value,
    label: t(`tariffs.basis.${value}`),
  }));
  const figure = (name: Figure, unit: string) => (
    <TextField
      grow
      {...{ control, name, unit }}
      label={t(`tariffs.${name}`)}
      kind={name.endsWith('Min') ? 'integer' : 'decimal'}
      onSubmitEditing={onSubmit}
    />
  );
  const pair = (first: Figure, second: Figure, unit: string, secondUnit = unit) => (
    <Row gap="md" align="flex-start">
      {figure(first, unit)}
      {figure(second, secondUnit)}
    </Row>
  );
  const time = (name: 'nightFrom' | 'nightTo' | 'weekendFrom') =>
    ({ control, name, mode: 'time', label: t(`tariffs.${name}`) }) as const;
  const example = <TariffExample control={control} />;

  return (
    <Columns
      first={
        <>
          <Section title={t('tariffs.prices')} description={t('tariffs.nightRateHint')}>
            {pair('dayRateEur', 'nightRateEur', '€/km')}
            {pair('startEur', 'nightStartEur', '€')}
            {pair('minimumEur', 'nightMinimumEur', '€')}
            {pair('waitingRateEur', 'nightWaitingRateEur', '€/h')}
            {pair('freeWaitingMin', 'waitingBlockMin', 'min')}
            {pair('noShowFeeEur', 'vatPercent', '€', '%')}
            <Column gap="xs">
              <ChoiceField
                control={control}
                name="distanceBasis"
                label={t('tariffs.distanceBasis')}
                options={bases}
              />
              <SwitchField control={control} name="chargesFromBase" label={t('tariffs.chargesFromBase')} />
              <SwitchField
                control={control}
                name="chargesBackToBase"
                label={t('tariffs.chargesBackToBase')}
              />
              <BaseWarning control={control} />
            </Column>
          </Section>
          {!isDesk && example}
          <SupplementFields control={control} />
        </>
      }
      second={
        <>
          {isDesk && example}
          <Section title={t('tariffs.nightTimes')} description={t('tariffs.nightTimesHint')}>
            <Row gap="md" align="flex-start">
              <DateTimeField grow {...time('nightFrom')} />
              <DateTimeField grow {...time('nightTo')} />
            </Row>
            <WeekendDays control={control} />
            <DateTimeField {...time('weekendFrom')} hint={t('tariffs.weekendFromHint')} />
            <Holidays control={control} />
          </Section>
        </>
      }
    />
  );
}
