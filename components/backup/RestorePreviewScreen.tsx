import { use } from 'react';

import { FigureTable } from '@/components/congregation/FigureTable';
import { RECOVERY_OPTIONS } from '@/components/storage/recoveryOptions';
import { AppText, Banner, Button, ListCard, ListRow, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { formatBackupTime } from '@/domain/backup';
import { useToday } from '@/hooks/core';
import { StorageFaultContext } from '@/hooks/storage';
import { compareRowCounts, type RestorePreview } from '@/services/backup';
import type { StorageFault } from '@/services/storage';

interface RestorePreviewScreenProps {
  preview: RestorePreview;
  onConfirm(): void;
  onCancel(): void;
}

function getWarningMessage(fault: StorageFault | null): string {
  if (fault === null) return t('backup.restore.warning');
  const isUnreadable = RECOVERY_OPTIONS[fault].deletionPolicy === 'always';
  return t(isUnreadable ? 'backup.restore.unreadableWarning' : 'backup.restore.intactWarning');
}

export function RestorePreviewScreen({ preview, onConfirm, onCancel }: RestorePreviewScreenProps) {
  const { createdAt, archiveRowCounts, deviceRowCounts, hasIdentityCheckFailed } = preview;
  const today = useToday();
  const fault = use(StorageFaultContext);
  const rows = compareRowCounts(archiveRowCounts, deviceRowCounts);
  const isDestructive = deviceRowCounts === null || rows.some((row) => row.deviceCount !== 0);
  return (
    <Screen
      title={t('backup.restore.title')}
      footer={
        <>
          {hasIdentityCheckFailed && (
            <Banner tone="danger" message={t('backup.errors.identityNotConfirmed.title')} />
          )}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={t(isDestructive ? 'backup.restore.confirmReplace' : 'backup.restore.confirm')}
            onPress={onConfirm}
          />
          <Button variant="plain" label={t('common.cancel')} onPress={onCancel} />
        </>
      }
    >
      <ListCard>
        <ListRow
          icon="checkmark-circle"
          tone="success"
          title={t('backup.restore.previewTitle')}
          subtitle={formatBackupTime(createdAt, today)}
        />
      </ListCard>
      {isDestructive && (
        <Banner tone="warning" title={t('backup.restore.warningTitle')} message={getWarningMessage(fault)} />
      )}
      {rows.length > 0 ? (
        <FigureTable
          header={[t('backup.restore.inBackup'), t('backup.restore.onPhone')]}
          rows={rows.map(({ category, archiveCount, deviceCount }) => ({
            label: t(`backup.tables.${category}`),
            cells: [archiveCount, deviceCount],
          }))}
        />
      ) : (
        <AppText color="secondaryText">{t('backup.restore.noRecords')}</AppText>
      )}
    </Screen>
  );
}
