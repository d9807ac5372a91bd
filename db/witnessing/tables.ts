import type { WitnessPoint, WitnessSlot } from '@/domain/witnessing';

export interface WitnessingTables {
  /** `sortKey` orders by name, and `searchText` is the normalized name, place and assignees. */
  witnessPoints: Omit<WitnessPoint, 'slots'> & { sortKey: string; searchText: string };
  witnessSlots: WitnessSlot & { witnessPointId: string; slotIndex: number };
}
