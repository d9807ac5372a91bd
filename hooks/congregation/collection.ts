import { useCallback, useState } from 'react';

import type { CollectionFilter } from '@/db/congregation';
import type { Month } from '@/domain/dates';
import { usePagedServiceQuery, usePlatform, useServiceMutation, useServiceQuery } from '@/hooks/core';
import {
  getCollectionProgress,
  listCollectionEntries,
  removeReport,
  restoreReport,
  shareMissingList,
  updateReport,
} from '@/services/congregation';

import { CONGREGATION_TOPICS } from './topics';

type CollectionSelection = Pick<CollectionFilter, 'month' | 'status'>;

/**
 * The collection list and its selection. A member passed to `retainMember` stays listed until the
 * selection is set again, so that recording a report under "Missing" does not move the rows below it.
 */
export function useCollectionEntries(initialSelection: CollectionSelection, searchQuery: string) {
  const { cryptography } = usePlatform();
  // The key holds the view's id instead of `retainedIds`: a changed key would discard the loaded pages.
  const createView = (selection: CollectionSelection) => ({
    id: cryptography.createUuid(),
    selection,
    retainedIds: new Set<string>(),
  });
  const [{ id, selection, retainedIds }, setView] = useState(() => createView(initialSelection));
  const entriesQuery = usePagedServiceQuery({
    queryKey: ['collectionEntries', id, searchQuery],
    topics: ['members', 'memberReports'],
    read: (context, page) =>
      listCollectionEntries(
        context,
        { ...selection, searchQuery, retainedMemberIds: [...retainedIds] },
        page,
      ),
  });
  return {
    entriesQuery,
    selection,
    updateSelection: (changes: Partial<CollectionSelection>) =>
      setView(createView({ ...selection, ...changes })),
    retainMember: useCallback((memberId: string) => void retainedIds.add(memberId), [retainedIds]),
  };
}

export function useCollectionProgress(month: Month) {
  return useServiceQuery({
    queryKey: ['collectionProgress', month],
    topics: CONGREGATION_TOPICS,
    read: (context) => getCollectionProgress(context, month),
  });
}

export const useUpdateReport = () => useServiceMutation(updateReport);
export const useRemoveReport = () => useServiceMutation(removeReport);
export const useRestoreReport = () => useServiceMutation(restoreReport);
export const useShareMissingList = () => useServiceMutation(shareMissingList);
