import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** The question before typed text is dropped. */
export function DiscardSheet(props: { open: boolean; onConfirm: () => void; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      destructive
      width="narrow"
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.keep')}
    />
  );
}
