import { MAX_ARCHIVE_BYTES, MAX_ENTRY_COUNT } from '@/domain/backup/limits';

export interface TerritoryMap {
  imageId: string;
  width: number;
  height: number;
}

export const MAX_MAPS_PER_TERRITORY = 10;
export const MAX_MAP_SOURCE_BYTES = 50_000_000;
export const MAX_MAP_DIMENSION = 3000;

// Both totals leave room in a backup for the tables.
export const MAX_TOTAL_IMAGE_BYTES = MAX_ARCHIVE_BYTES - 100_000_000;
export const MAX_TOTAL_IMAGE_COUNT = MAX_ENTRY_COUNT - 500;
