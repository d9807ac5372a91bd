import { unzipSync, zipSync } from 'fflate';
import readExcelFile, { type Sheet } from 'read-excel-file/universal';

import { t } from '@/constants/text';
import {
  BYTES_PER_MEGABYTE,
  findHeader,
  MAX_ROSTER_UNPACKED_MEGABYTES,
  type ParsedRoster,
  parseRosterTable,
  rejectRoster,
} from '@/domain/roster';
import { ValidationError } from '@/domain/validation';
import { getErrorMessage } from '@/services/errors';

const MAX_GRID_CELL_COUNT = 4_000_000;
const ROW_OR_CELL_TAG = /<(?:\w+:)?(?:c|row)\s[^<>]*>/g;
const ADDRESS_ATTRIBUTE = /\sr\s*=\s*["']([A-Z]*)([^"']*)/;

/** The reader pads each sheet to a full grid, so one stray cell at XFD1048576 would exhaust the memory. */
function countGridCells(xml: string): number {
  let rowCount = 0;
  let filledRowCount = 0;
  let filledColumnCount = 0;
  for (const [tag] of xml.matchAll(ROW_OR_CELL_TAG)) {
    const [, columnLetters = '', rowNumber = 0] = ADDRESS_ATTRIBUTE.exec(tag) ?? [];
    rowCount = Math.max(rowCount, Number(rowNumber));
    if (!columnLetters || tag.endsWith('/>')) continue;
    const columnNumber = [...columnLetters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    filledRowCount = Math.max(filledRowCount, Number(rowNumber));
    filledColumnCount = Math.max(filledColumnCount, columnNumber);
  }
  return rowCount + filledRowCount * filledColumnCount;
}

/**
 * Returns the workbook's XML parts as an uncompressed ZIP, within the size limits. The reader would
 * inflate a large entry in a `Worker`, which Hermes lacks.
 */
function unpackWorkbook(bytes: Uint8Array): Uint8Array {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    // fflate never writes more than `originalSize` bytes, even when the entry understates its size.
    filter({ name, size, originalSize }) {
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MAX_ROSTER_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE)
        throw new ValidationError(
          'bytes',
          t('roster.errors.unpackedTooLarge', { max: MAX_ROSTER_UNPACKED_MEGABYTES }),
        );
      return /\.(xml|rels)$/.test(name);
    },
  });
  const cellCount = Object.values(parts).reduce(
    (sum, part) => sum + countGridCells(new TextDecoder().decode(part)),
    0,
  );
  if (Number.isNaN(cellCount)) throw new Error('A row or cell has a malformed address');
  if (cellCount > MAX_GRID_CELL_COUNT) throw new ValidationError('bytes', t('roster.errors.tooManyCells'));
  return zipSync(parts, { level: 0 });
}

function toTable({ sheet, data }: Sheet) {
  const table = data.map((row) =>
    row.map((cell) => (cell instanceof Date ? String(cell.toJSON()).slice(0, 10) : String(cell ?? ''))),
  );
  return { sheetName: sheet, table };
}

export async function parseRosterWorkbook(bytes: Uint8Array): Promise<ParsedRoster> {
  let sheets: Sheet[];
  try {
    sheets = await readExcelFile(unpackWorkbook(bytes));
  } catch (error) {
    return rejectRoster(getErrorMessage(error, t('roster.errors.unreadableWorkbook')));
  }
  const filledSheets = sheets.filter(({ data }) => data.length > 0).map(toTable);
  const sheetsWithHeader = filledSheets.filter(({ table }) => findHeader(table));
  const candidates = sheetsWithHeader.length > 0 ? sheetsWithHeader : filledSheets;
  if (candidates.length > 1) {
    const names = candidates.map(({ sheetName }) => sheetName).join(', ');
    return rejectRoster(t('roster.errors.severalSheets', { names }));
  }
  return parseRosterTable(candidates[0]?.table ?? []);
}
