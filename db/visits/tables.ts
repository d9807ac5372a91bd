import type { Generated } from 'kysely';

import type { Row, SqlBoolean } from '@/db/columns';
import type { ReturnVisit, Visit } from '@/domain/visits';

export interface VisitTables {
  /** `searchText` is the normalized text fields, label first, so it also orders by name. */
  returnVisits: Row<ReturnVisit> & { searchText: string };
  /** `isEntryOnly` is 1 while the only record of the visit is the person's selection in an entry. */
  visits: Row<Visit> & { isEntryOnly: Generated<SqlBoolean> };
}
