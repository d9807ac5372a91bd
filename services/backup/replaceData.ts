import {
  clearTablesForLoading,
  insertTableRows,
  selectArchivedTables,
  selectRowBatches,
  selectRowCounts,
} from '@/db/backup';
import type { Database } from '@/db/schema';
import { calculateSum } from '@/utils/calculateSum';

import type { ReportProgress } from './progress';

/** Replaces the archived tables of `transaction` with those of `source`. Triggers rebuild the derived tables. */
export async function replaceAllRows(
  transaction: Database,
  source: Database,
  reportProgress: ReportProgress,
): Promise<void> {
  const totalRowCount = calculateSum(Object.values(await selectRowCounts(source)));
  let copiedRowCount = 0;
  await clearTablesForLoading(transaction);
  for (const table of await selectArchivedTables(source)) {
    for await (const rows of selectRowBatches(source, table)) {
      await insertTableRows(transaction, table, rows);
      copiedRowCount += rows.length;
      await reportProgress(copiedRowCount / totalRowCount);
    }
  }
}
