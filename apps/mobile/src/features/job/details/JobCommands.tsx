import type { StyleProp, ViewStyle } from 'react-native';
import { isProxy, mayDo } from '@taxi/domain/jobs/actions';
import { latePickupOf } from '@taxi/domain/jobs/driver-claims';
import type { Job, JobDetail } from '@taxi/domain/jobs/model';
import { isFinal, isHeld } from '@taxi/domain/jobs/status';
import { linkExpiry } from '@taxi/domain/tracking/passenger-view';
import {
  ContactButtons,
  LocationBanner,
  NextStepButton,
  NoShowButton,
  ReportSeen,
  UndoButton,
} from '@/features/driver';
import { RevokeLinksButton, RevokeProviderLinkButton, TrackingLinkButton } from '@/features/partners';
import { useMember } from '@/sync';
import { Column, makeStyles, Row } from '@/ui';
import { CommandButton } from '@/parts/job/CommandButton';
import { commandsFor, type Command } from '@/parts/job/commands';
import { useInstant } from '@/parts/use-instant';

/** What the job is waiting for from this user, if anything. */
export function NextCommands({ job, style }: { job: JobDetail; style?: StyleProp<ViewStyle> }) {
  const member = useMember();
  const { next, main } = commandsFor(member, job, useInstant());
  const takesSteps = isHeld(job.status) && (member.role !== 'operator' || isProxy(member, job));
  if (next.length === 0 && !takesSteps) return null;
  return (
    <Column gap="sm" style={style}>
      {job.driverId === member.id && <ReportSeen jobs={[job]} />}
      {takesSteps ? (
        <NextStepButton job={job} />
      ) : (
        <Row wrap>
          {next.map((command, index) => (
            <CommandButton
              key={command}
              command={command}
              job={job}
              withShortcut
              size="large"
              variant={
                command === (latePickupOf(job, job.events) ? 'noTaxiNeeded' : main) ? 'primary' : 'secondary'
              }
              style={{ flexGrow: 1, width: next.length > 2 && index === 0 ? '100%' : undefined }}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const isEnding = (command: Command) => command === 'cancel' || command === 'requestCancel';

export function OtherCommands({ job }: { job: Job }) {
  const member = useMember();
  const styles = useStyles();
  const now = useInstant();
  const { others } = commandsFor(member, job, now);
  const sharesTracking = mayDo(member, job, 'shareTracking', now);
  const hasEndedLinks = isFinal(job.status) && member.role !== 'driver' && now < linkExpiry(job);
  const entry = (command: Command) => (
    <CommandButton
      key={command}
      command={command}
      job={job}
      withShortcut
      listed
      variant={isEnding(command) ? 'danger' : 'secondary'}
      style={styles.entry}
    />
  );
  return (
    <Column gap="sm">
      {isHeld(job.status) && job.driverId === member.id && (
        <>
          <LocationBanner />
          <ContactButtons job={job} />
        </>
      )}
      <NoShowButton job={job} />
      <UndoButton job={job} />
      {(others.length > 0 || sharesTracking || hasEndedLinks) && (
        <Row wrap align="stretch" style={styles.list}>
          {others.filter((command) => !isEnding(command)).map(entry)}
          {sharesTracking && <TrackingLinkButton job={job} style={styles.entry} />}
          {hasEndedLinks && (
            <RevokeLinksButton listed variant="secondary" jobId={job.id} style={styles.entry} />
          )}
          <RevokeProviderLinkButton job={job} style={styles.entry} />
          {others.filter(isEnding).map(entry)}
        </Row>
      )}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  list: { gap: 0, padding: space.xs, backgroundColor: colors.sunken },
  entry: { minWidth: size === 'tablet' ? '33.3%' : '50%', maxWidth: '100%' },
}));
