import { Button, EmptyState, Screen, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import { useIsOnline } from '@/hooks/backup';
import { describeBackupError, type UploadFailure } from '@/services/backup';

import { useConfirmBackupDeletion } from './useConfirmBackupDeletion';

interface UploadFailureScreenProps {
  failure: UploadFailure;
  onContinue(): void;
  onCancel(): void;
}

export function UploadFailureScreen({ failure, onContinue, onCancel }: UploadFailureScreenProps) {
  const { error, recordToDelete } = failure;
  const isOnline = useIsOnline();
  const confirmDeletion = useConfirmBackupDeletion();
  const runAction = useActionRunner();

  async function handleContinue() {
    if (!recordToDelete || (await confirmDeletion(recordToDelete))) onContinue();
  }

  return (
    <Screen
      title={t('backup.create.title')}
      footer={
        <Button
          label={t(recordToDelete ? 'backup.create.deleteOldest' : 'common.retry')}
          isDisabled={!isOnline}
          onPress={() => runAction(handleContinue)}
        />
      }
    >
      <EmptyState icon="cloud-offline" tone="warning" {...describeBackupError(error)}>
        <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
      </EmptyState>
    </Screen>
  );
}
