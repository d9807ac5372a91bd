import { groupItems } from '@/utils/groupItems';
import { normalizeText } from '@/utils/text';

import type { ChatMember } from './models';
import { isUnknownWord, listWords } from './tokens';

export interface NameMatch {
  members: ChatMember[];
  /** `full` has at least two parts of the name, or all of it. `similar` members are only suggestions. */
  quality: 'full' | 'firstName' | 'similar';
}

export type MemberIndex = ReturnType<typeof createMemberIndex>;

const MAX_SUGGESTION_COUNT = 4;

export function createMemberIndex(members: readonly ChatMember[]) {
  const entries = members.map((member) => ({ member, words: listWords(member.displayName) }));
  const toSortedKey = (words: string[]) => [...words].sort().join(' ');
  const toMembers = (matches: typeof entries) => matches.map(({ member }) => member);
  const entriesByText = groupItems(entries, ({ member }) => [normalizeText(member.displayName)]);
  const entriesByWords = groupItems(entries, ({ words }) => [words.join(' ')]);
  const entriesBySortedWords = groupItems(entries, ({ words }) => [toSortedKey(words)]);
  const entriesByWord = groupItems(entries, ({ words }) => new Set(words));

  /** Matches a whole name in any order, or a part of one. A single letter after the first word is an initial. */
  function matchWords(words: string[], isWholeNameRequired = false): NameMatch | null {
    const wholeMatches = entriesByWords.get(words.join(' ')) ?? entriesBySortedWords.get(toSortedKey(words));
    if (wholeMatches && words.length > 1) return { members: toMembers(wholeMatches), quality: 'full' };
    if (isWholeNameRequired || new Set(words).size < words.length) return null;
    const matches = (entriesByWord.get(words[0]) ?? []).filter((entry) =>
      words.every((word) =>
        entry.words.some((part, index) => part === word || (index > 0 && part[0] === word)),
      ),
    );
    if (matches.length === 0) return null;
    // Relatives share surnames, so a name without its first word identifies nobody.
    if (!matches.some((entry) => words.includes(entry.words[0])))
      return { members: toMembers(matches), quality: 'similar' };
    return { members: toMembers(matches), quality: words.length > 1 ? 'full' : 'firstName' };
  }

  /** Suggests the members who share the rarest of `words`, which finds a name with one misspelt part. */
  function suggestMembers(words: string[]): NameMatch {
    const matches = words
      .map((word) => entriesByWord.get(word) ?? [])
      .sort((left, right) => left.length - right.length)
      .flatMap((wordEntries) => wordEntries.slice(0, MAX_SUGGESTION_COUNT));
    return { members: toMembers([...new Set(matches)].slice(0, MAX_SUGGESTION_COUNT)), quality: 'similar' };
  }

  /** Matches text that is known to be a name. A contact's name may add a title or a group: "Bro John Smith (South)". */
  function matchName(name: string): NameMatch {
    const exactMatches = entriesByText.get(normalizeText(name));
    if (exactMatches) return { members: toMembers(exactMatches), quality: 'full' };
    const words = listWords(name);
    const otherWords = words.filter((word) => !entriesByWord.has(word));
    const match = matchWords(words.filter((word) => entriesByWord.has(word)));
    const matchedMembers = match?.members.filter(({ group }) =>
      otherWords.every((word) => !isUnknownWord(word) || listWords(group).includes(word)),
    );
    // "Ana's sister" is not Ana.
    return match && matchedMembers?.length && !/['’]s\b/.test(name)
      ? { ...match, members: matchedMembers }
      : suggestMembers(words);
  }

  return { hasWord: (word: string) => entriesByWord.has(word), matchWords, matchName, suggestMembers };
}
