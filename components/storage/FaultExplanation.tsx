import { StyleSheet } from 'react-native';

import { AppText, Card, Column, IconBadge, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { SPACING } from '@/constants/theme';
import type { StorageFault } from '@/services/storage';

import { RECOVERY_OPTIONS } from './recoveryOptions';

export function FaultExplanation({ fault }: { fault: StorageFault }) {
  const { icon, tone } = RECOVERY_OPTIONS[fault];
  return (
    <>
      <Column gap="sm" style={styles.summary}>
        <IconBadge name={icon} tone={tone} size={72} />
        <AppText variant="heading" role="heading" aria-level={2} align="center">
          {t(`storage.faults.${fault}.title`)}
        </AppText>
        <AppText color="secondaryText" align="center">
          {t(`storage.faults.${fault}.message`)}
        </AppText>
      </Column>
      <SectionTitle title={t('storage.recovery.advice')} />
      <Card>
        <AppText>{t(`storage.faults.${fault}.advice`)}</AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingTop: SPACING.md, paddingHorizontal: SPACING.sm },
});
