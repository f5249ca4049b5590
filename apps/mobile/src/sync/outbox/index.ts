import { ApiError } from '@taxi/client/http/api-error';
import { useShallow } from 'zustand/react/shallow';
import { signedIn } from '../device';
import { useUnsent } from '../queue/hooks';

/** The signed-in person's messages and photos on their way out. */
export function outbox() {
  const { account } = signedIn.getState();
  if (!account) throw new ApiError('unauthenticated', { status: 401 });
  return account.outbox;
}

/** The messages and photos that the server has not got, of one job or of all. */
export const useOutgoing = (jobId?: string) =>
  useUnsent(
    useShallow(({ outgoing }) =>
      outgoing.filter(({ job, content }) => content.kind !== 'read' && (!jobId || job.id === jobId)),
    ),
  );

/** The messages that were read here, though the server has yet to hear so. */
export const useReadHere = () =>
  useUnsent(
    useShallow(({ outgoing }) =>
      outgoing.flatMap(({ content }) => (content.kind === 'read' ? content.messageIds : [])),
    ),
  );
