import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { quoteJob, supplementsToTick } from '@taxi/domain/billing/fare';
import { wallClock } from '@taxi/domain/common/time';
import { dropoffAtClock } from '@taxi/domain/jobs/changes/finished';
import { asTyped } from '@taxi/domain/common/typed-number';
import { useFormat } from '@/i18n/use-format';
import { useLanguage } from '@/i18n/use-language';
import { SupplementChips } from '@/parts/job/SupplementChips';
import { useMembers, useVehicles } from '@/sync';
import { Button, ChoiceField, DateTimeField, DateTimeInput, Row, TextField, useBinding } from '@/ui';
import { TYPED_FIGURES } from './finished-values';
import { useQuote } from './use-quote';
import type { RequestControl } from './values';

/** Keeps a field at its usual value as that changes, until the user enters another. */
function useUsualValue(
  control: RequestControl,
  name: 'driverId' | 'vehicleId' | 'fareEur',
  usual: string | null,
) {
  const { field } = useController({ control, name });
  const previous = useRef(usual);
  const follow = useEffectEvent(() => {
    if (field.value !== usual && (!field.value || field.value === previous.current)) field.onChange(usual);
    previous.current = usual;
  });
  useEffect(() => follow(), [usual]);
  return field;
}

function CrewFields({ control }: { control: RequestControl }) {
  const { t } = useTranslation('accounts');
  const drivers = useMembers().data?.filter(({ drives, active }) => drives && active) ?? [];
  const vehicles = useVehicles().data?.filter(({ active }) => active) ?? [];
  const onlyOf = ([first, second]: { id: string }[]) => (first && !second ? first.id : null);
  const driver = useUsualValue(control, 'driverId', onlyOf(drivers));
  const ownCarId = drivers.find(({ id }) => id === driver.value)?.defaultVehicleId;
  useUsualValue(control, 'vehicleId', ownCarId ?? onlyOf(vehicles));

  return (
    <>
      <ChoiceField
        control={control}
        name="driverId"
        label={t('finished.driver')}
        options={drivers.map(({ id, displayName }) => ({ value: id, label: displayName }))}
      />
      <ChoiceField
        control={control}
        name="vehicleId"
        label={t('finished.vehicle')}
        options={vehicles.map(({ id, plate }) => ({ value: id, label: plate }))}
      />
    </>
  );
}

function TariffFare({ control }: { control: RequestControl }) {
  const { t } = useTranslation('completion');
  const { euros } = useFormat();
  const language = useLanguage();
  const [boardedAt, typedKm, typedMin] = useWatch({
    control,
    name: ['boardedAt', 'distanceKm', 'waitingMin'],
  });
  const prices = useQuote(control).quote?.ownPrices;
  const ticked = useController({ control, name: 'supplements' }).field;
  const distanceKm = TYPED_FIGURES.distanceKm.safeParse(typedKm).data;
  const waitingMin = TYPED_FIGURES.waitingMin.safeParse(typedMin).data ?? 0;
  const quote =
    prices &&
    distanceKm !== undefined &&
    quoteJob({ ...prices, boardedAt }, { distanceKm, waitingMin, supplements: ticked.value });
  const byTariff = quote ? asTyped(quote.fareEur, language, 2) : '';
  const fare = useUsualValue(control, 'fareEur', byTariff);
  if (!prices) return null;
  return (
    <>
      <SupplementChips
        supplements={supplementsToTick(prices)}
        ticked={ticked.value}
        onChange={ticked.onChange}
      />
      {quote && quote.fareEur !== TYPED_FIGURES.fareEur.safeParse(fare.value).data && (
        <Row>
          <Button
            label={t('useTariff', { fare: euros(quote.fareEur) })}
            onPress={() => fare.onChange(byTariff)}
          />
        </Row>
      )}
    </>
  );
}

type Props = { control: RequestControl; timeZone: string };

/** Only the time is asked for, as its day follows from the boarding. */
function DropoffField({ control, timeZone }: Props) {
  const { t } = useTranslation('completion');
  const [boardedAt, value] = useWatch({ control, name: ['boardedAt', 'dropoffAt'] });
  const { ref, error, onChange } = useBinding({ control, name: 'dropoffAt' });
  const [time, setTime] = useState(value ? wallClock(value, timeZone).time : null);
  const dropoffAt = boardedAt && time && dropoffAtClock(boardedAt, time, timeZone);
  const follow = useEffectEvent(() => {
    if (dropoffAt !== value) onChange(dropoffAt);
  });
  useEffect(() => follow(), [dropoffAt]);
  return (
    <DateTimeInput {...{ ref, error }} mode="time" label={t('dropoffAt')} value={time} onChange={setTime} />
  );
}

/** Who drove a ride that is already over, when, and what it came to. */
export function FinishedFields({ control, timeZone }: Props) {
  const { t } = useTranslation(['completion', 'accounts']);
  const figure = (name: keyof typeof TYPED_FIGURES, unit: string) => (
    <TextField
      grow
      {...{ control, name, unit }}
      label={t(name)}
      kind={name === 'waitingMin' ? 'integer' : 'decimal'}
    />
  );
  return (
    <>
      <DateTimeField
        {...{ control, timeZone }}
        name="boardedAt"
        label={t('accounts:finished.boardedAt')}
        hint={t('accounts:finished.hint')}
      />
      <DropoffField {...{ control, timeZone }} />
      <CrewFields control={control} />
      <Row gap="md" align="flex-start">
        {figure('distanceKm', 'km')}
        {figure('waitingMin', 'min')}
      </Row>
      <Row gap="md" align="flex-start">
        {figure('fareEur', '€')}
        {figure('tollsEur', '€')}
      </Row>
      <TariffFare control={control} />
      <TextField
        optional
        control={control}
        name="signedBy"
        kind="name"
        label={t('signedBy')}
        hint={t('accounts:finished.signedByHint')}
      />
    </>
  );
}
