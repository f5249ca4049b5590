import type { PushDevice } from '@taxi/domain/api/notifications';
import type { PushMessage } from './message';

/** `unavailable` is a browser with no notifications: plain HTTP, or iOS outside the Home Screen. */
export type NotificationPermission = 'granted' | 'denied' | 'undecided' | 'unavailable';

export interface SystemNotifications {
  permission(): Promise<NotificationPermission>;
  /** `label` names these notifications in Android's settings. Browsers only ask from within a tap. */
  requestPermission(label: string): Promise<void>;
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
