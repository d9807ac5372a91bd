import { sql } from '@/db/kysely';
import { insertRows, type Page } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { WitnessPoint } from '@/domain/witnessing';
import { getSearchTerms, normalizeText, toNaturalSortKey } from '@/utils/text';

function buildPointQuery(database: Database) {
  return database
    .selectFrom('witnessPoints')
    .select(['id', 'kind', 'name', 'placeText', 'lat', 'lng'])
    .select(
      sql<string>`(
        SELECT json_group_array(
          json_object('weekday', weekday, 'startTime', startTime, 'endTime', endTime, 'assignee', assignee)
          ORDER BY weekday, startTime, slotIndex
        )
        FROM witnessSlots WHERE witnessPointId = witnessPoints.id
      )`.as('slotsJson'),
    );
}

function toWitnessPoint({
  slotsJson,
  ...fields
}: Omit<WitnessPoint, 'slots'> & { slotsJson: string }): WitnessPoint {
  return { ...fields, slots: JSON.parse(slotsJson) };
}

export async function selectWitnessPoint(
  database: Database,
  witnessPointId: string,
): Promise<WitnessPoint | null> {
  const row = await buildPointQuery(database).where('id', '=', witnessPointId).executeTakeFirst();
  return row ? toWitnessPoint(row) : null;
}

export async function selectWitnessPoints(
  database: Database,
  searchQuery: string,
  { offset, limit }: Page,
): Promise<WitnessPoint[]> {
  let query = buildPointQuery(database);
  for (const term of getSearchTerms(searchQuery))
    query = query.where(sql<boolean>`instr(searchText, ${term})`);
  const rows = await query.orderBy('sortKey').limit(limit).offset(offset).execute();
  return rows.map(toWitnessPoint);
}

/** Replaces the point's slots too. Call it in a transaction. */
export async function upsertWitnessPoint(
  database: Database,
  { id, slots, ...point }: WitnessPoint,
): Promise<void> {
  const fields = {
    ...point,
    sortKey: toNaturalSortKey(point.name),
    searchText: normalizeText([point.name, point.placeText, ...slots.map((slot) => slot.assignee)].join(' ')),
  };
  await database
    .insertInto('witnessPoints')
    .values({ id, ...fields })
    .onConflict((conflict) => conflict.doUpdateSet(fields))
    .execute();
  await database.deleteFrom('witnessSlots').where('witnessPointId', '=', id).execute();
  await insertRows(
    database,
    'witnessSlots',
    slots.map((slot, slotIndex) => ({ ...slot, slotIndex, witnessPointId: id })),
  );
}

export async function deleteWitnessPointRow(database: Database, witnessPointId: string): Promise<void> {
  await database.deleteFrom('witnessPoints').where('id', '=', witnessPointId).execute();
}
