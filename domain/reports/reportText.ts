import { z } from 'zod';

import { t } from '@/constants/text';
import { formatMonth } from '@/domain/dates';
import { optionalNameSchema } from '@/domain/validation';

import type { MonthReport, ReportFigures } from './reportFigures';

export const REPORT_LINES = [
  'participated',
  'hours',
  'studies',
  'credit',
  'returnVisits',
  'placements',
  'videos',
  'comment',
] as const;
export type ReportLine = (typeof REPORT_LINES)[number];

export const reportTemplateSchema = z.object({
  reporterName: optionalNameSchema,
  hiddenLines: z.array(z.enum(REPORT_LINES)).default([]),
});

export type ReportTemplate = z.output<typeof reportTemplateSchema>;

type ReportContent = Pick<MonthReport, 'month' | 'role' | 'figures' | 'carriedInMinutes'>;

function formatHours(totalMinutes: number, isRemainderCarried: boolean): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (minutes === 0) return String(hours);
  return t(isRemainderCarried ? 'reports.text.hoursWithCarry' : 'reports.text.hoursWithRemainder', {
    hours,
    minutes,
  });
}

export function formatReportValue(figures: ReportFigures, line: ReportLine): string {
  if (line === 'participated') return t(figures.participated ? 'common.yes' : 'common.no');
  if (line === 'hours') return formatHours(figures.minutes, figures.carriedOutMinutes > 0);
  if (line === 'credit') return formatHours(figures.creditMinutes, false);
  return String(figures[line]);
}

function hasContent({ role, figures, carriedInMinutes }: ReportContent, line: ReportLine): boolean {
  if (line === 'participated' || line === 'studies') return true;
  // Minutes that are carried in and straight out again are not time logged in this month.
  if (line === 'hours')
    return role !== 'publisher' || figures.minutes > Math.min(carriedInMinutes, figures.carriedOutMinutes);
  return Boolean(line === 'credit' ? figures.creditMinutes : figures[line]);
}

/** Each field takes one line, so that no part of a comment can be read as another field or report. */
export function buildReportText(
  report: ReportContent,
  { reporterName, hiddenLines }: ReportTemplate,
): string {
  const lines = REPORT_LINES.filter((line) => !hiddenLines.includes(line) && hasContent(report, line));
  return [
    t('reports.text.title', { month: formatMonth(report.month) }),
    ...(reporterName ? [`${t('reports.text.name')}: ${reporterName}`] : []),
    ...lines.map((line) => `${t(`reports.lines.${line}`)}: ${formatReportValue(report.figures, line)}`),
  ]
    .map((field) => field.replace(/\s*[\n\r\u2028\u2029]\s*/g, ' / '))
    .join('\n');
}
