import { type RecordCount, selectRecordCounts, selectStalePeople, type StalePerson } from '@/db/privacy';
import { runPendingVacuum } from '@/db/vacuum';
import { getRecentStartDate, type StaleMonthCount } from '@/domain/privacy';
import { getToday, type ServiceContext } from '@/services/context';
import { eraseReturnVisits } from '@/services/visits';

export function listRecordCounts({ database }: ServiceContext): Promise<RecordCount[]> {
  return selectRecordCounts(database);
}

export function listStalePeople(
  context: ServiceContext,
  monthCount: StaleMonthCount,
): Promise<StalePerson[]> {
  return selectStalePeople(context.database, getRecentStartDate(getToday(context), monthCount));
}

/** Erases those of `returnVisitIds` that are still stale, runs the VACUUM at once, and returns their count. */
export async function eraseStalePeople(
  context: ServiceContext,
  monthCount: StaleMonthCount,
  returnVisitIds: string[],
): Promise<number> {
  const staleIds = new Set((await listStalePeople(context, monthCount)).map((person) => person.id));
  const erasedIds = returnVisitIds.filter((id) => staleIds.has(id));
  await eraseReturnVisits(context, erasedIds);
  await runPendingVacuum(context.database);
  return erasedIds.length;
}
