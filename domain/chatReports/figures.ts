import { isDatePart } from './months';
import { isPunctuation, isUnknownWord } from './tokens';
import { type FigureKind, NUMBER_WORDS, UNIT_KINDS } from './vocabulary';

export type Figure = [kind: FigureKind, value: number];

/** A number, a unit, or null for a word across which no number belongs to a unit. */
type Term = number | FigureKind | 'unrelated' | null;

/** Bounds the search for readings. A clause with more terms is left to the keeper. */
const MAX_TERM_COUNT = 16;
const WITHDRAWN_VALUE =
  /(\d (?:bible )?(\w+))(?: [,-])? (?:not|instead of) \d\S*(?: \2)?(?= [,;.!-]| and|$)/g;
const NUMBER = 'number';
const COMPOUND_FORMS: [pattern: string[], kind: FigureKind][] = [
  [[NUMBER, 'hours', 'credit'], 'credit'],
  [[NUMBER, 'credit', 'hours'], 'credit'],
  [['credit', 'hours', NUMBER], 'credit'],
  [['hours', 'credit', NUMBER], 'credit'],
  [['credit', NUMBER, 'hours'], 'credit'],
  [['hours', NUMBER, 'hours'], 'hours'],
];

/** Reads "52", "51.5", "51,5" and "50:30". Returns NaN for any other text that starts with a digit. */
function parseNumber(word: string): number {
  const [, hours, minutes] = /^(\d+):([0-5]\d)$/.exec(word) ?? [];
  return hours ? Number(hours) + Number(minutes) / 60 : Number(word.replace(',', '.'));
}

/** Whether `words[index]` is a "no" that counts a unit, as in "no studies" or "studies: no". */
export function isZeroCount(words: string[], index: number): boolean {
  if (words[index] !== 'no') return false;
  const previousWord = words[index - (isPunctuation(words[index - 1]) ? 2 : 1)];
  return (
    precedesUnit(words, index) || (UNIT_KINDS.has(previousWord) && isPunctuation(words[index + 1] ?? '.'))
  );
}

/** Whether `words[index]` stands directly before a unit, as "no" does in "no Bible studies". */
function precedesUnit(words: string[], index: number): boolean {
  const word = words[index + (/^(bible|return)$/.test(words[index + 1]) ? 2 : 1)];
  return UNIT_KINDS.has(word) && word !== 'time';
}

/** Whether a number of two words, such as "fifty two", starts at `words[index]`. */
function isCompoundNumber(words: string[], index: number): boolean {
  const [tens = 0, units = 0] = [words[index], words[index + 1]].map((word) => NUMBER_WORDS.get(word));
  return tens >= 20 && units >= 1 && units <= 9;
}

function listTerms(words: string[]): Term[] {
  const terms = words.flatMap((word, index): Term[] => {
    if (/^\d/.test(word)) return isDatePart(word) ? [] : [parseNumber(word)];
    if (isZeroCount(words, index)) return [0];
    if (/^(any|an?)$/.test(word) && precedesUnit(words, index)) return [word === 'any' ? 0 : 1];
    if (/^(none|nil)$/.test(word) && !words.some((other) => UNIT_KINDS.has(other))) return [];
    if (word === 'time' && !/^[\d:-]/.test(words[index + 1] ?? '')) return [null];
    if (isCompoundNumber(words, index - 1)) return [];
    if (isCompoundNumber(words, index))
      return [Number(NUMBER_WORDS.get(word)) + Number(NUMBER_WORDS.get(words[index + 1]))];
    const term = NUMBER_WORDS.get(word) ?? UNIT_KINDS.get(word);
    if (term !== undefined) return [term];
    return isUnknownWord(word) || /^(and|with|plus|new|at)$/.test(word) ? [null] : [];
  });
  // "LDC credit" is one unit.
  return terms.filter((term, index) => typeof term === 'number' || term !== terms[index - 1]);
}

interface Reading {
  figures: Figure[];
  unpairedTerms: NonNullable<Term>[];
}

/** Returns every way to pair the numbers of `terms` with the units beside them that leaves the fewest terms unpaired. */
function listBestReadings(terms: Term[]): Reading[] {
  const readingsFrom: Reading[][] = [];
  readingsFrom[terms.length] = [{ figures: [], unpairedTerms: [] }];
  const symbols = terms.map((term) => (typeof term === 'number' ? NUMBER : term));
  for (let index = terms.length - 1; index >= 0; index--) {
    const term = terms[index];
    const readings = readingsFrom[index + 1].map((rest) =>
      term === null || term === 'unrelated'
        ? rest
        : { ...rest, unpairedTerms: [term, ...rest.unpairedTerms] },
    );
    const forms: [length: number, kind: FigureKind | 'unrelated'][] = COMPOUND_FORMS.filter(([pattern]) =>
      pattern.every((symbol, offset) => symbols[index + offset] === symbol),
    ).map(([pattern, kind]) => [pattern.length, kind]);
    const unit = terms.slice(index, index + 2).find((other) => typeof other === 'string');
    if (unit) forms.push([2, unit]);
    for (const [length, kind] of forms) {
      const value = terms.slice(index, index + length).find((other) => typeof other === 'number');
      if (value === undefined || Number.isNaN(value)) continue;
      for (const rest of readingsFrom[index + length])
        readings.unshift(
          kind === 'unrelated' ? rest : { ...rest, figures: [[kind, value], ...rest.figures] },
        );
    }
    const minimumCount = Math.min(...readings.map(({ unpairedTerms }) => unpairedTerms.length));
    readingsFrom[index] = readings.filter(({ unpairedTerms }) => unpairedTerms.length === minimumCount);
  }
  return readingsFrom[0];
}

/** Removes the withdrawn value from "3 studies, not 2" and "57 hours instead of 52 hours". */
export function removeWithdrawnValue(words: string[]): string[] {
  if (!words.some((word) => word === 'not' || word === 'instead')) return words;
  return words
    .join(' ')
    .replace(WITHDRAWN_VALUE, (match, figure, unit) => (UNIT_KINDS.has(unit) ? figure : match))
    .split(' ');
}

/** Reads a clause such as "52 hours 2 studies" or "hours 52 studies 2". */
export function readFigures(words: string[]): Reading & { isAmbiguous: boolean } {
  const terms = listTerms(words);
  if (terms.every((term) => term === null)) return { figures: [], unpairedTerms: [], isAmbiguous: false };
  const readings = listBestReadings(terms.slice(0, MAX_TERM_COUNT));
  const isAmbiguous =
    terms.length > MAX_TERM_COUNT ||
    readings.some(({ figures }) => String(figures) !== String(readings[0].figures));
  return { ...readings[0], isAmbiguous };
}
