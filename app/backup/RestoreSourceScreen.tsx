import { AccountSection } from '@/components/backup/AccountSection';
import { RestoreFileRow } from '@/components/backup/RestoreRows';
import { AppText, ListCard, Screen, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';

export function RestoreSourceScreen() {
  return (
    <Screen title={t('backup.restore.title')}>
      <AppText color="secondaryText">{t('backup.restore.sourceQuestion')}</AppText>
      <SectionTitle title={t('backup.file.section')} />
      <ListCard>
        <RestoreFileRow />
      </ListCard>
      <AccountSection isRestoreOnly />
    </Screen>
  );
}
