import { pushApi } from '@taxi/domain/api/notifications';
import { systemApi } from '@taxi/domain/api/system';
import { SECOND } from '@taxi/domain/common/time';
import { create } from 'zustand';
import { refreshPermission, registerDevice } from '@/features/alerts';
import { checkLocationAccess } from '@/features/driver';
import { i18n } from '@/i18n';
import { locator } from '@/platform/location';
import { notifications } from '@/platform/push';
import { isClaimed } from '@/platform/push/message';
import { showsNotifications } from '@/platform/push/types';
import { ring } from '@/platform/ring';
import { storage } from '@/platform/storage';
import { api, now } from '@/sync';
import { awaitBriefly } from '@taxi/client/await-briefly';
import { connection } from '@/sync/device';
import type { Finding } from './types';

const PUSH_WAIT_MS = 20 * SECOND;
const SOCKET_WAIT_MS = 10 * SECOND;
const LOOK_EVERY_MS = 250;
/** Rougher than this, a fix cannot tell one street from the next. */
const PRECISE_M = 100;

async function comesTrue(isTrue: () => boolean | Promise<boolean>, withinMs: number, signal: AbortSignal) {
  for (let waited = 0; waited < withinMs && !signal.aborted; waited += LOOK_EVERY_MS) {
    if (await isTrue()) return true;
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS));
  }
  return false;
}

/** Only a person can say whether a sound was heard. */
export const useSoundTrial = create<'untried' | 'played' | 'heard' | 'unheard'>(() => 'untried');

export async function playJobSound() {
  ring();
  await notifications.show({
    title: i18n.t('phoneCheck:testSound.title'),
    body: i18n.t('phoneCheck:testSound.body'),
    data: { alertId: `sound-${Date.now()}`, kind: 'test' },
  });
  useSoundTrial.setState('played');
}

/** Has the server push to this device, by the same road as a job's alert, and waits for it. */
export async function probePush(signal: AbortSignal): Promise<Finding> {
  const permission = await refreshPermission();
  if (!showsNotifications(permission)) return `push_${permission}`;

  // The server may have dropped this device's token, so it is told afresh. A push service may never answer.
  await awaitBriefly(registerDevice({ api, notifications, storage }), PUSH_WAIT_MS);
  const { alertId, outcome } = await api(pushApi.test, undefined, { idempotencyKey: null, signal });
  if (outcome !== 'sent') return `push_${outcome}`;

  const isHere = async () => (await isClaimed(storage, alertId)) || notifications.isShowing(alertId);
  if (!(await comesTrue(isHere, PUSH_WAIT_MS, signal))) return 'push_lost';
  if (useSoundTrial.getState() === 'untried') useSoundTrial.setState('played');
  return 'push_arrived';
}

export async function probeLocation(): Promise<Finding> {
  const access = await checkLocationAccess();
  if (access !== 'granted') return `location_${access}`;
  const fix = await locator.currentFix();
  return fix && fix.accuracyM <= PRECISE_M ? 'location_precise' : 'location_weak';
}

export async function probeClock(signal: AbortSignal): Promise<Finding> {
  // Each answer corrects the app's clock, if the device's is off.
  await api(systemApi.config, undefined, { signal });
  return Math.abs(Date.parse(now()) - Date.now()) < SECOND ? 'clock_right' : 'clock_wrong';
}

export async function probeConnection(signal: AbortSignal): Promise<Finding> {
  if (!(await api(systemApi.config, undefined, { signal }).catch(() => null))) return 'connection_none';
  const isLive = await comesTrue(() => connection.getState().live, SOCKET_WAIT_MS, signal);
  return isLive ? 'connection_live' : 'connection_polling';
}
