import { t } from '@/constants/text';
import { type ClockReading, hasLockTimedOut } from '@/domain/lock';
import type { Platform } from '@/platform';
import type { AppState } from '@/platform/device';
import type { AuthenticationResult, EnrolledLevel } from '@/platform/security';
import { createEmitter } from '@/utils/emitter';

import { readIsLockEnabled, writeIsLockEnabled } from './lockSetting';

export interface LockState {
  status: 'loading' | 'locked' | 'unlocked';
  isEnabled: boolean;
  appState: AppState;
  /** Null until the system has reported it. */
  enrolledLevel: EnrolledLevel | null;
  hasUnlockFailed: boolean;
}

const INITIAL_STATE: LockState = {
  status: 'loading',
  isEnabled: false,
  appState: 'active',
  enrolledLevel: null,
  hasUnlockFailed: false,
};

function createLockController(platform: Platform) {
  const { authentication, clock } = platform;
  const changes = createEmitter();
  let state = INITIAL_STATE;
  let pendingPrompt: Promise<AuthenticationResult> | null = null;
  let backgroundPeriod: { start: ClockReading; hasStartedDuringPrompt: boolean } | null = null;

  function updateState(update: Partial<LockState>) {
    state = { ...state, ...update };
    changes.emit();
  }

  function readClocks(): ClockReading {
    return { wallMs: clock.getCurrentTime().getTime(), monotonicMs: clock.getMonotonicMs() };
  }

  async function refreshEnrolledLevel(): Promise<EnrolledLevel | null> {
    const enrolledLevel = await authentication.getEnrolledLevel().catch(() => null);
    updateState({ enrolledLevel });
    return enrolledLevel;
  }

  async function runPrompt(promptMessage: string): Promise<AuthenticationResult> {
    const enrolledLevel = await refreshEnrolledLevel();
    // Android drops a prompt that is requested in the background, and its promise never settles.
    if (state.appState === 'background') return 'cancelled';
    // Without a screen lock no prompt can succeed, and removing one takes the device passcode.
    const result =
      enrolledLevel === 'none'
        ? 'succeeded'
        : await authentication.authenticate(promptMessage).catch(() => 'failed' as const);
    if (result === 'succeeded') {
      // Android's passcode activity backgrounds the app, and its result can precede the `active` event.
      if (backgroundPeriod) backgroundPeriod.start = readClocks();
      if (state.status === 'locked') updateState({ status: 'unlocked' });
    }
    return result;
  }

  /** Concurrent callers share one prompt, because both systems cancel one of two. */
  function authenticate(promptMessage: string): Promise<AuthenticationResult> {
    pendingPrompt ??= runPrompt(promptMessage).finally(() => (pendingPrompt = null));
    return pendingPrompt;
  }

  async function unlock(): Promise<void> {
    updateState({ hasUnlockFailed: false });
    const result = await authenticate(t('lock.prompts.unlock'));
    if (result === 'failed') updateState({ hasUnlockFailed: true });
    // A secure store that was unreadable at launch may be readable now.
    if (result === 'succeeded') updateState({ isEnabled: await readIsLockEnabled(platform) });
  }

  /** Does nothing without a screen lock, so that the user reads the lock screen's explanation. */
  async function promptIfLocked(): Promise<void> {
    if ((await refreshEnrolledLevel()) !== 'none' && state.status === 'locked') await unlock();
  }

  function handleAppStateChange(appState: AppState) {
    // `inactive` starts no timer: iOS reports it for its own prompts.
    if (appState === 'background')
      backgroundPeriod ??= { start: readClocks(), hasStartedDuringPrompt: pendingPrompt !== null };
    if (appState !== 'active' || !backgroundPeriod) return updateState({ appState });

    const { start, hasStartedDuringPrompt } = backgroundPeriod;
    backgroundPeriod = null;
    // One update replaces the cover with the lock screen, so no frame shows the content between them.
    const mustLock = state.isEnabled && hasLockTimedOut(start, readClocks());
    updateState({ appState, status: mustLock ? 'locked' : state.status });
    // Prompting on return from a cancelled passcode activity would loop.
    if (!hasStartedDuringPrompt) void promptIfLocked();
  }

  async function saveSetting(isEnabled: boolean): Promise<void> {
    await writeIsLockEnabled(platform, isEnabled);
    updateState({ isEnabled, status: !isEnabled && state.status === 'locked' ? 'unlocked' : state.status });
  }

  return {
    getState: () => state,
    subscribe: changes.subscribe,
    authenticate,
    saveSetting,
    unlock,
    /** Performs a cold start and observes the app state. Returns the function that stops and resets the controller. */
    start(): () => void {
      const unsubscribe = platform.appState.subscribe(handleAppStateChange);
      void readIsLockEnabled(platform).then((isEnabled) => {
        updateState({ isEnabled, status: isEnabled ? 'locked' : 'unlocked' });
        return promptIfLocked();
      });
      return () => {
        unsubscribe();
        updateState(INITIAL_STATE);
      };
    },
    lockNow: () => updateState({ status: 'locked' }),
    /** Saves `isEnabled` after a successful prompt. Enabling prompts too, which proves that the user can unlock. */
    async requestSettingChange(isEnabled: boolean): Promise<AuthenticationResult> {
      const result = await authenticate(t(isEnabled ? 'lock.prompts.enable' : 'lock.prompts.disable'));
      if (result === 'succeeded') await saveSetting(isEnabled);
      return result;
    },
  };
}

export type LockController = ReturnType<typeof createLockController>;

const controllersByPlatform = new WeakMap<Platform, LockController>();

/** Returns the one controller that the gate and the services share on `platform`. */
export function getLockController(platform: Platform): LockController {
  const controller = controllersByPlatform.get(platform) ?? createLockController(platform);
  controllersByPlatform.set(platform, controller);
  return controller;
}
