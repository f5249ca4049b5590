import { DAY } from '@taxi/domain/common/time';
import type { SheetJob } from '@taxi/domain/route-sheet/template';
import Printer from 'lucide-react-native/icons/printer';
import { useTranslation } from 'react-i18next';
import { useRouteSheet } from '@/parts/job/use-route-sheet';
import { useFormat } from '@/i18n/use-format';
import { useJob, useJobs, useMember, useUnsentCompletions } from '@/sync';
import { Column, IconButton, makeStyles, Row, Section, Text, Touchable, useNow } from '@/ui';
import { ScheduledTime } from './ScheduledTime';

/** The last day's rides, each one tap from its route sheet, whether or not the server has heard of it yet. */
export function RecentlyCompleted() {
  const { t } = useTranslation('driver');
  const member = useMember();
  const now = useNow();
  const { data: done = [] } = useJobs({ view: 'done', driverId: member.id });
  const sent = done.filter((job) => job.completion && now - Date.parse(job.statusAt) < DAY);
  const unsentIds = useUnsentCompletions().filter((id) => !sent.some((job) => job.id === id));
  if (sent.length + unsentIds.length === 0) return null;

  return (
    <Section title={t('completed.title')}>
      <Column>
        {unsentIds.map((id) => (
          <UnsentRide key={id} id={id} />
        ))}
        {sent.map((job) => (
          <CompletedRide key={job.id} job={job} />
        ))}
      </Column>
    </Section>
  );
}

function UnsentRide({ id }: { id: string }) {
  const { data: job } = useJob(id);
  return job ? <CompletedRide job={job} /> : null;
}

function CompletedRide({ job }: { job: SheetJob }) {
  const { t } = useTranslation('driver');
  const styles = useStyles();
  const { euros, km } = useFormat();
  const { print } = useRouteSheet();
  const { completion } = job;
  if (!completion) return null;

  return (
    <Row style={styles.row}>
      <Touchable href={`/jobs/${job.id}`} style={styles.link}>
        <ScheduledTime job={job} at={completion.dropoffAt} />
        <Column grow>
          <Text variant="bodyStrong" numberOfLines={1}>
            {job.destAddress}
          </Text>
          <Text variant="small" color="textMuted">
            {euros(completion.fareEur)} · {km(completion.distanceKm)}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={Printer}
        label={t('completed.print', { name: job.clientName })}
        onPress={() => print(job)}
      />
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: { borderBottomWidth: 1, borderColor: colors.rule },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.sm },
}));
