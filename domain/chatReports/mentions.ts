import type { MemberIndex, NameMatch } from './memberIndex';
import { isPunctuation, isUnknownWord, listWords, type Token } from './tokens';
import {
  AFFIRMATIVE_ANSWERS,
  AUXILIARY_WORDS,
  FIRST_PERSON_WORDS,
  HONORIFICS,
  KNOWN_WORDS,
  MONTH_NUMBERS,
  NEGATIONS,
  NEGATIVE_ANSWERS,
  NON_SUBJECT_PREFIXES,
  PARTICIPATION_WORDS,
  RELATION_WORDS,
  SUBJECT_PREFIXES,
  SUBJECT_SUFFIXES,
  UNIT_KINDS,
} from './vocabulary';

const MAX_NAME_TOKEN_COUNT = 12;
const NAME_SUCCESSORS = [
  SUBJECT_SUFFIXES,
  MONTH_NUMBERS,
  UNIT_KINDS,
  PARTICIPATION_WORDS,
  NEGATIONS,
  AFFIRMATIVE_ANSWERS,
  NEGATIVE_ANSWERS,
  AUXILIARY_WORDS,
];

/** Somebody whom a report may be about, on the roster or not. */
export interface Subject extends NameMatch {
  /** `leading` starts a clause, and `introduced` is as in "this is Ana" or "report for Ana". */
  position: 'leading' | 'introduced' | 'other';
}

export interface Mention extends Subject {
  startIndex: number;
  endIndex: number;
}

type NameSpan = NameMatch & { endIndex: number };

function canFollowName(token: Token | undefined): boolean {
  return (
    !token ||
    isPunctuation(token.text) ||
    /^\d/.test(token.text) ||
    NAME_SUCCESSORS.some((words) => words.has(token.text))
  );
}

/** Returns the first index from `startIndex` on whose token fails `predicate`, within the length of a name. */
function skipTokens(tokens: Token[], startIndex: number, predicate: (token: Token) => boolean): number {
  const limit = Math.min(tokens.length, startIndex + MAX_NAME_TOKEN_COUNT);
  let index = startIndex;
  while (index < limit && predicate(tokens[index])) index++;
  return index;
}

function sliceWords(tokens: Token[], startIndex: number, endIndex: number): string[] {
  return tokens.slice(startIndex, endIndex).map(({ text }) => text);
}

function findLongestName(tokens: Token[], startIndex: number, index: MemberIndex): NameSpan | null {
  if (!index.hasWord(tokens[startIndex].text) || /^\d/.test(tokens[startIndex].text)) return null;
  const limit = skipTokens(
    tokens,
    startIndex,
    ({ text }) => index.hasWord(text) || /^[\p{L},.-]$/u.test(text),
  );
  for (let endIndex = limit; endIndex > startIndex; endIndex--) {
    if (isPunctuation(tokens[endIndex - 1].text)) continue;
    const words = sliceWords(tokens, startIndex, endIndex).filter((word) => !isPunctuation(word));
    const match = index.matchWords(words, words.length < endIndex - startIndex);
    if (match) return { ...match, endIndex };
  }
  return null;
}

/** Narrows `span` by a group after the name, as in "John Smith (South)" or "John Smith, group 3". */
function applyGroup(tokens: Token[], span: NameSpan): NameSpan {
  const groupIndex = skipTokens(tokens, span.endIndex, ({ text }) => /^([,-]|group|from)$/.test(text));
  if (!isUnknownWord(tokens[groupIndex]?.text) && tokens[groupIndex - 1].text !== 'group') return span;
  const followingText = `${sliceWords(tokens, groupIndex, groupIndex + MAX_NAME_TOKEN_COUNT).join(' ')} `;
  const listGroupWords = (group: string) => listWords(group).filter((word) => word !== 'group');
  const members = span.members.filter(({ group }) =>
    followingText.startsWith(`${listGroupWords(group).join(' ')} `),
  );
  return members.length > 0
    ? { ...span, members, endIndex: groupIndex + listGroupWords(members[0].group).length }
    : span;
}

function readMemberName(tokens: Token[], startIndex: number, index: MemberIndex): NameSpan | null {
  const name = findLongestName(tokens, startIndex, index);
  if (!name) return null;
  const { text, isCapitalized } = tokens[startIndex];
  const span = applyGroup(tokens, name);
  // Alone, May is a month, and Hope or Grace may be an ordinary word.
  if (name.endIndex === startIndex + 1) {
    const isLowerCaseInSentence = !isCapitalized && startIndex > 0;
    const nextWord = tokens[skipTokens(tokens, span.endIndex, (token) => /^[:-]$/.test(token.text))]?.text;
    if (MONTH_NUMBERS.has(text) && !MONTH_NUMBERS.has(nextWord)) return null;
    if (
      KNOWN_WORDS.has(text) &&
      (isLowerCaseInSentence || span.quality === 'similar' || UNIT_KINDS.has(text) || text.length < 3)
    )
      return null;
    if (!canFollowName(tokens[span.endIndex]) && (KNOWN_WORDS.has(text) || isLowerCaseInSentence))
      return null;
  }
  // "Kwame Boateng" is not the roster's only Kwame.
  const endIndex = skipTokens(
    tokens,
    span.endIndex,
    (token) => isUnknownWord(token.text) && (token.isCapitalized || span.quality !== 'full'),
  );
  return endIndex > span.endIndex
    ? { ...index.suggestMembers(sliceWords(tokens, startIndex, endIndex)), endIndex }
    : span;
}

/** Reads unknown words that stand where a name would, so that the sender is not credited with their report. */
function readUnknownName(tokens: Token[], startIndex: number, index: MemberIndex): NameSpan | null {
  const { text, isCapitalized } = tokens[startIndex];
  if (!isUnknownWord(text)) return null;
  const endIndex = RELATION_WORDS.has(text)
    ? startIndex + 1
    : skipTokens(tokens, startIndex, (token) => isUnknownWord(token.text));
  const previousWord = tokens[startIndex - 1]?.text ?? '.';
  // An opening "Buenas!" or "Hermano, my report" is a greeting.
  const [nextWord, laterWord] = sliceWords(tokens, startIndex + 1, startIndex + 3);
  const isGreeting =
    previousWord === '.' && (nextWord === '!' || (nextWord === ',' && FIRST_PERSON_WORDS.has(laterWord)));
  const isName =
    RELATION_WORDS.has(text) ||
    (isCapitalized && !/^[.!?]$/.test(previousWord)) ||
    (endIndex > startIndex + 1 && tokens[startIndex + 1].isCapitalized) ||
    ((/^([.!?]|for)$/.test(previousWord) || MONTH_NUMBERS.has(previousWord)) &&
      canFollowName(tokens[endIndex]));
  return isName && !isGreeting
    ? { ...index.suggestMembers(sliceWords(tokens, startIndex, endIndex)), endIndex }
    : null;
}

/** True for the "Love" of "50 hours. Love, Ana", but not for that of "with my love, Tom". */
function isSignOff(tokens: Token[], index: number): boolean {
  return (
    /^(love|regards)$/.test(tokens[index]?.text) &&
    /^([.!]|kind|best|warm|much)$/.test(tokens[index - 1]?.text ?? '.')
  );
}

/** True for "this is Ana" and "report for Ana", but not for "covered the cart for Ana". */
function isIntroduction(previousWord: string, tokens: Token[], startIndex: number): boolean {
  if (!/^(for|from|of)$/.test(previousWord)) return SUBJECT_PREFIXES.has(previousWord);
  const words = sliceWords(tokens, Math.max(0, startIndex - MAX_NAME_TOKEN_COUNT), startIndex);
  const topic = words[words.lastIndexOf(previousWord) - 1] ?? '.';
  return isPunctuation(topic) || MONTH_NUMBERS.has(topic) || /^(report\w*|this|is|behalf|\d{4})$/.test(topic);
}

/** Returns the people in a line whom it may report on, without addressees and companions. */
export function findMentions(tokens: Token[], index: MemberIndex): Mention[] {
  const mentions: Mention[] = [];
  let previousWord = '.';
  for (let startIndex = 0; startIndex < tokens.length;) {
    const { text } = tokens[startIndex];
    const span = readMemberName(tokens, startIndex, index) ?? readUnknownName(tokens, startIndex, index);
    if (!span) {
      const isTransparent =
        HONORIFICS.has(text) ||
        (text === ':' && SUBJECT_PREFIXES.has(previousWord)) ||
        (text === ',' && isSignOff(tokens, startIndex - 1)) ||
        text === 'the' ||
        text === 'my';
      if (!isTransparent) previousWord = text;
      startIndex++;
      continue;
    }
    const nextToken = tokens.at(span.endIndex);
    // In "my wife Grace" and "Grace says she shared", the name is the subject.
    const isRedundant =
      RELATION_WORDS.has(text) &&
      (index.hasWord(nextToken?.text ?? '') || (/^(s?he|her|his)$/.test(text) && mentions.length > 0));
    const isIntroduced =
      isIntroduction(previousWord, tokens, startIndex) ||
      (nextToken?.text === 'here' && !/^(is|are|my)$/.test(tokens[span.endIndex + 1]?.text));
    if (!isRedundant && (isIntroduced || !NON_SUBJECT_PREFIXES.has(previousWord))) {
      const isLeading =
        isPunctuation(previousWord) || previousWord === 'and' || MONTH_NUMBERS.has(previousWord);
      const position = isLeading ? 'leading' : 'other';
      mentions.push({ ...span, startIndex, position: isIntroduced ? 'introduced' : position });
    }
    // Both names in "with Ana and Mei" are companions.
    const continuesList = previousWord === 'with' && /^(and|,)$/.test(nextToken?.text ?? '');
    if (!isRedundant && !continuesList) previousWord = text;
    startIndex = span.endIndex + Number(continuesList);
  }
  return mentions;
}
