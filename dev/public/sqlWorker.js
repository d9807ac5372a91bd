// SQLite on the origin private file system, whose synchronous API exists only in workers.
import initializeSqlite from './sqlite/sqlite3.mjs';

const databases = new Map();
const poolPromise = initializeSqlite().then((sqlite) =>
  sqlite.installOpfsSAHPoolVfs({ initialCapacity: 12 }),
);

const handlers = {
  open: (pool, path) => void databases.set(path, new pool.OpfsSAHPoolDb(path)),
  import: (pool, path, bytes) => pool.importDb(path, bytes),
  execute: (_pool, path, sql, bind) =>
    databases
      .get(path)
      .exec({ sql, bind: bind?.length ? bind : undefined, rowMode: 'object', returnValue: 'resultRows' }),
  close(_pool, path) {
    databases.get(path)?.close();
    databases.delete(path);
  },
  list: (pool) => pool.getFileNames().map((path) => path.slice(1)),
  delete: (pool, path) => pool.unlink(path),
};

self.onmessage = async ({ data: { operation, databaseName, args }, ports: [port] }) => {
  try {
    port.postMessage({ result: await handlers[operation](await poolPromise, `/${databaseName}`, ...args) });
  } catch (error) {
    port.postMessage({ errorMessage: error.message });
  }
};
