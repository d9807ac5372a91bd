import type { StoreMode } from '@/dev/firebase/storeModes';
import type { NotificationPermission, ScheduledNotification } from '@/platform/notifications';
import type { EnrolledLevel } from '@/platform/security';
import { createEmitter } from '@/utils/emitter';

const STORAGE_KEY = 'sheaf-dev';

/** The simulated phone. It persists across reloads, as a phone does across launches. */
export interface DevState {
  clockOffsetMs: number;
  isOnline: boolean;
  isDiskFull: boolean;
  hasPhotoAccess: boolean;
  hasFirebaseSettings: boolean;
  backupStoreMode: StoreMode;
  /** The delay before each request while `backupStoreMode` is `slow`. */
  backupStoreDelayMs: number;
  enrolledLevel: EnrolledLevel;
  notificationPermission: NotificationPermission;
  scheduledNotifications: ScheduledNotification[];
  events: string[];
}

let state: DevState = {
  clockOffsetMs: 0,
  isOnline: true,
  isDiskFull: false,
  hasPhotoAccess: true,
  hasFirebaseSettings: true,
  backupStoreMode: 'normal',
  backupStoreDelayMs: 3000,
  enrolledLevel: 'biometric',
  notificationPermission: 'undetermined',
  scheduledNotifications: [],
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  events: [],
};

export const devStateChanges = createEmitter();

export function getDevState(): DevState {
  return state;
}

export function updateDevState(changes: Partial<DevState>): void {
  state = { ...state, ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  devStateChanges.emit();
}

export function logEvent(description: string): void {
  updateDevState({ events: [description, ...state.events].slice(0, 20) });
}
