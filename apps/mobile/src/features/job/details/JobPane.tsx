import { useEffect, useRef, type ComponentRef } from 'react';
import { ScrollView } from 'react-native';
import { useJob } from '@/sync';
import { Column, makeStyles, QueryView, Row, useLayout } from '@/ui';
import { NextCommands, OtherCommands } from './JobCommands';
import { JobFacts } from './JobFacts';
import { JobHeader } from './JobHeader';
import { JobMap } from './JobMap';
import { JobNotices } from './JobNotices';
import { Timeline } from './Timeline';

/** Everything about one job. On a phone its next action stays at the bottom, under the thumb. */
export function JobPane({ jobId, mapBeside }: { jobId: string; mapBeside: boolean }) {
  const styles = useStyles();
  const { isPhone } = useLayout();
  const query = useJob(jobId);
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  useEffect(() => scroller.current?.scrollTo({ y: 0, animated: false }), [jobId]);
  return (
    <Column grow testID="job-details">
      <QueryView query={query}>
        {(job) => (
          <Row grow align="stretch" style={styles.columns}>
            <Column style={mapBeside ? styles.besideMap : styles.alone}>
              {/* The parts with state start afresh for each job; the map, which is slow to open, stays. */}
              <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.content}>
                <JobHeader job={job} />
                <JobNotices key={`notices ${job.id}`} job={job} />
                {!isPhone && <NextCommands key={`next ${job.id}`} job={job} />}
                {!mapBeside && (
                  <Column style={styles.embeddedMap}>
                    <JobMap job={job} embedded />
                  </Column>
                )}
                <JobFacts job={job} />
                <OtherCommands key={`others ${job.id}`} job={job} />
                <Timeline job={job} state={query.timeline} onRetry={query.refetch} />
              </ScrollView>
              {isPhone && <NextCommands job={job} style={styles.footer} />}
            </Column>
            {mapBeside && <JobMap job={job} />}
          </Row>
        )}
      </QueryView>
    </Column>
  );
}

const useStyles = makeStyles(({ colors, gutter, size, space }) => ({
  columns: { gap: 0 },
  alone: { flex: 1, minWidth: 0 },
  besideMap: { width: '55%', maxWidth: 600, borderRightWidth: 1, borderColor: colors.rule },
  content: { gap: space.lg, padding: gutter, paddingTop: space.lg, paddingBottom: space.xxl },
  embeddedMap: { height: size === 'tablet' ? 300 : 220, borderWidth: 1, borderColor: colors.rule },
  footer: {
    paddingHorizontal: gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
