import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import fc from 'fast-check';

import { sql } from '@/db/kysely';
import { MIGRATIONS } from '@/db/migrations';
import { checkIntegrity, openDatabase } from '@/db/openDatabase';
import { createMigrations, PROBE_ROW_COUNT } from '@/tests/support/crashMigrations';
import { createTestPlatform } from '@/tests/support/testContext';

const KILL_COUNT = 200;
const KILLS_PER_DATABASE = 10;
const IDLE_PROCESS_COUNT = 2;
const KEY_HEX = 'ab'.repeat(32);

/** The process is killed `delayMicroseconds` after it has printed `lineCount` lines. Line 1 precedes the migration. */
const killPointArbitrary = fc.oneof(
  fc.record({ lineCount: fc.constant(1), delayMicroseconds: fc.nat(15_000) }),
  fc.record({ lineCount: fc.integer({ min: 2, max: 9 }), delayMicroseconds: fc.nat(3000) }),
);

/** One bundle starts several times faster than the sources under tsx. */
function bundleProcess(outputDirectory) {
  const outputPath = path.join(outputDirectory, 'crashProcess.cjs');
  execFileSync(path.resolve('node_modules/.bin/esbuild'), [
    'tests/support/crashProcess.js',
    '--bundle',
    '--minify',
    '--platform=node',
    '--external:better-sqlite3-multiple-ciphers',
    '--log-level=error',
    `--outfile=${outputPath}`,
  ]);
  return outputPath;
}

/** Start-up takes longer than a run, so the next processes start early and wait for their options. */
const idleProcesses = [];
afterEach(() => idleProcesses.splice(0).forEach((child) => child.kill()));

function acquireProcess(bundlePath) {
  while (idleProcesses.length <= IDLE_PROCESS_COUNT)
    idleProcesses.push(
      spawn(process.execPath, [bundlePath], {
        env: { NODE_PATH: path.resolve('node_modules') },
        stdio: ['pipe', 'pipe', 'inherit'],
      }),
    );
  return idleProcesses.shift();
}

async function runUntilKilled(bundlePath, options, { lineCount, delayMicroseconds }) {
  const child = acquireProcess(bundlePath);
  child.stdin.end(JSON.stringify(options));
  let output = '';
  const listLines = () => output.split('\n').slice(0, -1);
  child.stdout.on('data', (chunk) => {
    output += chunk;
    if (child.killed || listLines().length < lineCount) return;
    // Timers cannot wait for less than a millisecond.
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, delayMicroseconds / 1000);
    child.kill('SIGKILL');
  });
  const [, signal] = await once(child, 'close');
  expect(signal).toBe('SIGKILL');
  return { hasMigrated: listLines().length > 1, acknowledgedKeys: listLines().slice(2) };
}

/** Reopens the database without migrating it, checks its consistency, and returns its version and keys. */
async function verifyDatabase(platform, databaseName) {
  const connection = await platform.sql.openEncrypted(databaseName, KEY_HEX);
  const [{ user_version: schemaVersion }] = await (
    await connection.prepare('PRAGMA user_version')
  ).execute([]);
  const database = await openDatabase(connection, createMigrations(schemaVersion));
  const selectColumn = async (query) =>
    (await query.execute(database)).rows.map((row) => Object.values(row)[0]);
  try {
    await checkIntegrity(database);
    if (schemaVersion === 0) {
      expect(await selectColumn(sql`SELECT name FROM sqlite_master`)).toEqual([]);
      return { schemaVersion, keys: [] };
    }
    expect(
      await selectColumn(sql`SELECT count(*) FROM migrationProbes WHERE version = ${schemaVersion}`),
    ).toEqual([PROBE_ROW_COUNT]);
    const keys = await selectColumn(sql`SELECT key FROM settings ORDER BY key`);
    expect(await selectColumn(sql`SELECT key FROM deviceSettings ORDER BY key`)).toEqual(keys);
    return { schemaVersion, keys };
  } finally {
    await database.destroy();
  }
}

test(`a process killed at ${KILL_COUNT} seeded points keeps every acknowledged write and migration`, async () => {
  const { platform, rootDirectory } = createTestPlatform();
  const bundlePath = bundleProcess(rootDirectory);
  const killPoints = fc.sample(killPointArbitrary, { numRuns: KILL_COUNT, unbiased: true });
  const killCounts = { migrating: 0, writing: 0 };

  for (let firstIndex = 0; firstIndex < KILL_COUNT; firstIndex += KILLS_PER_DATABASE) {
    const databaseName = `crash-${firstIndex}.db`;
    let stored = { schemaVersion: 0, keys: [] };
    for (let runIndex = firstIndex; runIndex < firstIndex + KILLS_PER_DATABASE; runIndex++) {
      const previous = stored;
      const schemaVersion = Math.max(previous.schemaVersion, MIGRATIONS.length) + 1;
      const options = { rootDirectory, databaseName, keyHex: KEY_HEX, schemaVersion, runIndex };
      const { hasMigrated, acknowledgedKeys } = await runUntilKilled(
        bundlePath,
        options,
        killPoints[runIndex],
      );
      killCounts[hasMigrated ? 'writing' : 'migrating'] += 1;

      stored = await verifyDatabase(platform, databaseName);
      expect(hasMigrated ? [schemaVersion] : [previous.schemaVersion, schemaVersion]).toContain(
        stored.schemaVersion,
      );
      const storedKeys = new Set(stored.keys);
      expect([...previous.keys, ...acknowledgedKeys].filter((key) => !storedKeys.has(key))).toEqual([]);
    }
  }
  expect(killCounts.migrating).toBeGreaterThan(0);
  expect(killCounts.writing).toBeGreaterThan(0);
}, 240_000);
