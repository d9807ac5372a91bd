import { addMonths, type Month } from '@/domain/dates';

import { type Figure, isZeroCount, readFigures, removeWithdrawnValue } from './figures';
import { readMonth } from './months';
import { isPunctuation, isUnknownWord, splitAfter } from './tokens';
import {
  ABSENCE_WORDS,
  ACTIVITY_WORDS,
  AFFIRMATIVE_ANSWERS,
  AUXILIARY_WORDS,
  INCLUSION_WORDS,
  NEGATIONS,
  NEGATIVE_ANSWERS,
  PARTIAL_ACTIVITY_WORDS,
  PARTICIPATION_WORDS,
  PAST_VERBS,
  QUALIFIER_WORDS,
  TENTATIVE_WORDS,
} from './vocabulary';

/** An older month without a year is more likely a name, such as April, or a month still to come. */
const MAX_IMPLIED_MONTH_AGE = 4;

/** What some text says, apart from whom it is about. Entries may contradict each other. */
export interface Statement {
  figures: Figure[];
  participationValues: boolean[];
  months: Month[];
  /** Units without a number, and numbers without a unit. */
  unpairedTerms: (string | number)[];
  isAuxiliary: boolean;
  isUncertain: boolean;
}

export function mergeStatements(statements: Statement[]): Statement {
  if (statements.length === 1) return statements[0];
  return {
    figures: statements.flatMap(({ figures }) => figures),
    participationValues: statements.flatMap(({ participationValues }) => participationValues),
    months: [...new Set(statements.flatMap(({ months }) => months))],
    unpairedTerms: statements.flatMap(({ unpairedTerms }) => unpairedTerms),
    isAuxiliary: statements.some(({ isAuxiliary }) => isAuxiliary),
    isUncertain: statements.some(({ isUncertain }) => isUncertain),
  };
}

export function hasReportData({ figures, participationValues }: Statement): boolean {
  return figures.length + participationValues.length > 0;
}

function readParticipation(clause: string[]): boolean[] {
  const words = clause.filter((word, index) => !isPunctuation(word) && !isZeroCount(clause, index));
  if (
    words.some(
      (word, index) =>
        ABSENCE_WORDS.has(word) && !isUnknownWord(words[index + 1]) && words[index + 1] !== 'from',
    )
  )
    return [false];
  const answers = words
    .filter((word) => AFFIRMATIVE_ANSWERS.has(word) || NEGATIVE_ANSWERS.has(word))
    .map((word) => AFFIRMATIVE_ANSWERS.has(word));
  const verbIndex = words.findIndex(
    (word, index) =>
      (PARTICIPATION_WORDS.has(word) || ACTIVITY_WORDS.has(word)) &&
      !/^(reports?|group|year)$/.test(words[index + 1]),
  );
  // The "no" of "no problem" and "no report" says nothing about participation.
  if (verbIndex === -1)
    return words.some(isUnknownWord) || words.join(' ').includes('no report') ? [] : answers;
  if (/^(none|nil)$/.test(words[verbIndex + 1])) return [false];
  const precedingWords = words.slice(0, verbIndex);
  const negationIndex = precedingWords.findIndex((word) => NEGATIONS.has(word));
  // Across an unknown word, as in "not feeling well so shared by letter", the negation's scope is unclear.
  if (negationIndex !== -1)
    return precedingWords.slice(negationIndex).some(isUnknownWord) || precedingWords.includes('well')
      ? [true, false]
      : [false, ...answers];
  if (answers.length > 0)
    return words.some((word, index) => word === 'no' && isUnknownWord(words[index + 1]))
      ? [true, false]
      : answers;
  const isStated =
    words.some((word) => PARTICIPATION_WORDS.has(word)) ||
    precedingWords.some((word) => PAST_VERBS.has(word));
  const isAway = words[verbIndex] === 'out' && /^(of|sick|ill)$/.test(words[verbIndex + 1]);
  if (!isStated || isAway) return [];
  // "Went out for dinner" and "shared the photos" are not about the ministry.
  const [, objectWord] =
    /^(?:(?:for|to|an?|the|some) )+(\S+)/.exec(words.slice(verbIndex + 1).join(' ')) ?? [];
  return isUnknownWord(objectWord) ? [true, false] : [true];
}

function readClause(words: string[]): Statement {
  const { figures, unpairedTerms, isAmbiguous } = readFigures(words);
  const isNegated = words.some((word) => word !== 'no' && NEGATIONS.has(word));
  return {
    figures,
    participationValues: readParticipation(words),
    months: [],
    unpairedTerms,
    isAuxiliary: !isNegated && words.some((word) => AUXILIARY_WORDS.has(word)),
    isUncertain:
      isAmbiguous ||
      (isNegated ? figures.some(([, value]) => value > 0) : figures.length > 0 && words.includes('any')),
  };
}

function readSentence(words: string[], currentMonth: Month): Statement[] {
  const statement = mergeStatements(
    splitAfter(removeWithdrawnValue(words), /^([,;/|]|but|so)$/).map(readClause),
  );
  const isRequest = words.includes('please') && words.includes('your');
  const isTentative = isRequest || words.some((word) => TENTATIVE_WORDS.has(word));
  const isQuestionToAddressee =
    statement.figures.length === 0 &&
    words.at(-1) === '?' &&
    /\b(did|have|were) you\b/.test(words.join(' ')) &&
    !hasReportData(readClause(words.slice(0, words.indexOf('you'))));
  if (isQuestionToAddressee || (isTentative && !hasReportData(statement))) return [];
  const months = words.flatMap((_, index) => readMonth(words, index, currentMonth) ?? []);
  const isUncertain =
    statement.isUncertain ||
    isTentative ||
    (statement.figures.length > 0 && words.some((word) => QUALIFIER_WORDS.has(word))) ||
    (statement.figures.some(([kind]) => kind === 'credit') &&
      words.some((word) => INCLUSION_WORDS.has(word))) ||
    months.some(({ month, hasYear }) => !hasYear && month < addMonths(currentMonth, -MAX_IMPLIED_MONTH_AGE));
  return [{ ...statement, months: [...new Set(months.map(({ month }) => month))], isUncertain }];
}

export function readStatement(words: string[], currentMonth: Month): Statement {
  const statement = mergeStatements(
    splitAfter(words, /^[.!?]$/).flatMap((sentence) => readSentence(sentence, currentMonth)),
  );
  const isPartialNegation =
    statement.participationValues.includes(false) && words.some((word) => PARTIAL_ACTIVITY_WORDS.has(word));
  return isPartialNegation ? { ...statement, isUncertain: true } : statement;
}
