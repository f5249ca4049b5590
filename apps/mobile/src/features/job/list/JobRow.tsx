import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { urgencyOf } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import { useJobFormat } from '@/i18n/use-format';
import { useMember } from '@/sync';
import { Column, makeStyles, Plate, RouteLine, Row, StatusChip, Text, Touchable, useLayout } from '@/ui';
import { CommandButton } from '@/parts/job/CommandButton';
import { commandsFor } from '@/parts/job/commands';
import { useInstant } from '@/parts/use-instant';
import { RowMarks } from './RowMarks';

export type JobRowProps = {
  job: Job;
  isSelected: boolean;
  /** Its main button is the screen's yellow one. */
  isLeading: boolean;
  onOpen: (jobId: string) => void;
};

/** Each fact has its own place in the row, so that the eye can run down a list for it. */
export const JobRow = memo(function JobRow({ job, isSelected, isLeading, onOpen }: JobRowProps) {
  const { t } = useTranslation('job');
  const styles = useStyles();
  const { isPhone } = useLayout();
  const format = useJobFormat(job);
  const member = useMember();
  const now = useInstant();
  const urgency = urgencyOf(job, now);
  const { next, main } = commandsFor(member, job, now);
  const isPrintable = next[0] === 'print';
  const hasCommands = next.length > 0 && !isPrintable;
  const isOpen = !isFinal(job.status);
  const remarks = [
    format.zoneNote,
    !(isOpen && format.isToday(job.scheduledAt, now)) && format.day(job.scheduledAt, now),
    isOpen && t('ordered', { ago: format.ago(job.createdAt, now) }),
    job.completion && format.euros(job.completion.fareEur),
  ];
  const parties =
    member.role === 'operator'
      ? [job.caseRef, job.clientName, job.providerName]
      : [job.caseRef, job.customerName];
  const marks = <RowMarks job={job} urgency={urgency} now={now} />;

  return (
    <Column testID={`job-${job.id}`} style={[styles.row, isSelected && styles.selected]}>
      {urgency && <Column style={styles.urgentEdge} />}
      <Touchable
        aria-current={isSelected}
        onPress={() => onOpen(job.id)}
        style={[styles.summary, hasCommands && styles.aboveCommands]}
        activeStyle={isSelected ? styles.selected : undefined}
      >
        <Row align="flex-start" style={isPrintable && styles.besidePrint}>
          <Row grow wrap={isPhone} align="baseline" style={styles.when}>
            <Text variant="figure">{format.time(job.scheduledAt)}</Text>
            <Text variant="small" color="textMuted" style={styles.shrinks}>
              {remarks.filter(Boolean).join(' · ')}
            </Text>
          </Row>
          <StatusChip status={job.status} />
        </Row>
        <Row gap="md" align="flex-start">
          <Column grow>
            <RouteLine
              from={job.pickupAddress}
              to={job.destAddress}
              numberOfLines={isPhone && isOpen ? 2 : 1}
            />
          </Column>
          {!isPhone && <Crew job={job} />}
        </Row>
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {parties.filter(Boolean).join(' · ')}
        </Text>
        {job.rejectReason && (
          <Text variant="small" color="danger" numberOfLines={2}>
            {job.rejectReason}
          </Text>
        )}
        {isPhone && <Crew job={job} />}
        {(isPhone || !hasCommands) && marks}
      </Touchable>
      {isPrintable && <CommandButton iconOnly command="print" job={job} style={styles.print} />}
      {hasCommands && (
        <Row wrap justify="flex-end" style={styles.commands}>
          {!isPhone && <Column style={styles.besideCommands}>{marks}</Column>}
          <Row wrap style={isPhone ? styles.grows : styles.shrinks}>
            {next.map((command, index) => (
              <CommandButton
                key={`${job.id} ${command}`}
                command={command}
                job={job}
                variant={isLeading && command === main ? 'primary' : 'secondary'}
                style={[styles.command, isPhone && next.length > 2 && index === 0 && styles.ownLine]}
              />
            ))}
          </Row>
        </Row>
      )}
    </Column>
  );
});

function Crew({ job: { vehiclePlate, driverName } }: { job: Job }) {
  const styles = useStyles();
  if (!vehiclePlate) return null;
  return (
    <Column style={styles.crew}>
      <Plate plate={vehiclePlate} />
      <Text variant="small" numberOfLines={1} style={styles.driver}>
        {driverName}
      </Text>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, gutter, size, space, type }) => ({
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
    gap: space.xs,
    paddingLeft: gutter,
    paddingRight: size === 'desk' ? space.lg : gutter,
    paddingVertical: space.md,
  },
  aboveCommands: { paddingBottom: space.sm },
  when: { rowGap: 0 },
  shrinks: { flexShrink: 1 },
  grows: { flex: 1 },
  crew:
    size === 'phone'
      ? { flexDirection: 'row', alignItems: 'center', gap: space.sm }
      : {
          alignItems: 'flex-end',
          gap: space.xxs,
          maxWidth: size === 'desk' ? 108 : 140,
          paddingTop: space.xxs,
        },
  driver: { flexShrink: 1, maxWidth: '100%' },
  besidePrint: { paddingRight: controlHeight - space.sm },
  print: {
    position: 'absolute',
    right: size === 'tablet' ? space.md : space.xs,
    top: space.md - (controlHeight - Number(type.figure.lineHeight)) / 2,
  },
  commands: {
    paddingLeft: gutter,
    paddingRight: size === 'desk' ? space.lg : gutter,
    paddingBottom: space.md,
  },
  ownLine: { width: '100%' },
  besideCommands: { flexGrow: 1, flexShrink: 1 },
  command: { flexGrow: 1, flexShrink: 1, minWidth: size === 'desk' ? 80 : 120 },
}));
