import { useState } from 'react';

import { addMonths, type Month, toMonthIndex } from '@/domain/dates';
import { PERIOD_MONTH_COUNTS, type PeriodUnit } from '@/domain/goals';

/**
 * Returns the props of a period picker. The selection is an offset from `latestStartMonth`, so it
 * follows a new month and a changed year start.
 */
export function usePeriodSelection(period: PeriodUnit, latestStartMonth: Month) {
  const [monthOffset, setMonthOffset] = useState(0);
  return {
    value: addMonths(latestStartMonth, monthOffset - (monthOffset % PERIOD_MONTH_COUNTS[period])),
    maximumMonth: latestStartMonth,
    onChange: (month: Month) => setMonthOffset(toMonthIndex(month) - toMonthIndex(latestStartMonth)),
  };
}
