import { MIGRATIONS } from '@/db/migrations';
import { SchemaVersionError } from '@/db/openDatabase';
import { saveReturnVisit } from '@/services/visits';
import { createInstallation, launchStorage, listPersonLabels } from '@/tests/support/installation';
import { hashFiles } from '@/tests/support/storageFiles';
import { createEmitter } from '@/utils/emitter';

import { createStagingDatabase } from '.';
import { KEY_RECORD_NAME } from './keyRecord';

let platform;
let device;
let rootDirectory;
let originalFiles;
beforeEach(async () => {
  ({ platform, device, rootDirectory } = await createInstallation());
  originalFiles = hashFiles(rootDirectory);
});

async function stagePerson() {
  const staging = await createStagingDatabase(platform, MIGRATIONS.length);
  await saveReturnVisit({ database: staging.database, platform, changes: createEmitter() }, { label: 'Ben' });
  return staging;
}

test('rows load at an older schemaVersion and then migrate, and discard leaves no trace', async () => {
  const originalSecrets = [...device.secrets];
  const staging = await createStagingDatabase(platform, 1, [
    'CREATE TABLE items (name TEXT)',
    'ALTER TABLE items RENAME name TO label',
  ]);
  await staging.database.insertInto('items').values({ name: 'kept' }).execute();
  await staging.migrate();
  expect(await staging.database.selectFrom('items').selectAll().execute()).toEqual([{ label: 'kept' }]);
  await staging.discard();
  expect(hashFiles(rootDirectory)).toEqual(originalFiles);
  expect([...device.secrets]).toEqual(originalSecrets);
});

test('a newer schemaVersion is rejected', async () => {
  await expect(createStagingDatabase(platform, MIGRATIONS.length + 1)).rejects.toThrow(SchemaVersionError);
});

test.each([true, false])(
  'a launch deletes an abandoned staging database (hasLiveKey: %s)',
  async (hasLiveKey) => {
    if (!hasLiveKey) device.secrets.clear();
    await (await stagePerson()).database.destroy();
    await (await launchStorage(platform)).stop();
    expect(hashFiles(rootDirectory)).toEqual(originalFiles);
  },
);

test.each(['reopen', 'relaunch'])(
  'the old files stay until the promoted database has opened (%s)',
  async (mode) => {
    device.secrets.clear();
    let controller = await launchStorage(platform);
    const staging = await stagePerson();
    await staging.promote();
    await staging.discard();
    expect(hashFiles(rootDirectory)).toMatchObject(originalFiles);

    if (mode === 'reopen') await controller.reopenStorage();
    else controller = await launchStorage(platform);
    expect(await listPersonLabels(controller)).toEqual(['Ben']);
    expect(await platform.sql.listDatabases()).toHaveLength(1);
    expect(Object.keys(hashFiles(rootDirectory)).filter((name) => name in originalFiles)).toEqual([]);
  },
);

test('a launch that finds no key keeps a database that the previous launch promoted', async () => {
  await (await stagePerson()).promote();
  const keyRecord = device.secrets.get(KEY_RECORD_NAME);
  device.secrets.delete(KEY_RECORD_NAME);
  const controller = await launchStorage(platform);
  expect(controller.getState().fault).toBe('keyMissing');

  device.secrets.set(KEY_RECORD_NAME, keyRecord);
  expect(await controller.reopenStorage()).toBe(true);
  expect(await listPersonLabels(controller)).toEqual(['Ben']);
});

test('a failed promotion keeps the live database', async () => {
  const staging = await stagePerson();
  jest.spyOn(platform.secrets, 'setItem').mockRejectedValueOnce(new Error('Keychain is locked'));
  await expect(staging.promote()).rejects.toThrow('Keychain is locked');
  await staging.discard();
  expect(hashFiles(rootDirectory)).toEqual(originalFiles);
  expect(await listPersonLabels(await launchStorage(platform))).toEqual(['Ana']);
});
