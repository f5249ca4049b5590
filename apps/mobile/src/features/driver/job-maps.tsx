import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactNode } from 'react';
import { JobMap } from '@/parts/job/JobMap';
import { useJob } from '@/sync';
import { Column, makeStyles, Row, useLayout, useTheme } from '@/ui';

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

/** A tablet has no room beside the job, but plenty under it. */
export function MapOnTablet({ jobId }: { jobId: string }) {
  const styles = useStyles();
  if (useTheme().size !== 'tablet') return null;
  return (
    <Column style={styles.under}>
      <MapOfJob id={jobId} embedded />
    </Column>
  );
}

function MapOfJob({ id, embedded }: { id: string; embedded?: boolean }) {
  // A tap's frame does not wait for the map.
  const job = useDeferredValue(useJob(id).data);
  // A screen that lies under another hands its map over to that one.
  const isInFront = useIsFocused();
  return job && isInFront ? <JobMap job={job} embedded={embedded} /> : null;
}

const useStyles = makeStyles(({ colors }) => ({
  panes: { gap: 0 },
  under: { flexGrow: 1, minHeight: 300, borderWidth: 1, borderColor: colors.rule },
  narrow: { width: 520, borderRightWidth: 1, borderColor: colors.rule },
}));
