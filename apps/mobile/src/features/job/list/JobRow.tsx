import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Instant } from '@taxi/domain/common/time';
import { urgencyOf, type Urgency } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { useFormat } from '@/i18n/use-format';
import { useHasPending, useMember } from '@/sync';
import {
  Badge,
  Column,
  makeStyles,
  Plate,
  RouteLine,
  Row,
  StatusChip,
  Text,
  Touchable,
  useLayout,
} from '@/ui';
import { CommandButton } from '../CommandButton';
import { commandsFor } from '../commands';
import { CapBadges, NeedBadges, UrgencyBadge } from '../JobMarks';
import { useCrewNotes } from '../use-crew-notes';
import { useInstant } from '../use-instant';

type Props = {
  job: Job;
  isSelected: boolean;
  /** Its main button is the screen's yellow one. */
  isLeading: boolean;
  onOpen: (jobId: string) => void;
};

export const JobRow = memo(function JobRow({ job, isSelected, isLeading, onOpen }: Props) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const format = useFormat();
  const member = useMember();
  const now = useInstant();
  const urgency = urgencyOf(job, now);
  const { next } = commandsFor(member, job, now);
  const parties =
    member.role === 'operator'
      ? [job.clientName, job.caseRef, job.providerName]
      : [job.customerName, job.caseRef];

  return (
    <Column testID={`job-${job.id}`} style={[styles.row, isSelected && styles.selected]}>
      {urgency && <Column style={styles.urgentEdge} />}
      <Touchable
        aria-current={isSelected}
        onPress={() => onOpen(job.id)}
        style={styles.summary}
        activeStyle={isSelected ? styles.selected : undefined}
      >
        <Column style={[styles.time, next[0] === 'print' && styles.aboveButton]}>
          <Text variant="figure">{format.time(job.scheduledAt)}</Text>
          <Text variant="small" color="textMuted">
            {format.day(job.scheduledAt, now)}
          </Text>
        </Column>
        <Column grow gap="xs">
          <RouteLine
            from={job.pickupAddress}
            to={job.destAddress}
            numberOfLines={isPhone && !isFinal(job.status) ? 2 : 1}
          />
          <Text variant="small" color="textMuted" numberOfLines={2}>
            {parties.filter(Boolean).join(' · ')}
          </Text>
          <Marks job={job} urgency={urgency} now={now} />
        </Column>
      </Touchable>
      {next[0] === 'print' && <CommandButton iconOnly command="print" job={job} style={styles.underTime} />}
      {next.length > 0 && next[0] !== 'print' && (
        <Row wrap style={styles.commands}>
          {next.map((command, index) => (
            <CommandButton
              key={`${job.id} ${command}`}
              command={command}
              job={job}
              variant={isLeading && index === 0 ? 'primary' : 'secondary'}
              style={styles.sharesWidth}
            />
          ))}
        </Row>
      )}
    </Column>
  );
});

function Marks({ job, urgency, now }: { job: Job; urgency: Urgency | null; now: Instant }) {
  const { t } = useTranslation(['job', 'common']);
  const format = useFormat();
  const { stranded, pencilledName } = useCrewNotes(job);
  const isUnsent = useHasPending(job.id);
  const isOpen = !isFinal(job.status);
  const remarks = [
    job.driverName,
    job.completion && format.euros(job.completion.fareEur),
    job.rejectReason,
    isOpen && job.promisedAt && !job.onSiteAt && t('promise.by', { time: format.when(job.promisedAt, now) }),
    isOpen && format.ago(job.createdAt, now),
  ];
  return (
    <Row wrap gap="xs">
      <StatusChip status={job.status} />
      {urgency && <UrgencyBadge urgency={urgency} />}
      {stranded && <Badge tone="danger" icon={TriangleAlert} label={t(`stranded.${stranded}`)} />}
      {isUnsent && <Badge tone="warning" label={t('timeline.pending')} />}
      {job.nextJobId && <Badge label={t('forward.sentOn')} />}
      {pencilledName && <Badge icon={Pencil} label={pencilledName} />}
      {isOpen && job.driverId === null && <Badge label={t('common:passengers', { count: job.passengers })} />}
      {isOpen && <NeedBadges needs={job.needs} />}
      {job.status === 'received' && <CapBadges job={job} />}
      {job.vehiclePlate && <Plate plate={job.vehiclePlate} />}
      <Text variant="small" color="textMuted" numberOfLines={2} style={{ flexShrink: 1 }}>
        {remarks.filter(Boolean).join(' · ')}
      </Text>
    </Row>
  );
}

const TIME_WIDTH = 64;

const useStyles = makeStyles(({ colors, controlHeight, gutter, space }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  selected: { backgroundColor: colors.selected },
  urgentEdge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 4,
    zIndex: 1,
    backgroundColor: colors.danger,
  },
  summary: {
    flexDirection: 'row',
    gap: space.sm,
    paddingLeft: gutter,
    paddingRight: space.lg,
    paddingVertical: space.md,
  },
  time: { minWidth: TIME_WIDTH },
  aboveButton: { paddingBottom: controlHeight },
  commands: { paddingLeft: gutter + TIME_WIDTH + space.sm, paddingRight: space.lg, paddingBottom: space.md },
  underTime: {
    position: 'absolute',
    left: gutter,
    bottom: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sharesWidth: { flexGrow: 1 },
}));
