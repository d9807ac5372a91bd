import { insertRows } from '@/db/queries';
import { toReturnVisitRow } from '@/db/visits';
import { addDays } from '@/domain/dates';

import type { SampleOptions } from './sampleSizes';

const STALE_PEOPLE = [
  { label: 'Lady with the red bicycle', addressText: '', ageDays: 230 },
  { label: 'Mr Whitlock', addressText: '7 Chapel Row', ageDays: 400 },
  {
    label: 'Young couple above the bakery, second floor, blue door',
    addressText: '21 Quay Side',
    ageDays: 520,
  },
  { label: 'Ingrid Solheim', addressText: '3 Weavers Court', ageDays: 800 },
];

/** Adds people for each period of the "People not visited" screen. They have no visits, so no total changes. */
export function insertPrivacySamples({ database, random, today }: SampleOptions): Promise<void> {
  const rows = STALE_PEOPLE.map(({ ageDays, ...fields }) =>
    toReturnVisitRow({
      ...fields,
      id: random.createUuid(),
      description: '',
      topic: '',
      lat: null,
      lng: null,
      isStudy: false,
      nextVisitAt: null,
      createdAt: `${addDays(today, -ageDays)}T08:00:00.000Z`,
    }),
  );
  return insertRows(database, 'returnVisits', rows);
}
