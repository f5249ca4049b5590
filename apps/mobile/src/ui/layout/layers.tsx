import { createContext, use, useEffect, useId, type ReactNode } from 'react';
import { create } from 'zustand';

const PAGE = 'page';
const LayerContext = createContext(PAGE);
const useOpenLayers = create<{ ids: string[] }>(() => ({ ids: [PAGE] }));

/** Marks its children as lying over the page, as a sheet does. */
export function Layer({ children }: { children: ReactNode }) {
  const id = useId();
  useEffect(() => {
    useOpenLayers.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenLayers.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return <LayerContext value={id}>{children}</LayerContext>;
}

/** Shortcuts and toasts belong to whatever is in front. */
export function useIsFrontLayer() {
  const id = use(LayerContext);
  return useOpenLayers(({ ids }) => ids.at(-1) === id);
}

export function useIsCoveredLayer() {
  const id = use(LayerContext);
  return useOpenLayers(({ ids }) => ids.slice(0, -1).includes(id));
}
