import { useGlobalSearchParams, useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Column, makeStyles, Row, useLayout } from '@/ui';
import { JobPane } from '../details/JobPane';

/** From this window width the map has a column of its own. */
const THREE_COLUMNS_FROM = 1360;

/** Puts the selected job and its map beside a list, when there is room. */
export function JobWorkspace({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { isDesk } = useLayout();
  const { width } = useWindowDimensions();
  const { job: jobId } = useGlobalSearchParams<{ job?: string }>();
  const shownId = useIsFocused() && isDesk ? jobId : undefined;
  return (
    <Row grow align="stretch" style={styles.workspace}>
      <Column style={shownId ? styles.besidePane : styles.alone}>{children}</Column>
      {shownId && <JobPane jobId={shownId} mapBeside={width >= THREE_COLUMNS_FROM} />}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  workspace: { gap: 0 },
  alone: { flex: 1, minWidth: 0 },
  besidePane: { width: 410, borderRightWidth: 1, borderColor: colors.rule },
}));
