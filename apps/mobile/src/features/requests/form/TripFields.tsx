import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Need } from '@taxi/domain/jobs/inputs';
import { MAX_SEATS } from '@taxi/domain/orgs/model';
import { NEED_ICONS } from '@/parts/job/JobMarks';
import { useInstant } from '@/parts/use-instant';
import { useMember } from '@/sync';
import { Chip, ChipGroup, ChoiceField, Column, DateTimeField, Field, Row, TextField, useLayout } from '@/ui';
import { FinishedFields } from './FinishedFields';
import { pickupZoneOf, type RequestControl } from './values';

const PASSENGER_COUNTS = Array.from({ length: MAX_SEATS }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}`,
}));

/** `usualZone` stands in while the pickup's own is unknown. */
type Props = { control: RequestControl; isNew: boolean; isPriceOpen: boolean; usualZone: string };

/** Everything that has a usual answer already filled in. */
export function TripFields({ control, isNew, isPriceOpen, usualZone }: Props) {
  const { t } = useTranslation(['requests', 'job', 'billing']);
  const { isPhone } = useLayout();
  const Pair = isPhone ? Column : Row;
  const now = useInstant();
  const [isFinished, isForLater, scheduledAt, pickupLat, pickupLng] = useWatch({
    control,
    name: ['isFinished', 'isForLater', 'scheduledAt', 'pickupLat', 'pickupLng'],
  });
  return (
    <>
      <Pair gap={isPhone ? 'lg' : 'xl'} align="stretch">
        <ChoiceField
          layout="bar"
          control={control}
          name="passengers"
          label={t('job:field.passengers')}
          options={PASSENGER_COUNTS}
        />
        {isNew && <WhenField control={control} />}
      </Pair>
      {isForLater && (
        <DateTimeField
          control={control}
          name="scheduledAt"
          timeZone={pickupZoneOf({ pickupLat, pickupLng }, usualZone)}
          label={t('job:field.scheduledAt')}
          hint={isNew && scheduledAt !== null && scheduledAt < now ? t('when.past') : undefined}
        />
      )}
      {isFinished && (
        <FinishedFields control={control} timeZone={pickupZoneOf({ pickupLat, pickupLng }, usualZone)} />
      )}
      <NeedsField control={control} />
      <ClientPaysChip control={control} />
      <Row gap="md" align="flex-start">
        <TextField
          control={control}
          name="capEur"
          label={t('job:field.capEur')}
          kind="decimal"
          unit="€"
          optional
          grow
        />
        <TextField
          control={control}
          name="capKm"
          label={t('job:field.capKm')}
          kind="decimal"
          unit="km"
          optional
          grow
        />
      </Row>
      {isPriceOpen && !isFinished && (
        <TextField
          control={control}
          name="fixedPriceEur"
          label={t('job:field.fixedPriceEur')}
          hint={t('billing:price.hint')}
          kind="decimal"
          unit="€"
          optional
        />
      )}
      <TextField
        control={control}
        name="notes"
        label={t('job:field.notes')}
        hint={t('notesHint')}
        multiline
        optional
      />
    </>
  );
}

/** A provider can also write down a ride that is over. */
function WhenField({ control }: { control: RequestControl }) {
  const { t } = useTranslation(['requests', 'accounts']);
  const later = useController({ control, name: 'isForLater' }).field;
  const finished = useController({ control, name: 'isFinished' }).field;
  const options = [
    { value: 'now', label: t('when.now') },
    { value: 'later', label: t('when.later') },
    ...(useMember().role === 'dispatcher' ? [{ value: 'over', label: t('accounts:finished.when') }] : []),
  ];
  return (
    <Field label={t('when.label')}>
      <ChipGroup
        layout="bar"
        label={t('when.label')}
        options={options}
        value={finished.value ? 'over' : later.value ? 'later' : 'now'}
        onChange={(when) => {
          later.onChange(when === 'later');
          finished.onChange(when === 'over');
        }}
      />
    </Field>
  );
}

/** A ride that the client pays for is one with a cap of nothing. */
function ClientPaysChip({ control }: { control: RequestControl }) {
  const { t } = useTranslation('job');
  const cap = useController({ control, name: 'capEur' }).field;
  const isOn = cap.value === '0';
  if (useMember().role !== 'dispatcher') return null;
  return (
    <Row>
      <Chip
        icon={HandCoins}
        label={t('clientPays')}
        selected={isOn}
        onPress={() => cap.onChange(isOn ? '' : '0')}
      />
    </Row>
  );
}

function NeedsField({ control }: { control: RequestControl }) {
  const { t } = useTranslation('job');
  const { isPhone } = useLayout();
  const { value: needs, onChange } = useController({ control, name: 'needs' }).field;
  const toggle = (tapped: Need) =>
    onChange(Need.options.filter((need) => needs.includes(need) !== (need === tapped)));
  return (
    <Field label={t('field.needs')} optional>
      <Row wrap role="group" aria-label={t('field.needs')}>
        {Need.options.map((need) => (
          <Chip
            key={need}
            icon={NEED_ICONS[need]}
            label={t(`need.${need}`)}
            selected={needs.includes(need)}
            onPress={() => toggle(need)}
            style={isPhone && { flexGrow: 1, flexBasis: '40%' }}
          />
        ))}
      </Row>
    </Field>
  );
}
