/** Every table that a backup includes. */
const RECORD_TABLES = [
  'activityEntries',
  'assignments',
  'awayPeriods',
  'badges',
  'bookmarks',
  'carryOverChanges',
  'closedMonths',
  'goalBadges',
  'goals',
  'highlights',
  'images',
  'memberReports',
  'members',
  'monthRecords',
  'previousGoalTargets',
  'returnVisits',
  'roleChanges',
  'settings',
  'submittedReports',
  'territories',
  'territoryImages',
  'verseNotes',
  'visits',
  'witnessPoints',
  'witnessSlots',
];

// A trigger runs in the transaction of the change, so a killed process cannot commit one without the other.
const TRIGGERS = RECORD_TABLES.flatMap((table) =>
  ['Delete', 'Update'].map(
    (event) => `CREATE TRIGGER ${table}${event}Vacuum AFTER ${event.toUpperCase()} ON ${table}
BEGIN INSERT INTO devicePendingVacuum VALUES (1) ON CONFLICT DO NOTHING; END;`,
  ),
);

export const VACUUM_SQL = `
CREATE TABLE devicePendingVacuum (id INTEGER PRIMARY KEY CHECK (id = 1)) STRICT;
${TRIGGERS.join('\n')}`;
