import { TRUNCATE_WAL_SQL } from '@/db/driver';
import { CompiledQuery } from '@/db/kysely';
import type { Database } from '@/db/schema';

/**
 * `secure_delete` zeroes a row where it is now, but not the copies that earlier b-tree rebalancing left
 * in unused parts of other pages. VACUUM removes those by rewriting every page from the current rows.
 * Never rejects: after a failure, such as on a full disk, the VACUUM stays pending.
 */
export function runPendingVacuum(database: Database): Promise<void> {
  return database
    .connection()
    .execute(async (connection) => {
      if (!(await connection.selectFrom('devicePendingVacuum').select('id').executeTakeFirst())) return;
      try {
        await connection.executeQuery(CompiledQuery.raw('VACUUM'));
      } finally {
        // Replaces the old pages in the main file, or frees the disk space that a failed VACUUM took.
        await connection.executeQuery(CompiledQuery.raw(TRUNCATE_WAL_SQL));
      }
      await connection.deleteFrom('devicePendingVacuum').execute();
    })
    .catch(() => {});
}
