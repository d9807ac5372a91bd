import { useState } from 'react';

import { AppText, Choices, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';

import { useLockSetting } from './useLockSetting';

/** Neither answer is preselected. An answer takes effect at once, however onboarding ends. */
export function LockQuestion() {
  const { isEnabled, canChange, explanation, changeSetting } = useLockSetting();
  const [hasAnswered, setHasAnswered] = useState(false);

  async function handleAnswer(shouldEnable: boolean) {
    if (shouldEnable !== isEnabled) await changeSetting(shouldEnable);
    setHasAnswered(true);
  }

  return (
    <>
      <SectionTitle title={t('lock.onboarding.question')} />
      {canChange && (
        <Choices
          label={t('lock.onboarding.question')}
          layout="chips"
          options={[
            { value: true, label: t('lock.onboarding.accept') },
            { value: false, label: t('lock.onboarding.decline') },
          ]}
          value={isEnabled || hasAnswered ? isEnabled : undefined}
          onChange={handleAnswer}
        />
      )}
      <AppText variant="caption" color="secondaryText">
        {explanation}
      </AppText>
    </>
  );
}
