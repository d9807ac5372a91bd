import { t } from '@/constants/text';
import { formatMonth, formatNumber, type Month } from '@/domain/dates';
import { joinDetails } from '@/utils/text';

import { isLateReport } from './memberReports';
import { formatGroup } from './members';
import type { Member, ReportEntry } from './models';
import { COUNTED_ROLES, type SummaryFigures, TOTAL_NAMES } from './summary';

function formatFigure(label: string, value: number): string {
  return `${label}: ${formatNumber(value)}`;
}

/** Returns the totals that the keeper sends on. It names no member. */
export function buildSummaryText(month: Month, figures: SummaryFigures): string {
  const heading = joinDetails(
    [
      t('congregation.summary.documentTitle', { month: formatMonth(month) }),
      formatFigure(t('congregation.figures.activePublishers'), figures.activePublisherCount),
    ],
    '\n',
  );
  const roleSections = COUNTED_ROLES.map((role) => {
    const { reportCount, studies, hours } = figures.totalsByRole[role];
    return joinDetails(
      [
        t(`congregation.summary.roles.${role}`),
        formatFigure(t('congregation.figures.reportCount'), reportCount),
        role !== 'publisher' && formatFigure(t('congregation.figures.hours'), hours),
        formatFigure(t('congregation.figures.studies'), studies),
      ],
      '\n',
    );
  });
  const lateNote =
    figures.lateReportCount > 0 && t('congregation.summary.includesLate', { count: figures.lateReportCount });
  return joinDetails([heading, ...roleSections, lateNote], '\n\n');
}

/** Returns a line such as "Reports: from 118 to 117" for each of the main figures that differs. */
export function listFigureChanges(previous: SummaryFigures, current: SummaryFigures): string[] {
  const comparisons = [
    ['activePublishers', previous.activePublisherCount, current.activePublisherCount] as const,
    ...TOTAL_NAMES.map((name) => [name, previous.totals[name], current.totals[name]] as const),
  ];
  return comparisons
    .filter(([, previousValue, currentValue]) => previousValue !== currentValue)
    .map(([name, previousValue, currentValue]) =>
      t('congregation.summary.figureChange', {
        label: t(`congregation.figures.${name}`),
        previousValue,
        currentValue,
      }),
    );
}

/** `members` must be ordered by group. */
export function buildMissingListText(
  month: Month,
  members: readonly Pick<Member, 'displayName' | 'group'>[],
): string {
  const lines = members.flatMap(({ displayName, group }, index) => [
    ...(group === members[index - 1]?.group ? [] : ['', formatGroup(group)]),
    `• ${displayName}`,
  ]);
  return [t('congregation.collection.missingListTitle', { month: formatMonth(month) }), ...lines].join('\n');
}

/** Returns a remark if the report is not counted in its own month. */
export function describeCounting({ month, report }: Pick<ReportEntry, 'month' | 'report'>): string | null {
  if (!report) return null;
  const { countedMonth } = report;
  if (countedMonth === null) return t('congregation.card.history');
  return isLateReport({ month, countedMonth })
    ? t('congregation.card.late', { month: formatMonth(countedMonth, 'monthName') })
    : null;
}
