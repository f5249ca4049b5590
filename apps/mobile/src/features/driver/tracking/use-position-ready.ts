import { MINUTE } from '@taxi/domain/common/time';
import { useEffect } from 'react';
import { locator } from '@/platform/location';
import { useInForeground } from '@/parts/use-in-foreground';
import { givesFixes, useLocationAccess } from './access';
import { recorder } from './device';

/** Before a ride nothing follows the position and a tap never waits for one, so it is fetched ahead. */
export function usePositionReady(isNeeded: boolean) {
  const isAllowed = givesFixes(useLocationAccess());
  const inForeground = useInForeground();

  useEffect(() => {
    if (!isNeeded || !isAllowed || !inForeground) return;
    const fetchAhead = () => void locator.currentFix().then((fix) => fix && recorder.noteFix(fix));
    fetchAhead();
    const timer = setInterval(fetchAhead, MINUTE);
    return () => clearInterval(timer);
  }, [isNeeded, isAllowed, inForeground]);
}
