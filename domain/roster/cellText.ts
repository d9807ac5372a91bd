import { normalizeText } from '@/utils/text';

/** Bounds the work per cell. It is far above the longest valid name, so truncated text is never imported. */
const MAX_CELL_LENGTH = 1000;
const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

/** Removes invisible characters and collapses white space. Joiners stay, because some scripts need them. */
export function cleanCell(cell = ''): string {
  return cell
    .trim()
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function countFilledCells(row: string[]): number {
  return row.filter((cell) => cell !== '' && VISIBLE_CHARACTER.test(cell)).length;
}

/** Returns the normalized words of `text`, without punctuation. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
