import type { ReactNode } from 'react';

export interface PanelProps {
  header: ReactNode;
  footer?: ReactNode;
  dismissible: boolean;
  wide?: boolean;
  onClose: () => void;
  children: ReactNode;
}
