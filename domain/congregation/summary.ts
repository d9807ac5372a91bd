import { t } from '@/constants/text';
import type { Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';
import { compareText } from '@/utils/text';

import { isLateReport } from './memberReports';
import { formatGroup, getActivityWindowStart, isOnRoster } from './members';
import type { Member, MemberReport } from './models';

/** Special pioneers report elsewhere, so they are in no total. */
export const COUNTED_ROLES = ['publisher', 'auxiliary_pioneer', 'regular_pioneer'] as const;

export interface ReportTotals {
  reportCount: number;
  studies: number;
  hours: number;
}

/** The sum of one or more reports that shared and have the same group, role and `countedMonth`. */
interface ReportSubtotal extends ReportTotals {
  group: string;
  role: Role;
  lateReportCount: number;
  missingHoursCount: number;
}

export interface SummaryTotals {
  totals: ReportTotals;
  totalsByRole: Record<(typeof COUNTED_ROLES)[number], ReportTotals>;
  totalsByGroup: (ReportTotals & { group: string })[];
  lateReportCount: number;
  /** The number of pioneers' reports that shared but give no hours. */
  missingHoursCount: number;
}

/** What closing a month stores. It identifies no member, so erasing one leaves it intact. */
export interface SummaryFigures extends SummaryTotals {
  activePublisherCount: number;
  missingReportCount: number;
}

function sumTotals(items: readonly ReportTotals[]): ReportTotals {
  const totals = { reportCount: 0, studies: 0, hours: 0 };
  for (const item of items) {
    totals.reportCount += item.reportCount;
    totals.studies += item.studies;
    totals.hours += item.hours;
  }
  return totals;
}

/** Members without a group come last. */
export function compareGroups(left: string, right: string): number {
  return Number(left === '') - Number(right === '') || compareText(left, right);
}

export function combineSubtotals(subtotals: readonly ReportSubtotal[]): SummaryTotals {
  const counted = subtotals
    .filter(({ role }) => role !== 'special_pioneer')
    .map((subtotal) =>
      subtotal.role === 'publisher' ? { ...subtotal, hours: 0, missingHoursCount: 0 } : subtotal,
    );
  const sumRole = (role: Role) => sumTotals(counted.filter((subtotal) => subtotal.role === role));
  return {
    totals: sumTotals(counted),
    totalsByRole: {
      publisher: sumRole('publisher'),
      auxiliary_pioneer: sumRole('auxiliary_pioneer'),
      regular_pioneer: sumRole('regular_pioneer'),
    },
    totalsByGroup: [...new Set(counted.map(({ group }) => group))]
      .sort(compareGroups)
      .map((group) => ({ group, ...sumTotals(counted.filter((subtotal) => subtotal.group === group)) })),
    lateReportCount: counted.reduce((count, subtotal) => count + subtotal.lateReportCount, 0),
    missingHoursCount: counted.reduce((count, subtotal) => count + subtotal.missingHoursCount, 0),
  };
}

export function calculateCongregationSummary({
  month,
  members,
  reports,
}: {
  month: Month;
  members: readonly Member[];
  reports: readonly MemberReport[];
}): SummaryTotals & { activePublisherCount: number; missingMemberIds: string[] } {
  const windowStartMonth = getActivityWindowStart(month);
  const reportedIds = new Set<string>();
  const activeIds = new Set<string>();
  const subtotals: ReportSubtotal[] = [];
  for (const report of reports) {
    if (report.month === month) reportedIds.add(report.memberId);
    if (!report.participated) continue;
    if (report.month >= windowStartMonth && report.month <= month) activeIds.add(report.memberId);
    if (report.countedMonth !== month) continue;
    subtotals.push({
      group: report.group,
      role: report.role,
      reportCount: 1,
      studies: report.studies,
      hours: report.hours ?? 0,
      lateReportCount: Number(isLateReport(report)),
      missingHoursCount: Number(report.hours === null),
    });
  }
  const rosterIds = members.filter((member) => isOnRoster(member, month)).map(({ id }) => id);
  return {
    ...combineSubtotals(subtotals),
    activePublisherCount: rosterIds.filter((id) => activeIds.has(id)).length,
    missingMemberIds: rosterIds.filter((id) => !reportedIds.has(id)),
  };
}

export function toSummaryFigures({
  missingMemberIds,
  ...figures
}: ReturnType<typeof calculateCongregationSummary>): SummaryFigures {
  return { ...figures, missingReportCount: missingMemberIds.length };
}

/** The columns of a table of totals, in order. */
export const TOTAL_NAMES = ['reportCount', 'studies', 'hours'] as const;

/** `hours` is null for publishers, who report none. */
export type TotalsRow = Omit<ReportTotals, 'hours'> & { label: string; hours: number | null };

export function listRoleRows({ totalsByRole }: SummaryTotals): TotalsRow[] {
  return COUNTED_ROLES.map((role) => ({
    ...totalsByRole[role],
    ...(role === 'publisher' && { hours: null }),
    label: t(`congregation.summary.roles.${role}`),
  }));
}

export function listGroupRows({ totalsByGroup }: SummaryTotals): TotalsRow[] {
  return totalsByGroup.map(({ group, ...totals }) => ({ ...totals, label: formatGroup(group) }));
}
