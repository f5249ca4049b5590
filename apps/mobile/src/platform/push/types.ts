import type { PushDevice } from '@taxi/domain/api/notifications';
import type { ALERT_CHANNELS } from '@taxi/domain/jobs/alert-sounds';
import type { PushMessage } from './message';

/**
 * `muted` is allowed, with some or all alerts silenced. `unavailable` is a browser with no notifications:
 * plain HTTP, or iOS outside the Home Screen.
 */
export type NotificationPermission = 'granted' | 'muted' | 'denied' | 'undecided' | 'unavailable';

export const showsNotifications = (permission: NotificationPermission) =>
  permission === 'granted' || permission === 'muted';

/** What Android's settings call each kind of alert. */
export type ChannelNames = Record<keyof typeof ALERT_CHANNELS, string>;

export interface SystemNotifications {
  permission(): Promise<NotificationPermission>;
  /** Comes first at each launch: Android 13 and later ask for permission only once there is a channel. */
  prepare(names: ChannelNames): Promise<void>;
  /** Browsers only ask from within a tap. */
  requestPermission(): Promise<void>;
  /** Missing where an app cannot lead to its own settings. */
  openSettings?: () => Promise<void>;

  /** Where the server can push to. Rejects when the platform's service cannot be reached. */
  subscribe(webKey: () => Promise<string>): Promise<PushDevice>;
  onNewSubscription(listener: (device: PushDevice) => void): () => void;
  /** Stops pushes and clears those on show. */
  unsubscribe(): Promise<void>;

  /** A push that is left to the app to show. */
  onPush(listener: (message: PushMessage) => void): () => void;
  /** True while the system shows pushes by itself and the app would not hear of it. */
  showsPushesUnheard(): boolean;
  isShowing(alertId: string): Promise<boolean>;
  /** False when the system cannot show it. */
  show(message: PushMessage): Promise<boolean>;
  /** Each tap once, including the one that started the app. */
  onTap(listener: (data: PushMessage['data']) => void): () => void;
}
