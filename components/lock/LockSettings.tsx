import { Button, ListCard, SectionTitle, SwitchRow } from '@/components/ui';
import { t } from '@/constants/text';
import { useLockController } from '@/hooks/lock';

import { useLockSetting } from './useLockSetting';

export function LockSettings() {
  const { isEnabled, canChange, explanation, changeSetting } = useLockSetting();
  const { lockNow } = useLockController();
  return (
    <>
      <SectionTitle title={t('lock.settings.title')} />
      <ListCard>
        <SwitchRow
          icon="finger-print"
          title={t('lock.settings.toggle')}
          subtitle={explanation}
          value={isEnabled}
          isDisabled={!canChange}
          onChange={changeSetting}
        />
      </ListCard>
      {isEnabled && (
        <Button variant="secondary" icon="lock-closed" label={t('lock.settings.lockNow')} onPress={lockNow} />
      )}
    </>
  );
}
