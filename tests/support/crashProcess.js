// Reads its options from stdin, migrates the database and commits rows until it is killed.
// Prints one line per event.
import { readFileSync, writeSync } from 'node:fs';

import { openDatabase } from '@/db/openDatabase';
import { runPendingVacuum } from '@/db/vacuum';
import { createSqlProvider } from '@/dev/node/sql';

import { createMigrations } from './crashMigrations';

/** Near the last kill point, so that few runs wait for the VACUUM to finish. */
const VACUUM_WRITE_INDEX = 6;

const printLine = (line) => writeSync(1, `${line}\n`);

async function writeUntilKilled({ rootDirectory, databaseName, keyHex, schemaVersion, runIndex }) {
  const connection = await createSqlProvider(rootDirectory).openEncrypted(databaseName, keyHex);
  // A small cache makes SQLite spill uncommitted pages into the WAL, as a large transaction does.
  await connection.executeScript('PRAGMA cache_size = 10');
  printLine('migrating');
  const database = await openDatabase(connection, createMigrations(schemaVersion));
  printLine('migrated');
  for (let writeIndex = 0; ; writeIndex++) {
    const id = `${runIndex}-${writeIndex}`;
    await database.transaction().execute(async (transaction) => {
      const value = JSON.stringify({ padding: 'x'.repeat((writeIndex % 3) * 2500) });
      for (const table of ['settings', 'deviceSettings'])
        await transaction.insertInto(table).values({ key: id, value }).execute();
      // A DELETE adds a WAL checkpoint to the write.
      if (writeIndex % 3 === 1) await transaction.deleteFrom('settings').where('key', '=', '').execute();
      // An UPDATE makes a VACUUM pending.
      if (writeIndex === VACUUM_WRITE_INDEX)
        await transaction.updateTable('settings').set({ value: '{}' }).where('key', '=', id).execute();
    });
    printLine(id);
    await runPendingVacuum(database);
  }
}

void writeUntilKilled(JSON.parse(readFileSync(0, 'utf8')));
