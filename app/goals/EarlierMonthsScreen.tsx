import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { FormScreen, TextField, useEditorForm } from '@/components/form';
import { AppText, Card, Column, RecordScreen, Row, useShowToast } from '@/components/ui';
import { t } from '@/constants/text';
import { formatDuration, formatMonth, formatNumber } from '@/domain/dates';
import { type ManualTotals, type ManualTotalsInput, manualTotalsSchema } from '@/domain/reports';
import { isFullTimeRole } from '@/domain/roles';
import { useEarlierMonths } from '@/hooks/goals';
import { useSaveManualTotals } from '@/hooks/reports';
import type { EarlierMonth } from '@/services/goals';

const FIELD_NAMES = ['hours', 'minutes', 'creditHours', 'studies', 'returnVisits', 'placements'] as const;
const totalsByMonthSchema = z.record(z.string(), manualTotalsSchema);

/** An empty field counts as 0, and needs no clearing before a number is typed. */
function toInput(manualTotals: ManualTotals): ManualTotalsInput {
  return Object.fromEntries(
    Object.entries(manualTotals).map(([name, value]) => [name, value ? String(value) : '']),
  );
}

function EarlierMonthsForm({ initialMonths }: { initialMonths: EarlierMonth[] }) {
  // The fields must keep matching the form's default values if a new month begins while it is open.
  const [months] = useState(initialMonths);
  const saveManualTotals = useSaveManualTotals();
  const showToast = useShowToast();
  const defaultValues = Object.fromEntries(
    months.map(({ totals, manualTotals }) => [totals.month, toInput(manualTotals)]),
  );
  const editor = useEditorForm({
    schema: totalsByMonthSchema,
    defaultValues,
    async save(inputsByMonth) {
      const changedEntries = Object.entries(inputsByMonth).filter(([month, input]) =>
        FIELD_NAMES.some((name) => input[name] !== defaultValues[month][name]),
      );
      await saveManualTotals(Object.fromEntries(changedEntries));
      showToast({ message: t('goals.earlierMonths.saved') });
    },
  });
  const isCreditOffered = months.some(
    ({ totals }) => isFullTimeRole(totals.role) || totals.creditMinutes > 0,
  );
  const fieldNames = FIELD_NAMES.filter((name) => isCreditOffered || name !== 'creditHours');
  return (
    <FormScreen title={t('goals.earlierMonths.title')} editor={editor}>
      <AppText color="secondaryText">{t('goals.earlierMonths.explanation')}</AppText>
      {months.map(({ totals: { month, fieldMinutes }, manualTotals }) => {
        const loggedMinutes = fieldMinutes - manualTotals.hours * 60 - manualTotals.minutes;
        return (
          <Card key={month}>
            <Column gap="none">
              <AppText variant="heading" role="heading" aria-level={2}>
                {formatMonth(month)}
              </AppText>
              {loggedMinutes > 0 && (
                <AppText variant="caption" color="secondaryText">
                  {t('goals.earlierMonths.logged', { duration: formatDuration(loggedMinutes) })}
                </AppText>
              )}
            </Column>
            <Row gap="sm" align="flex-start" canWrap>
              {fieldNames.map((name) => {
                const label = t(`goals.earlierMonths.fields.${name}`);
                return (
                  <View key={name} style={styles.field}>
                    <TextField
                      control={editor.control}
                      name={`${month}.${name}`}
                      label={label}
                      aria-label={`${formatMonth(month)}: ${label}`}
                      placeholder={formatNumber(0)}
                      inputMode="numeric"
                    />
                  </View>
                );
              })}
            </Row>
          </Card>
        );
      })}
    </FormScreen>
  );
}

export function EarlierMonthsScreen({ route }: RouteProps<'EarlierMonths'>) {
  return (
    <RecordScreen title={t('goals.earlierMonths.title')} query={useEarlierMonths(route.params.startMonth)}>
      {(months) => <EarlierMonthsForm initialMonths={months} />}
    </RecordScreen>
  );
}

const styles = StyleSheet.create({ field: { flexBasis: '30%', minWidth: 102, flexGrow: 1 } });
