import type { ReactNode } from 'react';
import { JobMap } from '@/features/job/details/JobMap';
import { useJob } from '@/sync';
import { Column, makeStyles, Row, useLayout } from '@/ui';

/** At a desk, a screen made for a phone keeps a narrow column and the job's map takes the rest. */
export function BesideJobMap({ jobId, children }: { jobId: string | undefined; children: ReactNode }) {
  const styles = useStyles();
  const { isDesk } = useLayout();
  const hasMap = isDesk && jobId !== undefined;
  return (
    <Row grow align="stretch" style={styles.panes}>
      <Column grow={!hasMap} style={hasMap && styles.narrow}>
        {children}
      </Column>
      {hasMap && <MapOfJob id={jobId} />}
    </Row>
  );
}

function MapOfJob({ id }: { id: string }) {
  const { data: job } = useJob(id);
  return job ? <JobMap job={job} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { gap: 0 },
  narrow: { width: 520, borderRightWidth: 1, borderColor: colors.rule },
}));
