import { useActionRunner, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { useLockController, useLockState } from '@/hooks/lock';
import type { LockState } from '@/services/lock';

function getExplanation({ isEnabled, enrolledLevel }: LockState): string {
  if (enrolledLevel === 'biometric') return t('lock.settings.hint');
  if (!isEnabled) return t('lock.settings.unavailable');
  return t(enrolledLevel === 'none' ? 'lock.noScreenLock.message' : 'lock.settings.passcodeOnly');
}

export function useLockSetting() {
  const state = useLockState();
  const { requestSettingChange } = useLockController();
  const runAction = useActionRunner();
  const showToast = useShowToast();
  return {
    isEnabled: state.isEnabled,
    /** Enabling requires biometrics. Disabling is always possible. */
    canChange: state.isEnabled || state.enrolledLevel === 'biometric',
    explanation: getExplanation(state),
    changeSetting: (isEnabled: boolean) =>
      runAction(async () => {
        if ((await requestSettingChange(isEnabled)) === 'failed')
          showToast({ message: t('lock.settings.unchanged') });
      }),
  };
}
