import { useEffect, useEffectEvent, useState } from 'react';
import type { DragSource, DropTarget } from './types';

/** A type of our own, so that a dragged file or text is never taken for one of these. */
const TYPE = 'application/x-taxi-id';

type Handlers = Partial<Record<'dragstart' | 'dragover' | 'dragleave' | 'drop', (event: DragEvent) => void>>;

function listen(element: HTMLElement, handlers: Handlers) {
  const listening = new AbortController();
  for (const [name, handler] of Object.entries(handlers))
    element.addEventListener(name as keyof Handlers, handler, { signal: listening.signal });
  return () => listening.abort();
}

export const useDragSource: DragSource = (view, id, onStart) => {
  const started = useEffectEvent(onStart);
  useEffect(() => {
    const element = view.current as HTMLElement;
    element.setAttribute('draggable', String(id !== null));
    if (id === null) return;
    return listen(element, {
      dragstart({ dataTransfer }) {
        dataTransfer?.setData(TYPE, id);
        started();
      },
    });
  }, [view, id]);
};

export const useDropTarget: DropTarget = (view, onDrop) => {
  const dropped = useEffectEvent(onDrop);
  const [isOver, setOver] = useState(false);
  useEffect(() => {
    const element = view.current as HTMLElement;
    return listen(element, {
      dragover(event) {
        if (!event.dataTransfer?.types.includes(TYPE)) return;
        event.preventDefault();
        setOver(true);
      },
      dragleave({ relatedTarget }) {
        if (!element.contains(relatedTarget as Node | null)) setOver(false);
      },
      drop(event) {
        const id = event.dataTransfer?.getData(TYPE);
        if (!id) return;
        event.preventDefault();
        setOver(false);
        dropped(id);
      },
    });
  }, [view]);
  return isOver;
};
