import { clock, session } from './device';
import { catchUps, ownChanges, serverMessages } from './live/messages';

export { KEPT_OFFLINE, queryClient, refetchAfterChange } from './cache/query-client';
export { api, apiFile, currentMe } from './device';
export { ApiError, hasCode, isConflict } from '@taxi/client/http/api-error';
export { changeJob, useJobChange } from './jobs/change-job';
export { useJob, useJobs, useJobsWhere, type ShownJobDetail } from './jobs/hooks';
export { allPages, useDirectory, useLinks, useMembers, useVehicles } from './lists';
export { usePositions, useTrace } from './live/positions';
export { catchUp, POLL_INTERVAL_MS } from './live/stay-current';
export { outbox, useOutgoing, useReadHere } from './outbox';
export { additionKeys } from './outbox/delivered';
export { isPending, type QueuedAction, type TypedCompletion } from '@taxi/client/queue/action';
export {
  deleteForm,
  dismissParked,
  enqueuePing,
  keepForm,
  keepSpareForms,
  queueCompletion,
  queueHandBack,
  queueNoShow,
  queueStep,
  queueStop,
  queueStopUndo,
  queueUndo,
  reportAgain,
} from './queue/commands';
export {
  useHasPending,
  useIsQueueStalled,
  useKeptForm,
  useQueuedActions,
  useRefusedCompletion,
  useUnsentCompletions,
  useUnsentCount,
  useUnsentForms,
} from './queue/hooks';
export type { FormJob, KeptForm } from '@taxi/client/queue/kept-forms';
export type { TimelineEvent } from '@taxi/client/queue/overlay';
export { refreshMe, setServerAddress, signOut, updateMe } from './session/commands';
export { useMe, useMember, useOnline, useOutdated, useServerAddress, useSession } from './session/hooks';
export { SyncProvider } from './SyncProvider';

export const { signIn } = session;
export const { now, correct: correctedTime } = clock;
export const onServerMessage = serverMessages.listen;
export const onCatchUp = catchUps.listen;
export const onOwnChange = ownChanges.listen;
