import writeExcelFile from 'write-excel-file/universal-single-thread';

const MIN_COLUMN_WIDTH = 10;
const MAX_COLUMN_WIDTH = 50;

export type CellValue = string | number | null;

export interface Table {
  header: string[];
  rows: CellValue[][];
}

export interface Worksheet extends Table {
  /** From the text catalogue, never users' text: Excel allows 31 characters and no `[]:*?/\`. */
  name: string;
}

/** The explicit type keeps text such as `=1+1` from becoming a formula. */
function toCell(value: CellValue) {
  if (value === null || value === '') return null;
  return typeof value === 'number' ? { value, type: Number } : { value, type: String, format: '@' };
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
    columns: worksheet.header.map((_, columnIndex) => ({ width: measureColumn(worksheet, columnIndex) })),
    data: [
      worksheet.header.map((value) => ({ value, type: String, fontWeight: 'bold' as const })),
      ...worksheet.rows.map((row) => row.map(toCell)),
    ],
  }));
  return new Uint8Array(await writeExcelFile(sheets).toArrayBuffer());
}
