import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import type { Attention } from '@taxi/domain/jobs/needs-attention';
import type { JobRowProps } from '@/features/job';
import { useJobFormat } from '@/i18n/use-format';
import { StopWords } from '@/parts/job/StopMarks';
import { useInstant } from '@/parts/use-instant';
import { Icon, Row, StatusChip, Text, Touchable } from '@/ui';
import { useAttentionOn } from '../attention-store';
import { UnreadMark } from '../UnreadMark';
import { useReason } from '../use-reason';
import { useTableStyles } from './table-styles';
import { type ColumnName, TEXTS, type Viewer } from './table-view';

type Props = Omit<JobRowProps, 'isLeading'> & { columns: ColumnName[]; viewer: Viewer };

const isText = (name: ColumnName): name is keyof typeof TEXTS => name in TEXTS;

export const TableRow = memo(function TableRow({ job, columns, viewer, isSelected, onOpen }: Props) {
  const styles = useTableStyles();
  const format = useJobFormat(job);
  const now = useInstant();
  const attention = useAttentionOn(job.id);
  return (
    <Touchable
      role="row"
      testID={`job-${job.id}`}
      aria-current={isSelected}
      onPress={() => onOpen(job.id)}
      style={[styles.row, isSelected && styles.selected]}
      activeStyle={isSelected ? styles.selected : undefined}
    >
      <Text role="cell" variant="bodyStrong" style={styles.time}>
        {format.time(job.scheduledAt)}{' '}
        <Text variant="small" color="textMuted">
          {[!format.isToday(job.scheduledAt, now) && format.day(job.scheduledAt, now), format.zoneNote]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Text>
      <Row role="cell" gap="xs" style={styles.attention}>
        {attention && <Reason attention={attention} />}
        {attention?.isAlsoUnread && <UnreadMark />}
      </Row>
      <View role="cell" style={styles.status}>
        <StatusChip status={job.status} />
      </View>
      {columns.filter(isText).map((name) => (
        <Text
          key={name}
          role="cell"
          variant="small"
          // A driver who is only pencilled in is written faint.
          color={name === 'driver' && job.driverId === null ? 'textMuted' : 'text'}
          numberOfLines={1}
          style={styles[name]}
        >
          {name === 'destination' && (job.stops ?? job.destProvisional) && <StopWords job={job} />}
          {TEXTS[name](job, viewer)}
        </Text>
      ))}
    </Touchable>
  );
});

function Reason({ attention }: { attention: Attention }) {
  const { label, tone } = useReason()(attention);
  return (
    <>
      <View>
        <Icon as={TriangleAlert} size={13} color={tone} />
      </View>
      <Text variant="smallStrong" color={tone} numberOfLines={1}>
        {label}
      </Text>
    </>
  );
}
