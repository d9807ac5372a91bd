import { useState } from 'react';

import type { RouteProps } from '@/app/navigation/screenTypes';
import { ParticipationButton } from '@/components/reports/ParticipationButton';
import { ReportActions } from '@/components/reports/ReportActions';
import { ReportFiguresCard } from '@/components/reports/ReportFiguresCard';
import { ReportOptions } from '@/components/reports/ReportOptions';
import { SubmissionStatus } from '@/components/reports/SubmissionStatus';
import { MonthPicker, QueryView, RecordScreen, Screen } from '@/components/ui';
import { t } from '@/constants/text';
import { getMonthOf, type Month } from '@/domain/dates';
import { useToday } from '@/hooks/core';
import { useDefaultReportMonth, useMonthReport } from '@/hooks/reports';

function MonthReportView({ initialMonth }: { initialMonth: Month }) {
  // Held in state, because submitting moves the default month on.
  const [month, setMonth] = useState(initialMonth);
  const reportQuery = useMonthReport(month);
  return (
    <Screen
      title={t('reports.title')}
      toolbar={<MonthPicker value={month} onChange={setMonth} maximumMonth={getMonthOf(useToday())} />}
      footer={reportQuery.data && <ReportActions report={reportQuery.data} />}
    >
      <QueryView query={reportQuery}>
        {(report) => (
          <>
            <SubmissionStatus report={report} />
            {!report.figures.participated && <ParticipationButton month={report.month} />}
            <ReportFiguresCard report={report} />
            <ReportOptions report={report} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function MonthReportScreen({ route }: RouteProps<'MonthReport'>) {
  const requestedMonth = route.params?.month;
  return (
    <RecordScreen title={t('reports.title')} query={useDefaultReportMonth()}>
      {(defaultMonth) => (
        <MonthReportView key={requestedMonth} initialMonth={requestedMonth ?? defaultMonth} />
      )}
    </RecordScreen>
  );
}
