import { jobLinksApi } from '@taxi/domain/api/job-links';
import { linkReach } from '@taxi/domain/job-links/reach';
import { isProxy } from '@taxi/domain/jobs/actions';
import type { Job } from '@taxi/domain/jobs/model';
import { useTranslation } from 'react-i18next';
import { useInstant } from '@/parts/use-instant';
import { api, useMember } from '@/sync';
import { ConfirmButton, toast, type ButtonProps } from '@/ui';

/** Shown for as long as a link to the job could be working. */
export function RevokeProviderLinkButton({ job, style }: { job: Job } & Pick<ButtonProps, 'style'>) {
  const { t } = useTranslation('jobLink');
  const member = useMember();
  const now = useInstant();
  if (!isProxy(member, job) || linkReach(job, now) === 'nothing') return null;

  async function revoke() {
    await api(jobLinksApi.revoke, { params: { id: job.id } });
    toast.success(t('news.revoked'));
  }

  return (
    <ConfirmButton
      listed
      variant="secondary"
      style={style}
      label={t('revoke')}
      question={t('revokeQuestion')}
      consequence={t('revokeMessage')}
      onConfirm={revoke}
    />
  );
}
