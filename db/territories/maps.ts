import { sql } from '@/db/kysely';
import type { Database } from '@/db/schema';
import type { TerritoryMap } from '@/domain/territories';

export function selectTerritoryMaps(database: Database, territoryId: string): Promise<TerritoryMap[]> {
  return database
    .selectFrom('territoryImages')
    .select(['imageId', 'width', 'height'])
    .where('territoryId', '=', territoryId)
    .orderBy('sortOrder')
    .execute();
}

export async function appendTerritoryMap(
  database: Database,
  territoryId: string,
  map: TerritoryMap,
): Promise<void> {
  const sortOrder = sql<number>`(
    SELECT coalesce(max(sortOrder) + 1, 0) FROM territoryImages WHERE territoryId = ${territoryId}
  )`;
  await database
    .insertInto('territoryImages')
    .values({ ...map, territoryId, sortOrder })
    .execute();
}

export async function selectTotalMapCount(database: Database): Promise<number> {
  const { mapCount } = await database
    .selectFrom('territoryImages')
    .select(({ fn }) => fn.countAll<number>().as('mapCount'))
    .executeTakeFirstOrThrow();
  return mapCount;
}
