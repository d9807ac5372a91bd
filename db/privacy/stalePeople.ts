import { sql } from '@/db/kysely';
import { prepareQuery } from '@/db/queries';
import type { Database } from '@/db/schema';
import type { Day } from '@/domain/dates';
import type { ReturnVisit } from '@/domain/visits';

export interface StalePerson extends Pick<ReturnVisit, 'id' | 'label' | 'addressText' | 'createdAt'> {
  /** The date of the latest visit of any outcome. */
  lastCallDate: Day | null;
}

const selectStaleRows = prepareQuery<{ startDate: Day; startInstant: string }>()((builder, bind) =>
  builder
    .selectFrom('returnVisits')
    .select(['id', 'label', 'addressText', 'createdAt'])
    .select(({ selectFrom }) =>
      selectFrom('visits')
        .select(({ fn }) => fn.max('date').as('date'))
        .whereRef('returnVisitId', '=', 'returnVisits.id')
        .as('lastCallDate'),
    )
    .where('createdAt', '<', bind('startInstant'))
    .where(sql`coalesce(nextVisitAt, '')`, '<', bind('startDate'))
    .where(sql`coalesce(lastCallDate, '')`, '<', bind('startDate'))
    .orderBy(sql`coalesce(lastCallDate, createdAt)`)
    .orderBy('searchText'),
);

/** Returns the people whose creation, visits and next visit all precede `startDate`, least recent first. */
export function selectStalePeople(database: Database, startDate: Day): Promise<StalePerson[]> {
  const startInstant = new Date(`${startDate}T00:00:00`).toISOString();
  return selectStaleRows(database, { startDate, startInstant });
}
