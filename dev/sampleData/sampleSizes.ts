import type { Database } from '@/db/schema';
import type { Day } from '@/domain/dates';
import type { ServiceContext } from '@/services/context';

import type { Random } from './random';

export const SAMPLE_SIZES = {
  year: {
    dayCount: 500,
    entryCount: 330,
    personCount: 18,
    visitCount: 220,
    memberCount: 48,
    memberReportMonthCount: 14,
  },
  usual: {
    dayCount: 3650,
    entryCount: 3650,
    personCount: 500,
    visitCount: 5000,
    memberCount: 120,
    memberReportMonthCount: 60,
  },
  large: {
    dayCount: 3650,
    entryCount: 36_500,
    personCount: 5000,
    visitCount: 50_000,
    memberCount: 1200,
    memberReportMonthCount: 60,
  },
};

export type SampleName = keyof typeof SAMPLE_SIZES;

export interface SampleOptions {
  context: ServiceContext;
  database: Database;
  size: (typeof SAMPLE_SIZES)[SampleName];
  random: Random;
  today: Day;
}
