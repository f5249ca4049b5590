import { useTranslation } from 'react-i18next';
import { Button } from '../controls/Button';
import { MainButton } from '../controls/MainButton';
import { Text } from '../display/Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  open?: boolean;
  title: string;
  subtitle?: string;
  width?: 'narrow';
  /** What will happen. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  // Ctrl+Enter means "save" everywhere else, so habit must not discard or delete anything.
  const Confirm = destructive ? Button : MainButton;
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button variant="ghost" label={cancelLabel ?? t('cancel')} onPress={sheet.onClose} />
          <Confirm
            variant={destructive ? 'danger' : 'primary'}
            label={confirmLabel}
            loading={loading}
            onPress={onConfirm}
          />
        </>
      }
    >
      <Text>{message}</Text>
    </Sheet>
  );
}
