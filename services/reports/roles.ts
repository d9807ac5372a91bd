import { deleteLaterChanges, selectRoleChanges, upsertRoleChange } from '@/db/reports';
import { addMonths } from '@/domain/dates';
import {
  getValueInMonth,
  type MonthlyChange,
  type RoleChangeInput,
  roleChangeSchema,
} from '@/domain/reports';
import type { Role } from '@/domain/roles';
import { parseInput } from '@/domain/validation';
import { commitChange, type ServiceContext } from '@/services/context';

export async function setRole(context: ServiceContext, input: RoleChangeInput): Promise<void> {
  const { role, month, scope } = parseInput(roleChangeSchema, input);
  await commitChange(context, ['reports'], async (transaction) => {
    if (scope === 'onward') {
      await deleteLaterChanges(transaction, 'roleChanges', month);
    } else {
      const nextMonth = addMonths(month, 1);
      await upsertRoleChange(
        transaction,
        nextMonth,
        getValueInMonth(await selectRoleChanges(transaction), nextMonth, 'publisher'),
      );
    }
    await upsertRoleChange(transaction, month, role);
  });
}

/** Returns the months in which the role differs from the month before, oldest first. */
export async function listRoleChanges({ database }: ServiceContext): Promise<MonthlyChange<Role>[]> {
  const changes = await selectRoleChanges(database);
  return changes.filter((change, index) => change.value !== (changes[index - 1]?.value ?? 'publisher'));
}
