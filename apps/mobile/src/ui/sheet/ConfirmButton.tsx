import { useState } from 'react';
import { Button, type ButtonProps } from '../controls/Button';
import { toastError } from '../feedback/toast-error';
import { ConfirmSheet } from './ConfirmSheet';

interface ConfirmButtonProps extends Omit<ButtonProps, 'onPress' | 'loading'> {
  question: string;
  /** What will happen. */
  consequence: string;
  onConfirm: () => Promise<unknown>;
}

/** A button for what cannot be undone: it asks first, and says why if it then fails. */
export function ConfirmButton({ question, consequence, onConfirm, ...button }: ConfirmButtonProps) {
  const [state, setState] = useState<'idle' | 'asking' | 'working'>('idle');

  async function confirm() {
    setState('working');
    await onConfirm().catch(toastError);
    setState('idle');
  }

  return (
    <>
      <Button {...button} onPress={() => setState('asking')} />
      <ConfirmSheet
        destructive
        open={state !== 'idle'}
        title={question}
        message={consequence}
        confirmLabel={button.label}
        loading={state === 'working'}
        onConfirm={confirm}
        onClose={() => setState('idle')}
      />
    </>
  );
}
