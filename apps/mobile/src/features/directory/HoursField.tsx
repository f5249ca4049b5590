import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { EVERY_DAY, MAX_SPANS } from '@taxi/domain/directory/hours';
import { useCalendar } from '@/i18n/use-calendar';
import { Button, Chip, Column, DateTimeField, Field, IconButton, Row, SwitchRow } from '@/ui';
import type { ProviderControl } from './profile-form';

const DAYTIME = { days: EVERY_DAY, from: '08:00', to: '22:00' };

export function HoursField({ control }: { control: ProviderControl }) {
  const { t } = useTranslation('directory');
  const { fields: spans, append, remove } = useFieldArray({ control, name: 'hours' });
  const add = () => append(DAYTIME, { shouldFocus: false });
  return (
    <Column gap="md">
      <SwitchRow
        ruled={false}
        title={t('hours.isAlways')}
        value={spans.length === 0}
        onChange={(isAlways) => (isAlways ? remove() : add())}
      />
      {spans.map(({ id }, index) => (
        <Column key={id} gap="sm">
          <Days control={control} index={index} />
          <Row gap="md" align="flex-end">
            <DateTimeField
              grow
              control={control}
              name={`hours.${index}.from`}
              mode="time"
              label={t('hours.from')}
            />
            <DateTimeField
              grow
              control={control}
              name={`hours.${index}.to`}
              mode="time"
              label={t('hours.to')}
            />
            <IconButton icon={X} label={t('hours.remove')} onPress={() => remove(index)} />
          </Row>
        </Column>
      ))}
      {spans.length > 0 && spans.length < MAX_SPANS && (
        <Row>
          <Button variant="ghost" icon={Plus} label={t('hours.add')} onPress={add} />
        </Row>
      )}
    </Column>
  );
}

function Days({ control, index }: { control: ProviderControl; index: number }) {
  const { t } = useTranslation('directory');
  const { weekday } = useCalendar();
  const {
    field: { value: days, onChange },
    fieldState,
  } = useController({ control, name: `hours.${index}.days` });
  return (
    <Field label={t('hours.days')} error={fieldState.error?.message}>
      <Row wrap gap="xs" role="group" aria-label={t('hours.days')}>
        {EVERY_DAY.map((day) => (
          <Chip
            key={day}
            label={weekday(day)}
            selected={days.includes(day)}
            onPress={() => onChange(EVERY_DAY.filter((other) => days.includes(other) !== (other === day)))}
          />
        ))}
      </Row>
    </Field>
  );
}
