import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import type { JobRowProps } from '@/features/job';
import { useJobFormat } from '@/i18n/use-format';
import { useInstant } from '@/parts/use-instant';
import { useMember } from '@/sync';
import { Badge, Column, makeStyles, Row, StatusChip, Text, Touchable } from '@/ui';
import { useAttentionOn } from './attention-store';
import { UnreadMark } from './UnreadMark';
import { useReason } from './use-reason';

type Props = Omit<JobRowProps, 'isLeading'> & { action: ReactNode };

/** A job in short: when, what is the matter, where, whose, and one button. */
export function BriefRow({ job, isSelected, onOpen, action }: Props) {
  const styles = useStyles();
  const format = useJobFormat(job);
  const now = useInstant();
  const reasonOf = useReason();
  const attention = useAttentionOn(job.id);
  const party = useMember().role === 'operator' ? job.providerName : job.customerName;
  const day = [!format.isToday(job.scheduledAt, now) && format.day(job.scheduledAt, now), format.zoneNote];
  return (
    <Column testID={`job-${job.id}`} style={[styles.row, isSelected && styles.selected]}>
      <Touchable
        aria-current={isSelected}
        onPress={() => onOpen(job.id)}
        style={styles.summary}
        activeStyle={styles.summary}
      >
        <Row wrap style={styles.firstLine}>
          <Text variant="figure">{format.time(job.scheduledAt)}</Text>
          <Text variant="small" color="textMuted" style={styles.day}>
            {day.filter(Boolean).join(' · ')}
          </Text>
          {attention?.isAlsoUnread && <UnreadMark />}
          {attention ? (
            <Badge icon={TriangleAlert} {...reasonOf(attention)} />
          ) : (
            <StatusChip status={job.status} />
          )}
        </Row>
        <Text numberOfLines={1}>{job.pickupAddress}</Text>
      </Touchable>
      <Row wrap justify="flex-end">
        <Text variant="small" color="textMuted" numberOfLines={2} style={styles.parties}>
          {[job.caseRef, party, job.driverName].filter(Boolean).join(' · ')}
        </Text>
        {action}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, gutter, size, space }) => ({
  row: {
    paddingLeft: gutter,
    paddingRight: size === 'desk' ? space.lg : gutter,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  selected: { backgroundColor: colors.selected },
  summary: { gap: space.xxs, paddingTop: space.sm, paddingBottom: space.xs },
  firstLine: { rowGap: 0 },
  day: { flexGrow: 1 },
  parties: { flexGrow: 1, flexShrink: 1, flexBasis: 80 },
}));
