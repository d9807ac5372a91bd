import type { Subscribe } from '@/utils/emitter';

/** `undetermined` means that the system would show its prompt. */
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
  /**
   * `localDateTime` is `triggerTimeMs` on the device's clock, as `YYYY-MM-DDTHH:mm`. A system that can
   * trigger on a local time uses it, to follow a change of time zone while the app is closed.
   */
  schedule(notification: ScheduledNotification, localDateTime: string): Promise<void>;
  cancel(identifier: string): Promise<void>;
  /** Cancels pending notifications and dismisses delivered ones. */
  clearAll(): Promise<void>;
  /** Emits the identifier of each tapped notification, starting with the last tap that no listener received. */
  subscribeToTaps: Subscribe<string>;
}
