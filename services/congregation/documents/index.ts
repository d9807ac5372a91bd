import { t } from '@/constants/text';
import { formatGroup } from '@/domain/congregation';
import { formatMonth, formatYear, type Month } from '@/domain/dates';
import { ValidationError } from '@/domain/validation';
import type { Platform } from '@/platform';
import {
  getCongregationSummary,
  listLateReports,
  listMemberRecords,
  type RecordCardScope,
} from '@/services/congregation';
import type { ServiceContext } from '@/services/context';
import { buildHtmlDocument, type Html } from '@/services/documents/html';
import { buildWorkbook, type Worksheet } from '@/services/documents/workbook';
import { confirmIdentity } from '@/services/lock';
import { shareFile, sharePdf } from '@/services/sharing';

import { buildRecordCardsHtml, buildRecordCardWorksheets } from './recordCards';
import { buildSummaryHtml, buildSummaryWorksheets } from './summary';

export type ExportFormat = 'pdf' | 'xlsx';

interface ExportDocument {
  title: string;
  baseName: string;
  buildBody(): Html;
  buildWorksheets(): Worksheet[];
}

async function shareDocument(
  platform: Platform,
  format: ExportFormat,
  { title, baseName, buildBody, buildWorksheets }: ExportDocument,
): Promise<void> {
  if (!(await confirmIdentity(platform, t('congregation.exports.prompt')))) return;
  if (format === 'pdf') await sharePdf(platform, { baseName, html: buildHtmlDocument(title, buildBody()) });
  else
    await shareFile(platform, { baseName, extension: format, bytes: await buildWorkbook(buildWorksheets()) });
}

export async function exportSummary(
  context: ServiceContext,
  month: Month,
  format: ExportFormat,
): Promise<void> {
  const summary = await getCongregationSummary(context, month);
  const lateReports = await listLateReports(context, month);
  const title = t('congregation.summary.documentTitle', { month: formatMonth(month) });
  await shareDocument(context.platform, format, {
    title,
    baseName: title,
    buildBody: () => buildSummaryHtml(summary, lateReports),
    buildWorksheets: () => buildSummaryWorksheets(summary, lateReports),
  });
}

export async function exportRecordCards(
  context: ServiceContext,
  scope: RecordCardScope,
  yearStartMonth: Month,
  format: ExportFormat,
): Promise<void> {
  const records = await listMemberRecords(context, scope, yearStartMonth);
  const year = formatYear(yearStartMonth);
  if (records.length === 0)
    throw new ValidationError('yearStartMonth', t('congregation.errors.noRecordCards', { year }));
  const title = t('congregation.exports.cardsTitle', { count: records.length, year });
  const groupName = scope.group === undefined ? '' : formatGroup(scope.group);
  await shareDocument(context.platform, format, {
    title,
    baseName: `${title} ${scope.memberId ? records[0].member.displayName : groupName}`.trim(),
    buildBody: () => buildRecordCardsHtml(records),
    buildWorksheets: () => buildRecordCardWorksheets(records),
  });
}
