import { isInOffice } from '@taxi/domain/jobs/authorship';
import type { Job } from '@taxi/domain/jobs/model';
import { isOpenComplaint, type Message } from '@taxi/domain/messages/model';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Flag from 'lucide-react-native/icons/flag';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/i18n/error-text';
import { useJobFormat } from '@/i18n/use-format';
import { useInstant } from '@/parts/use-instant';
import { useMember, useOnline, useOutgoing } from '@/sync';
import { Badge, Button, Column, ErrorBanner, makeStyles, Row, Text } from '@/ui';
import { ComplaintButton } from './ComplaintButton';
import { useMessages } from './queries';

const RECENT = 3;

const MARKS = {
  shared: { icon: Users, tone: 'info' },
  internal: { icon: Lock, tone: 'neutral' },
  complaint: { icon: Flag, tone: 'warning' },
  resolution: { icon: CircleCheck, tone: 'success' },
} as const;

/** What has been said on a job. Older messages fold away, unless they are unread or an open complaint. */
export function Thread({ job }: { job: Job }) {
  const { t } = useTranslation('messages');
  const { displayName, role } = useMember();
  const { query, messages, unread } = useMessages(job.id);
  const unsent = useOutgoing(job.id).flatMap(({ content, ...item }) =>
    content.kind === 'message' ? { ...item, ...content } : [],
  );
  const hasFailed = useOnline() && query.isLoadingError;
  const [isUnfolded, setUnfolded] = useState(false);

  // A message keeps its mark for as long as the job stays open, though it counts as read sooner.
  const [newIds, setNewIds] = useState<string[]>([]);
  const justCome = unread.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (justCome.length > 0) setNewIds([...newIds, ...justCome]);

  const firstWanted = messages.findIndex(
    (message, index) =>
      isUnfolded ||
      index >= messages.length - RECENT ||
      newIds.includes(message.id) ||
      isOpenComplaint(message),
  );
  const folded = Math.max(0, firstWanted);

  return (
    <>
      {hasFailed && <ErrorBanner error={query.error} onRetry={() => void query.refetch()} />}
      {folded > 0 && (
        <Button
          listed
          variant="ghost"
          label={t('earlier', { count: folded })}
          onPress={() => setUnfolded(true)}
        />
      )}
      {messages.length + unsent.length > 0 && (
        <Column role="list" aria-label={t('title')} aria-live="polite" gap="xs">
          {messages.slice(folded).map((message) => (
            <Entry
              key={message.id}
              job={job}
              message={message}
              state={newIds.includes(message.id) && <Badge tone="accent" label={t('new')} />}
            >
              {isOpenComplaint(message) && <ComplaintButton job={job} resolves={message} />}
            </Entry>
          ))}
          {unsent.map(({ id, refusal, ...message }) => (
            <Entry
              key={id}
              job={job}
              message={{ ...message, authorName: displayName, authorRole: role }}
              state={
                <Badge
                  tone={refusal ? 'danger' : 'warning'}
                  icon={CloudUpload}
                  label={t(refusal ? 'refused' : 'waiting')}
                />
              }
            >
              {refusal && (
                <Text variant="small" color="danger">
                  {errorText(refusal)}
                </Text>
              )}
            </Entry>
          ))}
        </Column>
      )}
    </>
  );
}

interface EntryProps {
  job: Job;
  message: Pick<Message, 'kind' | 'shared' | 'text' | 'authorName' | 'authorRole' | 'at'>;
  state: ReactNode;
  children: ReactNode;
}

function Entry({
  job,
  message: { kind, shared, text, authorName, authorRole, at },
  state,
  children,
}: EntryProps) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const format = useJobFormat(job);
  const now = useInstant();
  const member = useMember();
  const mark = kind !== 'message' ? kind : shared ? 'shared' : 'internal';
  const party = { operator: job.customerName, dispatcher: job.providerName, driver: t('driver') }[authorRole];
  return (
    <Column role="listitem" gap="xs" align="flex-start" style={[styles.entry, styles[mark]]}>
      <Row wrap gap="xs" style={styles.whole}>
        <Text variant="small" color="textMuted" style={styles.byline}>
          <Text variant="smallStrong">{authorName}</Text>
          {` · ${party} · ${format.when(at, now)}`}
        </Text>
        {state}
        {isInOffice(member) && <Badge {...MARKS[mark]} label={t(`mark.${mark}`)} />}
      </Row>
      <Text selectable style={styles.whole}>
        {text}
      </Text>
      {children}
    </Column>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  entry: { padding: space.sm, paddingLeft: space.md, borderLeftWidth: 2 },
  shared: { borderColor: colors.info },
  internal: { borderColor: colors.border, backgroundColor: colors.sunken },
  complaint: { borderColor: colors.warning },
  resolution: { borderColor: colors.success },
  whole: { width: '100%' },
  byline: { flexGrow: 1, flexShrink: 1 },
}));
