import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import { useJobFormat } from '@/i18n/use-format';
import type { ShownJobDetail, TimelineEvent } from '@/sync';
import { Badge, Banner, Button, Column, makeStyles, Row, RowsSkeleton, Section, Text } from '@/ui';
import { useInstant } from '@/parts/use-instant';
import { describeEvent, isWorthShowing } from './event-text';

type Props = { job: ShownJobDetail; state: 'loading' | 'failed' | 'loaded'; onRetry: () => void };

export function Timeline({ job, state, onRetry }: Props) {
  const { t } = useTranslation(['job', 'common']);
  const styles = useStyles();
  const events = job.events.filter(isWorthShowing);
  return (
    <Section title={t('timeline.title')} style={styles.section}>
      {state === 'loading' && <RowsSkeleton rows={2} />}
      {state === 'failed' && (
        <Banner
          tone="neutral"
          message={t('timeline.failed')}
          action={<Button label={t('common:retry')} onPress={onRetry} />}
        />
      )}
      {events.length > 0 && (
        <Column role="list" aria-label={t('timeline.title')}>
          {events.map((event, index) => (
            <Entry key={event.id} job={job} event={event} isLast={index === events.length - 1} />
          ))}
        </Column>
      )}
    </Section>
  );
}

function Entry({ job, event, isLast }: { job: Job; event: TimelineEvent; isLast: boolean }) {
  const { t } = useTranslation('job');
  const styles = useStyles();
  const format = useJobFormat(job);
  const now = useInstant();
  const { title, lines } = describeEvent(event, { t, format });
  const isMilestone = event.type === 'status' || event.type === 'assignment';
  const byline = [
    !format.isToday(event.at, now) && format.day(event.at, now),
    event.onBehalf
      ? t(event.actorRole === 'operator' ? 'timeline.forProvider' : 'timeline.onBehalf', {
          name: event.actorName,
        })
      : event.actorName,
    event.type === 'late_report' && t('timeline.receivedAt', { time: format.when(event.receivedAt, now) }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Row role="listitem" gap="md" align="stretch">
      <Text variant="bodyStrong" style={styles.time}>
        {format.time(event.at)}
      </Text>
      <Column align="center" style={styles.track}>
        <Column style={[styles.stop, isMilestone && styles.milestone]} />
        {!isLast && <Column style={styles.line} />}
      </Column>
      <Column grow gap="xxs" align="flex-start" style={styles.words}>
        <Text
          variant={isMilestone ? 'bodyStrong' : 'body'}
          color={event.type === 'late_report' ? 'warning' : 'text'}
        >
          {title}
        </Text>
        {lines.map((line) => (
          <Text key={line} variant="small" selectable style={styles.detail}>
            {line}
          </Text>
        ))}
        {byline !== '' && (
          <Text variant="small" color="textMuted">
            {byline}
          </Text>
        )}
        {event.pending && <Badge tone="warning" label={t('timeline.pending')} />}
        {event.timeFlag && event.claimedAt && (
          <Badge
            tone="warning"
            label={t(`timeline.${event.timeFlag}`, { time: format.dateTime(event.claimedAt) })}
          />
        )}
      </Column>
    </Row>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  section: { marginTop: space.md },
  time: { minWidth: 44, fontVariant: ['tabular-nums'] },
  track: { paddingTop: 6 },
  stop: { width: 9, height: 9, borderWidth: 2, borderColor: colors.border },
  milestone: { backgroundColor: colors.text, borderColor: colors.text },
  line: { flex: 1, width: 1, marginBottom: -6, backgroundColor: colors.rule },
  words: { paddingBottom: space.md },
  detail: { maxWidth: '100%' },
}));
