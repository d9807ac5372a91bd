export * from './definitions';
export * from './evaluateBadges';
export * from './format';
export {
  type ActivityHistory,
  type AwardedBadge,
  type Badge,
  getBadgeKey,
  type MetGoalPeriod,
} from './history';
export * from './overview';
export { calculateMonthStreak, STREAK_UNITS, type StreakUnit } from './streaks';
