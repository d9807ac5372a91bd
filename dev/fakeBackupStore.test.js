import { defineBackupStoreContract, expectStoreError } from '@/tests/support/backupStoreContract';
import { createTestPlatform } from '@/tests/support/testContext';

describe('contract', () => defineBackupStoreContract(() => createTestPlatform().platform.backup));

describe('modes', () => {
  async function createStore(deviceState) {
    const { platform, device } = createTestPlatform();
    await platform.backup.account.createAccount('ruth@example.com', 'password');
    Object.assign(device, deviceState);
    return platform.backup.store;
  }

  afterEach(() => jest.useRealTimers());

  test.each([
    [{ isOnline: false }, 'offline'],
    [{ backupStoreMode: 'offline' }, 'offline'],
    [{ backupStoreMode: 'refuse401' }, 'unauthorised'],
    [{ backupStoreMode: 'refuse500' }, 'server'],
  ])('%j fails with %s', async (deviceState, code) => {
    await expectStoreError((await createStore(deviceState)).list(), code);
  });

  test('a slow request resolves after the delay, and can be cancelled before it', async () => {
    const store = await createStore({ backupStoreMode: 'slow', backupStoreDelayMs: 1000 });
    jest.useFakeTimers();
    const controller = new AbortController();
    const onResult = jest.fn();
    void store.list().then(onResult);
    const cancelledRequest = store.list({ signal: controller.signal });
    await jest.advanceTimersByTimeAsync(999);
    controller.abort();
    await expectStoreError(cancelledRequest, 'cancelled');
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith([]);
  });
});
