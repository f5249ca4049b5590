import { CopyableCode, QueryPart, RowsSkeleton } from '@/ui';
import { useLinkCode } from './queries';

export function LinkCode() {
  return (
    <QueryPart query={useLinkCode()} loading={<RowsSkeleton rows={1} />}>
      {({ code }) => <CopyableCode code={code} />}
    </QueryPart>
  );
}
