import type { ReactNode } from 'react';

export interface PanelProps {
  header: ReactNode;
  footer?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}
