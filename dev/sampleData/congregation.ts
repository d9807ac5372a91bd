import type { SampleOptions } from './sampleSizes';

export async function insertCongregationSamples(_options: SampleOptions): Promise<void> {}
