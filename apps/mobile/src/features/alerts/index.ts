export { AlertsRuntime } from './AlertsRuntime';
export { NotificationSettings } from './NotificationSettings';
export { NotificationWarning } from './NotificationWarning';
