import {
  deleteSubmission,
  selectFieldMinutesSum,
  selectMonthTotals,
  selectReportSources,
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

/** An unbroken run from `startMonth` reports only whole hours, so it carries the remainder of its sum. */
async function readCarriedInMinutes(database: Database, startMonth: Month, month: Month): Promise<number> {
  if (startMonth === month) return 0;
  const [{ fieldMinutes }] = await selectFieldMinutesSum(database, { startMonth, endMonth: month });
  return fieldMinutes % 60;
}

async function readMonthReport(database: Database, month: Month): Promise<MonthReport> {
  const { totals, roleChanges, carryOverChanges, comment, isMarkedParticipated, submission } =
    await selectReportSources(database, month);
  const { role, participated, fieldMinutes, creditMinutes, studies, returnVisits, placements, videos } =
    totals;
  const isCarryOverEnabled = getValueInMonth(carryOverChanges, month, 0) === 1;
  const [{ carriedInMinutes, carriedOutMinutes }] = calculateMonthReports(
    [{ month, role, fieldMinutes, creditMinutes, isCarryOverEnabled }],
    await readCarriedInMinutes(database, getCarryStartMonth(carryOverChanges, roleChanges, month), month),
  );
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
      comment,
    },
    carriedInMinutes,
    isCarryOverEnabled,
    isMarkedParticipated,
    submission,
  };
}

export function getMonthReport({ database }: ServiceContext, month: Month): Promise<MonthReport> {
  return readMonthReport(database, month);
}

export async function getDefaultReportMonth(context: ServiceContext): Promise<Month> {
  const currentDate = getToday(context);
  const { totals, submission } = await selectReportSources(context.database, getReportingMonth(currentDate));
  return getPersonalReportMonth({
    currentDate,
    onboardedDate: (await generalSettings.read(context.database)).onboardedDate ?? currentDate,
    counts: totals,
    isSubmitted: submission !== null,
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
