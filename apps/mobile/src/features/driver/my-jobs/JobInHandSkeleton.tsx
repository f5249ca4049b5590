import { Column, GhostBox, GhostText, Row, Skeleton } from '@/ui';

export function JobInHandSkeleton() {
  return (
    <Skeleton gap="md">
      <Row justify="space-between">
        <GhostText variant="display" width={96} />
        <GhostText variant="figure" width={72} />
      </Row>
      <GhostBox style={{ minHeight: 6 }} />
      {(['title', 'body'] as const).map((variant) => (
        <Column key={variant} gap="xxs">
          <GhostText variant="label" width={72} />
          <GhostText variant={variant} width={280} />
        </Column>
      ))}
      <GhostText width={200} />
      <Row>
        <GhostBox style={{ flex: 1 }} />
        <GhostBox style={{ flex: 1 }} />
      </Row>
    </Skeleton>
  );
}
