import { t } from '@/constants/text';
import type { privacy } from '@/constants/text/privacy';
import { type Day, type LocalDateTime, toDay } from '@/domain/dates';
import type { CellValue, Worksheet } from '@/services/documents/workbook';

type ColumnName = keyof typeof privacy.columns;

// Resolved once, because a catalogue look-up per cell would dominate the export's duration.
export const BOOLEAN_LABELS = [t('common.no'), t('common.yes')];
export const ROLE_LABELS = t('common.roles', { returnObjects: true });

/** `toCells` must return the same keys in the same order for every item. They name the columns. */
export function buildWorksheet<Item>(
  name: keyof typeof privacy.records,
  items: Item[],
  toCells: (item: Item) => Partial<Record<ColumnName, CellValue>>,
): Worksheet {
  const columnNames = (items.length > 0 ? Object.keys(toCells(items[0])) : []) as ColumnName[];
  return {
    name: t(`privacy.records.${name}`),
    header: columnNames.map((columnName) => t(`privacy.columns.${columnName}`)),
    rows: items.map((item) => Object.values(toCells(item))),
  };
}

export function indexById<Item extends { id: string }>(items: Item[]): Record<string, Item> {
  return Object.fromEntries(items.map((item) => [item.id, item]));
}

// Dates are written year first, which sorts correctly and reads the same in every locale.
export function toDayCell(instant: string): Day {
  return toDay(new Date(instant));
}

export function toDateTimeCell(dateTime: LocalDateTime | null): CellValue {
  return dateTime && dateTime.replace('T', ' ');
}
