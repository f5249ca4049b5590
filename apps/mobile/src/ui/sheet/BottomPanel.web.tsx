import { DialogPanel } from './DialogPanel';
import type { PanelProps } from './types';

export { TextInput as PanelAwareInput } from 'react-native';

/** In a phone's browser, dragging down reloads the page, so the sheet is docked and cannot be dragged. */
export function BottomPanel(props: PanelProps) {
  return <DialogPanel docked {...props} />;
}
