import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow } from '@/components/ui';
import { t } from '@/constants/text';
import { formatDay, toDay } from '@/domain/dates';
import { useBackupStatus } from '@/hooks/backup/status';

export function BackupReminderCard() {
  const navigation = useNavigation();
  const status = useBackupStatus().data;
  if (!status?.isDue) return null;
  const { lastBackupAt } = status;
  return (
    <ListCard>
      <ListRow
        icon="shield-checkmark"
        title={t(lastBackupAt ? 'backup.reminder.staleTitle' : 'backup.reminder.firstTitle')}
        subtitle={
          lastBackupAt
            ? t('backup.reminder.staleMessage', { date: formatDay(toDay(new Date(lastBackupAt))) })
            : t('backup.reminder.firstMessage')
        }
        onPress={() => navigation.navigate('Backup')}
      />
    </ListCard>
  );
}
