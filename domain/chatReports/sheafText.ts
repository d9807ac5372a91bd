import { t } from '@/constants/text';
import type { Month } from '@/domain/dates';
import { REPORT_LINES } from '@/domain/reports';

import { parseMonthTitle } from './months';
import { mergeStatements, readStatement, type Statement } from './statements';
import { listWords } from './tokens';

const TITLE_PREFIX = t('reports.text.title', { month: '' });
const NAME_PREFIX = `${t('reports.text.name')}:`;
const LINE_PREFIXES = REPORT_LINES.map((line) => [line, `${t(`reports.lines.${line}`)}:`] as const);
const ANSWERS: string[] = [t('common.no'), t('common.yes')];
/** "49", or "49 (40 min carried over)". */
const FIGURE_VALUE = /^(\d+|\d{1,3}(?:,\d{3})+)(?: \(\D*(\d\d?) min\D*\))?$/;

export interface SheafReport {
  /** From the name line, or from a "Name: " before the title. Empty when there is neither. */
  reporterName: string;
  statement: Statement;
  lineCount: number;
}

/** The inverse of `buildReportText`, for a report that starts at `lines[startIndex]`. Hours keep their fraction. */
export function readSheafReport(
  lines: string[],
  startIndex: number,
  currentMonth: Month,
): SheafReport | null {
  const [sender, title] = lines[startIndex].split(TITLE_PREFIX);
  if (!title || !/^$|^[^:]+: $/.test(sender)) return null;
  let lineIndex = startIndex + 1;
  const peekValue = (prefix: string) =>
    lines[lineIndex]?.startsWith(prefix) ? lines[lineIndex].slice(prefix.length).trim() : null;

  const name = peekValue(NAME_PREFIX);
  if (name !== null) lineIndex++;
  const fields = mergeStatements([]);
  for (const [line, prefix] of LINE_PREFIXES) {
    const value = peekValue(prefix);
    if (value === null) continue;
    const [, count, minutes = 0] = FIGURE_VALUE.exec(value) ?? [];
    if (line === 'participated' && ANSWERS.includes(value))
      fields.participationValues.push(value === ANSWERS[1]);
    else if (line !== 'participated' && line !== 'comment' && count)
      fields.figures.push([line, Number(count.replace(/,/g, '')) + Number(minutes) / 60]);
    else if (line !== 'comment') break;
    lineIndex++;
  }

  const month = parseMonthTitle(title, currentMonth);
  const lineCount = lineIndex - startIndex;
  if (!month && lineCount === 1) return null;
  const statement = month
    ? { ...fields, months: [month] }
    : mergeStatements([readStatement(listWords(title), currentMonth), fields]);
  return { reporterName: name ?? sender.slice(0, -2), statement, lineCount };
}
