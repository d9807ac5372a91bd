import type { SampleOptions } from './sampleSizes';

export async function insertAssignmentSamples(_options: SampleOptions): Promise<void> {}
