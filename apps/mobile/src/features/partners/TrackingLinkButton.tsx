import { useMutation } from '@tanstack/react-query';
import { trackingApi } from '@taxi/domain/api/tracking';
import type { Job } from '@taxi/domain/jobs/model';
import Link from 'lucide-react-native/icons/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/sync';
import { Button, toastError, type ButtonProps } from '@/ui';
import { TrackingLinkSheet } from './TrackingLinkSheet';

export function TrackingLinkButton({
  job,
  style,
  listed = true,
}: { job: Job } & Pick<ButtonProps, 'style' | 'listed'>) {
  const { t } = useTranslation('partners');
  const [link, setLink] = useState<{ jobId: string; url: string }>();
  const create = useMutation({
    mutationFn: (id: string) => api(trackingApi.createLink, { params: { id } }),
    onSuccess: ({ url }, jobId) => setLink({ jobId, url }),
    onError: toastError,
  });

  return (
    <>
      <Button
        listed={listed}
        style={style}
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
