import writeExcelFile from 'write-excel-file/universal-single-thread';

import { calculateSum } from '@/utils/calculateSum';

const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 50;
// In points. The maximum is Excel's.
const LINE_HEIGHT = 15;
const MAX_ROW_HEIGHT = 409;

export type CellValue = string | number | null;

export interface Table {
  header: string[];
  rows: CellValue[][];
}

export interface Worksheet extends Table {
  /** From the text catalogue, never users' text: Excel allows 31 characters and no `[]:*?/\`. */
  name: string;
}

/** An upper estimate: wrapping at word boundaries leaves part of each line empty. */
function estimateLineCount(text: string): number {
  return calculateSum(text.split('\n').map((line) => Math.ceil(line.length / (MAX_COLUMN_WIDTH * 0.9)) || 1));
}

/** The explicit type keeps text such as `=1+1` from becoming a formula. */
function toCell(value: CellValue) {
  if (value === null || value === '') return null;
  if (typeof value === 'number')
    return { value, type: Number, align: 'center', alignVertical: 'top' } as const;
  const cell = { value, type: String, format: '@', alignVertical: 'top' } as const;
  if (value.length <= MAX_COLUMN_WIDTH && !value.includes('\n')) return cell;
  // LibreOffice does not fit the row to wrapped text by itself.
  return { ...cell, wrap: true, height: Math.min(MAX_ROW_HEIGHT, estimateLineCount(value) * LINE_HEIGHT) };
}

function toHeaderCell({ header, rows }: Table, columnIndex: number) {
  const isNumeric = rows.some((row) => typeof row[columnIndex] === 'number');
  return {
    value: header[columnIndex],
    type: String,
    fontWeight: 'bold',
    align: isNumeric ? 'center' : 'left',
  } as const;
}

function measureColumn({ header, rows }: Table, columnIndex: number): number {
  const maxLength = rows.reduce(
    (length, row) => Math.max(length, String(row[columnIndex] ?? '').length),
    header[columnIndex].length,
  );
  return Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, maxLength + 3));
}

/** Returns the bytes of an .xlsx file. */
export async function buildWorkbook(worksheets: Worksheet[]): Promise<Uint8Array> {
  const sheets = worksheets.map((worksheet) => ({
    sheet: worksheet.name,
    stickyRowsCount: 1,
    orientation: 'landscape' as const,
    columns: worksheet.header.map((_, columnIndex) => ({ width: measureColumn(worksheet, columnIndex) })),
    data: [
      worksheet.header.map((_, columnIndex) => toHeaderCell(worksheet, columnIndex)),
      ...worksheet.rows.map((row) => row.map(toCell)),
    ],
  }));
  return new Uint8Array(
    await writeExcelFile(sheets, { fontFamily: 'Calibri', fontSize: 11 }).toArrayBuffer(),
  );
}
