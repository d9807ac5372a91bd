import type { SampleOptions } from './sampleSizes';

export async function insertBibleSamples(_options: SampleOptions): Promise<void> {}
