import { toMemberReportRow, toMemberRow } from '@/db/congregation';
import { insertRows } from '@/db/queries';
import {
  ACTIVITY_WINDOW_MONTH_COUNT,
  calculateCongregationSummary,
  isOnRoster,
  type Member,
  type MemberReport,
  toSummaryFigures,
} from '@/domain/congregation';
import { addMonths, getReportingMonth, listMonths, type Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';

import type { Random } from './random';
import type { SampleOptions } from './sampleSizes';

const GROUP_NAMES = [
  'Harbour',
  'Hillside',
  'Market',
  'Old Town',
  'Orchard',
  'Riverside',
  'Station',
  'Westfield',
];
const GROUP_SIZE = 16;
const HOUR_RANGES = {
  auxiliary_pioneer: [15, 36],
  regular_pioneer: [38, 62],
  special_pioneer: [92, 115],
} as const;

function getGroupName(memberIndex: number): string {
  const groupIndex = Math.floor(memberIndex / GROUP_SIZE);
  const cycleIndex = Math.floor(groupIndex / GROUP_NAMES.length);
  return GROUP_NAMES[groupIndex % GROUP_NAMES.length] + (cycleIndex > 0 ? ` ${cycleIndex + 1}` : '');
}

function getRole(memberIndex: number): Role {
  if (memberIndex % 120 === 37) return 'special_pioneer';
  if (memberIndex % 24 === 10) return 'auxiliary_pioneer';
  return memberIndex % 7 === 1 ? 'regular_pioneer' : 'publisher';
}

/** A few members are inactive or irregular; the others always share. */
function getParticipationProbability(memberIndex: number): number {
  if (memberIndex % 60 === 20) return 0;
  return memberIndex % 20 === 5 ? 0.6 : 1;
}

function createReport(random: Random, member: Member, month: Month, participated: boolean): MemberReport {
  const isAuxiliaryMonth = participated && member.role === 'publisher' && random.getBoolean(0.04);
  const role = isAuxiliaryMonth ? 'auxiliary_pioneer' : member.role;
  const hourRange = participated && role !== 'publisher' ? HOUR_RANGES[role] : null;
  return {
    month,
    memberId: member.id,
    participated,
    studies: hourRange ? random.getInteger(0, 4) : Number(participated && random.getBoolean(0.25)),
    hours: hourRange && random.getInteger(hourRange[0], hourRange[1]),
    creditHours: role === 'regular_pioneer' && random.getBoolean(0.08) ? random.getInteger(4, 20) : null,
    role,
    group: member.group,
    countedMonth: month,
    receivedAt: `${addMonths(month, 1)}-01T08:00:00.000Z`,
  };
}

/** Every month is closed except the reporting month, which is partly collected. */
export async function insertCongregationSamples({
  database,
  size,
  random,
  today,
}: SampleOptions): Promise<void> {
  const reportingMonth = getReportingMonth(today);
  const months = listMonths(addMonths(reportingMonth, 1 - size.memberReportMonthCount), reportingMonth);
  const members = Array.from({ length: size.memberCount }, (_, index): Member => ({
    id: random.createUuid(),
    displayName: random.createName(),
    group: getGroupName(index),
    role: getRole(index),
    membershipStartMonth: index % 30 === 13 ? addMonths(reportingMonth, -2) : months[0],
    membershipEndMonth: index % 60 === 44 ? addMonths(reportingMonth, -4) : null,
  }));
  const reportsByMonth = months.map((month) =>
    members.flatMap((member, index) => {
      const isOpen = month === reportingMonth;
      if (!isOnRoster(member, month) || (isOpen && random.getBoolean(0.35))) return [];
      const report = createReport(
        random,
        member,
        month,
        random.getBoolean(getParticipationProbability(index)),
      );
      return !isOpen && random.getBoolean(0.03) ? { ...report, countedMonth: addMonths(month, 1) } : report;
    }),
  );
  const closedMonths = months.slice(0, -1).map((month, index) => {
    const reports = reportsByMonth
      .slice(Math.max(0, index + 1 - ACTIVITY_WINDOW_MONTH_COUNT), index + 1)
      .flat();
    return {
      month,
      summary: JSON.stringify(toSummaryFigures(calculateCongregationSummary({ month, members, reports }))),
      closedAt: `${addMonths(month, 1)}-15T12:00:00.000Z`,
    };
  });
  await database.transaction().execute(async (transaction) => {
    await insertRows(transaction, 'members', members.map(toMemberRow));
    await insertRows(transaction, 'memberReports', reportsByMonth.flat().map(toMemberReportRow));
    await insertRows(transaction, 'closedMonths', closedMonths);
  });
}
