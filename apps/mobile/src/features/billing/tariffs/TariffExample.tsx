import { quoteAtBand } from '@taxi/domain/billing/fare';
import { typedNumber } from '@taxi/domain/common/typed-number';
import { CompletionData } from '@taxi/domain/jobs/inputs';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FareSum } from '@/parts/job/FareSum';
import { SupplementChips } from '@/parts/job/SupplementChips';
import { ChipGroup, Input, Row, Section, Text } from '@/ui';
import { type TariffControl, TariffForm, TypedSupplement } from './tariff-form';

const Km = typedNumber(CompletionData.shape.distanceKm, 0);
const Minutes = typedNumber(CompletionData.shape.waitingMin, 0);
/** The example's base lies this far before its pickup. */
const BASE_KM = 10;

/** A ride of the user's choosing, priced by what is typed so far. */
export function TariffExample({ control }: { control: TariffControl }) {
  const { t } = useTranslation('billing');
  const [km, setKm] = useState('60');
  const [minutes, setMinutes] = useState('20');
  const [band, setBand] = useState<'day' | 'night'>('day');
  const [ticked, setTicked] = useState<string[]>([]);
  const values = useWatch({ control });
  const terms = TariffForm.safeParse({ ...values, supplements: [], typedHolidays: '' }).data;
  const supplements =
    values.supplements?.flatMap((typed) => TypedSupplement.safeParse(typed).data ?? []) ?? [];
  const [distanceKm, waitingMin] = [Km.safeParse(km).data, Minutes.safeParse(minutes).data];
  const bands = (['day', 'night'] as const).map((value) => ({ value, label: t(`example.${value}`) }));

  function sum() {
    if (!terms || distanceKm === undefined || waitingMin === undefined)
      return <Text color="textMuted">{t('example.unfinished')}</Text>;
    const backKm = BASE_KM + (terms.distanceBasis === 'one_way' ? distanceKm : 0);
    const quote = quoteAtBand(terms, band, {
      distanceKm,
      waitingMin,
      baseLegs: {
        fromBaseKm: terms.chargesFromBase ? BASE_KM : 0,
        backToBaseKm: terms.chargesBackToBase ? backKm : 0,
        source: 'roads',
      },
      supplements: supplements.filter(({ name }) => ticked.includes(name)),
    });
    return <FareSum quote={quote} totalLabel={t('example.total')} />;
  }

  return (
    <Section title={t('example.title')}>
      <Row gap="md" align="flex-start">
        <Input grow kind="decimal" unit="km" label={t('example.km')} value={km} onChangeText={setKm} />
        <Input
          grow
          kind="integer"
          unit="min"
          label={t('example.minutes')}
          value={minutes}
          onChangeText={setMinutes}
        />
      </Row>
      <ChipGroup label={t('example.title')} options={bands} value={band} onChange={setBand} />
      <SupplementChips supplements={supplements} ticked={ticked} onChange={setTicked} />
      {sum()}
    </Section>
  );
}
