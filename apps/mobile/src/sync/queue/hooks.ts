import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Account } from '../account';
import { signedIn } from '../device';
import { jobStore } from '../jobs/app-jobs';
import { useLastPresent } from '../session/hooks';
import { isPending, type Intent } from '@taxi/client/queue/action';

export function useUnsent<Selected>(select: (unsent: ReturnType<Account['unsent']['getState']>) => Selected) {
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

export const useHasPending = (jobId: string, kind?: Intent['kind']) =>
  useUnsent(({ actions }) =>
    actions.some(
      (action) => action.job.id === jobId && isPending(action) && (!kind || action.intent.kind === kind),
    ),
  );

export const useKeptForm = (jobId: string) =>
  useUnsent(({ forms }) => forms.find(({ job }) => job.id === jobId));

/** The forms that someone filled in, and those of rides that can no longer be finished in the usual way. */
export function useUnsentForms() {
  const forms = useUnsent((unsent) => unsent.forms);
  return useStore(
    jobStore.state,
    useShallow(({ jobs }) =>
      forms.filter(({ job: { id, driverId }, isTouched }) => {
        const job = jobs.get(id);
        return isTouched || job?.driverId !== driverId || job.status === 'cancelled';
      }),
    ),
  );
}

/** How many actions, forms, messages and photos the server has yet to hear of, in any form. */
export const useUnsentCount = () =>
  useUnsent(
    ({ actions, forms, outgoing }) =>
      outgoing.filter(({ content }) => content.kind !== 'read').length +
      actions.filter(({ state }) => state.is !== 'parked' || state.report === 'due').length +
      forms.filter(({ isTouched }) => isTouched).length,
  );

export function useRefusedCompletion(jobId: string) {
  const refused = useUnsent(({ actions }) =>
    actions.find(({ job, state }) => job.id === jobId && state.is === 'refused'),
  );
  if (refused?.intent.kind !== 'completion' || refused.state.is !== 'refused') return undefined;
  return { completion: refused.intent.completion, errors: refused.state.errors };
}
