import { useStore } from 'zustand';
import type { Account } from '../account';
import { signedIn } from '../device';
import { useLastPresent } from '../session/hooks';
import { isPending } from './action';

function useUnsent<Selected>(select: (unsent: ReturnType<Account['unsent']['getState']>) => Selected) {
  const account = useLastPresent(
    useStore(signedIn, (state) => state.account),
    'a signed-in user',
  );
  return useStore(account.unsent, select);
}

export const useQueuedActions = () => useUnsent(({ actions }) => actions);

/** The last attempt to send failed, and another is due. */
export const useIsQueueStalled = () => useUnsent(({ isStalled }) => isStalled);

export const useHasPending = (jobId: string) =>
  useUnsent(({ actions }) => actions.some((action) => action.job.id === jobId && isPending(action)));

/** How many actions the server has yet to hear of, in any form. */
export const useUnsentCount = () =>
  useUnsent(
    ({ actions }) => actions.filter(({ state }) => state.is !== 'parked' || state.report === 'due').length,
  );

export function useRefusedCompletion(jobId: string) {
  const refused = useUnsent(({ actions }) =>
    actions.find(({ job, state }) => job.id === jobId && state.is === 'refused'),
  );
  if (refused?.intent.kind !== 'completion' || refused.state.is !== 'refused') return undefined;
  return { completion: refused.intent.completion, errors: refused.state.errors };
}
