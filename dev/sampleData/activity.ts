import { insertRows } from '@/db/queries';
import type { ActivityEntry } from '@/domain/activity';
import { addDays } from '@/domain/dates';

import type { SampleOptions } from './sampleSizes';

const NOTES = [
  '',
  '',
  '',
  'Door to door with Marta',
  'Cart at the station',
  'Letter writing',
  'Market, rain all morning',
];
/** About 50 hours a month, whatever the number of entries. */
const MEAN_DAILY_MINUTES = 102;

export async function insertActivitySamples({ database, size, random, today }: SampleOptions): Promise<void> {
  const daysPerEntry = size.dayCount / size.entryCount;
  const meanStepCount = Math.round((MEAN_DAILY_MINUTES * daysPerEntry) / 5);
  const entries = Array.from({ length: size.entryCount }, (_, index): ActivityEntry => {
    const date = addDays(today, -Math.floor((size.entryCount - 1 - index) * daysPerEntry));
    const createdAt = `${date}T08:00:00.000Z`;
    return {
      id: random.createUuid(),
      date,
      kind: random.getBoolean(0.06) ? 'credit' : 'field',
      minutes: 5 * random.getInteger(Math.ceil(meanStepCount * 0.3), Math.floor(meanStepCount * 1.7)),
      placements: random.pickItem([0, 0, 1, 1, 2, 3]),
      videos: random.pickItem([0, 0, 0, 1]),
      note: random.pickItem(NOTES),
      createdAt,
      updatedAt: createdAt,
    };
  });
  await insertRows(database, 'activityEntries', entries);
}
