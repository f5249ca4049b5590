import { useTranslation } from 'react-i18next';
import { useOpenClaims } from '@/features/desk';
import { Banner, Button } from '@/ui';

/** Drivers' reports are about jobs that have mostly left the lists, so they wait here until they are answered. */
export function OpenClaims() {
  const { t } = useTranslation('rides', { keyPrefix: 'claim' });
  const claims = useOpenClaims() ?? [];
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
