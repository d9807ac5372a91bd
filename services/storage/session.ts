import type { Platform } from '@/platform';
import type { ServiceContext } from '@/services/context';
import { isCorruptionError } from '@/services/errors';

import { openStorage } from './openStorage';
import { createVacuumScheduler, type VacuumScheduler } from './vacuumScheduler';

/** The lifetime of one connection to the live database. */
export interface StorageSession {
  context: ServiceContext;
  vacuumScheduler: VacuumScheduler;
  close(): Promise<void>;
}

/** `onCorruption` receives the session when one of its statements reads a corrupt page. */
export async function openSession(
  platform: Platform,
  onCorruption: (session: StorageSession) => void,
): Promise<StorageSession> {
  let session: StorageSession | null = null;
  const context = await openStorage(platform, (error) => {
    // While `session` is null, the same error rejects `openStorage`.
    if (session && isCorruptionError(error)) onCorruption(session);
  });
  const vacuumScheduler = createVacuumScheduler(context);
  session = {
    context,
    vacuumScheduler,
    async close() {
      await vacuumScheduler.stop();
      await context.database.destroy();
    },
  };
  return session;
}
