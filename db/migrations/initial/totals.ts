// Triggers keep the totals of each day and month current, so reading a total never scans history.

type RowAlias = 'OLD' | 'NEW';

/** Returns the SQL that adds (for NEW) or subtracts (for OLD) `amounts` in one row of `table`. */
function buildAdjustment(
  row: RowAlias,
  table: string,
  keyColumn: string,
  keySql: string,
  amounts: Record<string, string>,
): string {
  const columns = Object.keys(amounts);
  if (row === 'OLD') {
    const assignments = columns.map((column) => `${column} = ${column} - (${amounts[column]})`);
    return `UPDATE ${table} SET ${assignments.join(', ')} WHERE ${keyColumn} = ${keySql};`;
  }
  const assignments = columns.map((column) => `${column} = ${column} + excluded.${column}`);
  return `INSERT INTO ${table} (${keyColumn}, ${columns.join(', ')}) VALUES (${keySql}, ${Object.values(amounts).join(', ')})
    ON CONFLICT DO UPDATE SET ${assignments.join(', ')};`;
}

function buildDayAdjustment(row: RowAlias, amounts: Record<string, string>): string {
  const cleanupSql = 'DELETE FROM derivedDayTotals WHERE date = OLD.date AND entryCount + visitCount = 0;';
  return (
    buildAdjustment(row, 'derivedDayTotals', 'date', `${row}.date`, amounts) +
    (row === 'OLD' ? cleanupSql : '')
  );
}

function buildMonthAdjustment(
  row: RowAlias,
  amounts: Record<string, string>,
  monthSql = `substr(${row}.date, 1, 7)`,
): string {
  return buildAdjustment(row, 'derivedMonthTotals', 'month', monthSql, amounts);
}

function buildEntryAdjustments(row: RowAlias): string {
  const fieldMinutes = `${row}.minutes * (${row}.kind = 'field')`;
  const creditMinutes = `${row}.minutes * (${row}.kind = 'credit')`;
  const amounts = { fieldMinutes, creditMinutes, placements: `${row}.placements` };
  return (
    buildDayAdjustment(row, { ...amounts, entryCount: '1' }) +
    buildMonthAdjustment(row, { ...amounts, videos: `${row}.videos` })
  );
}

function buildVisitAdjustments(row: RowAlias): string {
  const returnVisits = `${row}.outcome = 'visited'`;
  // A visit changes the distinct count only when it is the person's sole study visit of the month.
  const studies = `${returnVisits} AND ${row}.isStudy AND NOT EXISTS (
    SELECT 1 FROM visits WHERE returnVisitId = ${row}.returnVisitId AND id <> ${row}.id AND isStudy AND outcome = 'visited'
    AND date BETWEEN substr(${row}.date, 1, 7) AND substr(${row}.date, 1, 7) || '-31')`;
  return (
    buildDayAdjustment(row, { returnVisits, visitCount: '1' }) +
    buildMonthAdjustment(row, { returnVisits, studies, participationCount: '1' })
  );
}

function buildMonthRecordAdjustments(row: RowAlias): string {
  const amounts = {
    fieldMinutes: `${row}.manualFieldMinutes`,
    creditMinutes: `${row}.manualCreditMinutes`,
    placements: `${row}.manualPlacements`,
    videos: `${row}.manualVideos`,
    studies: `${row}.manualStudies + ${row}.retainedStudies`,
    returnVisits: `${row}.manualReturnVisits + ${row}.retainedReturnVisits`,
    participationCount: `${row}.isMarkedParticipated + ${row}.retainedVisitCount`,
  };
  return buildMonthAdjustment(row, amounts, `${row}.month`);
}

function buildTriggers(table: string, buildAdjustments: (row: RowAlias) => string): string {
  return `
CREATE TRIGGER ${table}Insert AFTER INSERT ON ${table} BEGIN ${buildAdjustments('NEW')} END;
CREATE TRIGGER ${table}Update AFTER UPDATE ON ${table} BEGIN ${buildAdjustments('OLD')} ${buildAdjustments('NEW')} END;
CREATE TRIGGER ${table}Delete AFTER DELETE ON ${table} BEGIN ${buildAdjustments('OLD')} END;`;
}

function buildTotalsTable(table: string, keyColumn: string, extraColumns: string[]): string {
  const columns = ['fieldMinutes', 'creditMinutes', 'placements', 'returnVisits', ...extraColumns];
  const definitions = columns.map((column) => `${column} INTEGER NOT NULL DEFAULT 0`);
  return `CREATE TABLE ${table} (${keyColumn} TEXT PRIMARY KEY, ${definitions.join(', ')}) STRICT, WITHOUT ROWID;`;
}

export const TOTALS_SQL = [
  buildTotalsTable('derivedDayTotals', 'date', ['entryCount', 'visitCount']),
  buildTotalsTable('derivedMonthTotals', 'month', ['videos', 'studies', 'participationCount']),
  buildTriggers('activityEntries', buildEntryAdjustments),
  buildTriggers('visits', buildVisitAdjustments),
  buildTriggers('monthRecords', buildMonthRecordAdjustments),
].join('\n');
