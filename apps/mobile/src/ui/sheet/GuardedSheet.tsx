import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

type GuardedSheetProps = Omit<ComponentProps<typeof Sheet>, 'dismissible'> & { hasTypedText: boolean };

/** A sheet that asks before it drops what was typed. */
export function GuardedSheet({ hasTypedText, onClose, children, ...sheet }: GuardedSheetProps) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <Sheet {...sheet} dismissible={!hasTypedText} onClose={hasTypedText ? () => setAsking(true) : onClose}>
      {children}
      <ConfirmSheet
        destructive
        open={isAsking}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={onClose}
        onClose={() => setAsking(false)}
      />
    </Sheet>
  );
}
