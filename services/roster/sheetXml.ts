// Reads what read-excel-file does not report about a sheet.
import type { MergedRange } from '@/domain/roster';

const ROW_OR_CELL_TAG = /<(?:\w+:)?(?:c|row)\s[^<>]*>/g;
const ADDRESS_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;
const MERGED_RANGE = /<(?:\w+:)?mergeCell\s+ref=["']([A-Z]+)(\d+):[A-Z]+(\d+)/g;
const SHEET_RELATIONSHIP_ID = /<(?:\w+:)?sheet\s[^<>]*:id=["']([^"']*)/g;
const RELATIONSHIP = /<(?:\w+:)?Relationship(?=[^<>]*\sId=["']([^"']*))(?=[^<>]*\sTarget=["']([^"']*))/g;

/** Column A is 1. */
function parseColumnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

/** The reader pads each sheet to a full grid, so one stray cell at XFD1048576 would exhaust the memory. */
export function countGridCells(xml: string): number {
  let rowCount = 0;
  let filledRowCount = 0;
  let filledColumnCount = 0;
  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG)) {
    const [, columnLetters = '', rowNumber = 0] = ADDRESS_ATTRIBUTE.exec(tag) ?? [];
    rowCount = Math.max(rowCount, Number(rowNumber));
    if (!columnLetters || tag.endsWith('/>')) continue;
    filledRowCount = Math.max(filledRowCount, Number(rowNumber));
    filledColumnCount = Math.max(filledColumnCount, parseColumnNumber(columnLetters));
  }
  return rowCount + filledRowCount * filledColumnCount;
}

export function listMergedRanges(xmlByPath: Record<string, string>, sheetIndex: number): MergedRange[] {
  const [, sheetId] = [...xmlByPath['xl/workbook.xml'].matchAll(SHEET_RELATIONSHIP_ID)][sheetIndex] ?? [];
  const relationships = [...xmlByPath['xl/_rels/workbook.xml.rels'].matchAll(RELATIONSHIP)];
  const [, , target = ''] = relationships.find(([, id]) => id === sheetId) ?? [];
  const sheetXml = xmlByPath[target.replace(/^(\/xl\/)?/, 'xl/')] ?? '';
  return [...sheetXml.matchAll(MERGED_RANGE)].map(([, columnLetters, startRowNumber, endRowNumber]) => ({
    columnIndex: parseColumnNumber(columnLetters) - 1,
    startRowIndex: Number(startRowNumber) - 1,
    endRowIndex: Number(endRowNumber) - 1,
  }));
}
