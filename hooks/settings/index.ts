import type { ModuleName } from '@/domain/settings';
import { useServiceMutation, useServiceQuery } from '@/hooks/core';
import { completeOnboarding, getSettings, updateSettings } from '@/services/settings';

export function useSettings() {
  return useServiceQuery({ queryKey: ['settings'], topics: ['settings'], read: getSettings });
}

export function useIsModuleEnabled(moduleName: ModuleName): boolean {
  return useSettings().data?.modules.includes(moduleName) ?? false;
}

export const useUpdateSettings = () => useServiceMutation(updateSettings);
export const useCompleteOnboarding = () => useServiceMutation(completeOnboarding);
