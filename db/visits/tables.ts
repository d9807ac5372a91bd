import type { Row } from '@/db/columns';
import type { ReturnVisit, Visit } from '@/domain/visits';

export interface VisitTables {
  /** `searchText` is the normalized text fields, label first, so it also orders by name. */
  returnVisits: Row<ReturnVisit> & { searchText: string };
  visits: Row<Visit>;
}
