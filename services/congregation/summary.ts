import {
  countActivePublishers,
  deleteClosedSummary,
  type LateReport,
  selectClosedMonths,
  selectClosedSummaries,
  selectLateReports,
  selectMemberReports,
  selectMembers,
  selectReportsWithoutHours,
  selectSummaryTotals,
  upsertClosedSummary,
} from '@/db/congregation';
import type { Database } from '@/db/schema';
import {
  buildSummaryText,
  calculateCongregationSummary,
  getActivityWindowStart,
  type SummaryFigures,
  type SummaryTotals,
  toSummaryFigures,
} from '@/domain/congregation';
import { addMonths, listMonths, type Month } from '@/domain/dates';
import { commitChange, getTimestamp, type ServiceContext } from '@/services/context';

import { getCollectionProgress } from './collection';
import { assertMonthHasStarted } from './memberReports';

const TREND_MONTH_COUNT = 12;
const LISTED_REPORT_COUNT = 5;

export interface CongregationSummary {
  month: Month;
  /** The stored figures of a closed month, or the current ones of an open month. */
  figures: SummaryFigures;
  closedAt: string | null;
  /** The current totals of a closed month, if a correction has changed them. */
  correctedTotals: SummaryTotals | null;
  /** The first of an open month's pioneer reports that give no hours. A late one has an earlier `month`. */
  reportsWithoutHours: { displayName: string; month: Month }[];
}

function serializeTotals({ totalsByRole, totalsByGroup }: SummaryTotals): string {
  return JSON.stringify([totalsByRole, totalsByGroup]);
}

/** An open month is aggregated in SQL. A property test holds the result equal to what closing stores. */
export async function getCongregationSummary(
  context: ServiceContext,
  month: Month,
): Promise<CongregationSummary> {
  const { database } = context;
  const closed = (await selectClosedSummaries(database, [month])).at(0);
  if (closed) {
    const { figures, closedAt, hasCorrections } = closed;
    const totals = hasCorrections ? await selectSummaryTotals(database, month) : null;
    const hasChanged = totals !== null && serializeTotals(totals) !== serializeTotals(figures);
    return { month, figures, closedAt, correctedTotals: hasChanged ? totals : null, reportsWithoutHours: [] };
  }
  const { memberCount, receivedCount } = await getCollectionProgress(context, month);
  const figures = {
    ...(await selectSummaryTotals(database, month)),
    activePublisherCount: await countActivePublishers(database, month),
    missingReportCount: memberCount - receivedCount,
  };
  const reportsWithoutHours =
    figures.missingHoursCount > 0
      ? await selectReportsWithoutHours(database, month, LISTED_REPORT_COUNT)
      : [];
  return { month, figures, closedAt: null, correctedTotals: null, reportsWithoutHours };
}

export type TrendPoint = Pick<SummaryTotals, 'totalsByRole'> & { month: Month };

/** Returns the twelve months that end with `endMonth`. */
export async function listSummaryTrend({ database }: ServiceContext, endMonth: Month): Promise<TrendPoint[]> {
  const months = listMonths(addMonths(endMonth, 1 - TREND_MONTH_COUNT), endMonth);
  const closedSummaries = await selectClosedSummaries(database, months);
  return Promise.all(
    months.map(async (month) => {
      const { totalsByRole } =
        closedSummaries.find((closed) => closed.month === month)?.figures ??
        (await selectSummaryTotals(database, month));
      return { month, totalsByRole };
    }),
  );
}

/** Returns the closed months from `startMonth` on. */
export function listClosedMonths({ database }: ServiceContext, startMonth: Month): Promise<Set<Month>> {
  return selectClosedMonths(database, startMonth);
}

export function listLateReports({ database }: ServiceContext, month: Month): Promise<LateReport[]> {
  return selectLateReports(database, month);
}

async function calculateFigures(database: Database, month: Month): Promise<SummaryFigures> {
  const lateMonths = (await selectLateReports(database, month)).map((report) => report.month);
  const [startMonth] = [getActivityWindowStart(month), ...lateMonths].sort();
  const members = await selectMembers(database);
  const reports = await selectMemberReports(database, { startMonth, endMonth: month });
  return toSummaryFigures(calculateCongregationSummary({ month, members, reports }));
}

/** Returns what reopening or updating `month` would give, or null unless a member whom it counts was erased. */
export async function getFiguresAfterErasure(
  { database }: ServiceContext,
  month: Month,
): Promise<SummaryFigures | null> {
  const closed = (await selectClosedSummaries(database, [month])).at(0);
  return closed?.hasErasedMember ? calculateFigures(database, month) : null;
}

/** Stores the summary of `month`. Closing a closed month replaces its summary with the current figures. */
export async function closeMonth(context: ServiceContext, month: Month): Promise<void> {
  assertMonthHasStarted(context, month);
  await commitChange(context, ['closedMonths'], async (transaction) => {
    const figures = await calculateFigures(transaction, month);
    await upsertClosedSummary(transaction, { month, figures, closedAt: getTimestamp(context) });
  });
}

/** Discards the stored summary. Late reports stay in the month that counts them. */
export function reopenMonth(context: ServiceContext, month: Month): Promise<void> {
  return commitChange(context, ['closedMonths'], (transaction) => deleteClosedSummary(transaction, month));
}

export async function shareSummaryText(context: ServiceContext, month: Month): Promise<void> {
  const { figures } = await getCongregationSummary(context, month);
  await context.platform.sharing.shareText(buildSummaryText(month, figures));
}
