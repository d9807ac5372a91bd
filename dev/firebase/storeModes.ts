import { BackupStoreError } from '@/platform/backup';
import type { Transport } from '@/platform/firebase/backupStore';

export type StoreMode = 'normal' | 'slow' | 'offline' | 'refuse401' | 'refuse500';

export interface StoreBehaviour {
  mode: StoreMode;
  /** The delay before each request in `slow` mode. */
  delayMs: number;
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. */
function waitForDelay(delayMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(finishWaiting, signal?.aborted ? 0 : delayMs);
    function finishWaiting() {
      clearTimeout(timer);
      signal?.removeEventListener('abort', finishWaiting);
      resolve();
    }
    signal?.addEventListener('abort', finishWaiting);
  });
}

/** Injects faults into `transport`. `getBehaviour` is read per request, so a mode can change mid-transfer. */
export function addStoreModes(transport: Transport, getBehaviour: () => StoreBehaviour): Transport {
  return async (request) => {
    const { mode, delayMs } = getBehaviour();
    if (mode === 'slow') await waitForDelay(delayMs, request.signal);
    if (request.signal?.aborted)
      throw new BackupStoreError('cancelled', `${request.functionName} was cancelled`);
    if (mode === 'offline') throw new BackupStoreError('offline', 'No connection');
    if (mode === 'refuse401') return { status: 401, body: new Uint8Array() };
    if (mode === 'refuse500') return { status: 500, body: new Uint8Array() };
    return transport(request);
  };
}
