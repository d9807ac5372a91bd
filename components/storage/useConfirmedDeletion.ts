import { useActionRunner, useConfirm, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { usePlatform } from '@/hooks/core';
import { useStorageActions } from '@/hooks/storage';
import { confirmIdentity } from '@/services/lock';

/** Returns a function that deletes all data after a dialog and, with the lock on, the system prompt. */
export function useConfirmedDeletion(): () => Promise<void> {
  const platform = usePlatform();
  const { deleteAllData } = useStorageActions();
  const confirm = useConfirm();
  const showToast = useShowToast();
  const runAction = useActionRunner();
  return () =>
    runAction(async () => {
      const isConfirmed = await confirm({
        title: t('storage.deleteAll.confirmTitle'),
        message: t('storage.deleteAll.confirmMessage'),
        confirmLabel: t('storage.deleteAll.confirm'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      if (await confirmIdentity(platform, t('storage.deleteAll.prompt'))) await deleteAllData();
      else showToast({ message: t('storage.deleteAll.notConfirmed') });
    });
}
