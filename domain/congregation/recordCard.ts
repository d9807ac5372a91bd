import { addMonths, listMonths, type Month } from '@/domain/dates';
import { calculateCountedCredit } from '@/domain/reports';
import type { Role } from '@/domain/roles';

import { isOnRoster } from './members';
import type { Member, MemberReport, ReportEntry } from './models';

const REQUIRED_MONTHLY_HOURS: Partial<Record<Role, number>> = { regular_pioneer: 50, special_pioneer: 100 };

export interface PioneerProgress {
  /** Field hours plus the credit that counts. */
  countedHours: number;
  targetHours: number;
  /** The target through the last reported month. */
  expectedHours: number;
  /** The months of pioneering after the last reported month. */
  remainingMonthCount: number;
}

export interface RecordCard {
  member: Member;
  yearStartMonth: Month;
  /** The twelve months of the service year. A late report is listed under its own month. */
  entries: ReportEntry[];
  totals: { participatedMonthCount: number; hours: number; creditHours: number };
  /** Null unless the member is a regular or special pioneer for part of the year. */
  pioneerProgress: PioneerProgress | null;
}

function sumEntries(
  entries: ReportEntry[],
  getValue: (entry: ReportEntry) => number | null | undefined,
): number {
  return entries.reduce((sum, entry) => sum + (getValue(entry) ?? 0), 0);
}

function calculateCountedHours({ role, report }: ReportEntry): number {
  const fieldMinutes = (report?.hours ?? 0) * 60;
  const creditMinutes = (report?.creditHours ?? 0) * 60;
  return (fieldMinutes + calculateCountedCredit({ role, fieldMinutes, creditMinutes })) / 60;
}

/** A month off the roster adds to the target only when its report has been entered. */
function calculatePioneerProgress(member: Member, entries: ReportEntry[]): PioneerProgress | null {
  const getTarget = ({ role }: ReportEntry) => REQUIRED_MONTHLY_HOURS[role];
  const pioneerEntries = entries.filter(
    (entry) => getTarget(entry) && (entry.report || isOnRoster(member, entry.month)),
  );
  if (pioneerEntries.length === 0) return null;
  const elapsedMonthCount = pioneerEntries.findLastIndex(({ report }) => report) + 1;
  return {
    countedHours: sumEntries(pioneerEntries, calculateCountedHours),
    targetHours: sumEntries(pioneerEntries, getTarget),
    expectedHours: sumEntries(pioneerEntries.slice(0, elapsedMonthCount), getTarget),
    remainingMonthCount: pioneerEntries.length - elapsedMonthCount,
  };
}

/** Returns the role of a month without a report. One month as an auxiliary pioneer implies no earlier one. */
function inferRole(member: Member, nextReport?: MemberReport | null): Role {
  const role = nextReport?.role ?? member.role;
  return role === 'auxiliary_pioneer' && role !== member.role ? 'publisher' : role;
}

/** `reports` are the member's own. */
export function buildRecordCard(
  member: Member,
  reports: readonly MemberReport[],
  yearStartMonth: Month,
): RecordCard {
  const months = listMonths(yearStartMonth, addMonths(yearStartMonth, 11));
  const monthlyReports = months.map((month) => reports.find((report) => report.month === month) ?? null);
  const entries = months.map((month, index) => ({
    memberId: member.id,
    month,
    role: monthlyReports[index]?.role ?? inferRole(member, monthlyReports.slice(index).find(Boolean)),
    report: monthlyReports[index],
  }));
  return {
    member,
    yearStartMonth,
    entries,
    totals: {
      participatedMonthCount: entries.filter(({ report }) => report?.participated).length,
      hours: sumEntries(entries, ({ report }) => report?.hours),
      creditHours: sumEntries(entries, ({ report }) => report?.creditHours),
    },
    pioneerProgress: calculatePioneerProgress(member, entries),
  };
}
