import { t } from '@/constants/text';
import type { AllRecords } from '@/db/privacy';
import { formatWeekday } from '@/domain/dates';
import type { Worksheet } from '@/services/documents/workbook';
import { groupItems } from '@/utils/groupItems';

import { buildWorksheet, indexById } from './worksheet';

export function buildTerritoryWorksheet({ territories, maps }: AllRecords): Worksheet {
  const mapsByTerritoryId = groupItems(maps, (map) => [map.territoryId]);
  return buildWorksheet('territories', territories, (territory) => ({
    number: territory.number,
    name: territory.name,
    status: t(`territories.statuses.${territory.status}`),
    checkedOutDate: territory.checkedOutAt,
    checkedInDate: territory.checkedInAt,
    lastWorkedDate: territory.lastWorkedAt,
    mapCount: mapsByTerritoryId.get(territory.id)?.length ?? 0,
    note: territory.notes,
  }));
}

export function buildWitnessingWorksheets({ witnessPoints, witnessSlots }: AllRecords): Worksheet[] {
  const pointsById = indexById(witnessPoints);
  return [
    buildWorksheet('witnessPoints', witnessPoints, (point) => ({
      name: point.name,
      kind: t(`witnessing.kinds.${point.kind}`),
      location: point.placeText,
      lat: point.lat,
      lng: point.lng,
    })),
    buildWorksheet('witnessSlots', witnessSlots, (slot) => ({
      weekday: formatWeekday(slot.weekday),
      start: slot.startTime,
      end: slot.endTime,
      location: pointsById[slot.witnessPointId].name,
      assignee: slot.assignee,
    })),
  ];
}
