import { t } from '@/constants/text';
import { describeCounting, describeMember, type ReportEntry } from '@/domain/congregation';
import { formatMonth } from '@/domain/dates';
import type { MemberRecord } from '@/services/congregation';
import { buildHtml, buildHtmlTable, type Html } from '@/services/documents/html';
import type { CellValue, Worksheet } from '@/services/documents/workbook';
import { joinDetails } from '@/utils/text';

const ENTRY_HEADER = [
  t('congregation.figures.month'),
  t('congregation.report.states.shared'),
  t('congregation.figures.studies'),
  t('congregation.figures.hours'),
  t('congregation.figures.creditHours'),
  t('congregation.fields.role'),
  t('congregation.exports.note'),
];
const MEMBER_HEADER = [t('congregation.fields.displayName'), t('congregation.fields.group')];

function toEntryCells(entry: ReportEntry): CellValue[] {
  const { report } = entry;
  return [
    formatMonth(entry.month),
    report && t(report.participated ? 'common.yes' : 'common.no'),
    report && report.studies,
    report && report.hours,
    report && report.creditHours,
    report && t(`common.roles.${entry.role}`),
    describeCounting(entry),
  ];
}

function buildCardHtml({ member, status, entries, totals, pioneerProgress }: MemberRecord): Html {
  const details = joinDetails([
    describeMember(member),
    `${t('congregation.exports.status')}: ${t(`congregation.statuses.${status}`)}`,
    pioneerProgress && t('congregation.pioneer.progress', { ...pioneerProgress }),
    pioneerProgress && totals.creditHours > 0 && t('congregation.pioneer.includesCredit'),
  ]);
  const totalCells = [
    t('congregation.figures.total'),
    t('congregation.exports.monthCount', { count: totals.participatedMonthCount }),
    null,
    totals.hours,
    totals.creditHours,
    null,
    null,
  ];
  const table = buildHtmlTable({ header: ENTRY_HEADER, rows: [...entries.map(toEntryCells), totalCells] });
  // The smaller type fits two cards on an A4 or Letter page.
  return buildHtml`<section style="font-size: 11px"><h2>${member.displayName}</h2><p>${details}</p>${table}</section>`;
}

export function buildRecordCardsHtml(records: MemberRecord[]): Html {
  return buildHtml`${records.map(buildCardHtml)}`;
}

/** The first worksheet has one row per member, and the second one per member and month, for filtering. */
export function buildRecordCardWorksheets(records: MemberRecord[]): Worksheet[] {
  return [
    {
      name: t('congregation.exports.yearTotals'),
      header: [
        ...MEMBER_HEADER,
        t('congregation.fields.role'),
        t('congregation.exports.status'),
        t('congregation.exports.monthsShared'),
        t('congregation.figures.hours'),
        t('congregation.figures.creditHours'),
        t('congregation.exports.targetHours'),
      ],
      rows: records.map(({ member, status, totals, pioneerProgress }) => [
        member.displayName,
        member.group,
        t(`common.roles.${member.role}`),
        t(`congregation.statuses.${status}`),
        totals.participatedMonthCount,
        totals.hours || null,
        totals.creditHours || null,
        pioneerProgress?.targetHours ?? null,
      ]),
    },
    {
      name: t('congregation.exports.recordCards'),
      header: [...MEMBER_HEADER, ...ENTRY_HEADER],
      rows: records.flatMap(({ member, entries }) =>
        entries.map((entry) => [member.displayName, member.group, ...toEntryCells(entry)]),
      ),
    },
  ];
}
