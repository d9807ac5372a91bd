import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Button,
  IconButton,
  ListCard,
  ListRow,
  LoadingState,
  Row,
  useActionRunner,
  useShowToast,
} from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import { formatBackupTime, formatByteCount } from '@/domain/backup';
import { useBackupRecords, useDeleteBackup, useRefreshCloud } from '@/hooks/backup';
import { useToday } from '@/hooks/core';
import type { BackupRecord } from '@/platform/backup';
import { describeBackupError } from '@/services/backup';

import { ErrorBanner } from './ErrorBanner';
import { useConfirmBackupDeletion } from './useConfirmBackupDeletion';

function BackupRow({ record, isOnline }: { record: BackupRecord; isOnline: boolean }) {
  const { fileHandle, createdAt, sizeBytes } = record;
  const navigation = useNavigation();
  const time = formatBackupTime(createdAt, useToday());
  const confirmDeletion = useConfirmBackupDeletion();
  const deleteBackup = useDeleteBackup();
  const runAction = useActionRunner();
  const showToast = useShowToast();
  const [isDeleting, setIsDeleting] = useState(false);

  async function requestDeletion() {
    if (!(await confirmDeletion(record))) return;
    setIsDeleting(true);
    try {
      await deleteBackup(fileHandle);
      showToast({ message: t('backup.list.deleted') });
    } catch (error) {
      showToast({ message: describeBackupError(error).title });
    }
    setIsDeleting(false);
  }

  return (
    <ListRow
      title={time}
      subtitle={formatByteCount(sizeBytes)}
      trailing={
        <Row gap="none">
          <Button
            variant="secondary"
            label={t('backup.list.restore')}
            accessibilityLabel={t('backup.list.restoreLabel', { time })}
            isDisabled={!isOnline || isDeleting}
            onPress={() => navigation.navigate('Restore', { fileHandle, createdAt })}
          />
          <IconButton
            icon="trash-outline"
            label={t('backup.list.deleteLabel', { time })}
            isDisabled={!isOnline || isDeleting}
            onPress={() => runAction(requestDeletion)}
          />
        </Row>
      }
    />
  );
}

export function BackupList({ email, isOnline }: { email: string; isOnline: boolean }) {
  const { data: records, error, isLoading, isFetching } = useBackupRecords(isOnline);
  const refreshCloud = useRefreshCloud();
  return (
    <>
      {isOnline && !isFetching && <ErrorBanner error={error} onRetry={refreshCloud} />}
      <ListCard>
        <ListRow icon="person" title={t('backup.account.signedIn')} subtitle={email} />
        {isLoading && <LoadingState />}
        {records?.length === 0 && (
          <AppText color="secondaryText" align="center" style={styles.empty}>
            {t('backup.list.empty')}
          </AppText>
        )}
        {records?.map((record) => (
          <BackupRow key={record.fileHandle} record={record} isOnline={isOnline} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  empty: { padding: SPACING.lg },
});
