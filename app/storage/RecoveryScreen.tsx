import { useState } from 'react';

import { RestoreBackupRow } from '@/components/backup/RestoreRows';
import { FaultExplanation } from '@/components/storage/FaultExplanation';
import { RECOVERY_OPTIONS } from '@/components/storage/recoveryOptions';
import { useConfirmedDeletion } from '@/components/storage/useConfirmedDeletion';
import { Button, ListCard, ListRow, Screen, SectionTitle, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { useStorageActions } from '@/hooks/storage';
import type { StorageFault } from '@/services/storage';

export function RecoveryScreen({ fault }: { fault: StorageFault }) {
  const { retryLabelKey, canRestore, deletionPolicy } = RECOVERY_OPTIONS[fault];
  const { reopenStorage } = useStorageActions();
  const requestDeletion = useConfirmedDeletion();
  const showToast = useShowToast();
  const [isRetrying, setIsRetrying] = useState(false);
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const canDelete = deletionPolicy === 'always' || (deletionPolicy === 'afterRetry' && hasRetryFailed);

  async function handleRetry() {
    setIsRetrying(true);
    if (await reopenStorage()) return;
    setIsRetrying(false);
    setHasRetryFailed(true);
    showToast({ message: t('storage.recovery.retryFailed') });
  }

  return (
    <Screen
      kind="standalone"
      title={t('common.appName')}
      footer={retryLabelKey && <Button label={t(retryLabelKey)} isBusy={isRetrying} onPress={handleRetry} />}
    >
      <FaultExplanation fault={fault} />
      {canRestore && (
        <>
          <SectionTitle
            title={t(retryLabelKey ? 'storage.recovery.otherOptions' : 'storage.recovery.options')}
          />
          <ListCard>
            <RestoreBackupRow />
            {canDelete && (
              <ListRow
                icon="trash"
                tone="danger"
                title={t('storage.recovery.startEmpty')}
                subtitle={t('storage.recovery.startEmptyHint')}
                onPress={requestDeletion}
              />
            )}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
