import { useTranslation } from 'react-i18next';
import { addMs, MINUTE, type Instant } from '@taxi/domain/common/time';
import { now } from '@/sync';
import { ChipGroup, Field } from '@/ui';

const USUAL_MINUTES = [10, 15, 20, 30, 45, 60];

export const inMinutes = (minutes: number): Instant => addMs(now(), minutes * MINUTE);

type Props = { minutes: number | null; onChange: (minutes: number) => void; optional?: boolean };

export function ArrivalChips({ minutes, onChange, optional }: Props) {
  const { t } = useTranslation('job');
  const label = t('promise.arrivesIn');
  return (
    <Field label={label} optional={optional}>
      <ChipGroup
        layout="bar"
        label={label}
        options={USUAL_MINUTES.map((value) => ({ value, label: `${value} min` }))}
        value={minutes}
        onChange={onChange}
      />
    </Field>
  );
}
