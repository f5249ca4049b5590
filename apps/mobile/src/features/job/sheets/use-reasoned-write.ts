import { now, useMember } from '@/sync';
import { jobStore } from '@/sync/jobs/app-jobs';
import { isOffered, type Command } from '@/parts/job/commands';
import { useJobWrite } from '@/parts/job/use-job-write';
import { refreshJobSheet, type JobSheetProps } from '@/parts/job/open-sheet';

/** After a conflict the sheet stays open with its reason, on the job as it now stands, if `command` still applies. */
export function useReasonedWrite({ job, onClose }: JobSheetProps, command: Command) {
  const member = useMember();
  function onConflict() {
    const latest = jobStore.state.getState().jobs.get(job.id);
    if (latest && isOffered(command, member, latest, now())) refreshJobSheet(latest);
    else onClose();
  }
  return useJobWrite(job, { onSettled: onClose, onConflict });
}
