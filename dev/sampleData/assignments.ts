import { toSqlBoolean } from '@/db/columns';
import { insertRows } from '@/db/queries';
import { MINUTES_BY_UNIT } from '@/domain/assignments';
import { addDays, getWeekday } from '@/domain/dates';

import type { SampleOptions } from './sampleSizes';

const PARTS = [
  { title: 'Bible reading', time: '19:25', hasAssistant: false },
  { title: 'Starting a conversation', time: '19:30', hasAssistant: true },
  { title: 'Following up', time: '19:35', hasAssistant: true },
  { title: 'Talk', time: '19:40', hasAssistant: false },
];
const MEETING_WEEKDAY = 4;
const FUTURE_WEEK_COUNT = 8;
const MEMBERS_PER_WEEKLY_ASSIGNMENT = 15;

/** One meeting a week. Every past assignment is done, except the first two of the latest meeting. */
export async function insertAssignmentSamples({
  database,
  size,
  random,
  today,
}: SampleOptions): Promise<void> {
  const members = await database
    .selectFrom('members')
    .select(['id', 'membershipStartMonth'])
    .where('membershipEndMonth', 'is', null)
    .orderBy('id')
    .execute();
  const latestMeetingDate = addDays(today, -((getWeekday(today) - MEETING_WEEKDAY + 7) % 7 || 7));
  const weeklyCount = Math.round(size.memberCount / MEMBERS_PER_WEEKLY_ASSIGNMENT);
  const pastWeekCount = (size.memberReportMonthCount - 1) * 4;

  const assignments = Array.from({ length: pastWeekCount + 1 + FUTURE_WEEK_COUNT }, (_, weekIndex) => {
    const weekOffset = weekIndex - pastWeekCount;
    const date = addDays(latestMeetingDate, weekOffset * 7);
    const roster = members.filter(({ membershipStartMonth }) => membershipStartMonth <= date);
    const takeMemberId = () => roster.splice(random.getInteger(0, roster.length - 1), 1)[0].id;
    return Array.from({ length: weeklyCount }, (_item, partIndex) => {
      const { title, time, hasAssistant } = PARTS[partIndex % PARTS.length];
      return {
        id: random.createUuid(),
        memberId: takeMemberId(),
        assistantId: hasAssistant ? takeMemberId() : null,
        title,
        dueAt: `${date}T${time}`,
        reminderMinutes: MINUTES_BY_UNIT.days,
        done: toSqlBoolean(weekOffset < 0 || (weekOffset === 0 && partIndex >= 2)),
      };
    });
  }).flat();
  await database.transaction().execute((transaction) => insertRows(transaction, 'assignments', assignments));
}
