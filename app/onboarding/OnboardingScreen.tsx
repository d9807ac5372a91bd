import { useNavigation } from '@react-navigation/native';

import { RestoreBackupRow } from '@/components/backup/RestoreRows';
import { LockQuestion } from '@/components/lock/LockQuestion';
import { AppText, BrandMark, Button, HeroCard, ListCard, Row, Screen } from '@/components/ui';
import { t } from '@/constants/text';

export function OnboardingScreen() {
  const navigation = useNavigation();
  return (
    <Screen
      kind="standalone"
      title={t('settings.onboarding.title')}
      footer={
        <Button
          label={t('settings.onboarding.start')}
          onPress={() => navigation.navigate('OnboardingSetup')}
        />
      }
    >
      <HeroCard>
        <Row>
          <BrandMark size={72} />
          <AppText variant="heading" color="onHeader" isFlexible>
            {t('settings.onboarding.tagline')}
          </AppText>
        </Row>
        <AppText color="onHeaderSecondary">{t('lock.onboarding.deviceOnly')}</AppText>
      </HeroCard>
      <LockQuestion />
      <ListCard>
        <RestoreBackupRow subtitle={t('backup.restore.onboardingHint')} />
      </ListCard>
    </Screen>
  );
}
