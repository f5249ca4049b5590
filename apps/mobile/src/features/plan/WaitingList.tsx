import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ComponentRef, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MINUTE } from '@taxi/domain/common/time';
import type { PlannedSlot } from '@taxi/domain/jobs/plan';
import { useJobFormat } from '@/i18n/use-format';
import { useDropTarget } from '@/platform/drag';
import { makeStyles, RouteLine, Row, Text, useLayout } from '@/ui';
import { Booking } from './Booking';
import { useKeptInView } from './use-kept-in-view';
import type { Pencilling } from './use-pencilling';

/** The day's jobs with no driver: a column at a desk, a strip elsewhere. A booking dropped here loses its driver. */
export function WaitingList({ slots, pencilling }: { slots: PlannedSlot[]; pencilling: Pencilling }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { isDesk } = useLayout();
  const view = useRef<ComponentRef<typeof View>>(null);
  const list = useRef<FlashListRef<PlannedSlot>>(null);
  const isOver = useDropTarget(view, pencilling.move);
  useKeptInView(list, pencilling.chosen ? slots.indexOf(pencilling.chosen) : -1);
  return (
    <View ref={view} role="group" aria-label={t('toPlan')} style={[styles.list, isOver && styles.over]}>
      <Text variant="label" color="textMuted" style={styles.words}>
        {t('toPlan')} · {slots.length}
      </Text>
      {slots.length > 0 ? (
        <FlashList
          key={String(isDesk)}
          ref={list}
          horizontal={!isDesk}
          data={slots}
          keyExtractor={({ job }) => job.id}
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item }) => <WaitingBooking slot={item} pencilling={pencilling} />}
        />
      ) : (
        isDesk && (
          <Text color="textMuted" style={styles.words}>
            {t('allPlanned')}
          </Text>
        )
      )}
    </View>
  );
}

function WaitingBooking({
  slot: { job, start, end },
  pencilling,
}: {
  slot: PlannedSlot;
  pencilling: Pencilling;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { time, duration, zoneNote } = useJobFormat(job);
  const remarks = [zoneNote, duration((end - start) / MINUTE), t('passengers', { count: job.passengers })];
  return (
    <Booking job={job} pencilling={pencilling} style={styles.booking}>
      <Row align="baseline">
        <Text variant="figure">{time(start)}</Text>
        <Text variant="small" color="textMuted" numberOfLines={1} style={{ flex: 1 }}>
          {remarks.filter(Boolean).join(' · ')}
        </Text>
      </Row>
      <RouteLine from={job.pickupAddress} to={job.destAddress} numberOfLines={1} />
    </Booking>
  );
}

const useStyles = makeStyles(({ colors, gutter, size, space }) => {
  const isDesk = size === 'desk';
  return {
    list: {
      borderColor: colors.rule,
      ...(isDesk ? { width: 280, borderRightWidth: 1 } : { borderBottomWidth: 1 }),
    },
    over: { backgroundColor: colors.hover },
    words: { paddingHorizontal: gutter, paddingVertical: space.sm },
    booking: {
      paddingLeft: gutter,
      paddingRight: space.md,
      paddingVertical: isDesk ? space.sm : space.xs,
      borderColor: colors.rule,
      borderTopWidth: 1,
      ...(!isDesk && { width: 250, borderRightWidth: 1 }),
    },
  };
});
