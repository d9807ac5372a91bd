import { useState } from 'react';

import { ExportButtons } from '@/components/congregation/ExportButtons';
import { Banner, Choices, Field, PeriodStepper, QueryView, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { formatGroup } from '@/domain/congregation';
import { getMonthOf, getReportingMonth, getYearStartMonth } from '@/domain/dates';
import { useExportRecordCards, useGroups } from '@/hooks/congregation';
import { useToday } from '@/hooks/core';

export function RecordCardExportScreen() {
  const today = useToday();
  const [yearStartMonth, setYearStartMonth] = useState(getYearStartMonth(getReportingMonth(today)));
  const [group, setGroup] = useState<string>();
  const exportRecordCards = useExportRecordCards();
  return (
    <Screen
      title={t('congregation.exports.cards')}
      footer={
        <ExportButtons
          variant="primary"
          onExport={(format) => exportRecordCards({ group }, yearStartMonth, format)}
        />
      }
    >
      <Field label={t('congregation.exports.year')}>
        <PeriodStepper
          period="year"
          value={yearStartMonth}
          maximumMonth={getMonthOf(today)}
          onChange={setYearStartMonth}
        />
      </Field>
      <QueryView query={useGroups()}>
        {(groups) => (
          <Field label={t('congregation.exports.scope')} hint={t('congregation.exports.scopeHint')}>
            <Choices
              layout="chips"
              label={t('congregation.exports.scope')}
              options={[undefined, ...groups].map((value) => ({
                value,
                label: value ? formatGroup(value) : t('congregation.exports.everyone'),
              }))}
              value={group}
              onChange={setGroup}
            />
          </Field>
        )}
      </QueryView>
      <Banner icon="lock-open" message={t('congregation.exports.warning')} />
    </Screen>
  );
}
