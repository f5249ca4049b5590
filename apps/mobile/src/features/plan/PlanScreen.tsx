import { router, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import { fromWallClock, wallClock } from '@taxi/domain/common/time';
import { addDays, Day } from '@/i18n/typed-date';
import { useFormatIn } from '@/i18n/use-format';
import { now, useJobs, useMe, useMembers } from '@/sync';
import { IconButton, QueryView, Row, RowsSkeleton, Screen, Text, useShortcut } from '@/ui';
import { PlanBoard } from './PlanBoard';
import { UnansweredNotice } from './UnansweredNotice';

/** A provider's day, by its own clock. It opens on tomorrow, and stays on that day when midnight passes. */
export function PlanScreen() {
  const { t } = useTranslation('plan');
  const timeZone = useMe().organisation?.timeZone ?? DEFAULT_TIME_ZONE;
  const [tomorrow] = useState(() => addDays(wallClock(now(), timeZone).date, 1));
  const day = Day.safeParse(useLocalSearchParams().day).data ?? tomorrow;
  const noon = fromWallClock(day, '12:00', timeZone);
  const format = useFormatIn(timeZone, noon);
  const jobs = useJobs({ view: 'active' });
  const members = useMembers();

  const step = (days: number) => () => router.setParams({ day: addDays(day, days) });
  useShortcut('ArrowLeft', t('previousDay'), step(-1));
  useShortcut('ArrowRight', t('nextDay'), step(1));

  return (
    <Screen
      layout="fill"
      title={t('title')}
      subtitle={format.zoneNote}
      actions={
        <Row gap="xs">
          <IconButton icon={ChevronLeft} label={t('previousDay')} onPress={step(-1)} />
          <Text variant="heading" level={2} align="center" style={{ minWidth: 104 }}>
            {format.day(noon, now())}
          </Text>
          <IconButton icon={ChevronRight} label={t('nextDay')} onPress={step(1)} />
        </Row>
      }
    >
      <UnansweredNotice day={day} timeZone={timeZone} />
      <QueryView query={jobs} loading={<RowsSkeleton />}>
        {(open) => (
          <QueryView query={members} loading={<RowsSkeleton />}>
            {(everyone) => <PlanBoard jobs={open} members={everyone} day={day} format={format} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
