import { GhostRows, GhostText, makeStyles, Row, Skeleton } from '@/ui';

export function JobListSkeleton({ rows = 5 }: { rows?: number }) {
  const styles = useStyles();
  return (
    <Skeleton style={styles.list}>
      <GhostRows count={rows} gap="xs" style={styles.row}>
        <Row justify="space-between">
          <GhostText variant="figure" width={56} />
          <GhostText variant="figure" width={72} />
        </Row>
        <GhostText width={240} />
        <GhostText width={192} />
        <GhostText variant="small" width={144} />
      </GhostRows>
    </Skeleton>
  );
}

const useStyles = makeStyles(({ gutter, space }) => ({
  list: { flexShrink: 1, overflow: 'hidden' },
  row: { paddingHorizontal: gutter, paddingVertical: space.md },
}));
