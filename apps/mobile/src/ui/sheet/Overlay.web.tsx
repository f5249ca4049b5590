import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { Layer } from '../layout/layers';
import type { OverlayProps } from './types';

export function Overlay({ label, onRequestClose, children }: OverlayProps) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onRequestClose}>
      <Layer>{children}</Layer>
    </Modal>
  );
}

/** A browser stacks its dialogs by itself. */
export const OverlayHost = ({ children }: { children: ReactNode }) => children;
