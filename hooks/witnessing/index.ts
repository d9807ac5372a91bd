import { usePagedServiceQuery, useServiceMutation, useServiceQuery } from '@/hooks/core';
import {
  deleteWitnessPoint,
  getWitnessPoint,
  listWitnessPoints,
  saveWitnessPoint,
} from '@/services/witnessing';

const topics = ['witnessing'] as const;

export function useWitnessPoints(searchQuery: string) {
  return usePagedServiceQuery({
    queryKey: ['witnessPoints', searchQuery],
    topics,
    read: (context, page) => listWitnessPoints(context, searchQuery, page),
  });
}

export function useWitnessPoint(witnessPointId: string) {
  return useServiceQuery({
    queryKey: ['witnessPoint', witnessPointId],
    topics,
    read: (context) => getWitnessPoint(context, witnessPointId),
  });
}

export const useSaveWitnessPoint = () => useServiceMutation(saveWitnessPoint);
export const useDeleteWitnessPoint = () => useServiceMutation(deleteWitnessPoint);
