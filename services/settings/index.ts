import { upsertRoleChange } from '@/db/reports';
import { generalSettings } from '@/db/settings';
import { getMonthOf } from '@/domain/dates';
import type { Role } from '@/domain/roles';
import type { ModuleSelection, Settings } from '@/domain/settings';
import { commitChange, getToday, type ServiceContext } from '@/services/context';

export function getSettings({ database }: ServiceContext): Promise<Settings> {
  return generalSettings.read(database);
}

export function updateSettings(context: ServiceContext, changes: Partial<Settings>): Promise<void> {
  return commitChange(context, ['settings'], (transaction) => generalSettings.update(transaction, changes));
}

export function completeOnboarding(
  context: ServiceContext,
  { role, ...selection }: ModuleSelection & { role: Role },
): Promise<void> {
  const onboardedDate = getToday(context);
  return commitChange(context, ['settings', 'reports'], async (transaction) => {
    await generalSettings.update(transaction, { ...selection, onboardedDate });
    await upsertRoleChange(transaction, getMonthOf(onboardedDate), role);
  });
}
