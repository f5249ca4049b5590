import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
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

/** Only what is pending on these jobs, so that a tap redraws no other list. */
export const usePendingOn = (jobs: readonly { id: string }[] = []) =>
  useUnsent(
    useShallow(({ actions }) =>
      actions.filter((action) => isPending(action) && jobs.some(({ id }) => id === action.job.id)),
    ),
  );

/** The jobs with a completion that has yet to be sent, the latest first. */
export const useUnsentCompletions = () =>
  useUnsent(
    useShallow(({ actions }) =>
      actions
        .filter((action) => action.intent.kind === 'completion' && isPending(action))
        .map(({ job }) => job.id)
        .reverse(),
    ),
  );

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
