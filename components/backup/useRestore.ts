import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useLockSetting } from '@/components/lock/useLockSetting';
import { useConfirm, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { useBackupTask, useInstallation } from '@/hooks/backup';
import { usePreferences } from '@/hooks/preferences';
import { useStorageActions } from '@/hooks/storage';
import {
  type ArchiveSource,
  downloadArchive,
  pickArchiveFile,
  restoreArchive,
  type RestorePreview,
} from '@/services/backup';
import { getSettings } from '@/services/settings';

/** Restores the account's archive `fileHandle`, or else a file that the user picks. It needs no database. */
export function useRestore(fileHandle: string | undefined) {
  const { platform, context } = useInstallation();
  const navigation = useNavigation();
  const { reopenStorage } = useStorageActions();
  const { updatePreferences } = usePreferences();
  const lock = useLockSetting();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const task = useBackupTask<RestorePreview>(() => showToast({ message: t('backup.restore.cancelled') }));
  const [source, setSource] = useState<ArchiveSource | null>(null);

  // The next launch deletes a copy that cannot be deleted now.
  useEffect(() => () => void source?.dispose().catch(() => {}), [source]);

  async function offerLock() {
    if (lock.isEnabled || !lock.canChange) return;
    const shouldEnable = await confirm({
      title: t('backup.restore.done'),
      message: t('backup.restore.lockMessage'),
      confirmLabel: t('backup.restore.lockAccept'),
      cancelLabel: t('backup.restore.lockDecline'),
    });
    if (shouldEnable) await lock.changeSetting(true);
  }

  const pickFile = () => task.run(async () => setSource((await pickArchiveFile(platform)) ?? source));

  const startRestore = (passphrase: string) =>
    task.run(async (controls) => {
      const archive = source ?? (fileHandle ? await downloadArchive(platform, fileHandle, controls) : null);
      if (!archive) throw new Error('startRestore needs a fileHandle or a picked file');
      setSource(archive);
      const wasOnboarded = context !== null && (await getSettings(context)).onboardedDate !== null;
      const preferences = await restoreArchive({ platform, context }, archive, passphrase, controls);

      // The records are restored, so a theme that cannot be stored must not be reported as a failed restore.
      await updatePreferences(preferences).catch(() => {});
      platform.haptics.playFeedback('success');
      showToast({ message: t('backup.restore.done') });
      // After Onboarding, the root navigator replaces the stack by itself.
      if (!wasOnboarded) await offerLock();
      else if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
      if (!context && !(await reopenStorage())) {
        showToast({ message: t('storage.recovery.retryFailed') });
        navigation.dispatch(StackActions.popToTop());
      }
    });

  return { task, source, pickFile, startRestore };
}
