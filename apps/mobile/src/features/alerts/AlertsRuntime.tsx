import { MINUTE, msBetween } from '@taxi/domain/common/time';
import { alertText } from '@taxi/domain/jobs/alerts';
import { DEFAULT_TIME_ZONE } from '@taxi/domain/orgs/model';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { i18n } from '@/i18n';
import { onConnectionHint } from '@/platform/network';
import { notifications } from '@/platform/push';
import { storage } from '@/platform/storage';
import { api, currentMe, now, onCatchUp, onOwnChange, onServerMessage, useMember } from '@/sync';
import { startAlertCentre } from './alert-centre';
import { dismissAlertToast, openJob, showAlertToast } from './alert-toast';
import { localChannel, platformChannel } from './channels';
import { permission, prepareNotifications, refreshPermission } from './permission';

/** By then the lists tell an office more than an old alert would. A driver is told however late. */
const OFFICE_NEWS_MS = 15 * MINUTE;

function startAlerts(memberId: string) {
  const centre = startAlertCentre({
    platform: platformChannel({ api, notifications, storage }),
    local: localChannel({
      api,
      storage,
      memberId,
      onServerMessage,
      textOf: (alert) =>
        alertText(
          alert,
          i18n.language === 'es' ? 'es' : 'en',
          currentMe()?.organisation?.timeZone ?? DEFAULT_TIME_ZONE,
        ),
      isStillNews: ({ createdAt }) =>
        currentMe()?.member?.drives === true || msBetween(createdAt, now()) < OFFICE_NEWS_MS,
    }),
    notifications,
    storage,
    isInFront: () => AppState.currentState !== 'background',
    showInApp: showAlertToast,
    openJob,
  });

  const register = () => void centre.register();
  const stoppers = [
    centre.stop,
    onOwnChange(dismissAlertToast),
    onCatchUp(register),
    permission.subscribe(register),
    // The user may be coming back from the system's settings.
    onConnectionHint(() => void refreshPermission().then(register)),
  ];
  void prepareNotifications().then(register);

  return () => {
    for (const stop of stoppers) stop();
    // A sign-out with no connection never reaches the server, which would go on pushing.
    if (!currentMe()) notifications.unsubscribe().catch(console.warn);
  };
}

/** Mounted once, for as long as a member is signed in. */
export function AlertsRuntime() {
  const { id } = useMember();
  useEffect(() => startAlerts(id), [id]);
  return null;
}
