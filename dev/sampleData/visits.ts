import { insertRows } from '@/db/queries';
import { toReturnVisitRow } from '@/db/visits';
import { addDays } from '@/domain/dates';

import type { SampleOptions } from './sampleSizes';

const STREETS = ['Mill Lane', 'Orchard Road', 'Harbour Street', 'Linden Avenue', 'Station Road'];
const TOPICS = ['Why is there suffering?', 'The Kingdom', 'Family life', 'Prayer', ''];
const NOTES = [
  '',
  '',
  'Read Psalm 37 together',
  'Asked about the resurrection',
  'Busy, call again next week',
];

export async function insertVisitSamples({ database, size, random, today }: SampleOptions): Promise<void> {
  const people = Array.from({ length: size.personCount }, (_, index) =>
    toReturnVisitRow({
      id: random.createUuid(),
      label: random.createName(),
      description: random.pickItem(['', 'Works shifts; mornings are best', 'Has a friendly dog']),
      addressText: `${random.getInteger(1, 140)} ${random.pickItem(STREETS)}`,
      lat: null,
      lng: null,
      topic: random.pickItem(TOPICS),
      isStudy: index % 5 === 0,
      nextVisitAt:
        index % 2 === 0 ? `${addDays(today, (index % 60) - 2)}T${random.getInteger(14, 18)}:00` : null,
      createdAt: `${addDays(today, -size.dayCount)}T08:00:00.000Z`,
    }),
  );
  const visits = Array.from({ length: size.visitCount }, (_, index) => {
    const person = random.pickItem(people);
    return {
      id: random.createUuid(),
      returnVisitId: person.id,
      date: addDays(today, -Math.ceil(((size.visitCount - index) * size.dayCount) / size.visitCount)),
      outcome: random.getBoolean(0.8) ? ('visited' as const) : ('not_at_home' as const),
      isStudy: person.isStudy,
      note: random.pickItem(NOTES),
      entryId: null,
    };
  });
  await insertRows(database, 'returnVisits', people);
  await database.transaction().execute((transaction) => insertRows(transaction, 'visits', visits));
}
