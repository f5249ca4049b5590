export { AlertsRuntime } from './AlertsRuntime';
export { NotificationSettings } from './NotificationSettings';
export { NotificationWarning } from './NotificationWarning';
export { askPermission, refreshPermission, useNotificationPermission } from './permission';
export { registerDevice } from './channels';
