import type { SampleOptions } from './sampleSizes';

export async function insertTerritorySamples(_options: SampleOptions): Promise<void> {}
