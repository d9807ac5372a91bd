import { insertRows } from '@/db/queries';
import { toTerritoryRow } from '@/db/territories';
import { addDays } from '@/domain/dates';
import { TERRITORY_STATUSES } from '@/domain/territories';
import { attachMaps } from '@/services/territories';

import { drawSampleMap } from './mapImage';
import type { SampleOptions } from './sampleSizes';

const DISTRICTS = [
  'Riverside',
  'Old Town',
  'Mill Lane',
  'Harbour',
  'Orchard Park',
  'Linden Hill',
  'Station Quarter',
];
const SECTORS = ['North', 'East', 'South', 'West', 'Flats', 'Shops', 'Centre'];
const NOTES = ['Evenings are best. The flats have an entry phone.', '', 'Do not call at 14 Mill Lane.', ''];

export async function insertTerritorySamples({
  context,
  database,
  size,
  random,
  today,
}: SampleOptions): Promise<void> {
  const territories = Array.from({ length: size.memberCount }, (_, index) => {
    const status = TERRITORY_STATUSES[(index + 1) % TERRITORY_STATUSES.length];
    const lastWorkedAt = addDays(today, -random.getInteger(60, 400));
    const isCheckedOut = status === 'checked_out';
    return toTerritoryRow({
      id: random.createUuid(),
      number: String(index + 1),
      name: `${DISTRICTS[index % DISTRICTS.length]} ${SECTORS[Math.floor(index / DISTRICTS.length) % SECTORS.length]}`,
      notes: NOTES[index % NOTES.length],
      status,
      checkedOutAt: addDays(isCheckedOut ? today : lastWorkedAt, -random.getInteger(7, 50)),
      checkedInAt: isCheckedOut ? null : lastWorkedAt,
      lastWorkedAt,
    });
  });
  await insertRows(database, 'territories', territories);

  const maps = [drawSampleMap(random), drawSampleMap(random)];
  for (const [index, { id }] of territories.slice(0, territories.length / 16).entries())
    await attachMaps(context, id, index === 0 ? maps : [maps[index % maps.length]]);
}
