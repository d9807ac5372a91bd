import { suggestNextSlot } from '@/domain/witnessing';
import { createTestContext } from '@/tests/support/testContext';

import { deleteWitnessPoint, getWitnessPoint, listWitnessPoints, saveWitnessPoint } from '.';

const SLOT = { weekday: 6, startTime: '09:00', endTime: '11:00', assignee: 'Inês' };

async function listNames(context, searchQuery = '') {
  const points = await listWitnessPoints(context, searchQuery, { offset: 0, limit: 50 });
  return points.map((point) => point.name);
}

test('a point accepts decimal commas, and returns its slots in weekly order', async () => {
  const context = await createTestContext();
  const slots = [{ ...SLOT, weekday: 1 }, { ...SLOT, startTime: '08:00' }, SLOT];
  const fields = { kind: 'cart', name: 'Station', placeText: 'By the clock' };
  const id = await saveWitnessPoint(context, {
    ...fields,
    lat: '51,5',
    lng: ' -0,12',
    slots: [...slots].reverse(),
  });
  expect(await getWitnessPoint(context, id)).toEqual({ ...fields, id, lat: 51.5, lng: -0.12, slots });
});

test('editing replaces the slots and the search text, and deleting removes the slots', async () => {
  const context = await createTestContext();
  const id = await saveWitnessPoint(context, { name: 'Cart 10', slots: [SLOT, SLOT] });
  await saveWitnessPoint(context, { name: 'cart 2' });
  expect(await listNames(context)).toEqual(['cart 2', 'Cart 10']);
  expect(await listNames(context, 'INES')).toEqual(['Cart 10']);

  const slots = [{ ...SLOT, assignee: '{"Jo" \\ O\'Neill}' }];
  await saveWitnessPoint(context, { name: 'Cart 10', slots }, id);
  expect((await getWitnessPoint(context, id)).slots).toEqual(slots);
  expect(await listNames(context, 'ines')).toEqual([]);

  await deleteWitnessPoint(context, id);
  expect(await listNames(context)).toEqual(['cart 2']);
  expect(await context.database.selectFrom('witnessSlots').selectAll().execute()).toEqual([]);
});

test.each([
  ['slots.0.endTime', { slots: [{ ...SLOT, endTime: '09:00' }] }],
  ['slots.1.endTime', { slots: [SLOT, { ...SLOT, endTime: '08:59' }] }],
  ['slots.0.weekday', { slots: [{ ...SLOT, weekday: 0 }] }],
  ['slots', { slots: Array(51).fill(SLOT) }],
  ['lat', { lat: '90,1', lng: '0' }],
  ['lng', { lat: '51,5' }],
  ['name', { name: ' ' }],
])('saveWitnessPoint rejects an invalid %s', async (fieldName, input) => {
  const context = await createTestContext();
  await expect(saveWitnessPoint(context, { name: 'Station', ...input })).rejects.toMatchObject({ fieldName });
  expect(await listNames(context)).toEqual([]);
});

test('suggestNextSlot continues the day, and wraps from Sunday night to Monday', () => {
  expect(suggestNextSlot({ weekday: 7, endTime: '21:30' })).toMatchObject({
    weekday: 7,
    startTime: '21:30',
    endTime: '23:30',
  });
  expect(suggestNextSlot({ weekday: 7, endTime: '22:00' })).toMatchObject({ weekday: 1, startTime: '09:00' });
});
