import { sql } from '@/db/kysely';
import type { Page } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { Territory, TerritoryProgress } from '@/domain/territories';
import { getSearchTerms, normalizeText, toNaturalSortKey } from '@/utils/text';

import type { TerritoryTables } from './tables';

const SUMMARY_COLUMNS = [
  'id',
  'number',
  'name',
  'status',
  'checkedOutAt',
  'checkedInAt',
  'lastWorkedAt',
] as const;

export interface TerritorySummary extends Omit<Territory, 'notes'> {
  mapCount: number;
}

export function toTerritoryRow(territory: Territory): TerritoryTables['territories'] {
  const { number, name } = territory;
  return { ...territory, sortKey: toNaturalSortKey(number), searchText: normalizeText(`${number} ${name}`) };
}

export function selectTerritory(database: Database, territoryId: string): Promise<Territory | undefined> {
  return database
    .selectFrom('territories')
    .select([...SUMMARY_COLUMNS, 'notes'])
    .where('id', '=', territoryId)
    .executeTakeFirst();
}

export function selectTerritories(
  database: Database,
  searchQuery: string,
  { offset, limit }: Page,
): Promise<TerritorySummary[]> {
  let query = database
    .selectFrom('territories')
    .select(SUMMARY_COLUMNS)
    .select(
      sql<number>`(SELECT count(*) FROM territoryImages WHERE territoryId = territories.id)`.as('mapCount'),
    );
  for (const term of getSearchTerms(searchQuery))
    query = query.where(sql<boolean>`instr(searchText, ${term})`);
  return query.orderBy('sortKey').orderBy('searchText').limit(limit).offset(offset).execute();
}

export async function upsertTerritory(database: Database, territory: Territory): Promise<void> {
  const { id, ...fields } = toTerritoryRow(territory);
  await database
    .insertInto('territories')
    .values({ id, ...fields })
    .onConflict((conflict) => conflict.doUpdateSet(fields))
    .execute();
}

export async function updateTerritoryProgress(
  database: Database,
  territoryId: string,
  { status, checkedOutAt, checkedInAt, lastWorkedAt }: TerritoryProgress,
): Promise<void> {
  await database
    .updateTable('territories')
    .set({ status, checkedOutAt, checkedInAt, lastWorkedAt })
    .where('id', '=', territoryId)
    .execute();
}

/** Also deletes the territory's `images` rows, and with them the keys of its files. */
export async function deleteTerritoryRows(database: Database, territoryId: string): Promise<void> {
  const imageIds = database
    .selectFrom('territoryImages')
    .select('imageId')
    .where('territoryId', '=', territoryId);
  await database.deleteFrom('images').where('id', 'in', imageIds).execute();
  await database.deleteFrom('territories').where('id', '=', territoryId).execute();
}
