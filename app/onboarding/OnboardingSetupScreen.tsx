import { useState } from 'react';

import { ROLE_OPTIONS } from '@/components/reports/roleOptions';
import { ModuleSelector } from '@/components/settings/ModuleSelector';
import { AppText, Button, Choices, Screen, SectionTitle, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import type { Role } from '@/domain/roles';
import { MODULES_BY_MODE, type ModuleSelection } from '@/domain/settings';
import { useCompleteOnboarding } from '@/hooks/settings';

export function OnboardingSetupScreen() {
  const [selection, setSelection] = useState<ModuleSelection>({
    mode: 'simple',
    modules: MODULES_BY_MODE.simple,
  });
  const [role, setRole] = useState<Role>('publisher');
  const completeOnboarding = useCompleteOnboarding();
  const runAction = useActionRunner();
  return (
    <Screen
      title={t('settings.onboarding.setupTitle')}
      footer={
        <Button
          label={t('settings.onboarding.finish')}
          onPress={() => runAction(() => completeOnboarding({ ...selection, role }))}
        />
      }
    >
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
