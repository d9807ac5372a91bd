import { normalizeText } from '@/utils/text';

/** Removes invisible characters and collapses white space. Joiners stay, because some scripts need them. */
export function cleanCell(cell = ''): string {
  return cell
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');
}

export function countFilledCells(row: string[]): number {
  return row.filter((cell) => cell !== '' && cleanCell(cell) !== '').length;
}

/** Returns the normalized words of `text`, without punctuation. */
export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}
