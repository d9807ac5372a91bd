import { addMonths, type Month } from '@/domain/dates';

import type { MemberReportFields, MemberReportInput } from './inputs';
import { isHistoryMonth } from './members';
import type { Member, MemberReport, ReportKey } from './models';

/** Returns `month` itself if it is open. */
export function findNextOpenMonth(month: Month, closedMonths: ReadonlySet<Month>): Month {
  let openMonth = month;
  while (closedMonths.has(openMonth)) openMonth = addMonths(openMonth, 1);
  return openMonth;
}

export function isLateReport({ month, countedMonth }: Pick<MemberReport, 'month' | 'countedMonth'>): boolean {
  return countedMonth !== null && countedMonth > month;
}

function findCountedMonth(member: Member, month: Month, closedMonths: ReadonlySet<Month>): Month | null {
  return isHistoryMonth(member, month) ? null : findNextOpenMonth(month, closedMonths);
}

/**
 * Returns a report's `countedMonth` after the membership of `member` has changed. It changes only to or
 * from null, and never from or to a closed month, so no stored summary gains or loses a report.
 */
export function reclassifyCountedMonth(
  { month, countedMonth }: MemberReport,
  member: Member,
  closedMonths: ReadonlySet<Month>,
): Month | null {
  const isRetained =
    countedMonth !== null && (closedMonths.has(countedMonth) || !isHistoryMonth(member, month));
  return isRetained ? countedMonth : findCountedMonth(member, month, closedMonths);
}

/** A correction keeps the group, `countedMonth` and `receivedAt` of `previousReport`. */
export function buildMemberReport({
  fields,
  member,
  previousReport,
  closedMonths,
  receivedAt,
}: {
  fields: MemberReportFields;
  member: Member;
  previousReport: MemberReport | null;
  closedMonths: ReadonlySet<Month>;
  receivedAt: string;
}): MemberReport {
  const role = fields.role ?? previousReport?.role ?? member.role;
  return {
    group: member.group,
    countedMonth: findCountedMonth(member, fields.month, closedMonths),
    receivedAt,
    ...previousReport,
    ...fields,
    role,
    ...(role === 'publisher' && { hours: null, creditHours: null }),
  };
}

export type ReportChanges = Omit<MemberReportInput, keyof ReportKey>;

/** Merges `changes` into a report. Studies or hours imply "shared", and "did not share" clears both. */
export function applyReportChanges(
  previousReport: MemberReport | null,
  changes: ReportChanges,
): ReportChanges {
  const merged = { ...previousReport, ...changes };
  if (changes.participated === false) return { ...merged, studies: 0, hours: null };
  return Number(changes.studies) > 0 || Number(changes.hours) > 0
    ? { ...merged, participated: true }
    : merged;
}
