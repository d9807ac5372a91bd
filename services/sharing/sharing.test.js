import { getLockController } from '@/services/lock';
import { launchStorage } from '@/tests/support/installation';
import { createTestPlatform } from '@/tests/support/testContext';

import { shareFile, sharePdf } from '.';
import { deleteExpiredSharedFiles } from './temporaryFiles';

const FILE = { baseName: 'Report', extension: 'txt', bytes: Uint8Array.of(1) };

let platform;
let device;
beforeEach(() => ({ platform, device } = createTestPlatform({ currentTime: '2027-01-15T10:00' })));
afterEach(() => jest.useRealTimers());

async function countSharedFilesAt(time) {
  device.currentTime = new Date(`2027-01-15T${time}`);
  await deleteExpiredSharedFiles(platform);
  return (await platform.files.listDirectory('cache/shared')).length;
}

test('a shared file is kept while the share sheet is open and for 10 minutes afterwards', async () => {
  platform.sharing.shareFile = async () => expect(await countSharedFilesAt('11:00')).toBe(1);
  await shareFile(platform, FILE);
  expect(await countSharedFilesAt('11:09:59')).toBe(1);
  expect(await countSharedFilesAt('11:10')).toBe(0);
});

test('a document that is ready in the background or under the lock is shared only after the unlock', async () => {
  const flushPromises = () => new Promise(setImmediate);
  const lock = getLockController(platform);
  await lock.saveSetting(true);
  lock.start();
  await flushPromises();
  const writeFile = jest.spyOn(platform.files, 'writeFile');
  device.appState.emit('background');
  const sharing = Promise.all([
    shareFile(platform, FILE),
    sharePdf(platform, { baseName: 'Card', html: '' }),
  ]);
  await flushPromises();
  device.currentTime = new Date('2027-01-15T10:02');
  device.authenticationResults.push('cancelled');
  device.appState.emit('active');
  await flushPromises();
  expect(lock.getState().status).toBe('locked');
  expect(writeFile).not.toHaveBeenCalled();
  expect(device.shares).toEqual([]);

  await lock.unlock();
  await sharing;
  expect(device.shares).toHaveLength(2);
});

test('a file expires when sharing failed and when the clock was set backwards', async () => {
  platform.sharing.shareFile = () => Promise.reject(new Error('No activity'));
  await expect(shareFile(platform, FILE)).rejects.toThrow('No activity');
  expect(await countSharedFilesAt('08:00')).toBe(0);
});

test.each([
  ['every minute', () => jest.advanceTimersByTime(60_000)],
  ['on returning to the foreground', () => device.appState.emit('active')],
])('expired files are deleted %s', async (_description, triggerCleanup) => {
  jest.useFakeTimers();
  const controller = await launchStorage(platform);
  await shareFile(controller.getState().context.platform, FILE);
  const [directoryName] = await platform.files.listDirectory('cache/shared');
  const deletePath = jest.spyOn(platform.files, 'deletePath');
  device.currentTime = new Date('2027-01-15T10:10');
  triggerCleanup();
  expect(deletePath.mock.calls).toEqual([[`cache/shared/${directoryName}`]]);
  await deletePath.mock.results[0].value;
});

test('a launch deletes shared files and the copies of native modules, even when the database does not open', async () => {
  for (const name of ['shared', 'DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Print', 'fonts'])
    await platform.files.writeFile(`cache/${name}/file`, FILE.bytes);
  platform.secrets.getItem = () => Promise.reject(new Error('Keychain is locked'));
  expect((await launchStorage(platform)).getState().status).toBe('failed');
  expect(await platform.files.listDirectory('cache')).toEqual(['fonts']);
});

test.each([
  ['../../SQLite/x', '-SQLite-x.txt'],
  ['रिपोर्ट 1', 'रिपोर्ट-1.txt'],
  [`a${'𠮷'.repeat(99)}`, `a${'𠮷'.repeat(59)}.txt`],
])('baseName becomes one safe path segment (%#)', async (baseName, expectedName) => {
  await shareFile(platform, { ...FILE, baseName });
  expect(device.shares[0].path.split('/').slice(3)).toEqual([expectedName]);
});
