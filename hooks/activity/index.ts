import type { EntryRange } from '@/db/activity';
import { useServiceMutation, useServiceQuery } from '@/hooks/core';
import {
  deleteEntry,
  discardTimer,
  getEntry,
  getTimer,
  listEntries,
  pauseTimer,
  saveEntry,
  startTimer,
} from '@/services/activity';

export function useEntry(entryId: string) {
  return useServiceQuery({
    queryKey: ['entry', entryId],
    topics: ['entries', 'visits'],
    read: (context) => getEntry(context, entryId),
  });
}

export function useEntries(range: EntryRange) {
  return useServiceQuery({
    queryKey: ['entries', range],
    topics: ['entries'],
    read: (context) => listEntries(context, range),
  });
}

export function useTimer() {
  return useServiceQuery({ queryKey: ['timer'], topics: ['timer'], read: getTimer });
}

export const useSaveEntry = () => useServiceMutation(saveEntry);
export const useDeleteEntry = () => useServiceMutation(deleteEntry);
export const useStartTimer = () => useServiceMutation(startTimer);
export const usePauseTimer = () => useServiceMutation(pauseTimer);
export const useDiscardTimer = () => useServiceMutation(discardTimer);
