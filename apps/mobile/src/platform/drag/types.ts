import type { RefObject } from 'react';

/** Lets the view be dragged, carrying `id`. Nothing can be dragged without one. */
export type DragSource = (view: RefObject<unknown>, id: string | null, onStart: () => void) => void;

/** True while something is held over the view. */
export type DropTarget = (view: RefObject<unknown>, onDrop: (id: string) => void) => boolean;
