import { BADGE_DEFINITIONS, type BadgeDefinition } from './definitions';
import { createFamilyValue, type ThresholdFamily } from './familyValues';
import { evaluateGoalBadges } from './goalBadges';
import type { ActivityHistory, Badge } from './history';

/** Groups the threshold badges that are not yet awarded. A complete family is absent, and its records are never read. */
export function groupPendingDefinitions(awardedBadges: Badge[]): Map<ThresholdFamily, BadgeDefinition[]> {
  const awardedCodes = new Set(awardedBadges.map(({ code }) => code));
  const definitionsByFamily = new Map<ThresholdFamily, BadgeDefinition[]>();
  for (const definition of BADGE_DEFINITIONS) {
    const { code, family } = definition;
    if (family !== 'goal_met' && !awardedCodes.has(code))
      definitionsByFamily.set(family, [...(definitionsByFamily.get(family) ?? []), definition]);
  }
  return definitionsByFamily;
}

/** Returns every badge that the user holds: `awardedBadges`, less a withdrawn `goal_met`, plus what the records earn. */
export function evaluateBadges(activityHistory: ActivityHistory): Badge[] {
  const goalBadges = evaluateGoalBadges(activityHistory);
  const badges: Badge[] = activityHistory.awardedBadges.filter(({ goalPeriod }) => !goalPeriod);
  for (const [family, definitions] of groupPendingDefinitions(badges)) {
    const familyValue = createFamilyValue(family, activityHistory, goalBadges);
    for (const { code, threshold } of definitions) {
      const earnedDate = familyValue.findEarnedDate(threshold);
      if (earnedDate) badges.push({ code, earnedDate });
    }
  }
  return [...badges, ...goalBadges];
}
