import type { SampleOptions } from './sampleSizes';

export async function insertWitnessingSamples(_options: SampleOptions): Promise<void> {}
