import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, DiscardSheet } from '@/ui';

export function BackButton({ hasTypedText, onBack }: { hasTypedText: boolean; onBack: () => void }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <Column align="center">
      <Button variant="ghost" label={t('back')} onPress={hasTypedText ? () => setAsking(true) : onBack} />
      <DiscardSheet open={isAsking} onConfirm={onBack} onClose={() => setAsking(false)} />
    </Column>
  );
}
