import type { PanelProps } from './types';

/** On a phone the sheet's modal hears Android's back button itself. */
export const BrowserExits = (_props: Pick<PanelProps, 'dismissible' | 'onClose'>) => null;
