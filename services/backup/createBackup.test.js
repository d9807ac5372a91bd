import { setTimeout as delay } from 'node:timers/promises';

import { saveEntry } from '@/services/activity';
import { getLockController } from '@/services/lock';
import { completeOnboarding } from '@/services/settings';
import { saveReturnVisit } from '@/services/visits';
import {
  createArchive,
  createBackupContext,
  dumpData,
  PASSPHRASE,
  restoreBytes,
} from '@/tests/support/backup';
import { findMarkers } from '@/tests/support/markerScan';

import {
  backUpToAccount,
  backUpToFile,
  compareRowCounts,
  deleteAccount,
  deleteBackup,
  downloadArchive,
  sendAccountRequest,
} from '.';
import { getBackupStatus, startChangeTracking } from './status';

const INPUT = { passphrase: PASSPHRASE, confirmation: PASSPHRASE };
const MARKER = 'PLAINTEXT-MARKER';

let context, device, platform;

beforeEach(async () => {
  context = await createBackupContext(MARKER);
  ({ device, platform } = context);
  await platform.backup.account.createAccount('ana@example.com', 'sign-in password');
});

const saveFile = (isSaved = true, input = INPUT) =>
  backUpToFile(context, input, { confirmSaved: async () => isSaved });
const readStatus = async (currentDate = '2027-01-15', statusContext = context) => {
  // Change tracking writes after the change itself has resolved.
  await new Promise(setImmediate);
  return getBackupStatus(statusContext, currentDate);
};

test('an uploaded archive has no plaintext, restores after download, and leaves no scratch file', async () => {
  await backUpToAccount(context, INPUT, {});
  const [record] = await platform.backup.store.list();
  const download = await downloadArchive(platform, record.fileHandle);
  const archive = Buffer.from(await download.read(0, record.sizeBytes));
  await download.dispose();
  expect(findMarkers(archive, [MARKER, PASSPHRASE, 'tables/'])).toEqual([]);
  expect(await platform.files.listDirectory('cache/archives')).toEqual([]);

  const target = await createBackupContext();
  await restoreBytes(target, archive);
  expect(await dumpData(target)).toEqual(await dumpData(context));
  expect((await readStatus()).lastBackupAt).toBe(device.currentTime.toISOString());
});

test('a cancelled backup waits for its pending write before deleting the file', async () => {
  const abortController = new AbortController();
  const { appendFile } = platform.files;
  let pendingWrite;
  platform.files.appendFile = (...args) => {
    abortController.abort();
    return (pendingWrite = delay(20).then(() => appendFile(...args)));
  };
  const backup = backUpToAccount(context, INPUT, { signal: abortController.signal });
  await expect(backup).rejects.toMatchObject({ code: 'cancelled' });
  await expect(pendingWrite).resolves.toBeUndefined();
  expect(await platform.files.listDirectory('cache/archives')).toEqual([]);
});

test('a failed upload waits for the user and retries without encrypting again', async () => {
  const deriveSpy = jest.spyOn(platform.cryptography, 'deriveKey');
  const nextModes = ['refuse401', 'refuse500', 'normal'];
  const errorCodes = [];
  device.backupStoreMode = 'offline';
  await backUpToAccount(context, INPUT, {
    async waitForUser({ error }) {
      errorCodes.push(error.code);
      expect((await readStatus()).lastBackupAt).toBeNull();
      device.backupStoreMode = nextModes.shift();
    },
  });
  expect(errorCodes).toEqual(['offline', 'unauthorised', 'server']);
  expect(deriveSpy).toHaveBeenCalledTimes(1);
  expect(await platform.backup.store.list()).toHaveLength(1);
});

test('a full account loses its oldest archive only after the user agrees', async () => {
  for (let dayOfMonth = 10; dayOfMonth < 20; dayOfMonth++) {
    device.currentTime = new Date(`2027-02-${dayOfMonth}T10:00`);
    await backUpToAccount(context, INPUT, {});
  }
  const records = await platform.backup.store.list();
  device.currentTime = new Date('2027-03-01T10:00');
  const waitForUser = jest.fn().mockRejectedValueOnce(new Error('declined'));
  await expect(backUpToAccount(context, INPUT, { waitForUser })).rejects.toThrow('declined');
  expect(await platform.backup.store.list()).toEqual(records);

  await backUpToAccount(context, INPUT, { waitForUser });
  expect(waitForUser.mock.lastCall[0].recordToDelete).toEqual(records[9]);
  expect((await platform.backup.store.list()).slice(1)).toEqual(records.slice(0, 9));
});

test.each(['encrypting', 'uploading', 'downloading'])(
  'a cancel while %s leaves nothing behind',
  async (abortStep) => {
    await backUpToAccount(context, INPUT, {});
    const records = await platform.backup.store.list();
    const controller = new AbortController();
    const options = {
      signal: controller.signal,
      onProgress: ({ step, ratio }) =>
        step === abortStep && (ratio > 0 || step === 'uploading') && controller.abort(),
    };
    const task =
      abortStep === 'downloading'
        ? downloadArchive(platform, records[0].fileHandle, options)
        : backUpToAccount(context, INPUT, options);
    await expect(task).rejects.toMatchObject({ code: 'cancelled' });
    expect(await platform.backup.store.list()).toEqual(records);
    expect(await platform.files.listDirectory('cache/archives')).toEqual([]);
  },
);

test('a file counts as a backup only when the user says that it was saved', async () => {
  expect(await saveFile(false)).toBe(false);
  expect(device.shares[0].path).toMatch(/\/Sheaf-backup-2027-01-15\.sheaf$/);
  expect((await readStatus()).lastBackupAt).toBeNull();
  expect(await saveFile(true)).toBe(true);
  expect((await readStatus()).lastBackupAt).toBe(device.currentTime.toISOString());
});

test('a file that is ready under the lock is shared only after the unlock', async () => {
  const lock = getLockController(platform);
  let backup;
  await new Promise((resolve) => {
    backup = backUpToFile(context, INPUT, {
      confirmSaved: async () => true,
      onProgress: ({ ratio }) => (ratio === 1 ? resolve() : lock.lockNow()),
    });
  });
  await Promise.race([backup, delay(200)]);
  expect(device.shares).toEqual([]);
  await lock.unlock();
  await backup;
  expect(device.shares).toHaveLength(1);
});

test('invalid passphrases and account refusals name their field', async () => {
  await expect(
    saveFile(true, { passphrase: '🌾'.repeat(7), confirmation: '🌾'.repeat(7) }),
  ).rejects.toMatchObject({
    fieldName: 'passphrase',
  });
  await expect(saveFile(true, { ...INPUT, confirmation: 'other' })).rejects.toMatchObject({
    fieldName: 'confirmation',
  });
  await expect(
    sendAccountRequest(platform, (account) => account.createAccount('ana@example.com', 'other password')),
  ).rejects.toMatchObject({ fieldName: 'email' });
});

test.each([
  ['God’s “good” news—today', `God's "good" news--today`],
  ['„gute“ ‚Botschaft‘', `"gute" 'Botschaft'`],
  ['la «\u00a0bonne\u00a0» nouvelle ', 'la "bonne" nouvelle '],
])('the key derives from the keystrokes of %s', async (passphrase, keystrokes) => {
  const deriveSpy = jest.spyOn(platform.cryptography, 'deriveKey');
  for (const confirmation of [passphrase, keystrokes]) {
    await saveFile(true, { passphrase, confirmation });
    expect(Buffer.from(deriveSpy.mock.lastCall[0]).toString()).toBe(keystrokes);
  }
});

test('with the lock on, a backup and a restore each need a successful prompt', async () => {
  await getLockController(platform).saveSetting(true);
  device.authenticationResults = ['failed', 'cancelled', 'failed'];
  await expect(saveFile()).rejects.toMatchObject({ code: 'identityNotConfirmed' });
  await expect(backUpToAccount(context, INPUT, {})).rejects.toMatchObject({ code: 'identityNotConfirmed' });
  expect([device.shares, await platform.backup.store.list()]).toEqual([[], []]);

  const expectedData = await dumpData(context);
  const previews = [];
  await restoreBytes(context, await createArchive(await createBackupContext()), {
    async waitForUser(preview) {
      previews.push(preview);
      expect(await dumpData(context)).toEqual(expectedData);
    },
  });
  expect(previews.map((preview) => preview.hasIdentityCheckFailed)).toEqual([false, true]);
  expect(compareRowCounts(previews[0].archiveRowCounts, previews[0].deviceRowCounts)).toEqual(
    ['activityEntries', 'returnVisits', 'images'].map((category) => ({
      category,
      archiveCount: 0,
      deviceCount: 1,
    })),
  );
  expect((await dumpData(context)).returnVisits).toEqual([]);
});

test('the first backup is due after a week of activity or other records, and never without records', async () => {
  expect((await readStatus('2027-01-20')).isDue).toBe(false);
  expect((await readStatus('2027-01-21')).isDue).toBe(true);

  const emptyContext = await createBackupContext();
  startChangeTracking(emptyContext);
  await completeOnboarding(emptyContext, { role: 'publisher', mode: 'simple', modules: ['activity'] });
  expect((await readStatus('2028-01-01', emptyContext)).isDue).toBe(false);
  await saveReturnVisit(emptyContext, { label: 'Ben' });
  expect((await readStatus('2027-01-21', emptyContext)).isDue).toBe(false);
  expect((await readStatus('2027-01-22', emptyContext)).isDue).toBe(true);
});

test('a later backup is due when records have changed and the last one is over 30 days old', async () => {
  startChangeTracking(context);
  await saveFile();
  const archive = await createArchive(context);
  context.changes.emit(['biblePosition']);
  expect((await readStatus('2028-01-01')).isDue).toBe(false);
  await saveEntry(context, { date: '2027-01-15', hours: 1, minutes: 0 });
  expect((await readStatus('2027-02-14')).isDue).toBe(false);
  expect((await readStatus('2027-02-15')).isDue).toBe(true);
  await restoreBytes(context, archive);
  expect((await readStatus('2028-01-01')).isDue).toBe(false);
});

test('a change made before a backup completes still counts as not backed up', async () => {
  await backUpToFile(context, INPUT, {
    confirmSaved: () => saveReturnVisit(context, { label: 'Ben' }).then(() => true),
  });
  expect((await readStatus()).firstChangeDate).toBe('2027-01-15');
});

test('a backup that is deleted from the account stops counting as the last backup', async () => {
  const installation = { platform, context };
  await backUpToAccount(context, INPUT, {});
  device.currentTime = new Date('2027-01-16T10:00');
  await backUpToAccount(context, INPUT, {});
  const [newerRecord, olderRecord] = await platform.backup.store.list();
  await deleteBackup(installation, newerRecord.fileHandle);
  expect((await readStatus()).lastBackupAt).toBe(olderRecord.createdAt);
  await deleteAccount(installation, 'sign-in password');
  expect(await readStatus('2027-01-21')).toMatchObject({ lastBackupAt: null, isDue: true });
});

test('deleting the account leaves a file as the last backup', async () => {
  await backUpToAccount(context, INPUT, {});
  await saveFile();
  await deleteAccount({ platform, context }, 'sign-in password');
  expect((await readStatus()).lastBackupAt).toBe(device.currentTime.toISOString());
});

test('a full disk at the first or the last write fails the backup and shares nothing', async () => {
  const { appendFile } = platform.files;
  const appendSpy = jest.spyOn(platform.files, 'appendFile');
  await createArchive(context);
  for (const failingCallNumber of [1, appendSpy.mock.calls.length]) {
    appendSpy
      .mockClear()
      .mockImplementation((...args) =>
        appendSpy.mock.calls.length === failingCallNumber
          ? Promise.reject(new Error('ENOSPC'))
          : appendFile(...args),
      );
    await expect(saveFile()).rejects.toThrow('ENOSPC');
  }
  expect(device.shares).toEqual([]);
});
