import { loadBibleAssetUri } from '@/platform/bibleAsset';
import { DATABASE_FILE_SUFFIXES, isDatabaseName, type SqlConnection, type SqlProvider } from '@/platform/sql';

import { getDevState } from './devState';

const WORKER_URL = '/sqlWorker.js';
let worker: Worker | undefined;

function callWorker<Result>(operation: string, databaseName: string, ...args: unknown[]): Promise<Result> {
  worker ??= new Worker(WORKER_URL, { type: 'module' });
  const { port1, port2 } = new MessageChannel();
  worker.postMessage({ operation, databaseName, args }, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }) => {
      port1.close();
      if ('errorMessage' in data) reject(new Error(data.errorMessage));
      else resolve(data.result);
    };
  });
}

async function openConnection(databaseName: string): Promise<SqlConnection> {
  await callWorker('open', databaseName);
  return {
    prepare: async (source) => ({
      async execute(parameters) {
        if (source === 'COMMIT' && getDevState().isDiskFull) throw new Error('database or disk is full');
        return callWorker('execute', databaseName, source, parameters);
      },
      finalize: async () => {},
    }),
    executeScript: (source) => callWorker('execute', databaseName, source),
    close: () => callWorker('close', databaseName),
  };
}

/** SQLite's WebAssembly build has no encryption, so the key is ignored. */
export const sql: SqlProvider = {
  openEncrypted: openConnection,
  async openReadOnly(databaseName) {
    const connection = await openConnection(databaseName);
    await connection.executeScript('PRAGMA query_only = ON');
    return connection;
  },
  async copyBibleAsset(databaseName) {
    if (getDevState().isDiskFull) throw new Error('database or disk is full');
    const response = await fetch(await loadBibleAssetUri());
    await callWorker('import', databaseName, await response.arrayBuffer());
  },
  listDatabases: async () => (await callWorker<string[]>('list', '')).filter(isDatabaseName),
  async deleteDatabase(databaseName) {
    for (const suffix of DATABASE_FILE_SUFFIXES) await callWorker('delete', databaseName + suffix);
  },
};
