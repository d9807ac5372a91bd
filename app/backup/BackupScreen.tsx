import { useNavigation } from '@react-navigation/native';

import { AccountSection } from '@/components/backup/AccountSection';
import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import { RestoreFileRow } from '@/components/backup/RestoreRows';
import { Button, ListCard, ListRow, QueryView, Screen, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { useAccountUser, useIsOnline } from '@/hooks/backup';
import { useBackupStatus } from '@/hooks/backup/status';

export function BackupScreen() {
  const navigation = useNavigation();
  const statusQuery = useBackupStatus();
  const user = useAccountUser().data;
  const isOnline = useIsOnline();
  const openFileBackup = () => navigation.navigate('NewBackup', { destination: 'file' });
  return (
    <Screen
      title={t('backup.title')}
      footer={
        user ? (
          <Button
            icon="cloud-upload"
            label={t('backup.create.submit')}
            isDisabled={!isOnline}
            onPress={() => navigation.navigate('NewBackup', { destination: 'account' })}
          />
        ) : (
          // On a small screen, the sign-in card pushes the file section out of view.
          user === null && (
            <Button
              variant="secondary"
              icon="document-lock"
              label={t('backup.file.submit')}
              onPress={openFileBackup}
            />
          )
        )
      }
    >
      <QueryView query={statusQuery}>{(status) => <BackupStatusCard status={status} />}</QueryView>
      <AccountSection />
      <SectionTitle title={t('backup.file.section')} />
      <ListCard>
        <ListRow
          icon="document-lock"
          title={t('backup.file.save')}
          subtitle={t('backup.file.saveHint')}
          onPress={openFileBackup}
        />
        <RestoreFileRow />
      </ListCard>
    </Screen>
  );
}
