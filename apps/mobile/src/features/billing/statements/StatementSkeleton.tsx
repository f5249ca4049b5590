import { Column, GhostBox, GhostRows, GhostText, makeStyles, Row, Skeleton, useLayout } from '@/ui';

export function StatementSkeleton() {
  const styles = useStyles();
  const { isDesk } = useLayout();
  return (
    <Skeleton grow style={styles.statement}>
      <Column gap="lg" style={styles.top}>
        {!isDesk && <GhostBox />}
        <Column gap="xxs">
          <GhostText variant="label" width={48} />
          <GhostText variant="display" width={176} />
        </Column>
        <GhostText width={320} />
      </Column>
      <GhostBox />
      <GhostRows count={8} style={styles.line}>
        <Row gap="md" align="flex-start">
          <GhostText width={54} />
          <Column grow>
            <GhostText width={120} />
            <GhostText variant="small" width={isDesk ? 320 : 160} />
          </Column>
          <GhostText width={64} />
        </Row>
      </GhostRows>
    </Skeleton>
  );
}

const useStyles = makeStyles(({ gutter, space }) => ({
  statement: { overflow: 'hidden' },
  top: { padding: gutter, paddingBottom: space.md },
  line: { paddingHorizontal: gutter, paddingVertical: space.md },
}));
