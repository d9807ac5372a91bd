import type { Territory, TerritoryMap } from '@/domain/territories';

export interface TerritoryTables {
  /** `sortKey` orders by number, and `searchText` is the normalized number and name. */
  territories: Territory & { sortKey: string; searchText: string };
  territoryImages: TerritoryMap & { territoryId: string; sortOrder: number };
}
