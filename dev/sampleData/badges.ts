import type { SampleOptions } from './sampleSizes';

export async function insertBadgeSamples(_options: SampleOptions): Promise<void> {}
