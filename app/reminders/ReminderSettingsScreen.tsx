import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { Screen } from '@/components/ui';
import { t } from '@/constants/text';

export function ReminderSettingsScreen() {
  return (
    <Screen title={t('settings.title')}>
      <ReminderSettings />
    </Screen>
  );
}
