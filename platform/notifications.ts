import type { Subscribe } from '@/utils/emitter';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ScheduledNotification {
  /** Stable, such as `visit:<id>`. Scheduling an identifier again replaces its notification. */
  identifier: string;
  title: string;
  body: string;
  triggerTimeMs: number;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  listScheduled(): Promise<ScheduledNotification[]>;
  schedule(notification: ScheduledNotification): Promise<void>;
  cancel(identifier: string): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  clearAll(): Promise<void>;
  /** Emits the identifier of each tapped notification, including the one that launched the app. */
  subscribeToTaps: Subscribe<string>;
}
