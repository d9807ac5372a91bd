import { awardBadges } from '@/services/badges';

import type { SampleOptions } from './sampleSizes';

export async function insertBadgeSamples({ context }: SampleOptions): Promise<void> {
  await awardBadges(context);
}
