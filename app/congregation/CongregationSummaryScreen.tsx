import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { ExportButtons } from '@/components/congregation/ExportButtons';
import { LateReports } from '@/components/congregation/LateReports';
import { SummaryActions } from '@/components/congregation/SummaryActions';
import { SummaryStatus } from '@/components/congregation/SummaryStatus';
import { SummaryTables } from '@/components/congregation/SummaryTables';
import { SummaryTrend } from '@/components/congregation/SummaryTrend';
import { MonthPicker, QueryView, Row, Screen, SectionTitle, Tile } from '@/components/ui';
import { t } from '@/constants/text';
import { formatNumber, getMonthOf } from '@/domain/dates';
import { useCongregationSummary, useExportSummary } from '@/hooks/congregation';
import { useToday } from '@/hooks/core';

export function CongregationSummaryScreen({ route }: RouteProps<'CongregationSummary'>) {
  const navigation = useNavigation();
  const [month, setMonth] = useState(route.params.month);
  const currentMonth = getMonthOf(useToday());
  const summaryQuery = useCongregationSummary(month);
  const exportSummary = useExportSummary();
  return (
    <Screen
      title={t('congregation.summary.title')}
      toolbar={<MonthPicker value={month} maximumMonth={currentMonth} onChange={setMonth} />}
      footer={summaryQuery.data && <SummaryActions summary={summaryQuery.data} />}
    >
      <QueryView query={summaryQuery}>
        {(summary) => (
          <>
            <SummaryStatus summary={summary} />
            <Row gap="sm" align="stretch">
              <Tile
                icon="documents"
                label={t('congregation.summary.reportsCounted')}
                value={formatNumber(summary.figures.totals.reportCount)}
              />
              <Tile
                icon="walk"
                tone="success"
                label={t('congregation.figures.activePublishers')}
                value={formatNumber(summary.figures.activePublisherCount)}
              />
              <Tile
                icon="hourglass"
                tone="danger"
                label={t(
                  summary.closedAt
                    ? 'congregation.summary.missingAtClosing'
                    : 'congregation.figures.missingReports',
                )}
                value={formatNumber(summary.figures.missingReportCount)}
                onPress={() => navigation.navigate('ReportCollection', { month, status: 'missing' })}
              />
            </Row>
            <SummaryTables figures={summary.figures} />
            <LateReports reports={summary.lateReports} />
            <SummaryTrend trend={summary.trend} />
            <SectionTitle title={t('congregation.exports.summary')} />
            <ExportButtons onExport={(format) => exportSummary(month, format)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
