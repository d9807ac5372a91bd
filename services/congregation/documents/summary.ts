import { t } from '@/constants/text';
import type { LateReport } from '@/db/congregation';
import { listGroupRows, listRoleRows, TOTAL_NAMES, type TotalsRow } from '@/domain/congregation';
import { formatMonth } from '@/domain/dates';
import type { CongregationSummary } from '@/services/congregation';
import { buildHtml, buildHtmlTable, type Html } from '@/services/documents/html';
import type { Worksheet } from '@/services/documents/workbook';

function buildTotalsWorksheet(name: string, firstHeader: string, rows: TotalsRow[]): Worksheet {
  return {
    name,
    header: [firstHeader, ...TOTAL_NAMES.map((totalName) => t(`congregation.figures.${totalName}`))],
    rows: rows.map((row) => [row.label, ...TOTAL_NAMES.map((totalName) => row[totalName])]),
  };
}

/** Leaves out a table that has no rows. */
export function buildSummaryWorksheets(
  { month, figures, closedAt }: CongregationSummary,
  lateReports: LateReport[],
): Worksheet[] {
  const totalRow = { label: t('congregation.figures.total'), ...figures.totals };
  const worksheets: Worksheet[] = [
    {
      name: t('congregation.summary.title'),
      header: [
        t(`congregation.exports.${closedAt ? 'closedMonth' : 'openMonth'}`, { month: formatMonth(month) }),
        t('congregation.figures.total'),
      ],
      rows: [
        [t('congregation.figures.activePublishers'), figures.activePublisherCount],
        [t('congregation.figures.reportCount'), figures.totals.reportCount],
        [t('congregation.exports.lateIncluded'), figures.lateReportCount],
        [t('congregation.figures.missingReports'), figures.missingReportCount],
      ],
    },
    buildTotalsWorksheet(t('congregation.summary.byRole'), t('congregation.fields.role'), [
      ...listRoleRows(figures),
      totalRow,
    ]),
    buildTotalsWorksheet(t('congregation.summary.byGroup'), t('congregation.fields.group'), [
      ...listGroupRows(figures),
      totalRow,
    ]),
    {
      name: t('congregation.summary.lateReports'),
      header: [
        t('congregation.fields.displayName'),
        t('congregation.figures.month'),
        t('congregation.exports.countedIn'),
        t('congregation.report.states.shared'),
      ],
      rows: lateReports.map((report) => [
        report.displayName,
        formatMonth(report.month),
        formatMonth(report.countedMonth),
        t(report.participated ? 'common.yes' : 'common.no'),
      ]),
    },
  ];
  return worksheets.filter(({ rows }) => rows.length > 0);
}

export function buildSummaryHtml(summary: CongregationSummary, lateReports: LateReport[]): Html {
  return buildHtml`${buildSummaryWorksheets(summary, lateReports).map(
    (worksheet) => buildHtml`<h2>${worksheet.name}</h2>${buildHtmlTable(worksheet)}`,
  )}`;
}
