import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Need } from '@taxi/domain/jobs/inputs';
import { MAX_SEATS } from '@taxi/domain/orgs/model';
import { NEED_ICONS } from '@/parts/job/JobMarks';
import { useInstant } from '@/parts/use-instant';
import { Chip, ChoiceField, Column, DateTimeField, Field, Row, TextField, useLayout } from '@/ui';
import { pickupZoneOf, type RequestControl } from './values';

const PASSENGER_COUNTS = Array.from({ length: MAX_SEATS }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}`,
}));

/** `usualZone` stands in while the pickup's own is unknown. */
type Props = { control: RequestControl; isNew: boolean; usualZone: string };

/** Everything that has a usual answer already filled in. */
export function TripFields({ control, isNew, usualZone }: Props) {
  const { t } = useTranslation(['requests', 'job']);
  const { isPhone } = useLayout();
  const Pair = isPhone ? Column : Row;
  const now = useInstant();
  const [isForLater, scheduledAt, pickupLat, pickupLng] = useWatch({
    control,
    name: ['isForLater', 'scheduledAt', 'pickupLat', 'pickupLng'],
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
        {isNew && (
          <ChoiceField
            layout="bar"
            control={control}
            name="isForLater"
            label={t('when.label')}
            options={[
              { value: false, label: t('when.now') },
              { value: true, label: t('when.later') },
            ]}
          />
        )}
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
      <NeedsField control={control} />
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
