import { vacuumDatabase } from '@/db/openDatabase';
import type { ServiceContext } from '@/services/context';

/** An empty file that carries a pending VACUUM over to the next launch. */
export const VACUUM_FLAG_PATH = 'documents/vacuum-pending';

/**
 * `secure_delete` zeroes a row where it is now, but not the copies that earlier b-tree rebalancing left
 * in unused parts of other pages. Only VACUUM removes those. It rewrites the whole file, so it runs
 * when the user is not waiting.
 */
export interface VacuumScheduler {
  runIfPending(): Promise<void>;
  /** Like `runIfPending`, but does nothing if there was a change since the previous call. */
  runIfIdle(): Promise<void>;
  stop(): Promise<void>;
}

export function createVacuumScheduler({
  database,
  changes,
  platform: { files },
}: ServiceContext): VacuumScheduler {
  let isFlagRequested = false;
  let hasRecentChange = false;
  let queueTail = Promise.resolve();

  // A failure, such as on a full disk, leaves the VACUUM pending.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    queueTail = queueTail.then(operation).catch(() => void (isFlagRequested = false));
    return queueTail;
  }

  const unsubscribe = changes.subscribe((topics) => {
    // The reading position changes constantly and contains no text.
    if (topics.every((topic) => topic === 'biblePosition')) return;
    hasRecentChange = true;
    if (isFlagRequested) return;
    isFlagRequested = true;
    void enqueueOperation(() => files.writeFile(VACUUM_FLAG_PATH, new Uint8Array(0)));
  });

  const runIfPending = () =>
    enqueueOperation(async () => {
      if (!(await files.openFile(VACUUM_FLAG_PATH).catch(() => null))) return;
      // A change from here on enqueues a new flag after this operation.
      isFlagRequested = false;
      await vacuumDatabase(database);
      await files.deletePath(VACUUM_FLAG_PATH);
    });

  return {
    runIfPending,
    async runIfIdle() {
      if (hasRecentChange) hasRecentChange = false;
      else await runIfPending();
    },
    stop() {
      unsubscribe();
      return queueTail;
    },
  };
}
