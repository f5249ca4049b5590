import { CopyableCode, QueryView } from '@/ui';
import { useLinkCode } from './queries';

export function LinkCode() {
  return (
    <QueryView query={useLinkCode()} loadingRows={1}>
      {({ code }) => <CopyableCode code={code} />}
    </QueryView>
  );
}
