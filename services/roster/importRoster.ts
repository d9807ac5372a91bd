import { t } from '@/constants/text';
import type { Month } from '@/domain/dates';
import {
  listMembersToAdd,
  listUnansweredItems,
  type ParsedRoster,
  planRosterImport,
  type RosterAnswers,
} from '@/domain/roster';
import { ValidationError } from '@/domain/validation';
import { addMembers, listMembers } from '@/services/congregation';
import type { ServiceContext } from '@/services/context';

/** Adds every new member of `roster` or none, changes no stored member, and returns the number added. */
export async function importRoster(
  context: ServiceContext,
  roster: ParsedRoster,
  { answers = {}, membershipStartMonth }: { answers?: RosterAnswers; membershipStartMonth?: Month } = {},
): Promise<number> {
  const [validationError] = roster.validationErrors;
  if (validationError) throw new ValidationError('roster', validationError.message);
  const plan = planRosterImport(roster.members, await listMembers(context));
  const unansweredCount = listUnansweredItems(plan, answers).length;
  if (unansweredCount > 0)
    throw new ValidationError('answers', t('roster.unanswered', { count: unansweredCount }));
  const inputs = listMembersToAdd(plan, answers).map((member) => ({ ...member, membershipStartMonth }));
  return (await addMembers(context, inputs)).length;
}
