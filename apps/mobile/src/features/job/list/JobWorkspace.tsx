import { useGlobalSearchParams, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AnswersKeys } from '@/parts/job/CommandButton';
import type { useJobs } from '@/sync';
import { Column, makeStyles, Row, useLayout } from '@/ui';
import { JobPane } from '../details/JobPane';
import { JobPaneSkeleton } from '../details/JobPaneSkeleton';

/** From this window width the map has a column of its own. */
const THREE_COLUMNS_FROM = 1360;

type Props = { jobs: ReturnType<typeof useJobs>; children: ReactNode };

/** Puts the selected job and its map beside a list, when there is room. */
export function JobWorkspace({ jobs, children }: Props) {
  const styles = useStyles();
  const { isDesk } = useLayout();
  const { width } = useWindowDimensions();
  const { job: jobId } = useGlobalSearchParams<{ job?: string }>();
  const isSplit = useIsFocused() && isDesk;
  const mapBeside = width >= THREE_COLUMNS_FROM;
  // The list will select its first job, so the room for it is kept from the start.
  const expectsJob = jobs.data ? jobs.data.length > 0 : !jobs.error;
  const pane = jobId ? (
    <AnswersKeys value={jobs.data?.some(({ id }) => id === jobId) ?? false}>
      <JobPane jobId={jobId} mapBeside={mapBeside} />
    </AnswersKeys>
  ) : (
    expectsJob && <JobPaneSkeleton mapBeside={mapBeside} />
  );
  return (
    <Row grow align="stretch" style={styles.workspace}>
      <Column style={isSplit && pane ? styles.besidePane : styles.alone}>{children}</Column>
      {isSplit && pane}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  workspace: { gap: 0 },
  alone: { flex: 1, minWidth: 0 },
  besidePane: { width: 410, borderRightWidth: 1, borderColor: colors.rule },
}));
