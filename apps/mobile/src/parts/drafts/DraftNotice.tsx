import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/ui';

export function DraftNotice({ isRestored, discard }: { isRestored: boolean; discard: () => void }) {
  const { t } = useTranslation();
  if (!isRestored) return null;
  return (
    <Banner
      tone="neutral"
      message={t('draft.restored')}
      action={<Button label={t('draft.discard')} onPress={discard} />}
    />
  );
}
