import * as crypto from 'node:crypto';
import { join } from 'node:path';

import { createFakeBackupStore } from '@/dev/fakeBackupStore';
import type { StoreMode } from '@/dev/firebase/storeModes';
import type { Platform } from '@/platform';
import { createCipherAdapter } from '@/platform/cipherAdapter';
import type { AppState } from '@/platform/device';
import type { FilePath } from '@/platform/files';
import type { KeyValueStore } from '@/platform/keyValueStore';
import type { NotificationPermission, ScheduledNotification } from '@/platform/notifications';
import type { PickedDocument, PickedPhoto } from '@/platform/pickers';
import type { AuthenticationResult, EnrolledLevel } from '@/platform/security';
import { createEmitter } from '@/utils/emitter';

import { createMemoryAccount } from './account';
import { createFileStore } from './files';
import { createSqlProvider } from './sql';

/** The simulated phone. Tests set its inputs and read what the app did to it. */
function createDevice() {
  return {
    currentTime: new Date(),
    monotonicMs: 0,
    appState: createEmitter<AppState>(),
    backButton: createEmitter(),
    isOnline: true,
    networkChanges: createEmitter<boolean>(),
    accounts: new Map<string, { uid: string; password: string }>(),
    backupStoreMode: 'normal' as StoreMode,
    /** The delay before each request while `backupStoreMode` is `slow`. */
    backupStoreDelayMs: 3000,
    enrolledLevel: 'biometric' as EnrolledLevel,
    /** Consumed in order. A prompt succeeds once the queue is empty. */
    authenticationResults: [] as AuthenticationResult[],
    notificationPermission: 'granted' as NotificationPermission,
    notificationPromptResult: 'granted' as NotificationPermission,
    scheduledNotifications: new Map<string, ScheduledNotification>(),
    notificationTaps: createEmitter<string>(),
    pickedDocument: null as PickedDocument | null,
    pickedPhotos: [] as PickedPhoto[] | 'denied',
    secrets: new Map<string, string>(),
    preferences: new Map<string, string>(),
    shares: [] as { text?: string; path?: FilePath; mimeType?: string; html?: string }[],
    events: [] as string[],
  };
}

function createMemoryStore(values: Map<string, string>): KeyValueStore {
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** A platform with real encrypted SQLite, files and cryptography under `rootDirectory`. The rest is scripted. */
export function createNodePlatform(rootDirectory: string) {
  const device = createDevice();
  const recordEvent = (name: string) => void device.events.push(name);
  const { account, getUid } = createMemoryAccount(device, (uid): Promise<void> => deleteAccountArchives(uid));
  const { store, deleteAccountArchives } = createFakeBackupStore({
    directory: join(rootDirectory, 'cloud'),
    getUid,
    getCurrentTime: () => device.currentTime,
    getBehaviour: () => ({
      mode: device.isOnline ? device.backupStoreMode : 'offline',
      delayMs: device.backupStoreDelayMs,
    }),
  });
  const platform: Platform = {
    appState: device.appState,
    authentication: {
      getEnrolledLevel: async () => device.enrolledLevel,
      async authenticate() {
        recordEvent('authenticate');
        return device.authenticationResults.shift() ?? 'succeeded';
      },
    },
    backButton: device.backButton,
    backup: { account, store },
    clock: {
      getCurrentTime: () => device.currentTime,
      getMonotonicMs: () => device.monotonicMs,
      uses24HourClock: () => null,
    },
    cryptography: {
      createUuid: () => crypto.randomUUID(),
      getRandomBytes: async (byteCount) => new Uint8Array(crypto.randomBytes(byteCount)),
      encodeBase64: (bytes) => Buffer.from(bytes).toString('base64'),
      ...createCipherAdapter<Uint8Array>(crypto, (bytes) => bytes),
    },
    files: createFileStore(rootDirectory),
    haptics: { playFeedback: (kind) => recordEvent(`haptic:${kind}`) },
    network: { isOnline: async () => device.isOnline, subscribe: device.networkChanges.subscribe },
    notifications: {
      getPermission: async () => device.notificationPermission,
      async requestPermission() {
        recordEvent('requestNotificationPermission');
        if (device.notificationPermission === 'undetermined')
          device.notificationPermission = device.notificationPromptResult;
        return device.notificationPermission;
      },
      listScheduled: async () => [...device.scheduledNotifications.values()],
      schedule: async (notification) =>
        void device.scheduledNotifications.set(notification.identifier, notification),
      cancel: async (identifier) => void device.scheduledNotifications.delete(identifier),
      clearAll: async () => device.scheduledNotifications.clear(),
      subscribeToTaps: device.notificationTaps.subscribe,
    },
    pickers: {
      pickDocument: async () => device.pickedDocument,
      pickPhotos: async () => device.pickedPhotos,
      DateTimeInput: ({ children }) => children,
    },
    preferences: createMemoryStore(device.preferences),
    screenCover: { enableProtection: async () => recordEvent('enableProtection') },
    secrets: createMemoryStore(device.secrets),
    sharing: {
      shareText: async (text) => void device.shares.push({ text }),
      shareFile: async (path, mimeType) => void device.shares.push({ path, mimeType }),
      sharePdf: async (path, html) => void device.shares.push({ path, html }),
    },
    sql: createSqlProvider(rootDirectory),
    systemSettings: {
      openAppSettings: async () => recordEvent('openAppSettings'),
      openExactAlarmSettings: null,
    },
    systemUi: {
      setRootBackgroundColor: (color) => recordEvent(`background:${color}`),
      hideSplashScreen: () => recordEvent('hideSplashScreen'),
    },
  };
  return { platform, device };
}
