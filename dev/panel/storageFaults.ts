import type { Platform } from '@/platform';
import { EncryptionUnavailableError, type SqlConnection } from '@/platform/sql';
import type { StorageFault } from '@/services/storage';
import { KEY_RECORD_NAME } from '@/services/storage/keyRecord';

const FAULT_STORAGE_KEY = 'sheaf-dev-storage-fault';

const OPEN_ERRORS: Partial<Record<StorageFault, Error>> = {
  corrupt: new Error('file is not a database'),
  diskFull: new Error('database or disk is full'),
  encryptionUnavailable: new EncryptionUnavailableError(),
  unknown: new Error('disk I/O error'),
};

const getStorageFault = () => sessionStorage.getItem(FAULT_STORAGE_KEY) as StorageFault | null;

/** The fault lasts across reloads until it is set to null. The stored data is not modified. */
export function setStorageFault(fault: StorageFault | null): void {
  if (fault) sessionStorage.setItem(FAULT_STORAGE_KEY, fault);
  else sessionStorage.removeItem(FAULT_STORAGE_KEY);
}

function injectStatementFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async prepare(source) {
      const statement = await connection.prepare(source);
      return {
        ...statement,
        async execute(parameters) {
          const fault = getStorageFault();
          if (fault === 'newerVersion' && source === 'PRAGMA user_version') return [{ user_version: 999 }];
          if (fault === 'corruptAfterOpen' && source.startsWith('select'))
            throw new Error('database disk image is malformed');
          return statement.execute(parameters);
        },
      };
    },
  };
}

/** Makes the adapters of `platform` fail as a phone's do while a fault is set. */
export function injectStorageFaults(platform: Platform): void {
  const { secrets, sql } = platform;
  platform.secrets = {
    ...secrets,
    async getItem(key) {
      const fault = key === KEY_RECORD_NAME && getStorageFault();
      if (fault === 'keyUnreadable') throw new Error('User interaction is not allowed');
      const value = await secrets.getItem(key);
      return fault === 'keyMissing' ? null : value;
    },
    async setItem(key, value) {
      const isNewKeyRecord = key === KEY_RECORD_NAME && value !== (await secrets.getItem(key));
      await secrets.setItem(key, value);
      // A new key record replaces the database that had the fault.
      if (isNewKeyRecord && getStorageFault() !== 'deletionIncomplete') setStorageFault(null);
    },
  };
  platform.sql = {
    ...sql,
    async openEncrypted(databaseName, keyHex) {
      const fault = getStorageFault();
      // A fault belongs to the live database, so a restore can still create its staging database.
      if (fault && !(await secrets.getItem(KEY_RECORD_NAME))?.includes(databaseName))
        return sql.openEncrypted(databaseName, keyHex);
      if (fault && OPEN_ERRORS[fault]) throw OPEN_ERRORS[fault];
      return injectStatementFaults(await sql.openEncrypted(databaseName, keyHex));
    },
    async deleteDatabase(databaseName) {
      if (getStorageFault() === 'deletionIncomplete') throw new Error('EIO: i/o error');
      await sql.deleteDatabase(databaseName);
    },
  };
}
