import { t } from '@/constants/text';
import { reportTemplateStore } from '@/db/reports';
import type { Month } from '@/domain/dates';
import { buildReportText, type ReportTemplate } from '@/domain/reports';
import { commitChange, type ServiceContext } from '@/services/context';
import { shareFile } from '@/services/sharing';

import { getMonthReport } from './monthReport';

export function getReportTemplate({ database }: ServiceContext): Promise<ReportTemplate> {
  return reportTemplateStore.read(database);
}

export function saveReportTemplate(
  context: ServiceContext,
  template: Partial<ReportTemplate>,
): Promise<void> {
  return commitChange(context, ['settings'], (transaction) =>
    reportTemplateStore.update(transaction, template),
  );
}

export async function shareReport(
  context: ServiceContext,
  month: Month,
  format: 'message' | 'file',
): Promise<void> {
  const text = buildReportText(await getMonthReport(context, month), await getReportTemplate(context));
  if (format === 'message') return context.platform.sharing.shareText(text);
  await shareFile(context.platform, {
    baseName: t('reports.text.title', { month }),
    extension: 'txt',
    bytes: new TextEncoder().encode(text),
  });
}
