import { calculateSum } from '@/utils/calculateSum';

import { type CellValue, isNumericColumn, type Table } from './table';
import { CELL_STYLES, SPREADSHEET_NAMESPACE } from './workbookXml';

const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 50;
// In points. The maximum is Excel's.
const LINE_HEIGHT = 15;
const MAX_ROW_HEIGHT = 409;

const FROZEN_HEADER_XML =
  '<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>';
const PAGE_SETUP_XML =
  '<pageMargins left="0.7" right="0.7" top="0.75" bottom="0.75" header="0.3" footer="0.3"/><pageSetup paperSize="9" orientation="landscape"/>';

/** Returns A to Z, then AA, AB and so on. */
function getColumnName(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnName(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode(65 + (columnIndex % 26));
}

function measureColumn({ header, rows }: Table, columnIndex: number): number {
  const maxLength = rows.reduce(
    (length, row) => Math.max(length, String(row[columnIndex] ?? '').length),
    header[columnIndex].length,
  );
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, maxLength + 3));
}

function isWrappedText(value: CellValue): value is string {
  return typeof value === 'string' && (value.length > MAX_COLUMN_WIDTH || value.includes('\n'));
}

/** An upper estimate: wrapping at word boundaries leaves part of each line empty. */
function estimateLineCount(text: string): number {
  return calculateSum(text.split('\n').map((line) => Math.ceil(line.length / (MAX_COLUMN_WIDTH * 0.9)) || 1));
}

/** LibreOffice does not fit a row to its wrapped text by itself. */
function buildHeightAttributes(row: CellValue[]): string {
  const lineCounts = row.filter(isWrappedText).map(estimateLineCount);
  if (lineCounts.length === 0) return '';
  return ` ht="${Math.min(MAX_ROW_HEIGHT, Math.max(...lineCounts) * LINE_HEIGHT)}" customHeight="1"`;
}

function getValueStyle(value: CellValue): number {
  if (typeof value === 'number') return CELL_STYLES.number;
  return isWrappedText(value) ? CELL_STYLES.wrappedText : CELL_STYLES.text;
}

/** Adds each new text to `stringIndexes`, the workbook's shared strings. A shared string is never a formula. */
export function* generateWorksheetXml(table: Table, stringIndexes: Map<string, number>): Generator<string> {
  const columnNames = table.header.map((_, columnIndex) => getColumnName(columnIndex));
  const headerStyles = table.header.map((_, columnIndex) =>
    isNumericColumn(table, columnIndex) ? CELL_STYLES.numberHeader : CELL_STYLES.textHeader,
  );

  function buildRowXml(row: CellValue[], rowNumber: number): string {
    const cells = row.map((value, columnIndex) => {
      if (value === null || value === '') return '';
      const style = rowNumber === 1 ? headerStyles[columnIndex] : getValueStyle(value);
      const attributes = `r="${columnNames[columnIndex]}${rowNumber}" s="${style}"`;
      if (typeof value === 'number') return `<c ${attributes}><v>${value}</v></c>`;
      if (!stringIndexes.has(value)) stringIndexes.set(value, stringIndexes.size);
      return `<c ${attributes} t="s"><v>${stringIndexes.get(value)}</v></c>`;
    });
    return `<row r="${rowNumber}"${buildHeightAttributes(row)}>${cells.join('')}</row>`;
  }

  const columns = table.header.map(
    (_, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${measureColumn(table, index)}" customWidth="1"/>`,
  );
  yield `<worksheet xmlns="${SPREADSHEET_NAMESPACE}"><dimension ref="A1:${columnNames.at(-1)}${table.rows.length + 1}"/>`;
  yield `${FROZEN_HEADER_XML}<cols>${columns.join('')}</cols><sheetData>${buildRowXml(table.header, 1)}`;
  for (let index = 0; index < table.rows.length; index++) yield buildRowXml(table.rows[index], index + 2);
  yield `</sheetData>${PAGE_SETUP_XML}</worksheet>`;
}
