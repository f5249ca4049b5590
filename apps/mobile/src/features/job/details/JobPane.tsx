import { useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { isErased } from '@taxi/domain/privacy/erased';
import { Messages } from '@/features/messages';
import { PhotoButton, Photos } from '@/features/photos';
import { JobAlerts } from '@/features/alerts';
import { errorCode } from '@/i18n/error-text';
import { useJob, useMember } from '@/sync';
import { Column, QueryView, useLayout } from '@/ui';
import { useColleagues } from '../use-colleagues';
import { NextCommands, OtherCommands } from './JobCommands';
import { JobFacts } from './JobFacts';
import { JobHeader } from './JobHeader';
import { JobMap } from '@/parts/job/JobMap';
import { JobNotices } from './JobNotices';
import { JobOwner } from './JobOwner';
import { JobPaneSkeleton } from './JobPaneSkeleton';
import { NoLongerYours } from './NoLongerYours';
import { usePaneStyles } from './pane-styles';
import { Timeline } from './Timeline';

/** Everything about one job. On a phone its next action stays at the bottom, under the thumb. */
export function JobPane({ jobId, mapBeside }: { jobId: string; mapBeside: boolean }) {
  const styles = usePaneStyles();
  const { isPhone } = useLayout();
  const query = useJob(jobId);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [jobId]);
  const hasColleagues = useColleagues().length > 0;
  const isDriver = useMember().role === 'driver';
  if (isDriver && !query.data && errorCode(query.error) === 'not_found') return <NoLongerYours />;
  return (
    <Column grow testID="job-details">
      <QueryView query={query} loading={<JobPaneSkeleton mapBeside={mapBeside} />}>
        {(job) => (
          <Column grow style={styles.columns}>
            <Column style={mapBeside ? styles.besideMap : styles.alone}>
              {/* The parts with state start afresh for each job; the map, which is slow to open, stays. */}
              <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
                <JobHeader job={job} />
                <JobNotices key={`notices ${job.id}`} job={job} />
                {!isPhone && <NextCommands key={`next ${job.id}`} job={job} />}
                <Messages key={`messages ${job.id}`} job={job}>
                  {!isErased(job) && <PhotoButton job={job} />}
                </Messages>
                <Photos jobId={job.id} />
                {hasColleagues && <JobAlerts key={`alerts ${job.id}`} jobId={job.id} />}
                {!mapBeside && (
                  <Column style={styles.embeddedMap}>
                    <JobMap job={job} embedded />
                  </Column>
                )}
                <JobFacts job={job} />
                <JobOwner key={`owner ${job.id}`} job={job} />
                <OtherCommands key={`others ${job.id}`} job={job} />
                <Timeline job={job} state={query.timeline} onRetry={query.refetch} />
              </ScrollView>
              {isPhone && <NextCommands job={job} style={styles.footer} />}
            </Column>
            {mapBeside && <JobMap job={job} />}
          </Column>
        )}
      </QueryView>
    </Column>
  );
}
