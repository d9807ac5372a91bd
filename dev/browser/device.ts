import type { AppState, BackButton, Clock, Network } from '@/platform/device';
import type { KeyValueStore } from '@/platform/keyValueStore';
import type { Authentication } from '@/platform/security';
import { createEmitter } from '@/utils/emitter';

import { devStateChanges, getDevState } from './devState';
import { showSystemDialog } from './systemDialog';

export const clock: Clock = {
  getCurrentTime: () => new Date(Date.now() + getDevState().clockOffsetMs),
  getMonotonicMs: () => performance.now(),
  uses24HourClock: () => null,
};

export const appState = createEmitter<AppState>();
document.addEventListener('visibilitychange', () => appState.emit(document.hidden ? 'background' : 'active'));

const isOnline = () => navigator.onLine && getDevState().isOnline;
for (const eventName of ['online', 'offline'])
  window.addEventListener(eventName, () => devStateChanges.emit());

export const network: Network = {
  isOnline: async () => isOnline(),
  subscribe: (listener) => devStateChanges.subscribe(() => listener(isOnline())),
};

// The Escape key stands in for Android's back button.
const backListeners = new Set<() => void>();
window.addEventListener('keyup', (event) => event.key === 'Escape' && [...backListeners].at(-1)?.());

export const backButton: BackButton = {
  subscribe(listener) {
    backListeners.add(listener);
    return () => void backListeners.delete(listener);
  },
};

export const authentication: Authentication = {
  getEnrolledLevel: async () => getDevState().enrolledLevel,
  authenticate: (promptMessage) =>
    showSystemDialog('Biometric prompt', promptMessage, {
      succeeded: 'Succeed',
      failed: 'Fail',
      cancelled: 'Cancel',
    }),
};

export function createLocalStore(prefix: string): KeyValueStore {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}:${key}`),
  };
}
