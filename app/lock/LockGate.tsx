import { type PropsWithChildren, useEffect, useState } from 'react';

import { Cover } from '@/components/lock/Cover';
import { ProtectedContent } from '@/components/lock/ProtectedContent';
import { t } from '@/constants/text';
import { usePlatform } from '@/hooks/core';
import { useLockController, useLockState } from '@/hooks/lock';
import { startScreenProtection } from '@/services/lock';
import { deleteTemporaryFiles } from '@/services/sharing/temporaryFiles';

import { LockScreen } from './LockScreen';

/**
 * Mounts `children` at the first unlock, so a locked cold start reads no record. Later locks only hide them,
 * which preserves drafts. Whether the lock is on or off, they are covered while the app is not active.
 */
export function LockGate({ children }: PropsWithChildren) {
  const platform = usePlatform();
  const controller = useLockController();
  const { status, appState } = useLockState();
  const isLocked = status === 'locked';
  const [hasUnlocked, setHasUnlocked] = useState(false);
  if (status === 'unlocked' && !hasUnlocked) setHasUnlocked(true);

  useEffect(() => startScreenProtection(platform), [platform]);
  useEffect(() => controller.start(), [controller]);
  // Plaintext files of the previous launch must not wait for an unlock. Opening storage retries a failure.
  useEffect(() => void deleteTemporaryFiles(platform).catch(() => {}), [platform]);

  return (
    <>
      {hasUnlocked && (
        <ProtectedContent isHidden={isLocked || appState === 'background'}>{children}</ProtectedContent>
      )}
      {isLocked ? <LockScreen /> : appState !== 'active' && <Cover title={t('common.appName')} />}
    </>
  );
}
