import { upsertWitnessPoint } from '@/db/witnessing';

import type { SampleOptions } from './sampleSizes';

const POINTS = [
  { kind: 'cart', name: 'Central Station', placeText: 'Main entrance, beside the clock' },
  { kind: 'place', name: 'Harbour Walk', placeText: 'The benches by the ferry pier' },
  { kind: 'cart', name: 'Library Corner', placeText: 'Under the arcade when it rains' },
  { kind: 'place', name: 'Market Square', placeText: 'North side, opposite the fountain' },
  { kind: 'cart', name: 'University Gate', placeText: 'At the Linden Avenue bus stop' },
] as const;

export async function insertWitnessingSamples({ database, size, random }: SampleOptions): Promise<void> {
  const pointCount = Math.max(POINTS.length, size.personCount / 10);
  await database.transaction().execute(async (transaction) => {
    for (let index = 0; index < pointCount; index++) {
      const point = POINTS[index % POINTS.length];
      await upsertWitnessPoint(transaction, {
        ...point,
        id: random.createUuid(),
        name: index < POINTS.length ? point.name : `${point.name} ${Math.floor(index / POINTS.length) + 1}`,
        lat: index === 0 ? 51.5308 : null,
        lng: index === 0 ? -0.1238 : null,
        slots: Array.from({ length: 3 - (index % 3) }, () => {
          const startHour = random.getInteger(10, 16);
          return {
            weekday: random.getInteger(1, 7),
            startTime: `${startHour}:00`,
            endTime: `${startHour + 2}:00`,
            assignee: random.getBoolean(0.8) ? random.createName() : '',
          };
        }),
      });
    }
  });
}
