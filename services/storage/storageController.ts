import type { Platform } from '@/platform';
import type { ServiceContext } from '@/services/context';
import { isCorruptionError } from '@/services/errors';
import { deleteExpiredSharedFiles } from '@/services/sharing/temporaryFiles';
import { createEmitter, type Subscribe } from '@/utils/emitter';

import { beginDeletion } from './deletion';
import { classifyOpenError, type StorageFault } from './faults';
import { rewriteKeyRecord } from './keyRecord';
import { deleteScratchFiles, deleteUnreferencedFiles } from './maintenance';
import { openSession, type StorageSession } from './session';

const CLEANUP_INTERVAL_MS = 60_000;

export type StorageState =
  | { status: 'closed' | 'deleting' }
  | { status: 'open'; sessionId: number; context: ServiceContext }
  | { status: 'failed'; fault: StorageFault };

/** Available to every screen, with or without an open database. */
export interface StorageActions {
  /** Closes the database if it is open, and opens the live one. Resolves to false if that ends in a fault. */
  reopenStorage(): Promise<boolean>;
  /** Erases everything and opens an empty database. If it rejects, nothing was erased. */
  deleteAllData(): Promise<void>;
}

export interface StorageController extends StorageActions {
  getState(): StorageState;
  subscribe: Subscribe<void>;
  /** Opens the database and starts the periodic clean-up. Resolves once the launch maintenance has run. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

/** Owns the live database. Its operations run one at a time, so two connections never overlap. */
export function createStorageController(platform: Platform): StorageController {
  const stateChanges = createEmitter();
  let state: StorageState = { status: 'closed' };
  let session: StorageSession | null = null;
  let sessionCount = 0;
  let queueTail: Promise<unknown> = Promise.resolve();
  let stopCleanup = () => {};

  function setState(nextState: StorageState): void {
    state = nextState;
    stateChanges.emit();
  }

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(operation);
    queueTail = result.catch(() => {});
    return result;
  }

  async function closeDatabase(nextState: StorageState): Promise<void> {
    const closingSession = session;
    session = null;
    setState(nextState);
    // A corrupt connection may fail to close, which must not prevent recovery.
    await closingSession?.close().catch(() => {});
  }

  async function handleCorruption(corruptSession: StorageSession): Promise<void> {
    if (session === corruptSession) await closeDatabase({ status: 'failed', fault: 'corruptAfterOpen' });
  }

  async function openDatabase(): Promise<void> {
    try {
      session = await openSession(
        platform,
        (source) => void enqueueOperation(() => handleCorruption(source)),
      );
    } catch (error) {
      return setState({ status: 'failed', fault: await classifyOpenError(platform, error) });
    }
    setState({ status: 'open', sessionId: ++sessionCount, context: session.context });
    try {
      await deleteUnreferencedFiles(session.context);
    } catch (error) {
      // After any other error the files stay until the next launch.
      if (isCorruptionError(error)) await handleCorruption(session);
    }
  }

  function startCleanup(): () => void {
    const deleteExpiredFiles = () => void deleteExpiredSharedFiles(platform).catch(() => {});
    const intervalId = setInterval(() => {
      deleteExpiredFiles();
      void session?.vacuumScheduler.runIfIdle();
    }, CLEANUP_INTERVAL_MS);
    // Timers do not fire in the background.
    const unsubscribe = platform.appState.subscribe((appState) => {
      deleteExpiredFiles();
      if (appState === 'background') void session?.vacuumScheduler.runIfPending();
    });
    return () => {
      clearInterval(intervalId);
      unsubscribe();
    };
  }

  return {
    getState: () => state,
    subscribe: stateChanges.subscribe,
    start() {
      stopCleanup = startCleanup();
      return enqueueOperation(async () => {
        await openDatabase();
        await deleteScratchFiles(platform);
      });
    },
    stop() {
      stopCleanup();
      return enqueueOperation(() => closeDatabase({ status: 'closed' }));
    },
    reopenStorage: () =>
      enqueueOperation(async () => {
        if (session) await closeDatabase({ status: 'closed' });
        // `openDatabase` reports a secure store that is unreadable.
        await rewriteKeyRecord(platform).catch(() => {});
        await openDatabase();
        return state.status === 'open';
      }),
    deleteAllData: () =>
      enqueueOperation(async () => {
        await beginDeletion(platform);
        await closeDatabase({ status: 'deleting' });
        await openDatabase();
      }),
  };
}
