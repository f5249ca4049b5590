import { orphanedForm } from '@taxi/client/completion/opening-form';
import { mayDo } from '@taxi/domain/jobs/actions';
import type { Job } from '@taxi/domain/jobs/model';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BesideJobMap } from '@/features/driver';
import { now, useJob, useKeptForm, useMember, type KeptForm } from '@/sync';
import { Button, EmptyState, QueryView, Screen } from '@/ui';
import { CompletionCorrection } from './CompletionCorrection';
import { CompletionForm, NewCompletion } from './NewCompletion';

export function CompletionScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation('completion');
  const member = useMember();
  const query = useJob(jobId);
  const job = query.data;
  const mayComplete = job !== undefined && mayDo(member, job, 'complete', now());

  // Once a form is open it stays, with what was typed, whatever happens to the job beneath it.
  const [opened, setOpened] = useState<Job>();
  const [orphan, setOrphan] = useState<KeptForm>();
  const kept = useKeptForm(jobId);
  const wasCutShort =
    job?.driverId === member.id && job.status === 'cancelled' && !!job.boardedAt && !job.completion;
  if (!opened && !orphan) {
    if (kept && !mayComplete && !(kept.isSpare && wasCutShort) && (job || query.error))
      setOrphan(orphanedForm(kept, now()));
    else if (job && (mayComplete || wasCutShort || mayDo(member, job, 'editCompletion', now())))
      setOpened(job);
  }

  if (orphan) return <CompletionForm opening={orphan} job={orphan.job} />;
  if (opened) {
    return (
      <BesideJobMap jobId={jobId}>
        {opened.completion ? (
          <CompletionCorrection
            key={opened.version}
            job={opened}
            completion={opened.completion}
            onConflict={() => setOpened(undefined)}
          />
        ) : (
          <NewCompletion job={mayComplete ? job : opened} stillApplies={mayComplete} />
        )}
      </BesideJobMap>
    );
  }
  return (
    <Screen title={t('title')} back={`/jobs/${jobId}`} layout="fill">
      <QueryView query={query}>
        {({ status }) => (
          <EmptyState
            icon={ClipboardCheck}
            title={t('unavailable.title')}
            message={t(status === 'completed' ? 'unavailable.completed' : 'unavailable.notBoarded')}
            action={<Button label={t('unavailable.viewJob')} href={`/jobs/${jobId}`} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
