import { getToday, type ServiceContext } from '@/services/context';

import { insertActivitySamples } from './activity';
import { insertAssignmentSamples } from './assignments';
import { insertBadgeSamples } from './badges';
import { insertBibleSamples } from './bible';
import { insertCongregationSamples } from './congregation';
import { insertGoalSamples } from './goals';
import { insertPrivacySamples } from './privacy';
import { createRandom } from './random';
import { insertReportSamples } from './reports';
import { SAMPLE_SIZES, type SampleName } from './sampleSizes';
import { insertTerritorySamples } from './territories';
import { insertVisitSamples } from './visits';
import { insertWitnessingSamples } from './witnessing';

export type { SampleName };

const GENERATORS = [
  insertActivitySamples,
  insertVisitSamples,
  insertReportSamples,
  insertGoalSamples,
  insertBadgeSamples,
  insertCongregationSamples,
  insertAssignmentSamples,
  insertBibleSamples,
  insertTerritorySamples,
  insertWitnessingSamples,
  insertPrivacySamples,
];

/** Fills an empty database with a regular pioneer's made-up history, ending today. */
export async function insertSampleData(
  context: ServiceContext,
  sampleName: SampleName,
  seed = 1,
): Promise<void> {
  const options = {
    context,
    database: context.database,
    size: SAMPLE_SIZES[sampleName],
    today: getToday(context),
  };
  // Separate generators keep one feature's data stable when another's changes.
  for (const [index, insertSamples] of GENERATORS.entries())
    await insertSamples({ ...options, random: createRandom(seed * 100 + index) });
}
