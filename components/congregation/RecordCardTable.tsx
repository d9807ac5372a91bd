import { t } from '@/constants/text';
import { describeCounting, isOnRoster, type RecordCard, type ReportEntry } from '@/domain/congregation';
import { formatMonth } from '@/domain/dates';
import { useReportingMonth } from '@/hooks/congregation';
import { joinDetails } from '@/utils/text';

import { type FigureRow, FigureTable } from './FigureTable';

const HEADER = [
  t('congregation.report.states.shared'),
  t('congregation.figures.studies'),
  t('congregation.figures.hours'),
];
const SHARED_CELL = { text: t('common.yes'), color: 'success' } as const;
const NOT_SHARED_CELL = { text: t('common.no'), color: 'warning' } as const;
const MISSING_CELL = { text: t('congregation.report.states.missing'), color: 'danger' } as const;

function describeCredit(hours: number | null): string | undefined {
  return hours ? t('congregation.card.credit', { hours }) : undefined;
}

export function RecordCardTable({ card: { member, entries, totals } }: { card: RecordCard }) {
  const reportingMonth = useReportingMonth();

  function toRow(entry: ReportEntry): FigureRow {
    const { month, role, report } = entry;
    const label = formatMonth(month, 'monthName');
    if (!report) {
      const isExpected = isOnRoster(member, month) && month <= reportingMonth;
      const note = member.absentMonths?.includes(month) ? t('congregation.card.absent') : undefined;
      return { label, note, cells: [isExpected ? MISSING_CELL : null, null, null] };
    }
    return {
      label,
      note: joinDetails([
        role !== member.role && t(`common.roles.${role}`),
        describeCredit(report.creditHours),
        describeCounting(entry),
      ]),
      cells: [report.participated ? SHARED_CELL : NOT_SHARED_CELL, report.studies, report.hours],
    };
  }

  return (
    <FigureTable
      header={HEADER}
      rows={entries.map(toRow)}
      totalRow={{
        label: t('congregation.figures.total'),
        note: describeCredit(totals.creditHours),
        cells: [totals.participatedMonthCount, null, totals.hours || null],
      }}
    />
  );
}
