import type { RouteProps } from '@/app/navigation/screenTypes';
import { DurationFields, FormScreen, StepperField, useEditorForm } from '@/components/form';
import { AppText, Card, RecordScreen } from '@/components/ui';
import { MAX_MONTHLY_HOURS } from '@/constants/limits';
import { t } from '@/constants/text';
import { formatMonth, type Month } from '@/domain/dates';
import { type ManualTotals, manualTotalsSchema } from '@/domain/reports';
import { isFullTimeRole } from '@/domain/roles';
import { useManualTotals, useRoleChanges, useSaveManualTotals } from '@/hooks/reports';

const COUNT_NAMES = ['studies', 'returnVisits', 'placements', 'videos'] as const;

function ManualTotalsForm({ month, totals }: { month: Month; totals: ManualTotals }) {
  const saveManualTotals = useSaveManualTotals();
  // The month may precede onboarding, where no role was recorded.
  const isCreditOffered =
    useRoleChanges().data?.some((change) => isFullTimeRole(change.value)) || totals.creditHours > 0;
  const editor = useEditorForm({
    schema: manualTotalsSchema,
    defaultValues: totals,
    save: (input) => saveManualTotals({ [month]: input }),
  });
  const { control } = editor;
  return (
    <FormScreen title={t('reports.manualTotals.title')} editor={editor}>
      <AppText color="secondaryText">
        {t('reports.manualTotals.explanation', { month: formatMonth(month) })}
      </AppText>
      <Card>
        <DurationFields control={control} maxHours={MAX_MONTHLY_HOURS} />
        {isCreditOffered && (
          <StepperField
            control={control}
            name="creditHours"
            label={t('reports.manualTotals.creditHours')}
            max={MAX_MONTHLY_HOURS}
          />
        )}
      </Card>
      <Card>
        {COUNT_NAMES.map((name) => (
          <StepperField key={name} control={control} name={name} label={t(`reports.lines.${name}`)} />
        ))}
      </Card>
    </FormScreen>
  );
}

export function ManualTotalsScreen({ route }: RouteProps<'ManualTotals'>) {
  const { month } = route.params;
  return (
    <RecordScreen title={t('reports.manualTotals.title')} query={useManualTotals(month)}>
      {(totals) => <ManualTotalsForm month={month} totals={totals} />}
    </RecordScreen>
  );
}
