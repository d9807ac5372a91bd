import { formatMonth, type Month } from '@/domain/dates';

const MIN_SHORT_NAME_WIDTH = 40;

/** Returns "Sep" where a column is wide enough for it at the largest text size, otherwise "S". */
export function formatMonthAxisLabel(month: Month, columnWidth: number): string {
  return formatMonth(month, columnWidth < MIN_SHORT_NAME_WIDTH ? 'monthNameNarrow' : 'monthNameShort');
}
