import { useServiceMutation } from '@/hooks/core';
import { importRoster, pickRosterFile } from '@/services/roster';

export const usePickRosterFile = () => useServiceMutation(pickRosterFile);
export const useImportRoster = () => useServiceMutation(importRoster);
