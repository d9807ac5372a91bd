import { cpSync } from 'node:fs';

import { describeBackupError } from '@/services/backup';
import { KEY_RECORD_NAME } from '@/services/storage/keyRecord';
import {
  createArchive,
  createBackupContext,
  disableFsync,
  dumpData,
  PASSPHRASE,
  restoreBytes,
} from '@/tests/support/backup';
import { launchStorage } from '@/tests/support/installation';
import { scanInstallation } from '@/tests/support/markerScan';
import { flipByte, getDatabasePath, hashFiles, PAGE_SIZE } from '@/tests/support/storageFiles';
import { createTestPlatform } from '@/tests/support/testContext';

const MARKER = 'PLAINTEXT-MARKER';

let archive, newData, target, oldData;

beforeEach(async () => {
  const source = await createBackupContext(MARKER);
  [archive, newData] = [await createArchive(source), await dumpData(source)];
  target = await createBackupContext('Earlier');
  oldData = await dumpData(target);
});

/** Calls `onOperation(name)` before each file, secret and SQL operation of the returned platform. */
function observePlatform(platform, onOperation) {
  const observeMethods = (object, getName, mapResult = (result) => result) =>
    Object.fromEntries(
      Object.entries(object).map(([methodName, method]) => [
        methodName,
        async (...args) => {
          // SQLite rolls back and releases handles even when the disk fails.
          if (!/close|finalize/.test(methodName) && args[0] !== 'ROLLBACK') onOperation(getName(methodName));
          return mapResult(await method(...args), args);
        },
      ]),
    );
  const getMethodName = (methodName) => methodName;
  const observeStatement = (statement, [source]) =>
    statement && observeMethods(statement, () => /^\s*(insert into \S+|\w+)/.exec(source)[1]);
  return {
    ...platform,
    files: observeMethods(platform.files, getMethodName),
    secrets: observeMethods(platform.secrets, getMethodName),
    sql: observeMethods(platform.sql, getMethodName, (result) =>
      result?.prepare ? observeMethods(result, getMethodName, observeStatement) : result,
    ),
  };
}

function copyInstallation({ rootDirectory, device, platform }) {
  const copy = createTestPlatform();
  disableFsync(copy.platform);
  cpSync(rootDirectory, copy.rootDirectory, { recursive: true });
  for (const [key, value] of device.secrets) copy.device.secrets.set(key, value);
  copy.platform.cryptography = platform.cryptography;
  return copy;
}

/** Restores into a copy of `target`. `onPoint` receives "<step> <operation>" before each operation. */
async function runObservedRestore(mode, onPoint) {
  const installation = copyInstallation(target);
  const abortController = new AbortController();
  let step = null;
  const platform = observePlatform(installation.platform, (operation) => {
    if (step) onPoint(`${step} ${operation}`, { installation, abortController });
  });
  const controller = mode === 'live' ? await launchStorage(platform) : null;
  const error = await restoreBytes(controller?.getState().context ?? { platform }, archive, {
    signal: abortController.signal,
    onProgress: (progress) => (step = progress.step),
  }).then(
    () => null,
    (cause) => cause,
  );
  step = null;
  await controller?.stop();
  return { installation, error };
}

/** Launches `installation`, checks that no staging file remains, and returns its data. */
async function readDataAfterLaunch({ platform }) {
  const controller = await launchStorage(platform);
  const data = await dumpData(controller.getState().context);
  expect(await platform.sql.listDatabases()).toHaveLength(1);
  expect(await platform.files.listDirectory('documents/images')).toHaveLength(1);
  await controller.stop();
  return data;
}

describe.each(['live', 'recovery'])('a %s restore', (mode) => {
  /** Calls `injectFault` from the first occurrence of each matching point onward, in one restore per point. */
  async function expectAtomicRestores(pointPattern, injectFault, expectedTitle) {
    await target.database.destroy();
    const points = new Set();
    await runObservedRestore(mode, (point) => pointPattern.test(point) && points.add(point));
    const titles = new Set();
    for (const faultPoint of points) {
      let callCount = 0;
      const { installation, error } = await runObservedRestore(mode, (point, controls) => {
        if (callCount > 0 || point === faultPoint)
          injectFault({ ...controls, point, isFirstCall: ++callCount === 1 });
      });
      if (error) titles.add(describeBackupError(error).title);
      expect([faultPoint, await readDataAfterLaunch(installation)]).toEqual([
        faultPoint,
        error ? oldData : newData,
      ]);
    }
    expect([...titles]).toEqual([expectedTitle]);
  }

  test('leaves all the old or all the new data after a fault at each operation', () =>
    expectAtomicRestores(
      /./,
      ({ isFirstCall }) => {
        if (isFirstCall) throw new Error('EIO: i/o error');
      },
      'That did not work',
    ));

  test('leaves all the old or all the new data when the disk fills at each write', () => {
    const writePattern = /writeFile|appendFile|executeScript|setItem|COMMIT/;
    return expectAtomicRestores(
      writePattern,
      ({ point }) => {
        if (writePattern.test(point)) throw new Error('database or disk is full');
      },
      'Your phone is out of space',
    );
  });

  test('leaves all the old or all the new data after a cancel at each step', async () => {
    await expectAtomicRestores(
      /openEncrypted|appendFile|getItem|BEGIN|COMMIT|returnVisits/,
      ({ abortController }) => abortController.abort(),
      'Cancelled',
    );
    const restore = restoreBytes({ platform: target.platform }, archive, { signal: AbortSignal.abort() });
    await expect(restore).rejects.toThrow('during step verifying');
  });

  test('has no plaintext on disk at any operation, and survives termination there', async () => {
    await target.database.destroy();
    const snapshotsByPoint = new Map();
    const { installation } = await runObservedRestore(mode, (point, controls) => {
      if (!snapshotsByPoint.has(point)) snapshotsByPoint.set(point, copyInstallation(controls.installation));
    });
    for (const snapshot of [...snapshotsByPoint.values(), installation]) {
      expect(scanInstallation(snapshot, [MARKER, PASSPHRASE, 'manifest.json'])).toEqual({});
      expect([oldData, newData]).toContainEqual(await readDataAfterLaunch(snapshot));
    }
  });
});

describe('a restore from a recovery screen', () => {
  const rejectNextOpen = (message) =>
    jest.spyOn(target.platform.sql, 'openEncrypted').mockRejectedValueOnce(new Error(message));
  const FAULT_INJECTORS = {
    keyMissing: () => target.device.secrets.delete(KEY_RECORD_NAME),
    keyUnreadable: () => target.device.secrets.set(KEY_RECORD_NAME, '{'),
    corrupt: async () => flipByte(await getDatabasePath(target), 100),
    corruptAfterOpen: async (rootPage) => flipByte(await getDatabasePath(target), (rootPage - 1) * PAGE_SIZE),
    diskFull: () => rejectNextOpen('database or disk is full'),
    unknown: () => rejectNextOpen('disk I/O error'),
  };

  test.each(Object.keys(FAULT_INJECTORS))('%s keeps the old files until it has succeeded', async (fault) => {
    const { platform, rootDirectory, database } = target;
    const [{ rootpage }] = await database
      .selectFrom('sqlite_schema')
      .select('rootpage')
      .where('name', '=', 'returnVisits')
      .execute();
    await database.destroy();
    await FAULT_INJECTORS[fault](rootpage);
    const controller = await launchStorage(platform);
    if (fault === 'corruptAfterOpen') {
      await expect(dumpData(controller.getState().context)).rejects.toThrow();
      await new Promise(setImmediate);
    }
    expect(controller.getState()).toEqual({ status: 'failed', fault });
    const oldFiles = hashFiles(rootDirectory);

    await restoreBytes({ platform }, archive);
    expect(hashFiles(rootDirectory)).toMatchObject(oldFiles);
    expect(await controller.reopenStorage()).toBe(true);
    expect(await dumpData(controller.getState().context)).toEqual(newData);
    expect(Object.keys(hashFiles(rootDirectory)).filter((name) => name in oldFiles)).toEqual([]);
  });
});
