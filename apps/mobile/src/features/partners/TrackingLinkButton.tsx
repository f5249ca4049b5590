import { useMutation } from '@tanstack/react-query';
import { trackingApi } from '@taxi/domain/api/tracking';
import { mayDo } from '@taxi/domain/jobs/actions';
import type { Job } from '@taxi/domain/jobs/model';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, now, useMember } from '@/sync';
import { Button, toastError } from '@/ui';
import { TrackingLinkSheet } from './TrackingLinkSheet';

export function TrackingLinkButton({ job }: { job: Job }) {
  const { t } = useTranslation('partners');
  const member = useMember();
  const [link, setLink] = useState<{ jobId: string; url: string }>();
  const create = useMutation({
    mutationFn: (id: string) => api(trackingApi.createLink, { params: { id } }),
    onSuccess: ({ url }, jobId) => setLink({ jobId, url }),
    onError: toastError,
  });

  if (!mayDo(member, job, 'shareTracking', now())) return null;
  return (
    <>
      <Button
        icon={Link}
        label={t('tracking.open')}
        loading={create.isPending}
        onPress={() => create.mutate(job.id)}
      />
      {link?.jobId === job.id && (
        <TrackingLinkSheet job={job} url={link.url} onClose={() => setLink(undefined)} />
      )}
    </>
  );
}
