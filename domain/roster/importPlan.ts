import { type Member, normalizeGroup } from '@/domain/congregation';
import { groupItems } from '@/utils/groupItems';
import { normalizeText } from '@/utils/text';

import { splitWords } from './cellText';
import type { RosterMember } from './models';

export type RosterAnswer = 'samePerson' | 'differentPerson';
/** By `RosterPlanItem.index`. */
export type RosterAnswers = Partial<Record<number, RosterAnswer>>;

export interface RosterPlanItem {
  /** The position in the imported list. */
  index: number;
  member: RosterMember;
  status: 'new' | 'existing' | 'ambiguous';
  /** The stored members that this row is, or may be. Empty for an ambiguous row that repeats an earlier row. */
  matches: Member[];
}

function getExactKey({ displayName, group }: RosterMember): string {
  return `${normalizeText(displayName)}\n${normalizeGroup(group)}`;
}

/** Ignores punctuation and word order, so that "Reis, Ana" is compared with "Ana Reis". */
function getNameKey({ displayName }: RosterMember): string {
  return splitWords(displayName).sort().join(' ') || displayName;
}

/** Pairs rows one to one with stored members by name and group, then classifies the rows that remain. */
export function planRosterImport(members: RosterMember[], storedMembers: Member[]): RosterPlanItem[] {
  const unpairedByExactKey = groupItems(storedMembers, (member) => [getExactKey(member)]);
  const exactKeys = members.map(getExactKey);
  const pairedMembers = exactKeys.map((key) => unpairedByExactKey.get(key)?.shift());
  const unpairedByNameKey = groupItems([...unpairedByExactKey.values()].flat(), (member) => [
    getNameKey(member),
  ]);
  const seenKeys = new Set<string>();

  return members.map((member, index) => {
    const isRepeated = seenKeys.has(exactKeys[index]);
    seenKeys.add(exactKeys[index]);
    const pairedMember = pairedMembers[index];
    if (pairedMember) return { index, member, status: 'existing', matches: [pairedMember] };
    const matches = unpairedByNameKey.get(getNameKey(member)) ?? [];
    return { index, member, status: isRepeated || matches.length > 0 ? 'ambiguous' : 'new', matches };
  });
}

export function listUnansweredItems(plan: RosterPlanItem[], answers: RosterAnswers): RosterPlanItem[] {
  return plan.filter(({ status, index }) => status === 'ambiguous' && !answers[index]);
}

export function listMembersToAdd(plan: RosterPlanItem[], answers: RosterAnswers): RosterMember[] {
  return plan
    .filter(
      ({ status, index }) =>
        status === 'new' || (status === 'ambiguous' && answers[index] === 'differentPerson'),
    )
    .map(({ member }) => member);
}
