import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, Pill, Row } from '@/components/ui';
import { t } from '@/constants/text';
import { usePlatform } from '@/hooks/core';
import { useReminderSettings } from '@/hooks/reminders';

function getRowText(key: 'shared' | 'backups' | 'account' | 'reminders' | 'systemBackup') {
  return { title: t(`privacy.outgoing.${key}.title`), subtitle: t(`privacy.outgoing.${key}.hint`) };
}

export function OutgoingData() {
  const navigation = useNavigation();
  const hasCloudBackup = usePlatform().backup !== null;
  const reminderSettings = useReminderSettings().data;
  return (
    <ListCard>
      <ListRow icon="share-social" {...getRowText('shared')} />
      <ListRow icon="cloud-upload" {...getRowText('backups')} onPress={() => navigation.navigate('Backup')} />
      {hasCloudBackup && <ListRow icon="person-circle" {...getRowText('account')} />}
      <ListRow
        icon="notifications"
        {...getRowText('reminders')}
        onPress={() => navigation.navigate('ReminderSettings')}
      >
        {reminderSettings && (
          <Row>
            {reminderSettings.areNamesShown ? (
              <Pill tone="warning" icon="eye" label={t('privacy.outgoing.reminders.namesShown')} />
            ) : (
              <Pill tone="success" icon="eye-off" label={t('privacy.outgoing.reminders.namesHidden')} />
            )}
          </Row>
        )}
      </ListRow>
      <ListRow icon="phone-portrait" {...getRowText('systemBackup')} />
    </ListCard>
  );
}
