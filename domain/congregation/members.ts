import { t } from '@/constants/text';
import { addMonths, listMonths, type Month } from '@/domain/dates';
import { joinDetails, normalizeText } from '@/utils/text';

import type { Member, MemberReport } from './models';

/** The number of months over which a member's status and the active publishers are evaluated. */
export const ACTIVITY_WINDOW_MONTH_COUNT = 6;

export type MemberStatus = 'regular' | 'irregular' | 'inactive';

export function getActivityWindowStart(endMonth: Month): Month {
  return addMonths(endMonth, 1 - ACTIVITY_WINDOW_MONTH_COUNT);
}

export function isOnRoster(member: Member, month: Month): boolean {
  return !isHistoryMonth(member, month) && month <= (member.membershipEndMonth ?? month);
}

/** Whether `month` is before the membership or in a gap of it. Its report is optional, and counts in no summary. */
export function isHistoryMonth({ membershipStartMonth, absentMonths }: Member, month: Month): boolean {
  return month < membershipStartMonth || absentMonths?.includes(month) === true;
}

/** Returns the fields that put an archived member back on the roster from `returnMonth`. */
export function buildReturnChanges(
  { membershipEndMonth, absentMonths = [] }: Member,
  returnMonth: Month,
): Pick<Member, 'membershipEndMonth' | 'absentMonths'> {
  const gapMonths = listMonths(addMonths(membershipEndMonth ?? returnMonth, 1), returnMonth);
  return {
    membershipEndMonth: null,
    absentMonths: [...new Set([...absentMonths, ...gapMonths])].filter((month) => month < returnMonth),
  };
}

export function isArchived(member: Member): boolean {
  return member.membershipEndMonth !== null;
}

export function toMemberStatus(missedMonthCount: number): MemberStatus {
  if (missedMonthCount === 0) return 'regular';
  return missedMonthCount < ACTIVITY_WINDOW_MONTH_COUNT ? 'irregular' : 'inactive';
}

export function calculateMemberStatus({
  member,
  reports,
  endMonth,
}: {
  member: Member;
  reports: readonly MemberReport[];
  endMonth: Month;
}): MemberStatus {
  const missedMonths = listMonths(getActivityWindowStart(endMonth), endMonth).filter((month) => {
    const report = reports.find((other) => other.memberId === member.id && other.month === month);
    return report ? !report.participated : !isHistoryMonth(member, month);
  });
  return toMemberStatus(missedMonths.length);
}

/** Returns the group and role, which distinguish two members who share a name. */
export function describeMember({ group, role }: Pick<Member, 'group' | 'role'>): string {
  return joinDetails([group && formatGroup(group), t(`common.roles.${role}`)]);
}

export function formatGroup(group: string): string {
  if (/^\d+$/.test(group)) return t('congregation.numberedGroup', { group });
  return group || t('congregation.noGroup');
}

/** Returns the text by which groups are compared and searched. It is equal for "3" and "group 3". */
export function normalizeGroup(group: string): string {
  return group && normalizeText(formatGroup(group));
}
