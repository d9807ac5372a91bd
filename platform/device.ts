import type { Subscribe } from '@/utils/emitter';

export interface Clock {
  getCurrentTime(): Date;
  /** Unaffected by changes to the wall clock. It may pause while the device sleeps. */
  getMonotonicMs(): number;
  /** The device's 24-hour setting. Null where only the locale decides. */
  uses24HourClock(): boolean | null;
}

export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateSource {
  subscribe: Subscribe<AppState>;
}

/** Reports connectivity without sending a request. */
export interface Network {
  isOnline(): Promise<boolean>;
  subscribe: Subscribe<boolean>;
}

/** Android's back button. The latest subscriber receives the press instead of the navigator. */
export interface BackButton {
  subscribe: Subscribe<void>;
}

export interface Haptics {
  playFeedback(kind: 'success' | 'selection'): void;
}

export interface SystemSettings {
  openAppSettings(): Promise<void>;
  /** Null on systems where reminders are exact without a permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}

export interface SystemUi {
  setRootBackgroundColor(color: string): void;
  hideSplashScreen(): void;
}
