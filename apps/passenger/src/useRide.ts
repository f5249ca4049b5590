import type { PassengerView } from '@taxi/domain/tracking/passenger-view';
import { useEffect, useState } from 'preact/hooks';

const POLL_MS = 5000;
const TIMEOUT_MS = 10_000;

/** Relative, like every address here, so that the server may sit under a path. */
export const TRACKING_URL = `../tracking/${location.pathname.split('/').pop()}`;

interface Ride {
  view?: PassengerView;
  link: 'working' | 'offline' | 'expired';
}

async function fetchRide(): Promise<Ride> {
  const abort = new AbortController();
  setTimeout(() => abort.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(TRACKING_URL, { signal: abort.signal });
    if (response.status === 404) return { link: 'expired', view: undefined };
    return response.ok ? { link: 'working', view: await response.json() } : { link: 'offline' };
  } catch {
    return { link: 'offline' };
  }
}

/** Follows the ride while the page is on screen. A lost connection keeps what was last known. */
export function useRide(): Ride {
  const [ride, setRide] = useState<Ride>({ link: 'working' });

  useEffect(() => {
    let timer: number | undefined;
    async function poll() {
      if (document.hidden) return;
      const news = await fetchRide();
      setRide((known) => ({ ...known, ...news }));
      clearTimeout(timer);
      if (news.link !== 'expired') timer = window.setTimeout(poll, POLL_MS);
    }
    void poll();
    document.addEventListener('visibilitychange', poll);
    return () => {
      clearTimeout(timer);
      document.removeEventListener('visibilitychange', poll);
    };
  }, []);

  return ride;
}
