import { Day, MAX_HOLIDAYS, type NewTariff } from '@taxi/domain/billing/tariff';
import X from 'lucide-react-native/icons/x';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Chip, DateTimeField, Field, Row } from '@/ui';
import { useCalendar } from '@/i18n/use-calendar';
import { type TariffValues, withHoliday } from './tariff-form';

interface Props {
  control: Control<TariffValues, unknown, NewTariff>;
}

const WEEK = [1, 2, 3, 4, 5, 6, 7];

export function WeekendDays({ control }: Props) {
  const { t } = useTranslation('billing');
  const calendar = useCalendar();
  const { value, onChange } = useController({ control, name: 'weekendDays' }).field;
  const toggle = (toggled: number) =>
    onChange(WEEK.filter((day) => value.includes(day) !== (day === toggled)));
  return (
    <Field label={t('tariffs.weekendDays')}>
      <Row wrap gap="xs" role="group" aria-label={t('tariffs.weekendDays')}>
        {WEEK.map((day) => (
          <Chip
            key={day}
            label={calendar.weekday(day)}
            selected={value.includes(day)}
            onPress={() => toggle(day)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function Holidays({ control }: Props) {
  const { t } = useTranslation('billing');
  const calendar = useCalendar();
  const { value: holidays, onChange } = useController({ control, name: 'holidays' }).field;
  const { value: day, onChange: setDay } = useController({ control, name: 'pickedHoliday' }).field;
  const chosen = holidays.length < MAX_HOLIDAYS ? Day.safeParse(day).data : undefined;

  function add(holiday: string) {
    onChange(withHoliday(holidays, holiday));
    setDay(null);
  }

  return (
    <>
      <DateTimeField
        mode="date"
        optional
        label={t('tariffs.holiday')}
        control={control}
        name="pickedHoliday"
      />
      {chosen && (
        <Row wrap>
          <Button label={t('tariffs.addYearly')} onPress={() => add(chosen.slice(-5))} />
          <Button label={t('tariffs.addOnce')} onPress={() => add(chosen)} />
        </Row>
      )}
      {holidays.length > 0 && (
        <Row wrap gap="xs">
          {holidays.map((holiday) => (
            <Button
              key={holiday}
              icon={X}
              label={calendar.holiday(holiday)}
              aria-label={t('tariffs.removeHoliday', { day: calendar.holiday(holiday) })}
              onPress={() => onChange(holidays.filter((other) => other !== holiday))}
            />
          ))}
        </Row>
      )}
    </>
  );
}
