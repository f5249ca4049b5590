import type { ReactNode } from 'react';

export interface PanelProps {
  header: ReactNode;
  footer?: ReactNode;
  dismissible: boolean;
  width?: 'narrow' | 'wide';
  onClose: () => void;
  children: ReactNode;
}

export interface OverlayProps {
  label: string;
  /** Called for Escape and for Android's back button. */
  onRequestClose: () => void;
  children: ReactNode;
}
