import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { router, useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Job } from '@taxi/domain/jobs/model';
import type { useJobs } from '@/sync';
import { LoadingState, QueryView, useLayout, useShortcut } from '@/ui';
import { JobRow } from './JobRow';

const selectJob = (jobId: string) => router.setParams({ job: jobId });
const visitJob = (jobId: string) => router.push(`/jobs/${jobId}`);

type Props = {
  jobs: ReturnType<typeof useJobs>;
  empty: ReactNode;
  /** Drops a selection that the list no longer holds, as a search must. */
  followsResults?: boolean;
};

/** At a desk a row opens beside the list, as `?job=<id>`; elsewhere it opens a screen of its own. */
export function JobList({ jobs, empty, followsResults }: Props) {
  const { isDesk } = useLayout();
  const { job: selectedId } = useLocalSearchParams<{ job?: string }>();

  // Kept in the URL from the start, so that a job arriving at the top never takes the keyboard's next command.
  const isStale = followsResults && jobs.data?.every(({ id }) => id !== selectedId);
  const wantedId = selectedId && !isStale ? selectedId : jobs.data?.[0]?.id;
  const mustSelect = useIsFocused() && isDesk && wantedId !== selectedId;
  // The screen's own navigator, because the router ignores parameters set while the app is still opening.
  const navigation = useNavigation<{ setParams(params: { job?: string }): void }>();
  useEffect(() => {
    if (mustSelect) navigation.setParams({ job: wantedId });
  }, [navigation, mustSelect, wantedId]);

  return (
    <QueryView query={jobs}>
      {(data) =>
        data.length === 0 ? (
          empty
        ) : (
          <Rows jobs={data} selectedId={selectedId} hasMore={jobs.hasMore} loadMore={jobs.loadMore} />
        )
      }
    </QueryView>
  );
}

type RowsProps = { jobs: Job[]; selectedId?: string; hasMore: boolean; loadMore: () => void };

function Rows({ jobs, selectedId, hasMore, loadMore }: RowsProps) {
  const { t } = useTranslation('inbox');
  const { isDesk } = useLayout();
  const list = useRef<FlashListRef<Job>>(null);

  function step(by: 1 | -1) {
    const index = Math.max(0, jobs.findIndex(({ id }) => id === selectedId) + by);
    const job = jobs[index];
    if (!job) return;
    selectJob(job.id);
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  }
  useShortcut('j', t('nextJob'), () => step(1), { enabled: isDesk });
  useShortcut('k', t('previousJob'), () => step(-1), { enabled: isDesk });
  useShortcut('ArrowDown', t('nextJob'), () => step(1), { enabled: isDesk });
  useShortcut('ArrowUp', t('previousJob'), () => step(-1), { enabled: isDesk });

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
      ListFooterComponent={hasMore ? <LoadingState rows={1} /> : null}
      renderItem={({ item, index }) => (
        <JobRow
          job={item}
          isSelected={isDesk && item.id === selectedId}
          isLeading={!isDesk && index === 0}
          onOpen={isDesk ? selectJob : visitJob}
        />
      )}
    />
  );
}
