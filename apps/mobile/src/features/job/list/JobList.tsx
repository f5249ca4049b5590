import { useIsFocused, useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { firstForNow } from '@taxi/domain/jobs/attention';
import { useInstant } from '@/parts/use-instant';
import { type useJobs, useJobsWhere } from '@/sync';
import { ErrorBanner, QueryView, useLayout } from '@/ui';
import { JobListSkeleton } from './JobListSkeleton';
import { JobRow, type JobRowProps } from './JobRow';
import { JobRows, type JobRowsProps } from './JobRows';

const asCard = (props: JobRowProps) => <JobRow {...props} />;

type Props = Partial<Pick<JobRowsProps, 'renderRow' | 'setsLaterApart'>> & {
  jobs: ReturnType<typeof useJobs>;
  empty: ReactNode;
  /** Drops a selection that the list no longer holds, as a search must. */
  followsResults?: boolean;
  /** Once the selected request has been answered, the next to arrive takes its place. */
  followsArrivals?: boolean;
};

/** At a desk a row opens beside the list, as `?job=<id>`; elsewhere it opens a screen of its own. */
export function JobList({
  jobs,
  empty,
  followsResults,
  followsArrivals,
  renderRow = asCard,
  setsLaterApart,
}: Props) {
  const { isDesk } = useLayout();
  const now = useInstant();
  const { job: selectedId } = useLocalSearchParams<{ job?: string }>();

  // Kept in the URL from the start, so that a job arriving at the top never takes the keyboard's next command.
  const isStale = followsResults && jobs.data?.every(({ id }) => id !== selectedId);
  const [selected] = useJobsWhere(({ id }) => followsArrivals === true && id === selectedId);
  const answeredAt = selected?.acceptedAt ?? selected?.closedAt;
  const arrival = answeredAt ? jobs.data?.find(({ createdAt }) => createdAt >= answeredAt) : undefined;
  const first = setsLaterApart ? firstForNow(jobs.data, now) : jobs.data?.[0];
  const wantedId = arrival?.id ?? (selectedId && !isStale ? selectedId : first?.id);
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
          <JobRows
            renderRow={renderRow}
            setsLaterApart={setsLaterApart}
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
