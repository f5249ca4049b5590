import type { DeviceStorage } from '@taxi/client/storage/types';

// Shared with the service worker, so it imports nothing that runs.

export interface PushMessage {
  title: string;
  body: string;
  /** A test has no job. The kind chooses the sound. */
  data: { alertId: string; jobId?: string; kind?: string };
}

const SEEN_KEY = 'seen-alerts';
/** Several times what one poll can bring. */
const SEEN_KEPT = 300;

/** True for the first caller only, among the socket, polling, the push service and every tab. */
export async function claimAlert(storage: DeviceStorage, alertId: string): Promise<boolean> {
  let isFirst = false;
  await storage.updateItem(SEEN_KEY, (stored) => {
    const seen = stored?.split(' ') ?? [];
    isFirst = !seen.includes(alertId);
    return (isFirst ? [...seen, alertId].slice(-SEEN_KEPT) : seen).join(' ');
  });
  return isFirst;
}

export const isClaimed = async (storage: DeviceStorage, alertId: string) =>
  (await storage.getItem(SEEN_KEY))?.split(' ').includes(alertId) === true;
