import { useState } from 'preact/hooks';
import type { Texts } from './texts';
import { TRACKING_URL } from './useRide';

type Sending = keyof Texts['sending'];

/** A position rougher than this would send the taxi to a worse place than the address does. */
const WORST_ACCURACY_M = 200;

async function sendPosition(): Promise<Sending> {
  try {
    const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
      navigator.geolocation.getCurrentPosition(resolve, reject, {
        enableHighAccuracy: true,
        timeout: 20_000,
      }),
    );
    if (coords.accuracy > WORST_ACCURACY_M) return 'imprecise';
    const response = await fetch(`${TRACKING_URL}/position`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ lat: coords.latitude, lng: coords.longitude }),
    });
    return response.ok ? 'sent' : 'failed';
  } catch (error) {
    return error instanceof GeolocationPositionError && error.code === error.PERMISSION_DENIED
      ? 'denied'
      : 'failed';
  }
}

export function SendPosition({ texts }: { texts: Texts }) {
  const [state, setState] = useState<Sending>();

  async function send() {
    setState('locating');
    setState(await sendPosition());
  }

  return (
    <>
      <button className="button" disabled={state === 'locating'} onClick={send}>
        {texts.sendPosition}
      </button>
      <p className={`sending ${state ?? ''}`} role="status">
        {state && texts.sending[state]}
      </p>
    </>
  );
}
