import { useConfirm } from '@/components/ui';
import { t } from '@/constants/text';
import { formatBackupTime, formatByteCount } from '@/domain/backup';
import { useToday } from '@/hooks/core';
import type { BackupRecord } from '@/platform/backup';

export function useConfirmBackupDeletion(): (record: BackupRecord) => Promise<boolean> {
  const confirm = useConfirm();
  const today = useToday();
  return ({ createdAt, sizeBytes }) =>
    confirm({
      title: t('backup.list.deleteTitle'),
      message: t('backup.list.deleteMessage', {
        time: formatBackupTime(createdAt, today),
        size: formatByteCount(sizeBytes),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
}
