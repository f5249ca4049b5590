import { useFormat } from '@/i18n/use-format';
import { Column, Text, useNow } from '@/ui';

/** The time first and heavy, as in a timetable, with its day when that is not today. */
export function ScheduledTime({ at, variant = 'figure' }: { at: string; variant?: 'figure' | 'display' }) {
  const { day, isToday, time } = useFormat();
  const now = useNow();
  return (
    <Column>
      {!isToday(at, now) && (
        <Text variant="label" color="warning">
          {day(at, now)}
        </Text>
      )}
      <Text variant={variant}>{time(at)}</Text>
    </Column>
  );
}
