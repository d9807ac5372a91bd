export type CellValue = string | number | null;

export interface Table {
  header: string[];
  rows: CellValue[][];
}

export function isNumericColumn({ rows }: Table, columnIndex: number): boolean {
  return rows.some((row) => typeof row[columnIndex] === 'number');
}
