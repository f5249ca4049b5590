import type { PanelProps } from './types';

/** On a phone the overlay's host hears Android's back button itself. */
export const BrowserExits = (_props: Pick<PanelProps, 'dismissible' | 'onClose'>) => null;
