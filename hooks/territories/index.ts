import { useQuery } from '@tanstack/react-query';

import { usePagedServiceQuery, useServiceContext, useServiceMutation, useServiceQuery } from '@/hooks/core';
import {
  attachMaps,
  changeTerritoryStatus,
  createTerritory,
  deleteTerritory,
  getTerritory,
  listTerritories,
  pickMaps,
  readMapUri,
  removeMap,
  restoreTerritoryProgress,
  saveTerritory,
} from '@/services/territories';

const topics = ['territories'] as const;

export function useTerritories(searchQuery: string) {
  return usePagedServiceQuery({
    queryKey: ['territories', searchQuery],
    topics,
    read: (context, page) => listTerritories(context, searchQuery, page),
  });
}

export function useTerritory(territoryId: string) {
  return useServiceQuery({
    queryKey: ['territory', territoryId],
    topics,
    read: (context) => getTerritory(context, territoryId),
  });
}

/** A stored image never changes, so this reads no topic. Its megabytes leave the cache with the last observer. */
export function useMapUri(imageId: string) {
  const context = useServiceContext();
  return useQuery({ queryKey: ['mapUri', imageId], queryFn: () => readMapUri(context, imageId), gcTime: 0 });
}

export const useCreateTerritory = () => useServiceMutation(createTerritory);
export const useSaveTerritory = () => useServiceMutation(saveTerritory);
export const useDeleteTerritory = () => useServiceMutation(deleteTerritory);
export const useChangeTerritoryStatus = () => useServiceMutation(changeTerritoryStatus);
export const useRestoreTerritoryProgress = () => useServiceMutation(restoreTerritoryProgress);
export const usePickMaps = () => useServiceMutation(pickMaps);
export const useAttachMaps = () => useServiceMutation(attachMaps);
export const useRemoveMap = () => useServiceMutation(removeMap);
