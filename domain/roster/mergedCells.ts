import { findHeader, NAME_KINDS } from './header';
import type { RosterMember, RosterTable } from './models';

/** The first column of a merged range. `endRowIndex` is inclusive. */
export interface MergedRange {
  columnIndex: number;
  startRowIndex: number;
  endRowIndex: number;
}

/** Copies a merged cell, such as a group, to each row of its range that has a name of its own. */
export function fillMergedCells(table: RosterTable, ranges: MergedRange[]): RosterTable {
  const header = findHeader(table);
  if (!header || ranges.length === 0) return table;
  const nameIndexes = NAME_KINDS.map((kind) => header.columnKinds.indexOf(kind));
  const rangesByStart = new Map(
    ranges.map((range) => [`${range.startRowIndex},${range.columnIndex}`, range]),
  );
  const latestRanges: (MergedRange | undefined)[] = [];
  return table.map((row, rowIndex) => {
    if (rowIndex <= header.rowIndex) return row;
    const hasName = nameIndexes.some((columnIndex) => row[columnIndex]);
    return row.map((cell, columnIndex) => {
      if (cell) latestRanges[columnIndex] = rangesByStart.get(`${rowIndex},${columnIndex}`);
      const range = latestRanges[columnIndex];
      return hasName && range && rowIndex <= range.endRowIndex
        ? table[range.startRowIndex][columnIndex]
        : cell;
    });
  });
}

/** Whether the groups look like merged cells saved as text: each occurs once, above several members without one. */
export function hasGroupBlocks(members: RosterMember[]): boolean {
  const groups = members.map(({ group }) => group).filter(Boolean);
  const pattern = members.map(({ group }) => (group ? 'G' : '-')).join('');
  return /^(G-{2,}){2,}$/.test(pattern) && new Set(groups).size === groups.length;
}
