import { useWatch } from 'react-hook-form';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { ChoiceField, FormScreen, MonthField, useEditorForm } from '@/components/form';
import { ROLE_OPTIONS } from '@/components/reports/roleOptions';
import { Banner, ListCard, RecordScreen, SectionTitle, ValueRow } from '@/components/ui';
import { t } from '@/constants/text';
import { formatMonth } from '@/domain/dates';
import { type MonthTotals, ROLE_SCOPES, roleChangeSchema } from '@/domain/reports';
import { useMonthTotals, useRoleChanges, useSetRole } from '@/hooks/reports';

function RoleForm({ totals: { month, role } }: { totals: MonthTotals }) {
  const roleChanges = useRoleChanges().data ?? [];
  const editor = useEditorForm({
    schema: roleChangeSchema,
    defaultValues: { role, month, scope: 'onward' },
    save: useSetRole(),
  });
  const { control } = editor;
  const [selectedRole, selectedMonth, scope] = useWatch({ control, name: ['role', 'month', 'scope'] });
  const laterChange = roleChanges.find(
    (change) => change.month > selectedMonth && change.value !== selectedRole,
  );
  return (
    <FormScreen title={t('reports.role.title')} editor={editor}>
      <ChoiceField
        control={control}
        name="role"
        layout="chips"
        label={t('reports.role.role')}
        options={ROLE_OPTIONS}
      />
      <MonthField control={control} name="month" label={t('reports.role.month')} />
      <ChoiceField
        control={control}
        name="scope"
        label={t('reports.role.scope')}
        hint={t('reports.role.hint')}
        options={ROLE_SCOPES.map((value) => ({ value, label: t(`reports.role.scopes.${value}`) }))}
      />
      {scope === 'onward' && laterChange && (
        <Banner
          tone="warning"
          message={t('reports.role.replacement', {
            role: t(`common.roles.${laterChange.value}`),
            month: formatMonth(laterChange.month),
          })}
        />
      )}
      {roleChanges.length > 0 && (
        <>
          <SectionTitle title={t('reports.role.history')} />
          <ListCard>
            {[...roleChanges].reverse().map((change) => (
              <ValueRow
                key={change.month}
                label={t('reports.role.since', { month: formatMonth(change.month, 'monthShort') })}
                value={t(`common.roles.${change.value}`)}
              />
            ))}
          </ListCard>
        </>
      )}
    </FormScreen>
  );
}

export function RoleEditorScreen({ route }: RouteProps<'RoleEditor'>) {
  return (
    <RecordScreen title={t('reports.role.title')} query={useMonthTotals(route.params.month)}>
      {(totals) => <RoleForm totals={totals} />}
    </RecordScreen>
  );
}
