const collator = new Intl.Collator(undefined, { sensitivity: 'base', numeric: true });

/** Orders text ignoring case and accents, with digit runs compared as numbers (2 before 10). */
export function compareText(left: string, right: string): number {
  return collator.compare(left, right);
}

// Letters with a stroke, and ligatures, have no Unicode decomposition.
const BASE_LETTERS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};
const BASE_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Returns a key for matching: lower case, without accents, with single spaces. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(BASE_LETTER_PATTERN, (letter) => BASE_LETTERS[letter])
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns a key whose byte order ignores case and accents and puts 2 before 10, for an SQL index. */
export function toNaturalSortKey(text: string): string {
  return normalizeText(text).replace(
    /0*(\d+)/g,
    (_, digits: string) => String(digits.length).padStart(3, '0') + digits,
  );
}

export function getSearchTerms(query: string): string[] {
  return normalizeText(query).split(' ').filter(Boolean);
}

/** Joins the parts that are not empty. */
export function joinDetails(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
