import { buildMemberReport, type Member, type MemberReport, memberReportSchema } from '@/domain/congregation';
import type { Month } from '@/domain/dates';
import { groupItems } from '@/utils/groupItems';

import type { ChatReport } from './models';

/** A parsed report with the keeper's answers and corrections. */
export interface ReportDraft extends ChatReport {
  isSkipped?: boolean;
  /** The stored report that the keeper agreed to replace. The consent covers no other report. */
  replacedReport?: MemberReport;
}

const QUESTION_STATUSES = [
  'needsMember',
  'needsMonth',
  'notOnRoster',
  'needsCheck',
  'conflictsWithPasted',
  'conflictsWithStored',
] as const;
type QuestionStatus = (typeof QUESTION_STATUSES)[number];
type ReviewStatus = QuestionStatus | 'ready' | 'recorded' | 'repeated' | 'skipped';

export interface ReviewItem {
  index: number;
  draft: ReportDraft;
  status: ReviewStatus;
  member?: Member;
  storedReport?: MemberReport;
  /** What would be recorded. Present once the member, month and figures are valid. */
  report?: MemberReport;
}

export type QuestionItem = ReviewItem & { status: QuestionStatus };

export function isQuestion(item: ReviewItem): item is QuestionItem {
  return QUESTION_STATUSES.some((status) => status === item.status);
}

export function getReportKey({ memberId, month }: Pick<ChatReport, 'memberId' | 'month'>): string {
  return `${memberId} ${month}`;
}

export function listDraftMonths(drafts: readonly ReportDraft[]): string[] {
  return [...new Set(drafts.flatMap(({ month }) => month ?? []))].sort();
}

function isSameReport(left: MemberReport | undefined, right: MemberReport | undefined): boolean {
  const fieldNames = [
    'memberId',
    'month',
    'role',
    'participated',
    'studies',
    'hours',
    'creditHours',
  ] as const;
  return fieldNames.every((name) => left?.[name] === right?.[name]);
}

function reviewDraft(
  draft: ReportDraft,
  closedMonths: ReadonlySet<Month>,
  member?: Member,
  storedReport?: MemberReport,
): Pick<ReviewItem, 'status' | 'report'> {
  if (draft.isSkipped || draft.confidence === 'none') return { status: 'skipped' };
  if (!member) return { status: 'needsMember' };
  if (!draft.month) return { status: 'needsMonth' };
  if (draft.month > (member.membershipEndMonth ?? draft.month)) return { status: 'notOnRoster' };
  const { data: fields } = memberReportSchema.safeParse(draft);
  if (!fields) return { status: 'needsCheck' };
  const report = buildMemberReport({
    fields,
    member,
    previousReport: storedReport ?? null,
    closedMonths,
    receivedAt: '',
  });
  if (draft.confidence === 'uncertain') return { status: 'needsCheck', report };
  if (isSameReport(report, storedReport)) return { status: 'recorded', report };
  const canWrite = !storedReport || isSameReport(storedReport, draft.replacedReport);
  return { status: canWrite ? 'ready' : 'conflictsWithStored', report };
}

/** At most one item per member and month is `ready`. `closedMonths` affects only each report's `countedMonth`. */
export function reviewDrafts(
  drafts: readonly ReportDraft[],
  members: readonly Member[],
  storedReports: readonly MemberReport[],
  closedMonths: ReadonlySet<Month> = new Set(),
): ReviewItem[] {
  const membersById = new Map(members.map((member) => [member.id, member]));
  const storedReportsByKey = new Map(storedReports.map((report) => [getReportKey(report), report]));
  const items = drafts.map((draft, index): ReviewItem => {
    const member = membersById.get(draft.memberId ?? '');
    const storedReport = storedReportsByKey.get(getReportKey(draft));
    return { index, draft, member, storedReport, ...reviewDraft(draft, closedMonths, member, storedReport) };
  });
  const readyItemsByKey = groupItems(items, ({ draft, status }) =>
    status === 'ready' ? [getReportKey(draft)] : [],
  );
  for (const [firstItem, ...laterItems] of readyItemsByKey.values()) {
    const hasConflict = laterItems.some(({ report }) => !isSameReport(report, firstItem.report));
    if (hasConflict) firstItem.status = 'conflictsWithPasted';
    for (const item of laterItems) item.status = hasConflict ? 'conflictsWithPasted' : 'repeated';
  }
  return items;
}
