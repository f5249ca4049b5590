import type { ReactNode } from 'react';

export interface PanelProps {
  header: ReactNode;
  footer?: ReactNode;
  dismissible: boolean;
  width?: 'narrow' | 'wide';
  onClose: () => void;
  children: ReactNode;
}
