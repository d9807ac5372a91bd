import { setImmediate as flushPromises } from 'node:timers/promises';

import { createTestPlatform } from '@/tests/support/testContext';

import { clearLockSetting, confirmIdentity, getLockController, startScreenProtection } from '.';
import { readIsLockEnabled, writeIsLockEnabled } from './lockSetting';

/** Performs a cold start. `prepare` receives `{ platform, device }` before it. */
async function startLock({ isEnabled = true, prepare, ...deviceState } = {}) {
  const { platform, device } = createTestPlatform();
  Object.assign(device, deviceState);
  await writeIsLockEnabled(platform, isEnabled);
  prepare?.({ platform, device });
  const controller = getLockController(platform);
  const stop = controller.start();
  await flushPromises();

  function advanceClocks(wallMs, monotonicMs = wallMs) {
    device.currentTime = new Date(device.currentTime.getTime() + wallMs);
    device.monotonicMs += monotonicMs;
  }
  return {
    platform,
    device,
    controller,
    stop,
    advanceClocks,
    getStatus: () => controller.getState().status,
    countPrompts: () => device.events.filter((event) => event === 'authenticate').length,
    simulateBackground(wallMs, monotonicMs) {
      device.appState.emit('background');
      advanceClocks(wallMs, monotonicMs);
      device.appState.emit('active');
    },
  };
}

test.each([
  ['60 s', 'unlocked', 60_000, 60_000],
  ['61 s', 'locked', 61_000, 61_000],
  ['61 s of device sleep', 'locked', 61_000, 0],
  ['a wall clock set backwards', 'locked', -1, 5000],
  ['61 s that the wall clock reports as 5 s', 'locked', 5000, 61_000],
])('after %s in the background the app is %s', async (_name, expectedStatus, wallMs, monotonicMs) => {
  const { controller, simulateBackground } = await startLock();
  const activeStatuses = [];
  controller.subscribe(() => {
    const { appState, status } = controller.getState();
    if (appState === 'active') activeStatuses.push(status);
  });
  simulateBackground(wallMs, monotonicMs);
  expect(activeStatuses).toEqual([expectedStatus]);
});

test('inactive time does not count, and a repeated background event does not restart the timeout', async () => {
  const { device, advanceClocks, simulateBackground, getStatus } = await startLock();
  device.appState.emit('inactive');
  advanceClocks(120_000);
  device.appState.emit('active');
  expect(getStatus()).toBe('unlocked');
  device.appState.emit('background');
  advanceClocks(40_000);
  device.appState.emit('inactive');
  simulateBackground(40_000);
  expect(getStatus()).toBe('locked');
});

test('a disabled lock never locks or prompts', async () => {
  const { platform, simulateBackground, getStatus, countPrompts } = await startLock({ isEnabled: false });
  simulateBackground(120_000);
  expect(getStatus()).toBe('unlocked');
  expect(await confirmIdentity(platform, 'Export')).toBe(true);
  expect(countPrompts()).toBe(0);
});

test.each(['cancelled', 'failed'])('a cold start stays locked after one %s prompt', async (result) => {
  const { controller, getStatus, countPrompts } = await startLock({ authenticationResults: [result] });
  expect(controller.getState()).toMatchObject({ status: 'locked', hasUnlockFailed: result === 'failed' });
  expect(countPrompts()).toBe(1);
  await controller.unlock();
  expect(getStatus()).toBe('unlocked');
});

test('restarting the controller is a cold start', async () => {
  const { device, controller, stop, getStatus } = await startLock();
  stop();
  expect(getStatus()).toBe('loading');
  device.authenticationResults.push('cancelled');
  controller.start();
  await flushPromises();
  expect(getStatus()).toBe('locked');
});

test('errors from the authentication module leave the app locked', async () => {
  const rejectCall = () => Promise.reject(new Error('No current activity'));
  const { platform, getStatus } = await startLock({
    prepare: ({ platform: { authentication } }) =>
      Object.assign(authentication, { getEnrolledLevel: rejectCall, authenticate: rejectCall }),
  });
  expect(await confirmIdentity(platform, 'Export')).toBe(false);
  expect(getStatus()).toBe('locked');
});

test('an unreadable secure store locks, and the prompt still unlocks', async () => {
  const { controller, getStatus } = await startLock({
    isEnabled: false,
    authenticationResults: ['cancelled'],
    prepare: ({ platform }) =>
      jest.spyOn(platform.secrets, 'getItem').mockRejectedValueOnce(new Error('Keychain unavailable')),
  });
  expect(getStatus()).toBe('locked');
  await controller.unlock();
  expect(controller.getState()).toMatchObject({ status: 'unlocked', isEnabled: false });
});

test('the lock opens by passcode after the biometrics are removed', async () => {
  const { getStatus, countPrompts } = await startLock({ enrolledLevel: 'passcode' });
  expect([getStatus(), countPrompts()]).toEqual(['unlocked', 1]);
});

test('without a screen lock the app waits for the user, then opens with the setting kept', async () => {
  const { controller, getStatus, countPrompts } = await startLock({ enrolledLevel: 'none' });
  expect(getStatus()).toBe('locked');
  await controller.unlock();
  expect(controller.getState()).toMatchObject({ status: 'unlocked', isEnabled: true });
  expect(countPrompts()).toBe(0);
});

test.each([
  ['succeeded', 'before', 'unlocked'],
  ['succeeded', 'after', 'unlocked'],
  ['cancelled', 'before', 'locked'],
  ['cancelled', 'after', 'locked'],
])(
  'a 90 s passcode activity that reports %s %s the active event leaves the app %s',
  async (result, order, expectedStatus) => {
    const { platform, device, advanceClocks, getStatus } = await startLock();
    const authenticate = jest.spyOn(platform.authentication, 'authenticate').mockImplementation(async () => {
      device.appState.emit('background');
      advanceClocks(90_000);
      if (order === 'after') device.appState.emit('active');
      return result;
    });
    expect(await confirmIdentity(platform, 'Export')).toBe(result === 'succeeded');
    if (order === 'before') device.appState.emit('active');
    await flushPromises();
    expect(getStatus()).toBe(expectedStatus);
    expect(authenticate).toHaveBeenCalledTimes(1);
  },
);

test('no prompt is requested in the background, and the return to a locked app prompts', async () => {
  const { device, controller, getStatus, countPrompts } = await startLock({
    authenticationResults: ['cancelled'],
  });
  device.appState.emit('background');
  await controller.unlock();
  expect([getStatus(), countPrompts()]).toEqual(['locked', 1]);
  device.appState.emit('active');
  await flushPromises();
  expect([getStatus(), countPrompts()]).toEqual(['unlocked', 2]);
});

test('concurrent unlock calls share one prompt', async () => {
  const { controller, countPrompts } = await startLock({ authenticationResults: ['cancelled'] });
  await Promise.all([controller.unlock(), controller.unlock()]);
  expect(countPrompts()).toBe(2);
});

test.each([true, false])('changing the setting to %s requires a successful prompt', async (isEnabled) => {
  const { platform, device, controller } = await startLock({ isEnabled: !isEnabled });
  device.authenticationResults.push('failed');
  await controller.requestSettingChange(isEnabled);
  expect(await readIsLockEnabled(platform)).toBe(!isEnabled);
  await controller.requestSettingChange(isEnabled);
  expect(await readIsLockEnabled(platform)).toBe(isEnabled);
});

test('clearLockSetting removes the secret and disables the running lock', async () => {
  const { platform, device, simulateBackground, getStatus } = await startLock();
  await clearLockSetting(platform);
  simulateBackground(120_000);
  expect([getStatus(), device.secrets.size]).toEqual(['unlocked', 0]);
});

test('screen protection is retried on each active event until it succeeds', async () => {
  const { platform, device } = createTestPlatform();
  const enableProtection = jest
    .spyOn(platform.screenCover, 'enableProtection')
    .mockRejectedValueOnce(new Error('No current activity'));
  startScreenProtection(platform);
  for (const appState of ['background', 'active', 'background', 'active']) {
    await flushPromises();
    device.appState.emit(appState);
  }
  expect(enableProtection).toHaveBeenCalledTimes(2);
});
