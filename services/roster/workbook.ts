import { unzipSync, zipSync } from 'fflate';
import readExcelFile from 'read-excel-file/universal';

import { t } from '@/constants/text';
import {
  BYTES_PER_MEGABYTE,
  fillMergedCells,
  findHeader,
  MAX_ROSTER_UNPACKED_MEGABYTES,
  type ParsedRoster,
  parseRosterTable,
  rejectRoster,
} from '@/domain/roster';
import { ValidationError } from '@/domain/validation';
import { getErrorMessage } from '@/services/errors';
import { calculateSum } from '@/utils/calculateSum';

import { countGridCells, listMergedRanges } from './sheetXml';

const MAX_GRID_CELL_COUNT = 4_000_000;

/**
 * Returns the workbook's XML parts, as text and as an uncompressed ZIP, within the size limits. The
 * reader would inflate a large entry in a `Worker`, which Hermes lacks.
 */
function unpackWorkbook(bytes: Uint8Array) {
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
  const xmlByPath = Object.fromEntries(
    Object.entries(parts).map(([path, part]) => [path, new TextDecoder().decode(part)]),
  );
  const cellCount = calculateSum(Object.values(xmlByPath).map(countGridCells));
  if (Number.isNaN(cellCount)) throw new Error('A row or cell has a malformed address');
  if (cellCount > MAX_GRID_CELL_COUNT) throw new ValidationError('bytes', t('roster.errors.tooManyCells'));
  return { xmlByPath, zipBytes: zipSync(parts, { level: 0 }) };
}

async function readSheets(bytes: Uint8Array) {
  const { xmlByPath, zipBytes } = unpackWorkbook(bytes);
  return (await readExcelFile(zipBytes)).map(({ sheet, data }, sheetIndex) => {
    const table = data.map((row) =>
      row.map((cell) => (cell instanceof Date ? String(cell.toJSON()).slice(0, 10) : String(cell ?? ''))),
    );
    return { sheetName: sheet, table: fillMergedCells(table, listMergedRanges(xmlByPath, sheetIndex)) };
  });
}

export async function parseRosterWorkbook(bytes: Uint8Array): Promise<ParsedRoster> {
  let filledSheets;
  try {
    filledSheets = (await readSheets(bytes)).filter(({ table }) => table.length > 0);
  } catch (error) {
    return rejectRoster(getErrorMessage(error, t('roster.errors.unreadableWorkbook')));
  }
  const sheetsWithHeader = filledSheets.filter(({ table }) => findHeader(table));
  const candidates = sheetsWithHeader.length > 0 ? sheetsWithHeader : filledSheets;
  if (candidates.length > 1) {
    const names = candidates.map(({ sheetName }) => sheetName).join(', ');
    return rejectRoster(t('roster.errors.severalSheets', { names }));
  }
  return parseRosterTable(candidates[0]?.table ?? []);
}
