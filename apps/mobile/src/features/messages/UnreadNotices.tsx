import type { Job } from '@taxi/domain/jobs/model';
import type { Conversation } from '@taxi/domain/messages/model';
import { reachesDriver } from '@taxi/domain/messages/rules';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { useJobFormat } from '@/i18n/use-format';
import { useInstant } from '@/parts/use-instant';
import { useJob, useMember } from '@/sync';
import { Column, IconButton, makeStyles, Row, Text, toast, Touchable } from '@/ui';
import { markRead } from './mark-read';
import { Phrases } from './Phrases';
import { useConversations, useMessages } from './queries';

const withUnread = (conversations: Conversation[]) =>
  conversations.filter(({ unread }) => unread > 0).map(({ jobId }) => jobId);

/** What has been written to a driver on any of their jobs. Each stays until it is answered or put away. */
export function UnreadNotices({ held = [] }: { held?: Job[] }) {
  const { role } = useMember();
  // A dispatcher who drives finds the rest in the inbox.
  const isOwn = (jobId: string) => role === 'driver' || held.some(({ id }) => id === jobId);
  return useConversations(withUnread)
    ?.filter(isOwn)
    .map((jobId) => <OfJob key={jobId} jobId={jobId} />);
}

function OfJob({ jobId }: { jobId: string }) {
  const { data: job } = useJob(jobId);
  return job && <Notice job={job} />;
}

function Notice({ job }: { job: Job }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const format = useJobFormat(job);
  const now = useInstant();
  // An owner-driver also gets notes and complaints, which a shared phrase must not answer.
  const unread = useMessages(job.id).unread.filter(reachesDriver);
  if (unread.length === 0) return null;

  async function confirm() {
    await markRead(job, unread);
    toast.success(t('queued'));
  }
  return (
    <Column role="status" aria-label={t('unread', { count: unread.length })} gap="sm" style={styles.notice}>
      <Row>
        <Touchable href={`/jobs/${job.id}`} style={styles.job}>
          <Text variant="smallStrong" numberOfLines={1}>
            {format.when(job.scheduledAt, now)} · {job.pickupAddress}
          </Text>
        </Touchable>
        <IconButton icon={X} label={t('markRead')} onPress={() => markRead(job, unread)} />
      </Row>
      {unread.map(({ id, text, authorName, at }) => (
        <Column key={id}>
          <Text variant="heading" selectable>
            {text}
          </Text>
          <Text variant="small" color="textMuted">
            {authorName} · {format.when(at, now)}
          </Text>
        </Column>
      ))}
      <Phrases job={job} onSent={confirm} />
    </Column>
  );
}

const useStyles = makeStyles(({ colors, controlHeight, radius, space }) => ({
  notice: { padding: space.md, paddingTop: 0, borderRadius: radius, backgroundColor: colors.selected },
  job: { flex: 1, justifyContent: 'center', minHeight: controlHeight },
}));
