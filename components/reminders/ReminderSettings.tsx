import { ListCard, ListRow, QueryView, SectionTitle, SwitchRow, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import { listAvailableKinds } from '@/domain/reminders';
import { usePlatform } from '@/hooks/core';
import { useReminderSettings, useUpdateReminderSettings } from '@/hooks/reminders';
import { useSettings } from '@/hooks/settings';
import { setMembership } from '@/utils/collections';

import { NotificationPermissionBanner } from './NotificationPermissionBanner';
import { REMINDER_APPEARANCE } from './reminderAppearance';

export function ReminderSettings() {
  const { openExactAlarmSettings } = usePlatform().systemSettings;
  const kinds = listAvailableKinds(useSettings().data?.modules ?? []);
  const settingsQuery = useReminderSettings();
  const updateSettings = useUpdateReminderSettings();
  const runAction = useActionRunner();
  if (kinds.length === 0) return null;

  return (
    <>
      <SectionTitle title={t('reminders.title')} />
      <NotificationPermissionBanner isPersistent />
      <QueryView query={settingsQuery}>
        {({ disabledKinds, areNamesShown }) => (
          <ListCard>
            {kinds.map((kind) => (
              <SwitchRow
                key={kind}
                icon={REMINDER_APPEARANCE[kind].icon}
                title={t(`reminders.settings.kinds.${kind}.title`)}
                subtitle={t(`reminders.settings.kinds.${kind}.hint`)}
                value={!disabledKinds.includes(kind)}
                onChange={(isEnabled) =>
                  runAction(() =>
                    updateSettings({ disabledKinds: setMembership(disabledKinds, kind, !isEnabled) }),
                  )
                }
              />
            ))}
            <SwitchRow
              icon="eye"
              title={t('reminders.settings.names.title')}
              subtitle={t('reminders.settings.names.hint')}
              value={areNamesShown}
              onChange={(value) => runAction(() => updateSettings({ areNamesShown: value }))}
            />
            {openExactAlarmSettings && (
              <ListRow
                icon="alarm"
                title={t('reminders.settings.exactAlarms.title')}
                subtitle={t('reminders.settings.exactAlarms.hint')}
                onPress={() => runAction(openExactAlarmSettings)}
              />
            )}
          </ListCard>
        )}
      </QueryView>
    </>
  );
}
