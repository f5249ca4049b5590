import { Column, GhostBox, GhostFacts, GhostText, Row, Skeleton, useLayout } from '@/ui';
import { usePaneStyles } from './pane-styles';

export function JobPaneSkeleton({ mapBeside }: { mapBeside: boolean }) {
  const styles = usePaneStyles();
  const { isPhone } = useLayout();
  return (
    <Skeleton grow style={styles.columns}>
      <Column style={[styles.content, mapBeside ? styles.besideMap : styles.alone]}>
        <Column gap="md">
          <Row justify="space-between">
            <GhostText variant="display" width={104} />
            <GhostText variant="figure" width={72} />
          </Row>
          <GhostBox style={{ minHeight: 4 }} />
          <Column gap="xs">
            <GhostText variant="heading" width={260} />
            <GhostText variant="heading" width={200} />
          </Column>
          <GhostText variant="figure" width={96} />
        </Column>
        {!isPhone && <GhostBox style={{ height: 44 }} />}
        {!mapBeside && <GhostBox style={styles.embeddedMap} />}
        <GhostFacts count={4} columns={2} />
      </Column>
      {mapBeside && <GhostBox style={styles.alone} />}
    </Skeleton>
  );
}
