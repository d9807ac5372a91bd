import type { SampleOptions } from './sampleSizes';

export async function insertGoalSamples(_options: SampleOptions): Promise<void> {}
