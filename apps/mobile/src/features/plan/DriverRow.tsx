import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ComponentRef, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { clashWith, type PlannedSlot } from '@taxi/domain/jobs/plan';
import { useJobFormat } from '@/i18n/use-format';
import { useDropTarget } from '@/platform/drag';
import { Icon, makeStyles, Text, Touchable, useLayout } from '@/ui';
import { Booking } from './Booking';
import { MIN_BLOCK_WIDTH, type TimeScale } from './time-scale';
import type { DriverDay } from './use-day-plan';
import { isMovable, type Pencilling } from './use-pencilling';

export const NAME_WIDTH = 160;
const LANE_HEIGHT = { desk: 40, touch: 48 };
const LANE_GAP = 4;

type Props = { scale: TimeScale; pencilling: Pencilling };

/** One driver along the day. With a booking in hand, the whole row is the button that pencils it in. */
export function DriverRow({ row, scale, pencilling }: Props & { row: DriverDay }) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const laneHeight = LANE_HEIGHT[useLayout().isDesk ? 'desk' : 'touch'];
  const { driver } = row;
  const { inHand, cursor, move } = pencilling;
  const view = useRef<ComponentRef<typeof View>>(null);
  const button = useRef<ComponentRef<typeof View>>(null);
  const isOver = useDropTarget(view, (jobId) => move(jobId, row));
  const hasCursor = cursor === row;
  useEffect(() => {
    if (hasCursor) button.current?.focus();
  }, [hasCursor, driver.id]);

  const { blocks, lanes } = scale.inLanes(row.slots);
  const offered = inHand?.job.pencilledDriverId === driver.id ? undefined : inHand;
  const wouldClash = offered && clashWith(offered, row.everySlot);
  const warning = wouldClash ? t('clash.would') : row.slots.some(({ clash }) => clash) && t('clash.label');
  return (
    <View
      ref={view}
      role="group"
      aria-label={driver.displayName}
      style={[styles.row, (isOver || hasCursor) && styles.aimedAt]}
    >
      {inHand && (
        <Touchable
          ref={button}
          aria-label={[t('pencilFor', { name: driver.displayName }), warning].filter(Boolean).join('. ')}
          style={StyleSheet.absoluteFill}
          onPress={() => move(inHand.job.id, row)}
        />
      )}
      <View style={styles.name}>
        <Text
          variant="smallStrong"
          color={driver.active ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.shrinks}
        >
          {driver.displayName}
        </Text>
        {warning && (
          <Text variant="label" color="danger">
            {warning}
          </Text>
        )}
      </View>
      <View style={[styles.track, { height: lanes * laneHeight + LANE_GAP }]}>
        {offered && <View style={[styles.outline, wouldClash && styles.clashing, scale.place(offered)]} />}
        {blocks.map(({ slot, lane, ...box }, index) => (
          <Block
            // By position, so that a row that is reused while scrolling keeps its views.
            key={index}
            {...{ slot, scale, pencilling }}
            box={{ ...box, top: lane * laneHeight + LANE_GAP, height: laneHeight - LANE_GAP }}
          />
        ))}
      </View>
    </View>
  );
}

type BlockProps = Props & { slot: PlannedSlot; box: Record<'left' | 'top' | 'width' | 'height', number> };

function Block({ slot, box, scale, pencilling }: BlockProps) {
  const { t } = useTranslation('plan');
  const styles = useStyles();
  const { job, start, end, clash } = slot;
  const { time, zonedTime } = useJobFormat(job);
  const length = scale.place(slot);
  const words = [
    `${time(start)}–${zonedTime(end)}`,
    job.pickupAddress,
    job.destAddress,
    clash && t('clash.label'),
  ];
  return (
    <Booking
      job={job}
      pencilling={pencilling}
      label={words.filter(Boolean).join(', ')}
      style={[styles.block, !isMovable(job) && styles.assigned, clash && styles.clashing, box]}
    >
      {(clash ?? isMovable(job)) && (
        <Icon as={clash ? TriangleAlert : Pencil} size={12} color={clash ? 'danger' : 'textMuted'} />
      )}
      <Text variant="smallStrong" maxFontSizeMultiplier={1} numberOfLines={1} style={styles.shrinks}>
        {box.width > MIN_BLOCK_WIDTH * 1.6 ? `${zonedTime(start)} ${job.destAddress}` : time(start)}
      </Text>
      <View style={[styles.length, { left: length.left - box.left - 1, width: length.width }]} />
    </Booking>
  );
}

const useStyles = makeStyles(({ colors, gutter, radius, size, space }) => {
  const isPhone = size === 'phone';
  return {
    row: {
      flexDirection: isPhone ? 'column' : 'row',
      paddingHorizontal: gutter,
      borderBottomWidth: 1,
      borderColor: colors.rule,
    },
    aimedAt: { backgroundColor: colors.selected },
    name: {
      pointerEvents: 'none',
      ...(isPhone
        ? { flexDirection: 'row', alignItems: 'baseline', gap: space.sm, paddingTop: space.xs }
        : { width: NAME_WIDTH, justifyContent: 'center', paddingRight: space.sm }),
    },
    shrinks: { flexShrink: 1 },
    track: { flexGrow: 1, pointerEvents: 'box-none' },
    outline: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      pointerEvents: 'none',
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.border,
      backgroundColor: colors.selected,
    },
    block: {
      position: 'absolute',
      flexDirection: 'row',
      alignItems: 'center',
      gap: space.xxs,
      paddingHorizontal: space.xxs,
      borderWidth: 1,
      borderRadius: radius,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    assigned: { borderColor: colors.info, backgroundColor: colors.infoFill },
    clashing: { borderColor: colors.danger, backgroundColor: colors.dangerFill },
    length: { position: 'absolute', bottom: -1, height: 4, backgroundColor: colors.text },
  };
});
