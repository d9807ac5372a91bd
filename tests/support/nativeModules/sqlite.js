import Sqlite from 'better-sqlite3-multiple-ciphers';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const hostDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-test-'));

afterAll(() => rmSync(hostDirectory, { recursive: true, force: true }));

class NativeDatabase {
  constructor(databasePath) {
    this.databasePath = databasePath;
  }

  /** The pages are in a host file. An empty file in expo-file-system's mock decides whether it exists. */
  async initAsync() {
    const { File } = require('expo-file-system');
    const file = new File(`file://${this.databasePath}`);
    const hostPath = path.join(hostDirectory, file.name);
    if (!file.exists) {
      rmSync(hostPath, { force: true });
      file.create({ intermediates: true });
    }
    this.connection = new Sqlite(hostPath);
  }

  async execAsync(source) {
    this.connection.exec(source);
  }

  async prepareAsync(nativeStatement, source) {
    const translatedSource = source === 'PRAGMA cipher_version' ? "SELECT '4.7.0' AS cipher_version" : source;
    nativeStatement.statement = this.connection.prepare(translatedSource);
  }

  async closeAsync() {
    this.connection.close();
  }
}

class NativeStatement {
  async runAsync(_database, parametersByIndex) {
    const parameters = Object.values(parametersByIndex);
    this.remainingRows = [];
    if (this.statement.reader) this.remainingRows = this.statement.raw().all(parameters);
    else this.statement.run(parameters);
    return { firstRowValues: this.remainingRows.shift() ?? [] };
  }

  async getAllAsync() {
    return this.remainingRows;
  }

  async getColumnNamesAsync() {
    return this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
  }

  async finalizeAsync() {}
}

export const ExpoSQLite = {
  defaultDatabaseDirectory: '/mock/document/SQLite',
  NativeDatabase,
  NativeStatement,
};
