import { useConfirmedDeletion } from '@/components/storage/useConfirmedDeletion';
import { ListCard, ListRow, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';

export function DataSettings() {
  const requestDeletion = useConfirmedDeletion();
  return (
    <>
      <SectionTitle title={t('settings.sections.data')} />
      <ListCard>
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
