import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/ui';
import { t } from '@/constants/text';

/** Starts a restore from Onboarding or a recovery screen. */
export function RestoreBackupRow({ subtitle = t('backup.restore.hint') }: { subtitle?: string }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="cloud-download"
      title={t('backup.restore.title')}
      subtitle={subtitle}
      onPress={() => navigation.navigate('RestoreSource')}
    />
  );
}

export function RestoreFileRow() {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="folder-open"
      title={t('backup.file.restore')}
      subtitle={t('backup.file.restoreHint')}
      onPress={() => navigation.navigate('Restore')}
    />
  );
}
