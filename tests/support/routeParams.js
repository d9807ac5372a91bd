import { sql } from '@/db/kysely';

const TABLES_BY_ID_NAME = {
  assignmentId: 'assignments',
  entryId: 'activityEntries',
  goalId: 'goals',
  memberId: 'members',
  returnVisitId: 'returnVisits',
  visitId: 'visits',
  witnessPointId: 'witnessPoints',
};

/** Returns the params with which to open each stack route. An empty table yields the id of a missing record. */
export async function selectRouteParams(database) {
  async function selectFirstValue(table, column) {
    const query = sql`select ${sql.id(column)} as value from ${sql.id(table)} order by 1 desc limit 1`;
    return (await query.execute(database)).rows[0]?.value ?? 'missing';
  }
  const ids = { territoryId: await selectFirstValue('territoryImages', 'territoryId') };
  for (const [idName, table] of Object.entries(TABLES_BY_ID_NAME))
    ids[idName] = await selectFirstValue(table, 'id');

  const { assignmentId, entryId, goalId, memberId, returnVisitId, territoryId, visitId, witnessPointId } =
    ids;
  const month = '2026-12';
  const verse = { book: 43, chapter: 3, verse: 16 };
  return {
    AssignmentDetail: { assignmentId },
    AssignmentHistory: { memberId },
    Assignments: undefined,
    Backup: undefined,
    Badges: undefined,
    BibleChapters: { book: 43 },
    BibleReader: verse,
    BibleSearch: undefined,
    BibleVerses: { book: 43, chapter: 3 },
    Bookmarks: undefined,
    CongregationSummary: { month },
    CreateAccount: undefined,
    DayActivity: { date: '2027-01-09' },
    DeleteAccount: undefined,
    EarlierMonths: { startMonth: '2026-09' },
    EditAssignment: { assignmentId },
    EditEntry: { entryId },
    EditGoal: { goalId },
    EditMember: { memberId },
    EditReturnVisit: { returnVisitId },
    EditTerritory: { territoryId },
    EditVisit: { visitId },
    EditWitnessPoint: { witnessPointId },
    Entries: undefined,
    GoalDetail: { goalId },
    Groups: undefined,
    ManualTotals: { month },
    MemberDetail: { memberId },
    Members: { category: 'current' },
    MonthReport: { month },
    NewAssignment: undefined,
    NewAwayPeriod: undefined,
    NewBackup: { destination: 'file' },
    NewEntry: undefined,
    NewGoal: undefined,
    NewMember: undefined,
    NewReturnVisit: undefined,
    NewTerritory: undefined,
    NewVisit: { returnVisitId },
    NewWitnessPoint: undefined,
    OnboardingSetup: undefined,
    PasteReports: { month },
    Privacy: undefined,
    RecordCardExport: undefined,
    ReminderSettings: undefined,
    Reminders: undefined,
    RenameGroup: { group: await selectFirstValue('members', 'group') },
    ReportCollection: { month },
    ReportComment: { month },
    ReportTemplate: undefined,
    ResetPassword: { email: 'ruth@example.com' },
    Restore: undefined,
    RestoreSource: undefined,
    ReturnVisitDetail: { returnVisitId },
    ReturnVisits: undefined,
    RoleEditor: { month },
    RosterImport: undefined,
    Settings: undefined,
    SignIn: undefined,
    StalePeople: undefined,
    TerritoryDetail: { territoryId },
    TerritoryMap: { territoryId, mapIndex: 0 },
    VerseNote: verse,
    VerseNotes: undefined,
    WeeklyPlan: undefined,
    YearReview: undefined,
  };
}
