import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { Layer, useIsCoveredLayer } from '../layout/layers';
import type { OverlayProps } from './types';

export const Overlay = (props: OverlayProps) => (
  <Layer>
    <Dialog {...props} />
  </Layer>
);

/** A modal under another loses its role, so it is hidden from screen readers meanwhile. */
function Dialog({ label, onRequestClose, children }: OverlayProps) {
  const isCovered = useIsCoveredLayer();
  return (
    <Modal transparent aria-hidden={isCovered} aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

/** A browser stacks its dialogs by itself. */
export const OverlayHost = ({ children }: { children: ReactNode }) => children;
