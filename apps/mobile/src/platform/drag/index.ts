import type { DragSource, DropTarget } from './types';

// In the phone apps a moving finger scrolls, so a thing is moved by tapping it and then its new place.
export const useDragSource: DragSource = () => undefined;
export const useDropTarget: DropTarget = () => false;
