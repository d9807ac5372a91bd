import { TRUNCATE_WAL_SQL } from '@/db/driver';
import { CompiledQuery } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';

/** Call it in the transaction of the change, so that a killed process cannot commit one without the other. */
export const markVacuumPending = prepareQuery()((builder) =>
  builder
    .insertInto('devicePendingVacuum')
    .values({ id: 1 })
    .onConflict((conflict) => conflict.doNothing()),
);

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
      await connection.executeQuery(CompiledQuery.raw('VACUUM'));
      // Until this checkpoint, the main file still holds the old pages.
      await connection.executeQuery(CompiledQuery.raw(TRUNCATE_WAL_SQL));
      await connection.deleteFrom('devicePendingVacuum').execute();
    })
    .catch(() => {});
}
