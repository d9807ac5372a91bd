import { appState } from '@/dev/browser/device';
import { getDevState, updateDevState } from '@/dev/browser/devState';
import { insertSampleData, type SampleName } from '@/dev/sampleData';
import type { Platform } from '@/platform';
import { openStorage } from '@/services/storage';

import { injectStorageFaults, setStorageFault } from './storageFaults';

const PENDING_INSTALL_KEY = 'sheaf-dev-install';
const TAB_LOCK_TIMEOUT_MS = 5000;

/** Resolves once this tab is the only one that uses the database. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request(
        'sheaf-database',
        { signal: AbortSignal.timeout(TAB_LOCK_TIMEOUT_MS) },
        () => new Promise(() => resolve()),
      )
      .catch(() => reject(new Error('Sheaf is open in another tab. Close that tab and reload this one.')));
  });
}

async function eraseInstallation(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  for (const name of await Array.fromAsync(root.keys())) await root.removeEntry(name, { recursive: true });
  for (const key of Object.keys(localStorage)) if (key.startsWith('secrets:')) localStorage.removeItem(key);
  updateDevState({ scheduledNotifications: [], isDiskFull: false });
  setStorageFault(null);
}

/** The actions of the dev panel. Browser tests call them through `window.sheafDev`. */
export function createDevControls(platform: Platform) {
  injectStorageFaults(platform);

  function advanceClock(durationMs: number) {
    updateDevState({ clockOffsetMs: getDevState().clockOffsetMs + durationMs });
    appState.emit('active');
  }

  return {
    platform,
    getState: getDevState,
    updateState: updateDevState,
    setAppState: appState.emit,
    setStorageFault,
    advanceClock,
    /** `dateTime` is local, `YYYY-MM-DDTHH:mm`. */
    setClock: (dateTime: string) =>
      advanceClock(new Date(dateTime).getTime() - platform.clock.getCurrentTime().getTime()),
    simulateBackground(durationMs: number) {
      appState.emit('background');
      advanceClock(durationMs);
    },
    /** Reloads first, because the running app holds the database open. */
    reinstall(sampleName: SampleName | 'empty') {
      sessionStorage.setItem(PENDING_INSTALL_KEY, sampleName);
      location.reload();
    },
    async prepareInstallation() {
      await acquireTabLock();
      const sampleName = sessionStorage.getItem(PENDING_INSTALL_KEY) as SampleName | 'empty' | null;
      if (!sampleName) return;
      await eraseInstallation();
      if (sampleName !== 'empty') {
        const context = await openStorage(platform);
        await insertSampleData(
          context,
          sampleName,
          Number(new URLSearchParams(location.search).get('seed') ?? 1),
        );
        await context.database.destroy();
      }
      sessionStorage.removeItem(PENDING_INSTALL_KEY);
    },
  };
}

export type DevControls = ReturnType<typeof createDevControls>;

declare global {
  interface Window {
    sheafDev: DevControls;
  }
}
