import { t } from '@/constants/text';
import type { AllRecords } from '@/db/privacy';
import { type AwardedBadge, BADGE_DEFINITIONS, formatBadgeName, formatMetGoalPeriod } from '@/domain/badges';
import { addMonths } from '@/domain/dates';
import type { Goal } from '@/domain/goals';
import type { Worksheet } from '@/services/documents/workbook';

import { buildWorksheet } from './worksheet';

/** Returns `goal` once for each target that it has had, with the months in which that target applied. */
function splitByTarget(goal: Goal): Goal[] {
  return [...goal.previousTargets, goal]
    .map(({ target, endMonth }, index) => ({
      ...goal,
      target,
      startMonth: index === 0 ? goal.startMonth : addMonths(goal.previousTargets[index - 1].endMonth, 1),
      endMonth,
    }))
    .filter(({ startMonth, endMonth }, index) => index === 0 || endMonth === null || startMonth <= endMonth);
}

export function buildGoalWorksheets({ goals, awayPeriods, badges, goalBadges }: AllRecords): Worksheet[] {
  const awards: AwardedBadge[] = [...badges, ...goalBadges];
  const namedAwards = BADGE_DEFINITIONS.flatMap((definition) =>
    awards
      .filter(({ code }) => code === definition.code)
      .map((award) => ({ ...award, name: formatBadgeName(definition) })),
  );
  return [
    buildWorksheet('goals', goals.flatMap(splitByTarget), (goal) => ({
      goal: t(`goals.metrics.${goal.metric}`),
      target: goal.target,
      period: t(`goals.periods.${goal.period}`),
      start: goal.startMonth,
      end: goal.endMonth,
    })),
    buildWorksheet('awayPeriods', awayPeriods, (period) => ({
      start: period.startDate,
      end: period.endDate,
    })),
    buildWorksheet('badges', namedAwards, ({ name, earnedDate, goalPeriod }) => ({
      name,
      earnedDate,
      goal: goalPeriod ? formatMetGoalPeriod(goalPeriod) : null,
    })),
  ];
}
