import { truncateSync } from 'node:fs';

import { sql } from '@/db/kysely';
import { EncryptionUnavailableError } from '@/platform/sql';
import { getErrorMessage } from '@/services/errors';
import { readImage } from '@/services/images';
import { saveReturnVisit } from '@/services/visits';
import { createInstallation, launchStorage, listPersonLabels } from '@/tests/support/installation';
import { flipByte, getDatabasePath, hashFiles, PAGE_SIZE } from '@/tests/support/storageFiles';
import { createTestPlatform } from '@/tests/support/testContext';

import { openStorage } from '.';
import { createKeyRecord, writeKeyRecord } from './keyRecord';

let installation;
let platform;
beforeEach(async () => {
  installation = await createInstallation();
  platform = installation.platform;
});

async function executeStatement(statement) {
  const { database } = await openStorage(platform);
  const { rows } = await statement.execute(database);
  await database.destroy();
  return rows;
}

async function corruptPeopleTable() {
  const [{ rootpage }] = await executeStatement(
    sql`SELECT rootpage FROM sqlite_master WHERE name = 'returnVisits'`,
  );
  flipByte(await getDatabasePath(installation), (rootpage - 1) * PAGE_SIZE + 100);
}

const rejectOpen = (error) => jest.spyOn(platform.sql, 'openEncrypted').mockRejectedValue(error);
const rejectKeyRead = () =>
  jest.spyOn(platform.secrets, 'getItem').mockRejectedValue(new Error('Keychain is locked'));
const writeUnreferencedImage = () =>
  platform.files.writeFile('documents/images/unreferenced', Uint8Array.of(1));

test.each([
  ['keyUnreadable', 'the secure store throws', rejectKeyRead],
  ['keyMissing', 'the secure store is empty', () => installation.device.secrets.clear()],
  [
    'keyMissing',
    'the key belongs to another database',
    async () => writeKeyRecord(platform, await createKeyRecord(platform)),
  ],
  ['corrupt', 'page 1 is modified', async () => flipByte(await getDatabasePath(installation), 100)],
  [
    'corrupt',
    'the file is truncated',
    async () => truncateSync(await getDatabasePath(installation), 2 * PAGE_SIZE),
  ],
  ['corruptAfterOpen', 'a table page is modified', corruptPeopleTable],
  ['diskFull', 'SQLite reports SQLITE_FULL', () => rejectOpen(new Error('database or disk is full'))],
  [
    'diskFull',
    'SQLite reports SQLITE_IOERR without free space',
    () => {
      rejectOpen(new Error('disk I/O error'));
      platform.files.getFreeBytes = async () => 0;
    },
  ],
  ['unknown', 'SQLite reports SQLITE_IOERR with free space', () => rejectOpen(new Error('disk I/O error'))],
  ['newerVersion', 'user_version is too high', () => executeStatement(sql`PRAGMA user_version = 999`)],
  ['encryptionUnavailable', 'SQLCipher is missing', () => rejectOpen(new EncryptionUnavailableError())],
])('reports %s when %s, and changes no file or secret', async (fault, _description, causeFault) => {
  await writeUnreferencedImage();
  await causeFault();
  const takeSnapshot = () => [hashFiles(installation.rootDirectory), [...installation.device.secrets]];
  const expectedSnapshot = takeSnapshot();

  const controller = await launchStorage(platform);
  expect(controller.getState()).toEqual({ status: 'failed', fault });
  expect(await controller.reopenStorage()).toBe(false);
  expect(takeSnapshot()).toEqual(expectedSnapshot);
});

test('a retry opens the records once a transient fault has passed', async () => {
  const getItem = rejectKeyRead();
  const controller = await launchStorage(platform);
  getItem.mockRestore();
  expect(await controller.reopenStorage()).toBe(true);
  expect(await listPersonLabels(controller)).toEqual(['Ana']);
});

test('a query that reads a corrupt page closes the database, and other tables are readable after reopening', async () => {
  await corruptPeopleTable();
  const expectedFiles = hashFiles(installation.rootDirectory);
  const controller = await launchStorage(platform);
  expect(controller.getState().status).toBe('open');

  const stateChange = new Promise((resolve) => controller.subscribe(resolve));
  await expect(listPersonLabels(controller)).rejects.toThrow('malformed');
  await stateChange;
  expect(controller.getState()).toEqual({ status: 'failed', fault: 'corruptAfterOpen' });

  expect(await controller.reopenStorage()).toBe(true);
  expect((await readImage(controller.getState().context, installation.imageId)).bytes).toHaveLength(3);
  await controller.stop();
  expect(hashFiles(installation.rootDirectory)).toEqual(expectedFiles);
});

test('a save on a full disk is rejected with its own message, and the database stays usable', async () => {
  const controller = await launchStorage(platform);
  const { context } = controller.getState();
  await sql`PRAGMA max_page_count = 1`.execute(context.database);
  const input = { label: 'Ben', description: 'x'.repeat(9000) };
  expect(await saveReturnVisit(context, input).catch(getErrorMessage)).toMatch('out of space');
  expect(await listPersonLabels(controller)).toEqual(['Ana']);

  await sql`PRAGMA max_page_count = 100000`.execute(context.database);
  await saveReturnVisit(context, input);
  expect(await listPersonLabels(controller)).toEqual(['Ana', 'Ben']);
});

test('an intact launch deletes only the image files that have no row', async () => {
  const expectedNames = await platform.files.listDirectory('documents/images');
  await writeUnreferencedImage();
  await launchStorage(platform);
  expect(await platform.files.listDirectory('documents/images')).toEqual(expectedNames);
});

test('a key that a full disk kept only in memory is written to disk before records are saved', async () => {
  const { platform: newPlatform, device } = createTestPlatform();
  jest.spyOn(newPlatform.sql, 'openEncrypted').mockRejectedValueOnce(new Error('database or disk is full'));
  const controller = await launchStorage(newPlatform);
  expect(controller.getState().fault).toBe('diskFull');

  const setItem = jest.spyOn(newPlatform.secrets, 'setItem');
  await controller.reopenStorage();
  await saveReturnVisit(controller.getState().context, { label: 'Ben' });
  await controller.stop();
  // Only the writes after the disk had space again outlive the process.
  device.secrets.clear();
  for (const [key, value] of setItem.mock.calls) device.secrets.set(key, value);
  expect(await listPersonLabels(await launchStorage(newPlatform))).toEqual(['Ben']);
});

test('the account session survives a launch, but not a reinstall that keeps the secure store', async () => {
  const { account } = platform.backup;
  const user = await account.createAccount('ana@example.com', 'sign-in password');
  await executeStatement(sql`SELECT 1`);
  expect(await account.getCurrentUser()).toEqual(user);

  await platform.files.deletePath('documents/SQLite');
  await executeStatement(sql`SELECT 1`);
  expect(await account.getCurrentUser()).toBeNull();
});
