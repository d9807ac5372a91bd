import type { Page } from '@/db/queries';
import {
  deleteWitnessPointRow,
  selectWitnessPoint,
  selectWitnessPoints,
  upsertWitnessPoint,
} from '@/db/witnessing';
import { parseInput } from '@/domain/validation';
import { type WitnessPoint, type WitnessPointInput, witnessPointSchema } from '@/domain/witnessing';
import { commitChange, type ServiceContext } from '@/services/context';

/** Creates a point, or replaces `witnessPointId`, and returns the id. */
export async function saveWitnessPoint(
  context: ServiceContext,
  input: WitnessPointInput,
  witnessPointId?: string,
): Promise<string> {
  const fields = parseInput(witnessPointSchema, input);
  const id = witnessPointId ?? context.platform.cryptography.createUuid();
  await commitChange(context, ['witnessing'], (transaction) =>
    upsertWitnessPoint(transaction, { ...fields, id }),
  );
  return id;
}

export function deleteWitnessPoint(context: ServiceContext, witnessPointId: string): Promise<void> {
  return commitChange(context, ['witnessing'], (transaction) =>
    deleteWitnessPointRow(transaction, witnessPointId),
  );
}

export function getWitnessPoint(
  { database }: ServiceContext,
  witnessPointId: string,
): Promise<WitnessPoint | null> {
  return selectWitnessPoint(database, witnessPointId);
}

/** Orders points by name, and their slots by weekday and time. */
export function listWitnessPoints(
  { database }: ServiceContext,
  searchQuery: string,
  page: Page,
): Promise<WitnessPoint[]> {
  return selectWitnessPoints(database, searchQuery, page);
}
