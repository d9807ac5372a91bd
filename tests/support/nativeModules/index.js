// Completes the preset's native module mocks, so that the libraries' own JavaScript runs. Import it first.
import { randomFillSync, randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';

import { createSecureStore } from '@/tests/support/secureStore';

import { NitroModulesProxy } from './nitro';
import { ExpoSQLite } from './sqlite';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const secureStore = createSecureStore(new Map());

export const EXPO_MODULES = {
  ExpoCrypto: { getRandomValues: randomFillSync, randomUUID: () => randomUUID() },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ status: 'granted', granted: true, canAskAgain: true }),
  },
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: async () => null,
    setNotificationChannelAsync: async () => null,
  },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationScheduler: {
    getAllScheduledNotificationsAsync: async () => [],
    scheduleNotificationAsync: jest.fn(async (identifier) => identifier),
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoScreenCapture: { enableAppSwitcherProtection: jest.fn(), preventScreenCapture: jest.fn() },
  ExpoSecureStore: {
    getValueWithKeyAsync: secureStore.getItem,
    setValueWithKeyAsync: (value, key) => secureStore.setItem(key, value),
    deleteValueWithKeyAsync: secureStore.removeItem,
  },
  ExpoSplashScreen: { preventAutoHideAsync: jest.fn(), hide: jest.fn() },
  ExpoSQLite,
  ExpoTopicSubscriptionModule: {},
};

const expoModulesCore = require('expo-modules-core');
const { requireOptionalNativeModule } = expoModulesCore;
for (const functionName of ['requireNativeModule', 'requireOptionalNativeModule']) {
  const requirePresetModule = expoModulesCore[functionName];
  expoModulesCore[functionName] = (name) => {
    // The preset's mocks describe Expo Go.
    if (name === 'ExpoGo') return null;
    if (!(name in EXPO_MODULES)) return requirePresetModule(name);
    return Object.assign(requireOptionalNativeModule(name) ?? {}, EXPO_MODULES[name]);
  };
}

globalThis.NitroModulesProxy = NitroModulesProxy;
NativeModules.QuickBase64 = { base64FromArrayBuffer: (buffer) => Buffer.from(buffer).toString('base64') };
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker'])
  NativeModules[name] = {};
