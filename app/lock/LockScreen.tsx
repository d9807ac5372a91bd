import { useEffect } from 'react';
import { BackHandler } from 'react-native';

import { Cover } from '@/components/lock/Cover';
import { AppText, Button } from '@/components/ui';
import { t } from '@/constants/text';
import { usePlatform } from '@/hooks/core';
import { useLockController, useLockState } from '@/hooks/lock';

export function LockScreen() {
  const { backButton, systemUi } = usePlatform();
  const { enrolledLevel, hasUnlockFailed } = useLockState();
  const { unlock } = useLockController();

  useEffect(() => {
    systemUi.hideSplashScreen();
  }, [systemUi]);

  // Back leaves the app instead of popping a hidden screen.
  useEffect(() => backButton.subscribe(() => BackHandler.exitApp()), [backButton]);

  if (enrolledLevel === 'none')
    return (
      <Cover
        title={t('lock.noScreenLock.title')}
        footer={<Button variant="gold" label={t('lock.noScreenLock.continue')} onPress={unlock} />}
      >
        <AppText color="onHeaderSecondary" align="center">
          {t('lock.noScreenLock.message')}
        </AppText>
      </Cover>
    );

  return (
    <Cover
      title={t('lock.screen.title')}
      footer={<Button variant="gold" icon="lock-open" label={t('lock.screen.unlock')} onPress={unlock} />}
    >
      <AppText aria-live="polite" color={hasUnlockFailed ? 'gold' : 'onHeaderSecondary'} align="center">
        {t(hasUnlockFailed ? 'lock.screen.failed' : 'lock.screen.message')}
      </AppText>
    </Cover>
  );
}
