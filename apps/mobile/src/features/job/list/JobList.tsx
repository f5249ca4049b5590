import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import { type useJobs, useJobsWhere } from '@/sync';
import { ErrorBanner, QueryView, useLayout, useListKeys } from '@/ui';
import { JobListSkeleton } from './JobListSkeleton';
import { JobRow } from './JobRow';

const selectJob = (jobId: string) => router.setParams({ job: jobId });
const visitJob = (jobId: string) => router.push(`/jobs/${jobId}`);

type Props = {
  jobs: ReturnType<typeof useJobs>;
  empty: ReactNode;
  /** Drops a selection that the list no longer holds, as a search must. */
  followsResults?: boolean;
  /** Once the selected request has been answered, the next to arrive takes its place. */
  followsArrivals?: boolean;
};

/** At a desk a row opens beside the list, as `?job=<id>`; elsewhere it opens a screen of its own. */
export function JobList({ jobs, empty, followsResults, followsArrivals }: Props) {
  const { isDesk } = useLayout();
  const { job: selectedId } = useLocalSearchParams<{ job?: string }>();

  // Kept in the URL from the start, so that a job arriving at the top never takes the keyboard's next command.
  const isStale = followsResults && jobs.data?.every(({ id }) => id !== selectedId);
  const [selected] = useJobsWhere(({ id }) => followsArrivals === true && id === selectedId);
  const answeredAt = selected?.acceptedAt ?? selected?.closedAt;
  const arrival = answeredAt ? jobs.data?.find(({ createdAt }) => createdAt >= answeredAt) : undefined;
  const wantedId = arrival?.id ?? (selectedId && !isStale ? selectedId : jobs.data?.[0]?.id);
  const mustSelect = useIsFocused() && isDesk && wantedId !== selectedId;
  // The screen's own navigator, because the router ignores parameters set while the app is still opening.
  const navigation = useNavigation<{ setParams(params: { job?: string }): void }>();
  useEffect(() => {
    if (mustSelect) navigation.setParams({ job: wantedId });
  }, [navigation, mustSelect, wantedId]);

  const footer = jobs.error ? (
    <ErrorBanner error={jobs.error} onRetry={jobs.loadMore} />
  ) : (
    <JobListSkeleton rows={1} />
  );
  return (
    <QueryView query={jobs} loading={<JobListSkeleton />}>
      {(data) =>
        data.length === 0 ? (
          empty
        ) : (
          <Rows
            jobs={data}
            selectedId={selectedId}
            footer={jobs.hasMore ? footer : null}
            loadMore={jobs.loadMore}
          />
        )
      }
    </QueryView>
  );
}

type RowsProps = { jobs: Job[]; selectedId?: string; footer: ReactElement | null; loadMore: () => void };

function Rows({ jobs, selectedId, footer, loadMore }: RowsProps) {
  const { t } = useTranslation('inbox');
  const { isDesk } = useLayout();
  const list = useRef<FlashListRef<Job>>(null);
  // By id, because FlashList does not redraw a row that has only moved.
  const leadingId = isDesk ? undefined : jobs[0]?.id;

  function step(by: 1 | -1) {
    const index = Math.max(0, jobs.findIndex(({ id }) => id === selectedId) + by);
    const job = jobs[index];
    if (!job) return;
    selectJob(job.id);
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }
  useListKeys({ next: t('nextJob'), previous: t('previousJob') }, step);

  return (
    <FlashList
      ref={list}
      testID="job-list"
      data={jobs}
      keyExtractor={({ id }) => id}
      // A new job must push the others down, not arrive out of sight above them.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={loadMore}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <JobRow
          job={item}
          isSelected={isDesk && item.id === selectedId}
          isLeading={item.id === leadingId}
          onOpen={isDesk ? selectJob : visitJob}
        />
      )}
    />
  );
}
