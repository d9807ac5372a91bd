import { addMonths, getYearStartMonth, listMonths, type Month } from '@/domain/dates';
import { normalizeText } from '@/utils/text';

import { MONTH_NUMBERS } from './vocabulary';

const YEAR = /^(19[5-9]\d|2[01]\d\d)$/;
const ORDINAL = /^\d+(st|nd|rd|th)$/;
/** Sheaf writes the month in the locale of the sender's phone, which the text does not name. */
const TITLE_LOCALES = [
  undefined,
  ...'en es pt fr de it nl pl ru uk ro el hu cs sk sl hr sr bg sv da nb fi et lv lt sq ca tr ja ko zh vi th id ms fil hi ta te ml kn bn ar ar-EG he sw af zu am ka hy'.split(
    ' ',
  ),
];

function toMonth(year: string, monthNumber: number): Month | null {
  return YEAR.test(year) && monthNumber >= 1 && monthNumber <= 12
    ? addMonths(`${year}-01`, monthNumber - 1)
    : null;
}

/** Whether `word` is a year, an ordinal or a numeric date, and so no figure. */
export function isDatePart(word: string): boolean {
  return YEAR.test(word) || ORDINAL.test(word) || /^20\d\d[./-]|[./-]20\d\d$/.test(word);
}

/** Returns the month that `words[index]` names. Without a year, that is its latest occurrence up to `currentMonth`. */
export function readMonth(
  words: string[],
  index: number,
  currentMonth: Month,
): { month: Month; hasYear: boolean } | null {
  const word = words[index];
  const monthNumber = MONTH_NUMBERS.get(word);
  if (!monthNumber) {
    const [, left, right] = /^(\d+)[./-](\d+)$/.exec(word) ?? [];
    const month = left && (toMonth(left, Number(right)) ?? toMonth(right, Number(left)));
    return month ? { month, hasYear: true } : null;
  }
  const nextWord = words[index + 1] ?? '';
  const isDay =
    ORDINAL.test(nextWord) || ORDINAL.test(words[index - (words[index - 1] === 'of' ? 2 : 1)] ?? '');
  const isVerb = word === 'may' && /^(be|have|not|you|jehovah|god)$/.test(nextWord);
  if (isDay || isVerb) return null;
  const month = toMonth(/^[,/-]$/.test(nextWord) ? (words[index + 2] ?? '') : nextWord, monthNumber);
  return { month: month ?? getYearStartMonth(currentMonth, monthNumber), hasYear: month !== null };
}

const monthsByTitleCache = new Map<string, Map<string, Month>>();

function getMonthsByTitle(locale: string | undefined, year: string): Map<string, Month> {
  const cacheKey = `${locale} ${year}`;
  let monthsByTitle = monthsByTitleCache.get(cacheKey);
  if (!monthsByTitle) {
    const formatter = new Intl.DateTimeFormat(locale, { month: 'long', year: 'numeric', timeZone: 'UTC' });
    monthsByTitle = new Map(
      listMonths(`${year}-01`, `${year}-12`).map((month) => [
        normalizeText(formatter.format(new Date(`${month}-01`))),
        month,
      ]),
    );
    monthsByTitleCache.set(cacheKey, monthsByTitle);
  }
  return monthsByTitle;
}

/** The inverse of `formatMonth`, in the device's locale or any of `TITLE_LOCALES`. */
export function parseMonthTitle(title: string, currentMonth: Month): Month | null {
  const key = normalizeText(title);
  const statedYear = /\d{4}/.exec(key)?.[0] ?? '';
  // Some locales write the year in another calendar or with other digits.
  const years = YEAR.test(statedYear)
    ? [statedYear]
    : [0, -12].map((offset) => addMonths(currentMonth, offset).slice(0, 4));
  for (const locale of TITLE_LOCALES) {
    for (const year of years) {
      const month = getMonthsByTitle(locale, year).get(key);
      if (month) return month;
    }
  }
  return null;
}
