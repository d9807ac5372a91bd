import { runPendingVacuum } from '@/db/vacuum';
import type { ServiceContext } from '@/services/context';

/** VACUUM rewrites the whole file, so it runs when the user is not waiting. */
export interface VacuumScheduler {
  runIfPending(): Promise<void>;
  /** Like `runIfPending`, but does nothing if there was a change since the previous call. */
  runIfIdle(): Promise<void>;
  stop(): Promise<void>;
}

export function createVacuumScheduler({ database, changes }: ServiceContext): VacuumScheduler {
  let hasRecentChange = false;
  let latestRun = Promise.resolve();
  const unsubscribe = changes.subscribe(() => void (hasRecentChange = true));
  const runIfPending = () => (latestRun = runPendingVacuum(database));

  return {
    runIfPending,
    async runIfIdle() {
      if (hasRecentChange) hasRecentChange = false;
      else await runIfPending();
    },
    stop() {
      unsubscribe();
      return latestRun;
    },
  };
}
