import { useState } from 'react';

import { RestoreBackupRow } from '@/components/backup/RestoreRows';
import { LockQuestion } from '@/components/lock/LockQuestion';
import { ROLE_OPTIONS } from '@/components/reports/roleOptions';
import { ModuleSelector } from '@/components/settings/ModuleSelector';
import {
  AppText,
  BrandMark,
  Button,
  Choices,
  HeroCard,
  ListCard,
  Row,
  Screen,
  SectionTitle,
  useActionRunner,
} from '@/components/ui';
import { t } from '@/constants/text';
import type { Role } from '@/domain/roles';
import { MODULES_BY_MODE, type ModuleSelection } from '@/domain/settings';
import { useCompleteOnboarding } from '@/hooks/settings';

export function OnboardingScreen() {
  const [selection, setSelection] = useState<ModuleSelection>({
    mode: 'simple',
    modules: MODULES_BY_MODE.simple,
  });
  const [role, setRole] = useState<Role>('publisher');
  const completeOnboarding = useCompleteOnboarding();
  const runAction = useActionRunner();
  return (
    <Screen
      kind="standalone"
      title={t('settings.onboarding.title')}
      footer={
        <Button
          label={t('settings.onboarding.start')}
          onPress={() => runAction(() => completeOnboarding({ ...selection, role }))}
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
      <ListCard>
        <RestoreBackupRow subtitle={t('backup.restore.onboardingHint')} />
      </ListCard>
      <LockQuestion />
      <SectionTitle title={t('settings.onboarding.role')} />
      <Choices
        layout="chips"
        label={t('reports.role.role')}
        options={ROLE_OPTIONS}
        value={role}
        onChange={setRole}
      />
      <SectionTitle title={t('settings.onboarding.modules')} />
      <ModuleSelector value={selection} onChange={setSelection} />
      <AppText variant="caption" color="secondaryText">
        {t('settings.onboarding.changeLater')}
      </AppText>
    </Screen>
  );
}
