import { type Day, getMonthOf, getReportingMonth, type Month } from '@/domain/dates';
import type { Role } from '@/domain/roles';

import type { MonthCounts } from './monthTotals';

/** What a report says. */
export interface ReportFigures {
  participated: boolean;
  /** Field time plus the minutes carried in. */
  minutes: number;
  carriedOutMinutes: number;
  creditMinutes: number;
  studies: number;
  returnVisits: number;
  placements: number;
  videos: number;
  comment: string;
}

export interface MonthReport {
  month: Month;
  role: Role;
  figures: ReportFigures;
  carriedInMinutes: number;
  isCarryOverEnabled: boolean;
  isMarkedParticipated: boolean;
  submission: { figures: ReportFigures; submittedDate: Day } | null;
}

export function hasChangedSinceSubmission({ figures, submission }: MonthReport): boolean {
  return (
    submission !== null &&
    (Object.keys(figures) as (keyof ReportFigures)[]).some((key) => figures[key] !== submission.figures[key])
  );
}

/** Returns the month on which the personal report opens. `counts` and `isSubmitted` describe the reporting month. */
export function getPersonalReportMonth({
  currentDate,
  onboardedDate,
  counts,
  isSubmitted,
}: {
  currentDate: Day;
  onboardedDate: Day;
  counts: MonthCounts;
  isSubmitted: boolean;
}): Month {
  const reportingMonth = getReportingMonth(currentDate);
  const hasActivity = counts.participated || counts.creditMinutes + counts.placements + counts.videos > 0;
  const isSkipped = isSubmitted || (reportingMonth < getMonthOf(onboardedDate) && !hasActivity);
  return isSkipped ? getMonthOf(currentDate) : reportingMonth;
}
