import type { Job } from '@taxi/domain/jobs/model';
import { useJobFormat } from '@/i18n/use-format';
import { Column, Text, useNow } from '@/ui';

/** The time first and heavy, as in a timetable, with its day when that is not today. */
export function ScheduledTime({
  job,
  at = job.scheduledAt,
  variant = 'figure',
}: {
  job: Job;
  at?: string;
  variant?: 'figure' | 'display';
}) {
  const { day, isToday, time, zoneNote } = useJobFormat(job);
  const now = useNow();
  return (
    <Column>
      {!isToday(at, now) && (
        <Text variant="label" color="warning">
          {day(at, now)}
        </Text>
      )}
      <Text variant={variant}>{time(at)}</Text>
      {zoneNote && (
        <Text variant="small" color="textMuted">
          {zoneNote}
        </Text>
      )}
    </Column>
  );
}
