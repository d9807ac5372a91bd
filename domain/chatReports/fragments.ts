import type { Month } from '@/domain/dates';

import type { MemberIndex } from './memberIndex';
import { findMentions, type Subject } from './mentions';
import { readSheafReport } from './sheafText';
import { hasReportData, readStatement, type Statement } from './statements';
import { tokenize } from './tokens';
import { FIRST_PERSON_WORDS, MONTH_NUMBERS } from './vocabulary';

const LIST_MARKER = /^\d{1,4}[.)] +(?=\D)/;
const COMMENT_LINE = /^\W{0,3}(comments?|remarks?|notes?)\W{0,2}:/i;
/** "Lucy and I" or "me and Lucy", with "@" in place of the name. */
const JOINT_SENDER = /@ and (i|me|myself)\b|\b(i|me|myself) and (my )?(\w+ )?@/;
const VALUE_LINE = /^(\d[\d:.,]*|yes|no|none)$/i;
/** A field of a form that is left blank, such as "Hours:" or "Bible studies: n/a". */
const EMPTY_FIELD_LINE = /^[*_]?(hours|(bible )?studies)( \([^()]*\))?[*_]?:[-–—*_ ]*(n\/?a)?$/i;
/** "Shared:" or "Shared in the ministry: ___". It is a list's title, or a question left unanswered. */
const EMPTY_ANSWER_LINE = /^[*_]?(shared|participated)[a-z ]*[*_]?:[-–—*_ ]*$/i;

export interface ParseContext {
  memberIndex: MemberIndex;
  currentMonth: Month;
}

/** A line, or the part of one that is about one person and month, or a whole report in Sheaf's own text. */
export interface Fragment {
  /** The fragment's source is `lines.slice(startLineIndex, endLineIndex)`. */
  startLineIndex: number;
  endLineIndex: number;
  subject: Subject | null;
  statement: Statement;
  isFirstPerson: boolean;
  origin: 'typed' | 'sheaf';
  hasEmptyAnswer?: boolean;
}

type LinePart = Pick<Fragment, 'subject' | 'statement' | 'isFirstPerson'>;

function createPart(words: string[], subject: Subject | null, currentMonth: Month): LinePart {
  // The "my" of "my wife" is the last word before a mention, and does not make the text about the sender.
  const isFirstPerson = words.some(
    (word, index) =>
      FIRST_PERSON_WORDS.has(word) &&
      !(word === 'my' && /^(wife|husband|son|daughter|-)$/.test(words[index + 1] ?? '-')),
  );
  return { subject, statement: readStatement(words, currentMonth), isFirstPerson };
}

/** Splits "Aug 47 hrs, Sept 53 hrs" before each later month, provided that every month precedes its data. */
function splitByMonth(words: string[], subject: Subject | null, currentMonth: Month): LinePart[] {
  const wholePart = createPart(words, subject, currentMonth);
  const monthIndexes = words.flatMap((word, index) => (MONTH_NUMBERS.has(word) ? [index] : []));
  if (monthIndexes.length < 2 || wholePart.statement.months.length < 2 || wholePart.statement.isUncertain)
    return [wholePart];
  // "Shared in August and September" holds for each month, but figures cannot be divided between them.
  const { statement } = wholePart;
  const isMonthList = words
    .slice(monthIndexes[0], monthIndexes.at(-1))
    .every((word) => MONTH_NUMBERS.has(word) || word === 'and' || word === ',');
  if (isMonthList && statement.figures.length === 0 && new Set(statement.participationValues).size === 1)
    return statement.months.map((month) => ({ ...wholePart, statement: { ...statement, months: [month] } }));
  if (hasReportData(readStatement(words.slice(0, monthIndexes[0]), currentMonth))) return [wholePart];
  const parts = monthIndexes.map((startIndex, index) =>
    createPart(words.slice(index === 0 ? 0 : startIndex, monthIndexes[index + 1]), subject, currentMonth),
  );
  return parts.every((part) => hasReportData(part.statement)) ? parts : [wholePart];
}

/** A figure that is stated for two people may be each one's or their sum. */
function markJointFigures(statement: Statement): void {
  statement.isUncertain ||= statement.figures.some(([, value]) => value > 0);
}

function splitLine(line: string, { memberIndex, currentMonth }: ParseContext): LinePart[] {
  const tokens = tokenize(line.replace(LIST_MARKER, ''));
  const words = tokens.map(({ text }) => text);
  if (COMMENT_LINE.test(line)) {
    // Only credit is customarily reported in a remark.
    const statement = readStatement(words, currentMonth);
    const isUncertain = statement.figures.some(([kind]) => kind !== 'credit' || statement.isUncertain);
    return [{ subject: null, isFirstPerson: false, statement: { ...statement, months: [], isUncertain } }];
  }
  const mentions = findMentions(tokens, memberIndex);
  // In the title "Brooks family, September", the surname is nobody's name.
  const isFamilyTitle =
    mentions.length === 1 &&
    words[mentions[0].endIndex] === 'family' &&
    !hasReportData(readStatement(words, currentMonth));
  if (mentions.length === 0 || isFamilyTitle) return splitByMonth(words, null, currentMonth);

  const openingWords = words.slice(0, mentions[0].startIndex);
  const opening = createPart(openingWords, null, currentMonth);
  const wordLists = mentions.map(({ endIndex }, index) =>
    words.slice(endIndex, mentions[index + 1]?.startIndex),
  );
  // "I shared, and Grace did 50 hours" holds two reports.
  const isOpeningSeparate =
    hasReportData(opening.statement) && hasReportData(readStatement(wordLists[0], currentMonth));
  if (!isOpeningSeparate) wordLists[0] = [...openingWords, '-', ...wordLists[0]];
  // A name after the figures is a signature, or the addressee of a closing "Thanks, Tom".
  if (!isOpeningSeparate && hasReportData(opening.statement) && mentions[0].position === 'leading')
    mentions[0].position = 'other';
  const partLists = mentions.map((mention, index) => splitByMonth(wordLists[index], mention, currentMonth));

  // "Peter and Grace shared" says the same of both.
  for (let index = mentions.length - 2; index >= 0; index--) {
    const [[part], [nextPart]] = [partLists[index], partLists[index + 1]];
    if (hasReportData(part.statement) || wordLists[index].at(-1) !== 'and') continue;
    markJointFigures(nextPart.statement);
    if (nextPart.statement.months.length === 0) nextPart.statement.months = part.statement.months;
    part.statement = nextPart.statement;
  }
  const parts = [...(isOpeningSeparate ? [opening] : []), ...partLists.flat()];
  const isSenderIncluded = JOINT_SENDER.test(
    [...openingWords, '@', ...words.slice(mentions[0].endIndex)].join(' '),
  );
  if (isSenderIncluded && !isOpeningSeparate && hasReportData(parts[0].statement)) {
    const [part] = parts;
    markJointFigures(part.statement);
    parts.splice(0, 1, { ...part, subject: null }, { ...part, isFirstPerson: false });
  }
  // A month in the opening, in the sender's own report or in a title holds for the rest of the line.
  let defaultMonths = opening.statement.months;
  for (const { statement, subject } of parts) {
    if (statement.months.length === 0 && hasReportData(statement)) statement.months = defaultMonths;
    else if (statement.months.length > 0 && !(subject && hasReportData(statement)))
      defaultMonths = statement.months;
    // In "50 hrs Ana, 30 hrs José", each name may follow its figures.
    statement.isUncertain ||= isOpeningSeparate && !opening.isFirstPerson;
  }
  return parts;
}

export function listFragments(lines: string[], context: ParseContext): Fragment[] {
  const fragments: Fragment[] = [];
  let endLineIndex = 0;
  while (endLineIndex < lines.length) {
    const startLineIndex = endLineIndex++;
    let line = lines[startLineIndex];
    if (line === '') continue;
    const report = readSheafReport(lines, startLineIndex, context.currentMonth);
    if (report) {
      const { reporterName, statement } = report;
      const subject: Subject | null = reporterName
        ? { ...context.memberIndex.matchName(reporterName), position: 'introduced' }
        : null;
      endLineIndex = startLineIndex + report.lineCount;
      fragments.push({
        startLineIndex,
        endLineIndex,
        subject,
        statement,
        isFirstPerson: false,
        origin: 'sheaf',
      });
      continue;
    }
    // A form may put each value on the line after its label.
    if (!/\d/.test(line) && VALUE_LINE.test(lines[endLineIndex] ?? '')) line += ` ${lines[endLineIndex++]}`;
    if (EMPTY_FIELD_LINE.test(line)) line = '';
    for (const part of splitLine(line, context))
      fragments.push({
        ...part,
        startLineIndex,
        endLineIndex,
        origin: 'typed',
        hasEmptyAnswer: EMPTY_ANSWER_LINE.test(line),
      });
  }
  return fragments;
}
