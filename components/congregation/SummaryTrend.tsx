import { useState } from 'react';

import { MonthBarChart } from '@/components/charts/MonthBarChart';
import { Card, Choices, SectionTitle } from '@/components/ui';
import { t } from '@/constants/text';
import { COUNTED_ROLES, type ReportTotals, TOTAL_NAMES } from '@/domain/congregation';
import type { TrendPoint } from '@/services/congregation';

const FIGURE_OPTIONS = TOTAL_NAMES.map((value) => ({ value, label: t(`congregation.figures.${value}`) }));

export function SummaryTrend({ trend }: { trend: TrendPoint[] }) {
  const [figureName, setFigureName] = useState<keyof ReportTotals>('reportCount');
  const roles = COUNTED_ROLES.filter((role) => figureName !== 'hours' || role !== 'publisher');
  return (
    <>
      <SectionTitle title={t('congregation.summary.trend')} />
      <Card>
        <Choices
          label={t('congregation.summary.trendFigure')}
          options={FIGURE_OPTIONS}
          value={figureName}
          onChange={setFigureName}
        />
        <MonthBarChart
          label={t('congregation.summary.trendLabel', { figure: t(`congregation.figures.${figureName}`) })}
          months={trend.map(({ month }) => month)}
          // Publishers come last, so the pioneers keep their colours on the chart of hours.
          series={roles.reverse().map((role) => ({
            label: t(`congregation.summary.roles.${role}`),
            values: trend.map(({ totalsByRole }) => totalsByRole[role][figureName]),
          }))}
        />
      </Card>
    </>
  );
}
