import type { AwardedBadge, MetGoalPeriod } from '@/domain/badges';

export interface BadgeTables {
  /** The badges that are awarded once. */
  badges: Omit<AwardedBadge, 'goalPeriod'>;
  /** One `goal_met` badge per metric and period. */
  goalBadges: MetGoalPeriod & Pick<AwardedBadge, 'earnedDate' | 'earnedAt'>;
}
