import { t } from '@/constants/text';
import {
  deleteMemberReport,
  markMonthCorrected,
  selectClosedMonths,
  selectMemberReport,
  selectMemberReports,
  upsertMemberReport,
} from '@/db/congregation';
import type { Database } from '@/db/schema';
import {
  applyReportChanges,
  buildMemberReport,
  type MemberReport,
  type MemberReportInput,
  memberReportSchema,
  type ReportChanges,
  type ReportKey,
} from '@/domain/congregation';
import { formatMonth, getMonthOf, type Month } from '@/domain/dates';
import { parseInput, ValidationError } from '@/domain/validation';
import { commitChange, getTimestamp, getToday, type ServiceContext } from '@/services/context';

import { requireMember } from './members';

async function writeReport(
  context: ServiceContext,
  transaction: Database,
  input: MemberReportInput,
  previousReport: MemberReport | null,
): Promise<MemberReport> {
  const fields = parseInput(memberReportSchema, input);
  const { month } = fields;
  const member = await requireMember(transaction, fields.memberId);
  assertMonthHasStarted(context, month);
  if (member.membershipEndMonth !== null && month > member.membershipEndMonth)
    throw new ValidationError(
      'month',
      t('congregation.errors.afterMembership', { name: member.displayName, month: formatMonth(month) }),
    );
  const closedMonths = await selectClosedMonths(transaction, month);
  const receivedAt = getTimestamp(context);
  const report = buildMemberReport({ fields, member, previousReport, closedMonths, receivedAt });
  await upsertMemberReport(transaction, report);
  if (report.countedMonth && closedMonths.has(report.countedMonth))
    await markMonthCorrected(transaction, report.countedMonth);
  return report;
}

export function assertMonthHasStarted(context: ServiceContext, month: Month): void {
  if (month > getMonthOf(getToday(context)))
    throw new ValidationError('month', t('congregation.errors.futureMonth'));
}

/** Records all of `inputs` or none. An input replaces the figures of an existing report for its member and month. */
export function recordReports(context: ServiceContext, inputs: MemberReportInput[]): Promise<void> {
  return commitChange(context, ['memberReports'], async (transaction) => {
    for (const input of inputs)
      await writeReport(context, transaction, input, await selectMemberReport(transaction, input));
  });
}

/** Changes some of a report's fields. A missing report is first recorded as "shared". */
export function updateReport(
  context: ServiceContext,
  { memberId, month }: ReportKey,
  changes: ReportChanges,
): Promise<{ report: MemberReport; previousReport: MemberReport | null }> {
  return commitChange(context, ['memberReports'], async (transaction) => {
    const previousReport = await selectMemberReport(transaction, { memberId, month });
    const input = { ...applyReportChanges(previousReport, changes), memberId, month };
    return { report: await writeReport(context, transaction, input, previousReport), previousReport };
  });
}

/**
 * Returns the removed report. One that a closed summary counts is refused: recorded again, it would be
 * late, and so be counted in a second summary.
 */
export function removeReport(context: ServiceContext, key: ReportKey): Promise<MemberReport | null> {
  return commitChange(context, ['memberReports'], async (transaction) => {
    const report = await selectMemberReport(transaction, key);
    const countedMonth = report?.countedMonth;
    if (countedMonth && (await selectClosedMonths(transaction, countedMonth)).has(countedMonth))
      throw new ValidationError(
        'month',
        t('congregation.errors.countedInClosedMonth', { month: formatMonth(countedMonth) }),
      );
    await deleteMemberReport(transaction, key);
    return report;
  });
}

/** Undoes `updateReport` or `removeReport`, given the previous report that it returned. */
export async function restoreReport(
  context: ServiceContext,
  key: ReportKey,
  previousReport: MemberReport | null,
): Promise<void> {
  if (!previousReport) return void (await removeReport(context, key));
  await commitChange(context, ['memberReports'], async (transaction) => {
    await upsertMemberReport(transaction, previousReport);
    if (previousReport.countedMonth) await markMonthCorrected(transaction, previousReport.countedMonth);
  });
}

export function listMonthReports({ database }: ServiceContext, month: Month): Promise<MemberReport[]> {
  return selectMemberReports(database, { startMonth: month, endMonth: month });
}
