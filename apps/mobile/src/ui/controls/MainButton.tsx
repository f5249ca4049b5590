import { Button, type ButtonProps } from './Button';
import { useShortcut } from '../shortcuts/use-shortcut';

/** The button that sends a form, which Ctrl+Enter presses from any of its fields. */
export function MainButton({ variant = 'primary', ...button }: ButtonProps & { onPress: () => void }) {
  useShortcut('$mod+Enter', button.label, button.onPress, { enabled: !button.disabled && !button.loading });
  return <Button {...button} variant={variant} keyHint="Ctrl ↵" />;
}
