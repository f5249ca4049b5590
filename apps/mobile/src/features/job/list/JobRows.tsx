import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router } from 'expo-router';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { isForLater } from '@taxi/domain/jobs/attention';
import type { Job } from '@taxi/domain/jobs/model';
import { useInstant } from '@/parts/use-instant';
import { Column, makeStyles, Text, useLayout, useListKeys } from '@/ui';
import type { JobRowProps } from './JobRow';

const selectJob = (jobId: string) => router.setParams({ job: jobId });
const visitJob = (jobId: string) => router.push(`/jobs/${jobId}`);

export type JobRowsProps = {
  jobs: Job[];
  selectedId?: string;
  footer: ReactElement | null;
  loadMore: () => void;
  renderRow: (props: JobRowProps) => ReactElement;
  /** Moves the bookings that are over an hour away to the end, under a heading. */
  setsLaterApart?: boolean;
  isTable?: boolean;
};

/** Any number of jobs, with the keys that move through them. */
export function JobRows({
  jobs,
  selectedId,
  footer,
  loadMore,
  renderRow,
  setsLaterApart,
  isTable,
}: JobRowsProps) {
  const { t } = useTranslation(['inbox', 'desk']);
  const styles = useStyles();
  const { isDesk } = useLayout();
  const now = useInstant();
  const list = useRef<FlashListRef<Job | string>>(null);
  const later = setsLaterApart ? jobs.filter((job) => isForLater(job, now)) : [];
  const present = later.length > 0 ? jobs.filter((job) => !isForLater(job, now)) : jobs;
  const ordered = [...present, ...later];
  const items = later.length > 0 ? [...present, t('desk:later', { count: later.length }), ...later] : jobs;
  // By id, because FlashList does not redraw a row that has only moved.
  const leadingId = isDesk ? undefined : ordered[0]?.id;

  function step(by: 1 | -1) {
    const job = ordered[Math.max(0, ordered.findIndex(({ id }) => id === selectedId) + by)];
    if (!job) return;
    selectJob(job.id);
    list.current?.scrollToItem({ item: job, viewPosition: 0.5 });
  }
  useListKeys({ next: t('nextJob'), previous: t('previousJob') }, step);

  return (
    <FlashList<Job | string>
      ref={list}
      testID="job-list"
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? 'later' : item.id)}
      getItemType={(item) => typeof item}
      // A new job must push the others down, not arrive out of sight above them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      ListFooterComponent={footer}
      renderItem={({ item }) =>
        typeof item === 'string' ? (
          <Column role={isTable ? 'row' : undefined} style={styles.heading}>
            <Text variant="label" {...(isTable ? { role: 'cell' } : { level: 2 })}>
              {item}
            </Text>
          </Column>
        ) : (
          renderRow({
            job: item,
            isSelected: isDesk && item.id === selectedId,
            isLeading: item.id === leadingId,
            onOpen: isDesk ? selectJob : visitJob,
          })
        )
      }
    />
  );
}

const useStyles = makeStyles(({ colors, gutter, space }) => ({
  heading: {
    paddingHorizontal: gutter,
    paddingTop: space.lg,
    paddingBottom: space.xs,
    borderBottomWidth: 2,
    borderColor: colors.text,
  },
}));
