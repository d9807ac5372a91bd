import { useNavigation } from '@react-navigation/native';

import { useConfirmedDeletion } from '@/components/storage/useConfirmedDeletion';
import { ListCard, ListRow, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';

export function DataSettings() {
  const navigation = useNavigation();
  const requestDeletion = useConfirmedDeletion();
  return (
    <>
      <SectionTitle title={t('settings.sections.data')} />
      <ListCard>
        <ListRow
          icon="shield-checkmark"
          title={t('privacy.title')}
          subtitle={t('privacy.settingsHint')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="cloud-upload"
          title={t('backup.title')}
          subtitle={t('backup.settingsHint')}
          onPress={() => navigation.navigate('Backup')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('storage.deleteAll.title')}
          subtitle={t('storage.deleteAll.hint')}
          onPress={requestDeletion}
        />
      </ListCard>
    </>
  );
}
