const SINGLE_THRESHOLDS = { first_log: 1, first_study: 1, day_streak: 7, reports_submitted: 12, goal_met: 1 };

const TIERED_THRESHOLDS = {
  month_streak: [3, 6, 12, 24],
  week_streak: [4, 12, 26, 52],
  on_time_reports: [3, 6, 12, 24],
  goal_streak: [3, 6, 12, 24],
  return_visits: [10, 50, 250, 1000],
};

const TIERS = ['bronze', 'silver', 'gold', 'diamond'] as const;

type SingleFamily = keyof typeof SINGLE_THRESHOLDS;
type TieredFamily = keyof typeof TIERED_THRESHOLDS;
export type BadgeFamily = SingleFamily | TieredFamily;
/** Stored in the database and in backups. */
export type BadgeCode = SingleFamily | `${TieredFamily}_${number}`;

export interface BadgeDefinition {
  code: BadgeCode;
  family: BadgeFamily;
  threshold: number;
  /** Null in a family of one badge. */
  tier: (typeof TIERS)[number] | null;
}

export const TIERED_FAMILIES = Object.keys(TIERED_THRESHOLDS) as TieredFamily[];

export const BADGE_DEFINITIONS: BadgeDefinition[] = [
  ...(Object.keys(SINGLE_THRESHOLDS) as SingleFamily[]).map((family) => ({
    code: family,
    family,
    threshold: SINGLE_THRESHOLDS[family],
    tier: null,
  })),
  ...TIERED_FAMILIES.flatMap((family) =>
    TIERED_THRESHOLDS[family].map((threshold, index) => ({
      code: `${family}_${threshold}` as const,
      family,
      threshold,
      tier: TIERS[index],
    })),
  ),
];
