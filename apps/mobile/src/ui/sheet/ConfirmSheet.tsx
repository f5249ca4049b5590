import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { MainButton } from '../MainButton';
import { Text } from '../Text';
import { Sheet } from './Sheet';

interface ConfirmSheetProps {
  open?: boolean;
  title: string;
  /** What will happen. */
  message: string;
  confirmLabel: string;
  destructive?: boolean;
  loading?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  destructive,
  loading,
  onConfirm,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button variant="ghost" label={t('cancel')} onPress={sheet.onClose} />
          <MainButton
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
