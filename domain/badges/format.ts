import { t } from '@/constants/text';
import { formatDay } from '@/domain/dates';
import { formatPeriod } from '@/domain/goals';
import { joinDetails } from '@/utils/text';

import type { BadgeDefinition } from './definitions';
import type { MetGoalPeriod } from './history';
import type { BadgeStatus } from './overview';

export function formatBadgeName({ family, threshold }: BadgeDefinition): string {
  return t(`badges.families.${family}.name`, { n: threshold });
}

export function formatBadgeRequirement({ family, threshold }: BadgeDefinition): string {
  return t(`badges.families.${family}.requirement`, { n: threshold });
}

/** Returns when the badge was earned, or the progress toward it. */
export function formatBadgeStatus({ definition, awards, progress }: BadgeStatus): string {
  if (progress?.value === 0 && definition.threshold === 1) return t('badges.progress.none');
  if (progress)
    return t(`badges.progress.${definition.code === 'goal_met' ? 'percentage' : 'count'}`, progress);
  const date = formatDay(awards[0].earnedDate);
  return awards.length > 1
    ? t('badges.earnedRepeatedly', { n: awards.length, date })
    : t('badges.earnedOn', { date });
}

export function formatMetGoalPeriod({ metric, period, startMonth }: MetGoalPeriod): string {
  return joinDetails([t(`goals.metrics.${metric}`), formatPeriod(period, startMonth)]);
}
