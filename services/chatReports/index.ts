import { isQuestion, listDraftMonths, type ReportDraft, reviewDrafts } from '@/domain/chatReports';
import type { MemberReport } from '@/domain/congregation';
import type { Month } from '@/domain/dates';
import { listMembers, listMonthReports, recordReports } from '@/services/congregation';
import type { ServiceContext } from '@/services/context';

export async function listStoredReports(context: ServiceContext, months: Month[]): Promise<MemberReport[]> {
  return (await Promise.all(months.map((month) => listMonthReports(context, month)))).flat();
}

/** Records the drafts that are ready, all or none. They are reviewed again, so a stale preview overwrites nothing. */
export async function recordChatReports(
  context: ServiceContext,
  drafts: ReportDraft[],
): Promise<{ recordedCount: number; questionCount: number }> {
  const items = reviewDrafts(
    drafts,
    await listMembers(context),
    await listStoredReports(context, listDraftMonths(drafts)),
  );
  const reports = items.flatMap(({ status, report }) => (status === 'ready' && report ? [report] : []));
  await recordReports(context, reports);
  return { recordedCount: reports.length, questionCount: items.filter(isQuestion).length };
}
