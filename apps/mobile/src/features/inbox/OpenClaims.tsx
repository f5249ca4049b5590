import { ridesApi } from '@taxi/domain/api/rides';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { allPages, onOwnChange, onServerMessage, refetchAfterChange } from '@/sync';
import { jobKeys } from '@/sync/jobs/app-jobs';
import { Banner, Button } from '@/ui';

const queryKey = [...jobKeys.all, 'claims'];

/** Drivers' reports are about jobs that have mostly left the lists, so they wait here until they are answered. */
export function OpenClaims() {
  const { t } = useTranslation('rides', { keyPrefix: 'claim' });
  const { data: claims = [] } = useQuery({ queryKey, queryFn: () => allPages(ridesApi.openClaims) });

  const onJobChange = useEffectEvent((id: string) => {
    if (claims.some(({ jobId }) => jobId === id)) void refetchAfterChange(queryKey);
  });
  useEffect(() => onOwnChange(onJobChange), []);
  useEffect(
    () =>
      onServerMessage((message) => {
        if (message.type === 'job') onJobChange(message.job.id);
        if (message.type === 'timeline') onJobChange(message.jobId);
        if (message.type === 'alert' && ['late_report', 'correction_requested'].includes(message.alert.kind))
          void refetchAfterChange(queryKey);
      }),
    [],
  );

  const [oldest] = claims;
  if (!oldest) return null;
  return (
    <Banner
      bleeds
      tone="warning"
      title={t('count', { count: claims.length })}
      message={[t(oldest.kind, { name: oldest.driverName }), oldest.caseRef].filter(Boolean).join(' · ')}
      action={<Button label={t('open')} href={`/jobs/${oldest.jobId}`} />}
    />
  );
}
