import { t } from '@/constants/text';
import { toSqlBoolean } from '@/db/columns';
import type { AllRecords } from '@/db/privacy';
import { addMonths, formatDuration, formatMonth, formatWeekday } from '@/domain/dates';
import type { Worksheet } from '@/services/documents/workbook';

import { BOOLEAN_LABELS, buildWorksheet, ROLE_LABELS } from './worksheet';

/** Leaves out the settings that have no value. */
export function buildSettingsWorksheet({ settings, roleChanges, carryOverChanges }: AllRecords): Worksheet {
  const yearStartMonth = addMonths('2000-01', settings.yearStartMonthNumber - 1);
  const rows: string[][] = [
    [t('reports.template.name'), settings.reporterName],
    ...roleChanges.map(({ month, role }) => [
      t('privacy.settings.role', { month: formatMonth(month) }),
      ROLE_LABELS[role],
    ]),
    ...carryOverChanges.map(({ month, isEnabled }) => [
      t('privacy.settings.carryOver', { month: formatMonth(month) }),
      BOOLEAN_LABELS[isEnabled],
    ]),
    [
      t('privacy.settings.hiddenLines'),
      settings.hiddenLines.map((line) => t(`reports.lines.${line}`)).join(', '),
    ],
    [t('settings.yearStart.title'), formatMonth(yearStartMonth, 'monthName')],
    ...settings.plannedMinutes.map((minutes, index) => [
      t('privacy.settings.plannedTime', { weekday: formatWeekday(index + 1) }),
      minutes > 0 ? formatDuration(minutes) : '',
    ]),
    [
      t('settings.sections.modules'),
      settings.modules.map((name) => t(`settings.modules.${name}.title`)).join(', '),
    ],
    [
      t('privacy.settings.disabledReminders'),
      settings.disabledKinds.map((kind) => t(`reminders.settings.kinds.${kind}.title`)).join(', '),
    ],
    [t('reminders.settings.names.title'), BOOLEAN_LABELS[toSqlBoolean(settings.areNamesShown)]],
  ];
  return buildWorksheet(
    'settings',
    rows.filter(([, value]) => value !== ''),
    ([setting, value]) => ({ setting, value }),
  );
}
