import { addMonths, type Month } from '@/domain/dates';

import type { MemberReportFields } from './inputs';
import type { Member, MemberReport } from './models';

/** Returns the first open month from `month` on, or null for history from before the membership. */
function findCountedMonth(member: Member, month: Month, closedMonths: ReadonlySet<Month>): Month | null {
  if (month < member.membershipStartMonth) return null;
  let countedMonth = month;
  while (closedMonths.has(countedMonth)) countedMonth = addMonths(countedMonth, 1);
  return countedMonth;
}

export function isLateReport({ month, countedMonth }: Pick<MemberReport, 'month' | 'countedMonth'>): boolean {
  return countedMonth !== null && countedMonth > month;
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
