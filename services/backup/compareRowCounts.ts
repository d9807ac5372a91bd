import type { RowCounts } from '@/db/backup';
import type { Schema } from '@/db/schema';
import { calculateSum } from '@/utils/calculateSum';

const NAMED_TABLES = [
  'activityEntries',
  'submittedReports',
  'returnVisits',
  'visits',
  'goals',
  'highlights',
  'bookmarks',
  'verseNotes',
  'territories',
  'images',
  'witnessPoints',
  'members',
  'memberReports',
  'assignments',
] as const satisfies (keyof Schema)[];

/** Onboarding alone fills these, so they do not count as records. */
const SETTING_TABLES: (keyof Schema)[] = ['settings', 'roleChanges'];

const CATEGORIES = [...NAMED_TABLES, 'other'] as const;

function countCategory(rowCounts: RowCounts, category: (typeof CATEGORIES)[number]): number {
  if (category !== 'other') return rowCounts[category];
  const knownCounts = [...NAMED_TABLES, ...SETTING_TABLES].map((name) => rowCounts[name]);
  return calculateSum(Object.values(rowCounts)) - calculateSum(knownCounts);
}

/** Returns one row per category that has records on either side. `other` sums the tables not named here. */
export function compareRowCounts(archiveRowCounts: RowCounts, deviceRowCounts: RowCounts | null) {
  return CATEGORIES.map((category) => ({
    category,
    archiveCount: countCategory(archiveRowCounts, category),
    deviceCount: deviceRowCounts && countCategory(deviceRowCounts, category),
  })).filter(({ archiveCount, deviceCount }) => archiveCount + (deviceCount ?? 0) > 0);
}
