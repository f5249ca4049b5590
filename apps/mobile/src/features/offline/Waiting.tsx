import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { loadNewestApp } from '@/platform/offline-install';
import { useOutdated } from '@/sync';
import { Banner, Button } from '@/ui';

/** What an unsent tap or message is waiting for. */
export function Waiting() {
  const { t } = useTranslation('sync', { keyPrefix: 'notSent' });
  return <Banner tone="neutral" icon={Clock} message={t(useOutdated() ? 'waitingForUpdate' : 'waiting')} />;
}

export function HowToUpdate() {
  const { t } = useTranslation('sync', { keyPrefix: 'outdated' });
  const [isLoading, setLoading] = useState(false);
  if (!useOutdated()) return null;
  function update() {
    setLoading(true);
    loadNewestApp?.();
  }
  return (
    <Banner
      message={t(loadNewestApp ? 'inBrowser' : 'inStore')}
      action={
        loadNewestApp && <Button variant="primary" label={t('update')} loading={isLoading} onPress={update} />
      }
    />
  );
}
