import { useEffect, useEffectEvent } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { quoteJob, supplementsToTick } from '@taxi/domain/billing/fare';
import { asTyped } from '@taxi/domain/common/typed-number';
import { useFormat } from '@/i18n/use-format';
import { useLanguage } from '@/i18n/use-language';
import { SupplementChips } from '@/parts/job/SupplementChips';
import { useMembers, useVehicles } from '@/sync';
import { Button, ChoiceField, DateTimeField, Row, TextField } from '@/ui';
import { TYPED_FIGURES } from './finished-values';
import { useQuote } from './use-quote';
import type { RequestControl } from './values';

function CrewFields({ control }: { control: RequestControl }) {
  const { t } = useTranslation('accounts');
  const drivers = useMembers().data?.filter(({ drives, active }) => drives && active) ?? [];
  const vehicles = useVehicles().data?.filter(({ active }) => active) ?? [];
  const driver = useController({ control, name: 'driverId' }).field;
  const vehicle = useController({ control, name: 'vehicleId' }).field;
  const onlyOf = (all: { id: string }[]) => (all.length === 1 ? all[0]?.id : undefined);
  const usualDriverId = onlyOf(drivers);
  const usualVehicleId = drivers.find(({ id }) => id === driver.value)?.defaultVehicleId ?? onlyOf(vehicles);

  const fillIn = useEffectEvent(() => {
    if (!driver.value && usualDriverId) driver.onChange(usualDriverId);
    if (!vehicle.value && usualVehicleId) vehicle.onChange(usualVehicleId);
  });
  useEffect(() => fillIn(), [usualDriverId, usualVehicleId]);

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
  const fare = useController({ control, name: 'fareEur' }).field;
  const [boardedAt, typedKm, typedMin] = useWatch({
    control,
    name: ['boardedAt', 'distanceKm', 'waitingMin'],
  });
  const prices = useQuote(control).quote?.ownPrices;
  const ticked = useController({ control, name: 'supplements' }).field;
  const distanceKm = TYPED_FIGURES.distanceKm.safeParse(typedKm).data;
  const waitingMin = TYPED_FIGURES.waitingMin.safeParse(typedMin).data ?? 0;
  if (!prices) return null;
  const quote =
    distanceKm !== undefined &&
    quoteJob({ ...prices, boardedAt }, { distanceKm, waitingMin, supplements: ticked.value });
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
            onPress={() => fare.onChange(asTyped(quote.fareEur, language, 2))}
          />
        </Row>
      )}
    </>
  );
}

/** Who drove a ride that is already over, when, and what it came to. */
export function FinishedFields({ control, timeZone }: { control: RequestControl; timeZone: string }) {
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
      <DateTimeField {...{ control, timeZone }} name="dropoffAt" label={t('dropoffAt')} />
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
