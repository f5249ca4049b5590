import { useMutation } from '@tanstack/react-query';
import type { ResponseOf } from '@taxi/domain/api/endpoint';
import { jobLinksApi } from '@taxi/domain/api/job-links';
import { hasLinkGoneOut } from '@taxi/domain/job-links/view';
import { isProxy } from '@taxi/domain/jobs/actions';
import type { JobDetail } from '@taxi/domain/jobs/model';
import { isFinal } from '@taxi/domain/jobs/status';
import Copy from 'lucide-react-native/icons/copy';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { openLink } from '@/platform/links';
import { api, useMember } from '@/sync';
import { Banner, Button, Column, copyAndSay, Input, Row, toast, toastError } from '@/ui';
import { whatsAppLink } from './message-links';

const SHARE_THE_ROW = { flexGrow: 1 };

type Link = ResponseOf<typeof jobLinksApi.create>;

const useNewLink = (id: string, onSuccess: (link: Link) => Promise<void>) =>
  useMutation({
    mutationFn: () => api(jobLinksApi.create, { params: { id } }),
    onSuccess,
    onError: toastError,
  });

/** For a job whose provider has no account: the ways to get its link to them. */
export function ProviderLinkPanel({ job }: { job: JobDetail }) {
  const { t } = useTranslation('jobLink');
  const member = useMember();
  const [copied, setCopied] = useState<string>();
  const whatsApp = useNewLink(job.id, async ({ phone, message }) => {
    if (!(await openLink(whatsAppLink(phone, message)))) toast.error(t('noApp'));
  });
  const copy = useNewLink(job.id, ({ url }) => {
    setCopied(url);
    return copyAndSay(url);
  });
  if (!isProxy(member, job) || isFinal(job.status)) return null;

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
          style={SHARE_THE_ROW}
          icon={MessageCircle}
          label={t('whatsApp')}
          loading={whatsApp.isPending}
          onPress={() => whatsApp.mutate()}
        />
        <Button
          style={SHARE_THE_ROW}
          icon={Copy}
          label={t('copy')}
          loading={copy.isPending}
          onPress={() => copy.mutate()}
        />
      </Row>
      {copied && hasLinkGoneOut(job.events) && (
        <Input readOnly selectTextOnFocus label={t('link')} value={copied} />
      )}
    </Column>
  );
}
