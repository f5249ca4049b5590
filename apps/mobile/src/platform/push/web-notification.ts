import type { PushMessage } from './message';

/** The page and the service worker show an alert alike, and under one tag, so that it shows once. */
export const notificationOptions = ({ body, data }: PushMessage) => ({
  body,
  data,
  tag: data.alertId,
  icon: '/app/icons/icon-192.png',
});
