import { parseChatReports } from '@/domain/chatReports';
import { MODULE_NAMES } from '@/domain/settings';
import { saveEntry, startTimer } from '@/services/activity';
import { saveAssignment } from '@/services/assignments';
import { awardBadges } from '@/services/badges';
import {
  saveReadingPosition,
  saveVerseNote,
  searchVerses,
  setBookmark,
  setHighlight,
} from '@/services/bible';
import { recordChatReports } from '@/services/chatReports';
import { addMembers, closeMonth, listMembers } from '@/services/congregation';
import { addAwayPeriod, saveGoal, saveWeeklyPlan } from '@/services/goals';
import { DEFAULT_PREFERENCES, writePreferences } from '@/services/preferences';
import { reconcileReminders } from '@/services/reminders';
import { saveComment, saveReportTemplate, setCarryOver, submitReport } from '@/services/reports';
import { importRoster, parseRosterText } from '@/services/roster';
import { completeOnboarding } from '@/services/settings';
import { createTerritory, getTerritory, readMapUri } from '@/services/territories';
import { listReturnVisits, saveReturnVisit, saveVisit } from '@/services/visits';
import { saveWitnessPoint } from '@/services/witnessing';

const FIRST_PAGE = { offset: 0, limit: 50 };
const VERSE = { book: 43, chapter: 3, verse: 16 };

/** A marker has letters only, so it survives search normalization and file name sanitizing. */
const createMarkers = (names) => Object.fromEntries(names.map((name) => [name, `Zq${name.toLowerCase()}qz`]));

/** One marker per free-text input that the database stores. */
export const TEXT_MARKERS = createMarkers([
  'label',
  'description',
  'address',
  'topic',
  'visitNote',
  'entryNote',
  'submittedComment',
  'comment',
  'reporterName',
  'verseNote',
  'number',
  'territoryName',
  'territoryNotes',
  'pointName',
  'pointLocation',
  'assignee',
  'memberName',
  'group',
  'rosterName',
  'assignmentTitle',
]);

/** Inputs that no table may contain. */
export const UNSTORED_MARKERS = createMarkers(['imageBytes', 'searchQuery', 'rosterPhone', 'chatRemark']);

async function saveActivityRecords(context) {
  const { label, description, address, topic } = TEXT_MARKERS;
  const returnVisitId = await saveReturnVisit(context, {
    label,
    description,
    topic,
    addressText: address,
    isStudy: true,
    nextVisitDate: '2027-01-20',
  });
  await saveVisit(context, returnVisitId, {
    date: '2026-12-05',
    outcome: 'not_at_home',
    note: TEXT_MARKERS.visitNote,
  });
  await saveEntry(context, {
    date: '2026-12-06',
    minutes: 90,
    note: TEXT_MARKERS.entryNote,
    returnVisitIds: [returnVisitId],
  });
  await saveReportTemplate(context, { reporterName: TEXT_MARKERS.reporterName });
  await setCarryOver(context, '2026-12', true);
  await saveComment(context, '2026-12', { comment: TEXT_MARKERS.submittedComment });
  await submitReport(context, '2026-12');
  await saveComment(context, '2026-12', { comment: TEXT_MARKERS.comment });
  await startTimer(context);
  await listReturnVisits(context, { searchQuery: UNSTORED_MARKERS.searchQuery }, FIRST_PAGE);
}

async function saveBibleRecords(context) {
  await setHighlight(context, VERSE, 'green');
  await setBookmark(context, VERSE, true);
  await saveVerseNote(context, VERSE, { text: TEXT_MARKERS.verseNote });
  await saveReadingPosition(context, VERSE);
  await searchVerses(context, UNSTORED_MARKERS.searchQuery, FIRST_PAGE);
}

async function saveGoalRecords(context) {
  const goal = { period: 'month', startMonth: '2026-12', target: 10 };
  const goalId = await saveGoal(context, { ...goal, metric: 'hours', target: 1 });
  await saveGoal(context, { ...goal, metric: 'hours' }, goalId);
  await saveGoal(context, { ...goal, metric: 'return_visits', isRepeating: false });
  await saveWeeklyPlan(context, { plannedMinutes: [0, 0, 0, 0, 0, 150, 0] });
  await addAwayPeriod(context, { startDate: '2027-02-01', endDate: '2027-02-07' });
  await awardBadges(context);
}

async function saveTerritoryRecords(context) {
  const territoryId = await createTerritory(
    context,
    {
      number: TEXT_MARKERS.number,
      name: TEXT_MARKERS.territoryName,
      notes: TEXT_MARKERS.territoryNotes,
      status: 'checked_out',
      checkedOutAt: '2027-01-02',
    },
    [
      {
        mimeType: 'image/png',
        width: 1,
        height: 1,
        bytes: new TextEncoder().encode(UNSTORED_MARKERS.imageBytes),
      },
    ],
  );
  await readMapUri(context, (await getTerritory(context, territoryId)).maps[0].imageId);
  await saveWitnessPoint(context, {
    name: TEXT_MARKERS.pointName,
    placeText: TEXT_MARKERS.pointLocation,
    slots: [{ weekday: 6, startTime: '09:00', endTime: '11:00', assignee: TEXT_MARKERS.assignee }],
  });
}

async function saveCongregationRecords(context) {
  const { memberName, group, rosterName, assignmentTitle } = TEXT_MARKERS;
  await addMembers(context, [{ displayName: memberName, group, role: 'regular_pioneer' }]);
  await importRoster(context, parseRosterText(`Name,Phone\n${rosterName},${UNSTORED_MARKERS.rosterPhone}`));
  const members = await listMembers(context);
  const text = `${memberName} Dec: shared, 2 studies, 52 hrs despite ${UNSTORED_MARKERS.chatRemark.toLowerCase()}`;
  await recordChatReports(context, parseChatReports({ text, members, currentDate: '2027-01-15' }));
  await closeMonth(context, '2026-12');
  await saveAssignment(context, {
    title: assignmentTitle,
    memberId: members[0].id,
    assistantId: members[1].id,
    date: '2027-01-21',
    time: '19:00',
    reminderMinutes: 60,
  });
}

/** Fills every table through the services, with a marker in each free-text input. Today must be 2027-01-15. */
export async function saveMarkerRecords(context) {
  await completeOnboarding(context, {
    mode: 'advanced',
    modules: [...MODULE_NAMES],
    role: 'regular_pioneer',
  });
  await writePreferences(context.platform, DEFAULT_PREFERENCES);
  await saveActivityRecords(context);
  await saveBibleRecords(context);
  await saveGoalRecords(context);
  await saveTerritoryRecords(context);
  await saveCongregationRecords(context);
  await reconcileReminders(context);
}
