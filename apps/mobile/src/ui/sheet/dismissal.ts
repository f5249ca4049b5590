import { useEffect } from 'react';

const closers = new Set<() => void>();

/** For when an alert leads elsewhere: a sheet left over the new screen would be taken for one of its own. */
export const dismissSheets = () => [...closers].forEach((close) => close());

/** Mounted in a sheet for as long as closing it would lose nothing. */
export function Dismissal({ onClose }: { onClose: () => void }) {
  useEffect(() => {
    closers.add(onClose);
    return () => void closers.delete(onClose);
  }, [onClose]);
  return null;
}
