import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/ui';
import { ClaimSheet } from './ClaimSheet';

export function ClaimRow({ leading }: { leading?: ReactNode }) {
  const { t } = useTranslation('joining');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={leading}
        title={t('claim.choice')}
        subtitle={t('claim.explanation')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ClaimSheet onClose={() => setOpen(false)} />}
    </>
  );
}
