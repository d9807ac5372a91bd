import { t } from '@/constants/text';
import type { AllRecords } from '@/db/privacy';
import { formatDuration } from '@/domain/dates';
import type { Worksheet } from '@/services/documents/workbook';

import { BOOLEAN_LABELS, buildWorksheet, indexById, toDateTimeCell, toDayCell } from './worksheet';

export function buildActivityWorksheets({ entries, people, visits }: AllRecords): Worksheet[] {
  const kindLabels = t('activity.kinds', { returnObjects: true });
  const outcomeLabels = t('visits.outcomes', { returnObjects: true });
  const peopleById = indexById(people);
  return [
    buildWorksheet('entries', entries, (entry) => ({
      date: entry.date,
      kind: kindLabels[entry.kind],
      minutes: entry.minutes,
      placements: entry.placements,
      videos: entry.videos,
      note: entry.note,
    })),
    buildWorksheet('people', people, (person) => ({
      name: person.label,
      address: person.addressText,
      topic: person.topic,
      description: person.description,
      isStudy: BOOLEAN_LABELS[person.isStudy],
      nextVisit: toDateTimeCell(person.nextVisitAt),
      addedDate: toDayCell(person.createdAt),
      lat: person.lat,
      lng: person.lng,
    })),
    buildWorksheet('visits', visits, (visit) => ({
      date: visit.date,
      name: peopleById[visit.returnVisitId].label,
      // Distinguishes people who have the same label.
      address: peopleById[visit.returnVisitId].addressText,
      outcome: outcomeLabels[visit.outcome],
      isStudy: BOOLEAN_LABELS[visit.isStudy],
      note: visit.note,
    })),
  ];
}

export function buildReportWorksheets({
  monthTotals,
  submittedReports,
  monthRecords,
}: AllRecords): Worksheet[] {
  return [
    buildWorksheet('monthTotals', monthTotals, (totals) => ({
      month: totals.month,
      fieldTime: formatDuration(totals.fieldMinutes),
      creditTime: formatDuration(totals.creditMinutes),
      studies: totals.studies,
      returnVisits: totals.returnVisits,
      placements: totals.placements,
      videos: totals.videos,
    })),
    buildWorksheet('submittedReports', submittedReports, (report) => ({
      month: report.month,
      submittedDate: report.submittedDate,
      participated: BOOLEAN_LABELS[report.participated],
      fieldTime: formatDuration(report.minutes),
      carriedTime: formatDuration(report.carriedOutMinutes),
      creditTime: formatDuration(report.creditMinutes),
      studies: report.studies,
      returnVisits: report.returnVisits,
      placements: report.placements,
      videos: report.videos,
      comment: report.comment,
    })),
    buildWorksheet('monthRecords', monthRecords, (record) => ({
      month: record.month,
      isMarkedParticipated: BOOLEAN_LABELS[record.isMarkedParticipated],
      fieldTime: formatDuration(record.manualFieldMinutes),
      creditTime: formatDuration(record.manualCreditMinutes),
      studies: record.manualStudies,
      returnVisits: record.manualReturnVisits,
      placements: record.manualPlacements,
      videos: record.manualVideos,
      comment: record.comment,
      retainedStudies: record.retainedStudies,
      retainedReturnVisits: record.retainedReturnVisits,
    })),
  ];
}
