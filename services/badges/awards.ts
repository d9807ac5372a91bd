import { deleteGoalBadge, insertBadges, selectMonthSnapshots } from '@/db/badges';
import type { Database } from '@/db/schema';
import { type AwardedBadge, type Badge, evaluateBadges, getBadgeKey } from '@/domain/badges';
import { type Day, getMonthOf, type Month } from '@/domain/dates';
import {
  commitChange,
  DATA_TOPICS,
  type DataTopic,
  getTimestamp,
  getToday,
  type ServiceContext,
  TOTALS_TOPICS,
} from '@/services/context';

import { readActivityHistory } from './activityHistory';

export const BADGE_INPUT_TOPICS: readonly DataTopic[] = [...TOTALS_TOPICS, 'goals'];

function subtractBadges(badges: Badge[], excludedBadges: Badge[]): Badge[] {
  const excludedKeys = new Set(excludedBadges.map(getBadgeKey));
  return badges.filter((badge) => !excludedKeys.has(getBadgeKey(badge)));
}

async function findBadgeChanges(database: Database, currentDate: Day, changedMonth?: Month) {
  const history = await readActivityHistory(database, currentDate, changedMonth);
  const badges = evaluateBadges(history);
  return {
    earnedBadges: subtractBadges(badges, history.awardedBadges),
    withdrawnBadges: subtractBadges(history.awardedBadges, badges),
  };
}

/** Makes the stored badges match the records, and returns the new ones. See `readActivityHistory` for `changedMonth`. */
export async function awardBadges(context: ServiceContext, changedMonth?: Month): Promise<AwardedBadge[]> {
  const currentDate = getToday(context);
  const changes = await findBadgeChanges(context.database, currentDate, changedMonth);
  if (changes.earnedBadges.length + changes.withdrawnBadges.length === 0) return [];

  return commitChange(context, ['badges'], async (transaction) => {
    // Another write, such as a restore, may have committed between the reads above.
    const { earnedBadges, withdrawnBadges } = await findBadgeChanges(transaction, currentDate, changedMonth);
    const earnedAt = getTimestamp(context);
    const awardedBadges = earnedBadges.map((badge) => ({ ...badge, earnedAt }));
    for (const { goalPeriod } of withdrawnBadges)
      if (goalPeriod) await deleteGoalBadge(transaction, goalPeriod);
    await insertBadges(transaction, awardedBadges);
    return awardedBadges;
  });
}

/**
 * Returns a function that awards badges after a write to `topics`. It finds the earliest changed month
 * by comparing each month's totals with those of its previous call, so calls must not overlap.
 */
export function createBadgeUpdater(context: ServiceContext) {
  let previousSnapshots: string[] = [];
  return async (topics: readonly DataTopic[]): Promise<AwardedBadge[]> => {
    const baseSnapshots = previousSnapshots;
    // Cleared first, so that the call after a failure treats every month as changed.
    previousSnapshots = [];
    const snapshots = await selectMonthSnapshots(context.database);
    const changedSnapshots = snapshots.filter((snapshot, index) => snapshot !== baseSnapshots[index]);
    const [changedMonth] = [getToday(context), ...changedSnapshots].map(getMonthOf).sort();
    // A goal or a role can change the result of a period without changing a total.
    const canAffectAnyPeriod = topics.includes('goals') || topics.includes('reports');
    const badges = await awardBadges(context, canAffectAnyPeriod ? undefined : changedMonth);
    previousSnapshots = snapshots;
    return badges;
  };
}

/**
 * Updates the badges now and after each relevant write, one update at a time, until the returned
 * function is called. `onEarned` is not called for the first update or for a restore: either may
 * find badges that the user earned long ago.
 */
export function watchBadges(context: ServiceContext, onEarned: (badges: AwardedBadge[]) => void): () => void {
  const updateBadges = createBadgeUpdater(context);
  let queueTail = Promise.resolve();
  // Follows the latest write, because an update in progress also sees the writes that commit during it.
  let isSilent = true;

  function enqueueUpdate(topics: readonly DataTopic[]) {
    if (!topics.some((topic) => BADGE_INPUT_TOPICS.includes(topic))) return;
    isSilent = DATA_TOPICS.every((topic) => topics.includes(topic));
    queueTail = queueTail.then(async () => {
      // Badges derive from the records, so the next update awards what a failed one missed.
      const badges = await updateBadges(topics).catch(() => []);
      if (badges.length > 0 && !isSilent) onEarned(badges);
    });
  }

  enqueueUpdate(DATA_TOPICS);
  return context.changes.subscribe(enqueueUpdate);
}
