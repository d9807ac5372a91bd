import { t } from '@/constants/text';
import type { AllRecords } from '@/db/privacy';
import { formatReminderOffset } from '@/domain/assignments';
import { listGroupRows, listRoleRows, type SummaryFigures } from '@/domain/congregation';
import type { Worksheet } from '@/services/documents/workbook';
import { groupItems } from '@/utils/groupItems';

import {
  BOOLEAN_LABELS,
  buildWorksheet,
  indexById,
  ROLE_LABELS,
  toDateTimeCell,
  toDayCell,
} from './worksheet';

function buildClosedMonthWorksheets(closedMonths: AllRecords['closedMonths']): Worksheet[] {
  const summaries = closedMonths.map((row) => ({
    ...row,
    figures: JSON.parse(row.summary) as SummaryFigures,
  }));
  const totalsRows = summaries.flatMap(({ month, figures }) =>
    [
      { label: t('congregation.figures.total'), ...figures.totals },
      ...listRoleRows(figures),
      ...listGroupRows(figures),
    ].map((row) => ({ ...row, month })),
  );
  return [
    buildWorksheet('closedMonths', summaries, ({ month, closedAt, figures }) => ({
      month,
      closedDate: toDayCell(closedAt),
      activePublisherCount: figures.activePublisherCount,
      reportCount: figures.totals.reportCount,
      lateReportCount: figures.lateReportCount,
      missingReportCount: figures.missingReportCount,
    })),
    buildWorksheet('closedMonthTotals', totalsRows, (row) => ({
      month: row.month,
      roleOrGroup: row.label,
      reportCount: row.reportCount,
      studies: row.studies,
      hours: row.hours,
    })),
  ];
}

export function buildCongregationWorksheets(records: AllRecords): Worksheet[] {
  const { members, memberReports, closedMonths, assignments } = records;
  const membersById = indexById(members);
  const reportsByMemberId = groupItems(memberReports, (report) => [report.memberId]);
  const sortedReports = members.flatMap((member) => reportsByMemberId.get(member.id) ?? []);
  const reminderLabels = new Map(
    [...new Set(assignments.map(({ reminderMinutes }) => reminderMinutes))].map((minutes) => [
      minutes,
      formatReminderOffset(minutes),
    ]),
  );
  return [
    buildWorksheet('members', members, (member) => ({
      name: member.displayName,
      group: member.group,
      role: ROLE_LABELS[member.role],
      start: member.membershipStartMonth,
      end: member.membershipEndMonth,
      absentMonths: (JSON.parse(member.absentMonths) as string[]).join(', '),
    })),
    buildWorksheet('memberReports', sortedReports, (report) => ({
      name: membersById[report.memberId].displayName,
      month: report.month,
      group: report.group,
      role: ROLE_LABELS[report.role],
      participated: BOOLEAN_LABELS[report.participated],
      studies: report.studies,
      hours: report.hours,
      creditHours: report.creditHours,
      countedMonth: report.countedMonth,
      receivedDate: toDayCell(report.receivedAt),
    })),
    ...buildClosedMonthWorksheets(closedMonths),
    buildWorksheet('assignments', assignments, (assignment) => ({
      dueAt: toDateTimeCell(assignment.dueAt),
      title: assignment.title,
      assignee: membersById[assignment.memberId].displayName,
      assistant: assignment.assistantId && membersById[assignment.assistantId].displayName,
      reminder: reminderLabels.get(assignment.reminderMinutes),
      done: BOOLEAN_LABELS[assignment.done],
    })),
  ];
}
