import { Button, type ButtonProps } from '@/ui';
import { useGuardedPress } from './tap-guard';

/** A component of its own, so that the frame of a tap redraws nothing else. */
export function GuardedButton({ onPress, ...button }: ButtonProps & { onPress: () => void }) {
  return <Button {...button} {...useGuardedPress(onPress)} />;
}
