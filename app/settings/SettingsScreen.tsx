import { useNavigation } from '@react-navigation/native';

import { LockSettings } from '@/components/lock/LockSettings';
import { DataSettings } from '@/components/privacy/DataSettings';
import { ReminderSettings } from '@/components/reminders/ReminderSettings';
import { ModuleSelector } from '@/components/settings/ModuleSelector';
import { YearStartRow } from '@/components/settings/YearStartRow';
import {
  AppText,
  Card,
  Choices,
  ListCard,
  ListRow,
  QueryView,
  Screen,
  SectionTitle,
  useActionRunner,
} from '@/components/ui';
import { t } from '@/constants/text';
import { getMonthOf } from '@/domain/dates';
import type { Settings } from '@/domain/settings';
import { useToday } from '@/hooks/core';
import { usePreferences } from '@/hooks/preferences';
import { useMonthTotals } from '@/hooks/reports';
import { useSettings, useUpdateSettings } from '@/hooks/settings';
import { THEME_CHOICES } from '@/services/preferences';

export function SettingsScreen() {
  const navigation = useNavigation();
  const month = getMonthOf(useToday());
  const role = useMonthTotals(month).data?.role;
  const settingsQuery = useSettings();
  const updateSettings = useUpdateSettings();
  const { preferences, updatePreferences } = usePreferences();
  const runAction = useActionRunner();
  const changeSettings = (changes: Partial<Settings>) => runAction(() => updateSettings(changes));

  return (
    <Screen title={t('settings.title')}>
      <QueryView query={settingsQuery}>
        {(settings) => (
          <>
            <SectionTitle title={t('settings.sections.reports')} />
            <ListCard>
              <ListRow
                icon="person"
                title={t('reports.role.title')}
                value={role && t(`common.roles.${role}`)}
                onPress={() => navigation.navigate('RoleEditor', { month })}
              />
              <ListRow
                icon="document-text"
                title={t('reports.template.title')}
                subtitle={t('reports.template.hint')}
                onPress={() => navigation.navigate('ReportTemplate')}
              />
              <YearStartRow
                monthNumber={settings.yearStartMonthNumber}
                onChange={(yearStartMonthNumber) => changeSettings({ yearStartMonthNumber })}
              />
            </ListCard>
            <LockSettings />
            <DataSettings />
            <ReminderSettings />
            <SectionTitle title={t('settings.sections.appearance')} />
            <Choices
              label={t('settings.theme')}
              options={THEME_CHOICES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
              value={preferences.theme}
              onChange={(theme) => runAction(() => updatePreferences({ theme }))}
            />
            <SectionTitle title={t('settings.sections.modules')} />
            <ModuleSelector value={settings} onChange={changeSettings} />
            <AppText variant="caption" color="secondaryText">
              {t('settings.modulesHint')}
            </AppText>
            <SectionTitle title={t('settings.sections.about')} />
            <Card>
              <AppText>{t('settings.about.nonAffiliation')}</AppText>
              <AppText color="secondaryText">{t('settings.about.purpose')}</AppText>
              <AppText color="secondaryText">{t('settings.about.bibleCredit')}</AppText>
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
