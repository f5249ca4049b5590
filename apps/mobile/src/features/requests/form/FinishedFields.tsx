import { useEffect, useEffectEvent } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { quoteJob } from '@taxi/domain/billing/fare';
import { usePhoneInPrices } from '@/features/billing';
import { asTyped } from '@taxi/domain/common/typed-number';
import { useFormat } from '@/i18n/use-format';
import { useLanguage } from '@/i18n/use-language';
import { useMembers, useVehicles } from '@/sync';
import { Button, ChoiceField, DateTimeField, Row, TextField } from '@/ui';
import { TYPED_FIGURES } from './finished-values';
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
  const [customerId, boardedAt, typedKm, typedMin] = useWatch({
    control,
    name: ['customerId', 'boardedAt', 'distanceKm', 'waitingMin'],
  });
  const prices = usePhoneInPrices(customerId, boardedAt);
  const distanceKm = TYPED_FIGURES.distanceKm.safeParse(typedKm).data;
  const waitingMin = TYPED_FIGURES.waitingMin.safeParse(typedMin).data ?? 0;
  const quote = distanceKm !== undefined && quoteJob({ ...prices, boardedAt }, { distanceKm, waitingMin });
  if (!quote || quote.fareEur === TYPED_FIGURES.fareEur.safeParse(fare.value).data) return null;
  return (
    <Row>
      <Button
        label={t('useTariff', { fare: euros(quote.fareEur) })}
        onPress={() => fare.onChange(asTyped(quote.fareEur, language, 2))}
      />
    </Row>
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
