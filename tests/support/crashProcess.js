// Migrates the database and then commits rows until it is killed. Prints one line per event.
import { writeSync } from 'node:fs';

import { openDatabase } from '@/db/openDatabase';
import { createSqlProvider } from '@/dev/node/sql';
import { commitChange } from '@/services/context';
import { createEmitter } from '@/utils/emitter';

import { createMigrations } from './crashMigrations';

const printLine = (line) => writeSync(1, `${line}\n`);

async function writeUntilKilled({ rootDirectory, databaseName, keyHex, schemaVersion, runIndex }) {
  const connection = await createSqlProvider(rootDirectory).openEncrypted(databaseName, keyHex);
  // A small cache makes SQLite spill uncommitted pages into the WAL, as a large transaction does.
  await connection.executeScript('PRAGMA cache_size = 10');
  printLine('migrating');
  const context = {
    database: await openDatabase(connection, createMigrations(schemaVersion)),
    changes: createEmitter(),
  };
  printLine('migrated');
  for (let writeIndex = 0; ; writeIndex++) {
    const id = `${runIndex}-${writeIndex}`;
    await commitChange(context, ['settings'], async (transaction) => {
      const value = JSON.stringify({ padding: 'x'.repeat((writeIndex % 3) * 2500) });
      for (const table of ['settings', 'deviceSettings'])
        await transaction.insertInto(table).values({ key: id, value }).execute();
      // A DELETE adds a WAL checkpoint to the write.
      if (writeIndex % 3 === 1) await transaction.deleteFrom('settings').where('key', '=', '').execute();
    });
    printLine(id);
  }
}

void writeUntilKilled(JSON.parse(process.argv[2]));
