import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { jobsApi } from '@taxi/domain/api/jobs';
import { mayDo } from '@taxi/domain/jobs/actions';
import { pickFields, REQUEST_FIELDS } from '@taxi/domain/jobs/fields';
import type { RequestDetails } from '@taxi/domain/jobs/inputs';
import type { Job } from '@taxi/domain/jobs/model';
import { useDraft } from '@/parts/drafts';
import { changeJob, isConflict, now, useJob, useMember } from '@/sync';
import { EmptyState, goBack, QueryView, Screen, toast } from '@/ui';
import { RequestForm, RequestFormSkeleton } from './form/RequestForm';
import { changedDetails, REQUEST_SCHEMAS, RequestDraft, valuesOf, type RequestValues } from './form/values';

export function EditRequestScreen({ jobId }: { jobId: string }) {
  const { t } = useTranslation('requests');
  const member = useMember();
  const query = useJob(jobId);
  return (
    <Screen layout="fill" back={`/jobs/${jobId}`} title={t('edit.title')}>
      <QueryView query={query} loading={<RequestFormSkeleton />}>
        {(job) =>
          mayDo(member, job, 'edit', now()) ? (
            <EditForm key={job.id} job={job} />
          ) : (
            <EmptyState icon={Lock} title={t('edit.closed')} message={t('edit.closedReason')} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function EditForm({ job }: { job: Job }) {
  const { t, i18n } = useTranslation(['requests', 'common']);
  const member = useMember();
  const [opened] = useState(job);
  const draft = useDraft<RequestValues>({ slot: 'edit', origin: job.id, schema: RequestDraft });
  // After a conflict the user has been told, so saving again goes onto the job as it then stood.
  const [known, setKnown] = useState<Job | null>(opened);
  if (known === null) setKnown(job);

  async function save(details: RequestDetails) {
    // The ride moving on is no conflict; someone else's edit is.
    const requested = (some: Job) => JSON.stringify(pickFields(some, REQUEST_FIELDS));
    const { version } = known && requested(known) !== requested(job) ? known : job;
    const body = { ...changedDetails(opened, details), version };
    await changeJob(jobsApi.edit, { params: { id: job.id }, body }).catch((error: unknown) => {
      if (isConflict(error)) setKnown(null);
      throw error;
    });
    toast.success(t('common:saved'));
    return () => goBack(`/jobs/${job.id}`);
  }

  return (
    <QueryView query={draft.query} loading={<RequestFormSkeleton />}>
      {() => (
        <RequestForm
          schema={job.assistanceOrgId ? REQUEST_SCHEMAS.editRequest : REQUEST_SCHEMAS.editPhoneIn}
          initial={valuesOf(opened, i18n.language)}
          draft={draft}
          editing={{ job, isPickupLocked: !mayDo(member, job, 'movePickup', now()) }}
          submitLabel={t('edit.save')}
          save={save}
        />
      )}
    </QueryView>
  );
}
