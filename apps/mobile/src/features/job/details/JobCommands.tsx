import type { StyleProp, ViewStyle } from 'react-native';
import { mayDo } from '@taxi/domain/jobs/actions';
import type { Job } from '@taxi/domain/jobs/model';
import { isHeld } from '@taxi/domain/jobs/status';
import { ContactButtons, LocationBanner, NextStepButton, NoShowButton } from '@/features/driver';

import { TrackingLinkButton } from '@/features/partners/TrackingLinkButton';
import { useMember } from '@/sync';
import { Column, makeStyles, Row } from '@/ui';
import { CommandButton } from '../CommandButton';
import { commandsFor } from '../commands';
import { useInstant } from '../use-instant';

/** What the job is waiting for from this user, if anything. */
export function NextCommands({ job, style }: { job: Job; style?: StyleProp<ViewStyle> }) {
  const member = useMember();
  const { next } = commandsFor(member, job, useInstant());
  const takesSteps = isHeld(job.status) && member.role !== 'operator';
  if (next.length === 0 && !takesSteps) return null;
  return (
    <Column gap="sm" style={style}>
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
              variant={index === 0 ? 'primary' : 'secondary'}
              style={{ flexGrow: 1 }}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

export function OtherCommands({ job }: { job: Job }) {
  const member = useMember();
  const styles = useStyles();
  const now = useInstant();
  const { others } = commandsFor(member, job, now);
  return (
    <Column gap="sm">
      {isHeld(job.status) && job.driverId === member.id && (
        <>
          <LocationBanner />
          <ContactButtons job={job} />
        </>
      )}
      <NoShowButton job={job} />
      <Row wrap align="stretch">
        {mayDo(member, job, 'shareTracking', now) && (
          <Column style={styles.half}>
            <TrackingLinkButton job={job} />
          </Column>
        )}
        {others.map((command) => (
          <CommandButton
            key={command}
            command={command}
            job={job}
            withShortcut
            variant={command === 'cancel' || command === 'requestCancel' ? 'danger' : 'secondary'}
            style={[styles.half, styles.snug]}
          />
        ))}
      </Row>
    </Column>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  half: { flexGrow: 1, flexBasis: size === 'tablet' ? '30%' : '40%', minWidth: 150 },
  snug: { paddingHorizontal: space.xs },
}));
