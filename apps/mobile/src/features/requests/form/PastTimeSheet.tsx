import { useTranslation } from 'react-i18next';
import { addMs, DAY, fromWallClock, type Instant, wallClock } from '@taxi/domain/common/time';
import { useFormatIn } from '@/i18n/use-format';
import { useInstant } from '@/parts/use-instant';
import { Button, Sheet, Text } from '@/ui';

export type PastTime = { at: Instant; timeZone: string };

/** A time typed just before midnight usually means tomorrow. The answer is the time to send. */
export function PastTimeSheet({
  at,
  timeZone,
  onAnswer,
}: PastTime & { onAnswer: (at: Instant | null) => void }) {
  const { t } = useTranslation('requests');
  const format = useFormatIn(timeZone, at);
  const now = useInstant();
  const { date, time } = wallClock(at, timeZone);
  const dayLater = fromWallClock(addMs(date, DAY).slice(0, 10), time, timeZone);
  return (
    <Sheet
      title={t('when.pastTitle')}
      onClose={() => onAnswer(null)}
      footer={
        <>
          <Button label={t('when.keep')} onPress={() => onAnswer(at)} />
          <Button
            variant="primary"
            label={`${format.day(dayLater, now)} ${format.time(dayLater)}`}
            onPress={() => onAnswer(dayLater)}
          />
        </>
      }
    >
      <Text>{t('when.pastQuestion', { time: format.when(at, now), ago: format.ago(at, now) })}</Text>
    </Sheet>
  );
}
