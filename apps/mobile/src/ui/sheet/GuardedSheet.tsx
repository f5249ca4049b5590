import { useState, type ComponentProps } from 'react';
import { DiscardSheet } from './DiscardSheet';
import { Sheet } from './Sheet';

type GuardedSheetProps = Omit<ComponentProps<typeof Sheet>, 'dismissible'> & { hasTypedText: boolean };

/** A sheet that asks before it drops what was typed. */
export function GuardedSheet({ hasTypedText, onClose, children, ...sheet }: GuardedSheetProps) {
  const [isAsking, setAsking] = useState(false);
  return (
    <Sheet {...sheet} dismissible={!hasTypedText} onClose={hasTypedText ? () => setAsking(true) : onClose}>
      {children}
      <DiscardSheet open={isAsking} onConfirm={onClose} onClose={() => setAsking(false)} />
    </Sheet>
  );
}
