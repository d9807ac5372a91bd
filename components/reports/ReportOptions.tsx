import { useNavigation } from '@react-navigation/native';

import { ListCard, ListRow, SwitchRow, useActionRunner } from '@/components/ui';
import { t } from '@/constants/text';
import { canCarryOut, type MonthReport } from '@/domain/reports';
import { useMarkParticipation, useSetCarryOver, useShareReport } from '@/hooks/reports';
import { joinDetails } from '@/utils/text';

export function ReportOptions({ report }: { report: MonthReport }) {
  const { month, role, carriedInMinutes } = report;
  const navigation = useNavigation();
  const setCarryOver = useSetCarryOver();
  const markParticipation = useMarkParticipation();
  const shareReport = useShareReport();
  const runAction = useActionRunner();
  const carryOverHint = joinDetails(
    [
      t(canCarryOut(report) ? 'reports.carryOver.hint' : 'reports.carryOver.yearEnd'),
      carriedInMinutes > 0 && t('reports.carryOver.carriedIn', { minutes: carriedInMinutes }),
    ],
    ' ',
  );
  return (
    <ListCard>
      {report.isMarkedParticipated && (
        <SwitchRow
          icon="checkmark-circle"
          title={t('reports.markParticipated')}
          value
          onChange={() => runAction(() => markParticipation(month, false))}
        />
      )}
      <SwitchRow
        icon="arrow-redo"
        title={t('reports.carryOver.title')}
        subtitle={carryOverHint}
        value={report.isCarryOverEnabled}
        onChange={(isEnabled) => runAction(() => setCarryOver(month, isEnabled))}
      />
      <ListRow
        icon="person"
        title={t('reports.role.title')}
        value={t(`common.roles.${role}`)}
        onPress={() => navigation.navigate('RoleEditor', { month })}
      />
      <ListRow
        icon="keypad"
        title={t('reports.manualTotals.title')}
        subtitle={t('reports.manualTotals.hint')}
        onPress={() => navigation.navigate('ManualTotals', { month })}
      />
      <ListRow
        icon="document-text"
        title={t('reports.template.title')}
        subtitle={t('reports.template.hint')}
        onPress={() => navigation.navigate('ReportTemplate')}
      />
      <ListRow
        icon="document-attach"
        title={t('reports.shareFile')}
        onPress={() => runAction(() => shareReport(month, 'file'))}
      />
    </ListCard>
  );
}
