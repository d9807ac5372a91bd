import { MIGRATIONS } from '@/db/migrations';
import { writeIsLockEnabled } from '@/services/lock/lockSetting';
import { reconcileReminders } from '@/services/reminders';
import { completeOnboarding } from '@/services/settings';
import { shareFile } from '@/services/sharing';
import { saveReturnVisit } from '@/services/visits';
import { createInstallation, launchStorage, listPersonLabels } from '@/tests/support/installation';
import { hashFiles } from '@/tests/support/storageFiles';

import { createStagingDatabase } from '.';
import { KEY_RECORD_NAME, readKeyRecord } from './keyRecord';

const NOTIFICATION = { identifier: 'visit:1', title: 'Return visit', body: '', triggerTimeMs: 2e12 };

/** Returns a running installation that holds every kind of stored data. */
async function launchFullInstallation() {
  const installation = await createInstallation();
  const { platform, device } = installation;
  const controller = await launchStorage(platform);
  await (await createStagingDatabase(platform, MIGRATIONS.length)).database.destroy();
  await shareFile(platform, { baseName: 'Report', extension: 'txt', bytes: Uint8Array.of(1) });
  await platform.files.writeFile('cache/ImagePicker/photo.jpg', Uint8Array.of(1));
  await platform.notifications.schedule(NOTIFICATION);
  await writeIsLockEnabled(platform, true);
  device.secrets.set('sessionToken', 'token');
  platform.backup.account.eraseSession = async () => void device.secrets.delete('sessionToken');
  return {
    ...installation,
    controller,
    originalFiles: hashFiles(installation.rootDirectory),
    originalKeyHex: (await readKeyRecord(platform)).keyHex,
  };
}

async function expectErased({ device, rootDirectory, originalFiles, originalKeyHex }, controller) {
  expect(await listPersonLabels(controller)).toEqual([]);
  expect(Object.keys(hashFiles(rootDirectory)).filter((name) => name in originalFiles)).toEqual([]);
  expect([...device.secrets.keys()]).toEqual([KEY_RECORD_NAME]);
  expect(device.secrets.get(KEY_RECORD_NAME)).not.toContain(originalKeyHex);
  expect(device.scheduledNotifications.size).toBe(0);
}

/** Rejects every mutating platform call after the first `callLimit`, as if the process had ended there. */
function interruptAfter(platform, callLimit) {
  let callCount = 0;
  for (const [adapter, methodName] of [
    [platform.secrets, 'setItem'],
    [platform.secrets, 'removeItem'],
    [platform.sql, 'deleteDatabase'],
    [platform.sql, 'openEncrypted'],
    [platform.files, 'deletePath'],
    [platform.notifications, 'clearAll'],
    [platform.backup.account, 'eraseSession'],
  ]) {
    const callOriginal = adapter[methodName];
    jest.spyOn(adapter, methodName).mockImplementation(async (...args) => {
      if (++callCount > callLimit) throw new Error('Interrupted');
      return callOriginal(...args);
    });
  }
}

test('deleteAllData finishes at the next launch after an interruption at any step', async () => {
  const faults = [];
  for (let callLimit = 1; ; callLimit++) {
    const installation = await launchFullInstallation();
    const { controller, platform, device, originalKeyHex } = installation;
    interruptAfter(platform, callLimit);
    await controller.deleteAllData();
    jest.restoreAllMocks();
    expect([...device.secrets.values()].join()).not.toContain(originalKeyHex);
    if (controller.getState().status === 'open') {
      await expectErased(installation, controller);
      break;
    }
    faults.push(controller.getState().fault);
    await expectErased(installation, await launchStorage(platform));
  }
  expect(faults.filter((fault) => fault === 'deletionIncomplete').length).toBeGreaterThan(10);
});

test('deleteAllData rejects and erases nothing if its first write fails', async () => {
  const { controller, platform, rootDirectory, originalFiles } = await launchFullInstallation();
  interruptAfter(platform, 0);
  await expect(controller.deleteAllData()).rejects.toThrow('Interrupted');
  expect(Object.keys(hashFiles(rootDirectory))).toEqual(Object.keys(originalFiles));
  expect(await listPersonLabels(controller)).toEqual(['Ana']);
});

test('deleteAllData works without a key and without cloud backup', async () => {
  const { platform, device } = await createInstallation();
  device.secrets.clear();
  const controller = await launchStorage({ ...platform, backup: null });
  await controller.deleteAllData();
  expect(await listPersonLabels(controller)).toEqual([]);
  expect(await platform.files.listDirectory('documents/images')).toEqual([]);
});

test('a reconciliation in flight leaves no notification after deleteAllData', async () => {
  const { controller, platform, device } = await launchFullInstallation();
  const { context } = controller.getState();
  await completeOnboarding(context, { mode: 'simple', modules: ['activity'], role: 'publisher' });
  for (const label of ['Ben', 'Eva'])
    await saveReturnVisit(context, { label, nextVisitDate: '2027-01-20', nextVisitTime: '10:00' });
  const { schedule } = platform.notifications;
  const scheduleSpy = jest
    .spyOn(platform.notifications, 'schedule')
    .mockImplementationOnce(async (...args) => {
      await controller.deleteAllData();
      await schedule(...args);
    });
  await reconcileReminders(context);
  expect(scheduleSpy).toHaveBeenCalledTimes(1);
  expect(device.scheduledNotifications.size).toBe(0);
});
