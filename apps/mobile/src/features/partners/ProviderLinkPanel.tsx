import { useMutation } from '@tanstack/react-query';
import type { ResponseOf } from '@taxi/domain/api/endpoint';
import { jobLinksApi } from '@taxi/domain/api/job-links';
import { linkReach } from '@taxi/domain/job-links/reach';
import { hasLinkGoneOut } from '@taxi/domain/job-links/view';
import { isProxy } from '@taxi/domain/jobs/actions';
import type { JobDetail } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useInstant } from '@/parts/use-instant';
import { openLink } from '@/platform/links';
import { api, useMember } from '@/sync';
import { Banner, Button, Column, ConfirmButton, copyAndSay, Input, Row, toast, toastError } from '@/ui';
import { whatsAppLink } from './message-links';

type Link = ResponseOf<typeof jobLinksApi.create>;

const useNewLink = (id: string, onSuccess: (link: Link) => Promise<void>) =>
  useMutation({
    mutationFn: () => api(jobLinksApi.create, { params: { id } }),
    onSuccess,
    onError: toastError,
  });

/** For a job whose provider has no account: the ways to get its link to them, and to take it back. */
export function ProviderLinkPanel({ job }: { job: JobDetail }) {
  const { t } = useTranslation('jobLink');
  const member = useMember();
  const now = useInstant();
  const [copied, setCopied] = useState<string>();
  const whatsApp = useNewLink(job.id, async ({ phone, message }) => {
    if (!(await openLink(whatsAppLink(phone, message)))) toast.error(t('noApp'));
  });
  const copy = useNewLink(job.id, ({ url }) => {
    setCopied(url);
    return copyAndSay(url);
  });
  if (!isProxy(member, job) || linkReach(job, now) !== 'job') return null;

  async function revoke() {
    await api(jobLinksApi.revoke, { params: { id: job.id } });
    setCopied(undefined);
    toast.success(t('news.revoked'));
  }
  const revokeButton = (
    <ConfirmButton
      variant="ghost"
      label={t('revoke')}
      question={t('revokeQuestion')}
      consequence={t('revokeMessage')}
      onConfirm={revoke}
    />
  );
  if (isFinal(job.status)) return job.acceptedAt && <Row>{revokeButton}</Row>;

  const isUnsent = job.status === 'received' && job.events.length > 0 && !hasLinkGoneOut(job.events);
  return (
    <Column gap="sm">
      <Banner
        tone={isUnsent ? 'warning' : 'neutral'}
        title={t('title')}
        message={t(isUnsent ? 'notSent' : 'hint')}
      />
      <Row wrap>
        <Button
          variant={isUnsent ? 'primary' : 'secondary'}
          icon={MessageCircle}
          label={t('whatsApp')}
          loading={whatsApp.isPending}
          onPress={() => whatsApp.mutate()}
        />
        <Button icon={Copy} label={t('copy')} loading={copy.isPending} onPress={() => copy.mutate()} />
        {revokeButton}
      </Row>
      {copied && <Input readOnly selectTextOnFocus label={t('link')} value={copied} />}
    </Column>
  );
}
