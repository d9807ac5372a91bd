import { AppText, Column, HeroCard, Icon, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { type BackupStatus, formatBackupTime } from '@/domain/backup';
import { useToday } from '@/hooks/core';

export function BackupStatusCard({ status: { lastBackupAt, firstChangeDate } }: { status: BackupStatus }) {
  const today = useToday();
  const label = t('backup.status.label');
  const value = lastBackupAt ? formatBackupTime(lastBackupAt, today) : t('backup.status.never');
  const changeKey = firstChangeDate ? 'backup.status.hasChanges' : 'backup.status.isCurrent';
  return (
    <HeroCard>
      <Row accessible role="group" aria-label={`${label}: ${value}`}>
        <Icon name={lastBackupAt ? 'shield-checkmark' : 'shield-outline'} size={44} color="gold" />
        <Column gap="none" isFlexible>
          <AppText variant="label" color="onHeaderSecondary">
            {label}
          </AppText>
          <AppText variant="title" color="onHeader">
            {value}
          </AppText>
        </Column>
      </Row>
      <AppText color="onHeaderSecondary">{t(lastBackupAt ? changeKey : 'backup.status.explanation')}</AppText>
    </HeroCard>
  );
}
