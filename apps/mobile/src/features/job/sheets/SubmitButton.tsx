import { useTranslation } from 'react-i18next';
import { useOnline } from '@/sync';
import { Button, Text, useShortcut, type ButtonProps } from '@/ui';

type Props = Pick<ButtonProps, 'label' | 'variant' | 'loading' | 'disabled'> & { onPress: () => void };

/** A sheet's main button. None of these changes is queued, so it says why it is off without a connection. */
export function SubmitButton({ variant = 'primary', disabled, ...button }: Props) {
  const { t } = useTranslation('job');
  const isOnline = useOnline();
  const isEnabled = isOnline && !disabled;
  useShortcut('$mod+Enter', button.label, button.onPress, { enabled: isEnabled && !button.loading });
  return (
    <>
      {!isOnline && (
        <Text variant="small" color="warning" style={{ alignSelf: 'center' }}>
          {t('needsConnection')}
        </Text>
      )}
      <Button {...button} variant={variant} size="large" keyHint="Ctrl ↵" disabled={!isEnabled} />
    </>
  );
}
