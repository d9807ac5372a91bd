import {
  deleteSubmission,
  selectCarryOverChanges,
  selectMonthRecord,
  selectMonthTotals,
  selectSubmission,
  upsertSubmission,
} from '@/db/reports';
import type { Database } from '@/db/schema';
import { generalSettings } from '@/db/settings';
import { getReportingMonth, type Month } from '@/domain/dates';
import {
  calculateMonthReports,
  getCarryStartMonth,
  getPersonalReportMonth,
  getValueInMonth,
  type MonthReport,
  type MonthTotals,
} from '@/domain/reports';
import { commitChange, getTimestamp, getToday, type ServiceContext } from '@/services/context';

export function listMonthTotals(
  { database }: ServiceContext,
  startMonth: Month,
  endMonth: Month,
): Promise<MonthTotals[]> {
  return selectMonthTotals(database, startMonth, endMonth);
}

export async function getMonthTotals(context: ServiceContext, month: Month): Promise<MonthTotals> {
  return (await listMonthTotals(context, month, month))[0];
}

async function readMonthReport(database: Database, month: Month): Promise<MonthReport> {
  const carryOverChanges = await selectCarryOverChanges(database);
  const isCarryOverEnabled = (carryMonth: Month) => getValueInMonth(carryOverChanges, carryMonth, 0) === 1;
  const monthlyTotals = await selectMonthTotals(database, getCarryStartMonth(carryOverChanges, month), month);
  const { role, participated, fieldMinutes, creditMinutes, studies, returnVisits, placements, videos } =
    monthlyTotals.at(-1)!;
  const { carriedInMinutes, carriedOutMinutes } = calculateMonthReports(
    monthlyTotals.map((totals) => ({ ...totals, isCarryOverEnabled: isCarryOverEnabled(totals.month) })),
  ).at(-1)!;
  const [record] = await selectMonthRecord(database, { month });
  return {
    month,
    role,
    figures: {
      participated,
      minutes: fieldMinutes + carriedInMinutes,
      carriedOutMinutes,
      creditMinutes,
      studies,
      returnVisits,
      placements,
      videos,
      comment: record?.comment ?? '',
    },
    carriedInMinutes,
    isCarryOverEnabled: isCarryOverEnabled(month),
    isMarkedParticipated: record?.isMarkedParticipated === 1,
    submission: await selectSubmission(database, month),
  };
}

export function getMonthReport({ database }: ServiceContext, month: Month): Promise<MonthReport> {
  return readMonthReport(database, month);
}

export async function getDefaultReportMonth(context: ServiceContext): Promise<Month> {
  const currentDate = getToday(context);
  const reportingMonth = getReportingMonth(currentDate);
  return getPersonalReportMonth({
    currentDate,
    onboardedDate: (await generalSettings.read(context.database)).onboardedDate ?? currentDate,
    counts: await getMonthTotals(context, reportingMonth),
    isSubmitted: (await selectSubmission(context.database, reportingMonth)) !== null,
  });
}

/** Stores the month's current figures as sent. */
export function submitReport(context: ServiceContext, month: Month): Promise<void> {
  return commitChange(context, ['reports'], async (transaction) => {
    const { figures } = await readMonthReport(transaction, month);
    await upsertSubmission(transaction, {
      month,
      figures,
      submittedAt: getTimestamp(context),
      submittedDate: getToday(context),
    });
  });
}

export function unsubmitReport(context: ServiceContext, month: Month): Promise<void> {
  return commitChange(context, ['reports'], (transaction) => deleteSubmission(transaction, month));
}
