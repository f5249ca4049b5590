export { AlertsRuntime } from './AlertsRuntime';
export { NotificationSettings } from './NotificationSettings';
export { NotificationWarning } from './NotificationWarning';
export { askPermission, refreshPermission, useNotificationPermission } from './permission';
export { registerDevice } from './channels';
export { AlertList } from './AlertList';
export { JobAlerts } from './JobAlerts';
export { useLiveOpenAlerts, useOpenAlerts } from './open-alerts';
export { SilenceNotice } from './SilenceNotice';
