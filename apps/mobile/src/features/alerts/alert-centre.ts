import { claimAlert, type PushMessage } from '@/platform/push/message';
import { showsNotifications, type SystemNotifications } from '@/platform/push/types';
import type { DeviceStorage } from '@taxi/client/storage/types';
import type { PushChannel } from './channels';

interface Dependencies {
  platform: PushChannel;
  local: PushChannel;
  notifications: SystemNotifications;
  storage: DeviceStorage;
  isInFront: () => boolean;
  showInApp: (message: PushMessage) => void;
  openJob: (jobId: string) => void;
}

/** Listens to both channels, and sees to it that one event alerts once. */
export function startAlertCentre(dependencies: Dependencies) {
  const { platform, local, notifications, storage, isInFront, showInApp, openJob } = dependencies;
  let isPushed = false;

  async function raise(message: PushMessage, wasMissed: boolean, isPush: boolean) {
    const { alertId } = message.data;
    const isPermitted = showsNotifications(await notifications.permission());
    // Both stay unclaimed, so that polling finds them when the app is next in front.
    if (!isPermitted && !isInFront()) return;
    // Android goes on handing pushes to the app for a moment after it has left the screen.
    if (!isPush && isPushed && notifications.showsPushesUnheard()) return;

    if (!(await claimAlert(storage, alertId)) || (await notifications.isShowing(alertId))) return;
    // Its push has most likely rung already and been swiped away.
    const hasRung = wasMissed && isPushed && isInFront();
    if (!isPermitted || hasRung || !(await notifications.show(message))) showInApp(message);
  }

  const hear = (isPush: boolean) => (message: PushMessage, wasMissed: boolean) =>
    void raise(message, wasMissed, isPush).catch(() => showInApp(message));

  const stoppers = [
    platform.onMessage(hear(true)),
    local.onMessage(hear(false)),
    notifications.onTap(({ alertId, jobId }) => {
      void claimAlert(storage, alertId);
      if (jobId) openJob(jobId);
    }),
  ];

  return {
    /** Each channel does without the other, and one that fails is asked again at the next call. */
    async register() {
      const pushing = platform.register().then((isDeliverable) => (isPushed = isDeliverable));
      await Promise.allSettled([pushing, local.register()]);
    },
    stop: () => stoppers.forEach((stop) => stop()),
  };
}
