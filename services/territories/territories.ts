import type { Page } from '@/db/queries';
import {
  deleteTerritoryRows,
  selectTerritories,
  selectTerritory,
  selectTerritoryMaps,
  type TerritorySummary,
  updateTerritoryProgress,
  upsertTerritory,
} from '@/db/territories';
import {
  applyStatusChange,
  createTerritorySchema,
  type Territory,
  type TerritoryInput,
  type TerritoryMap,
  type TerritoryProgress,
  type TerritoryStatus,
} from '@/domain/territories';
import { parseInput } from '@/domain/validation';
import type { EncodedPhoto } from '@/platform/pickers';
import { commitChange, getToday, type ServiceContext } from '@/services/context';
import { deleteUnreferencedImageFiles } from '@/services/images';

import { attachMaps } from './maps';

export interface TerritoryDetail extends Territory {
  maps: TerritoryMap[];
}

export async function saveTerritory(
  context: ServiceContext,
  input: TerritoryInput,
  territoryId: string,
): Promise<void> {
  const fields = parseInput(createTerritorySchema(getToday(context)), input);
  await commitChange(context, ['territories'], (transaction) =>
    upsertTerritory(transaction, { ...fields, id: territoryId }),
  );
}

/** Returns the new id. If a map cannot be stored the territory is removed, so that a retry adds no duplicate. */
export async function createTerritory(
  context: ServiceContext,
  input: TerritoryInput,
  maps: EncodedPhoto[] = [],
): Promise<string> {
  const territoryId = context.platform.cryptography.createUuid();
  await saveTerritory(context, input, territoryId);
  try {
    await attachMaps(context, territoryId, maps);
  } catch (error) {
    await deleteTerritory(context, territoryId);
    throw error;
  }
  return territoryId;
}

/** Checks the territory out, or in, today. */
export function changeTerritoryStatus(
  context: ServiceContext,
  territoryId: string,
  status: TerritoryStatus,
): Promise<void> {
  return commitChange(context, ['territories'], async (transaction) => {
    const territory = await selectTerritory(transaction, territoryId);
    if (!territory) throw new Error(`No territory has id ${territoryId}`);
    await updateTerritoryProgress(
      transaction,
      territoryId,
      applyStatusChange(territory, status, getToday(context)),
    );
  });
}

/** Undoes `changeTerritoryStatus`. */
export function restoreTerritoryProgress(
  context: ServiceContext,
  territoryId: string,
  progress: TerritoryProgress,
): Promise<void> {
  return commitChange(context, ['territories'], (transaction) =>
    updateTerritoryProgress(transaction, territoryId, progress),
  );
}

export async function deleteTerritory(context: ServiceContext, territoryId: string): Promise<void> {
  await commitChange(context, ['territories'], (transaction) =>
    deleteTerritoryRows(transaction, territoryId),
  );
  await deleteUnreferencedImageFiles(context);
}

export async function getTerritory(
  { database }: ServiceContext,
  territoryId: string,
): Promise<TerritoryDetail | null> {
  const territory = await selectTerritory(database, territoryId);
  return territory ? { ...territory, maps: await selectTerritoryMaps(database, territoryId) } : null;
}

/** Orders by number, with 2 before 10. */
export function listTerritories(
  { database }: ServiceContext,
  searchQuery: string,
  page: Page,
): Promise<TerritorySummary[]> {
  return selectTerritories(database, searchQuery, page);
}
