import { toSqlBoolean } from '@/db/columns';
import {
  deleteLaterChanges,
  selectMonthRecord,
  upsertCarryOverChange,
  upsertMonthRecord,
} from '@/db/reports';
import type { Month } from '@/domain/dates';
import {
  type CommentInput,
  commentSchema,
  type ManualTotals,
  type ManualTotalsInput,
  manualTotalsSchema,
} from '@/domain/reports';
import { parseInput } from '@/domain/validation';
import { commitChange, type ServiceContext } from '@/services/context';

export function markParticipation(context: ServiceContext, month: Month, isMarked: boolean): Promise<void> {
  return commitChange(context, ['reports'], (transaction) =>
    upsertMonthRecord(transaction, month, { isMarkedParticipated: toSqlBoolean(isMarked) }),
  );
}

export function saveComment(context: ServiceContext, month: Month, input: CommentInput): Promise<void> {
  return commitChange(context, ['reports'], (transaction) =>
    upsertMonthRecord(transaction, month, parseInput(commentSchema, input)),
  );
}

/** Applies to `month` and every later month. */
export function setCarryOver(context: ServiceContext, month: Month, isEnabled: boolean): Promise<void> {
  return commitChange(context, ['reports'], async (transaction) => {
    await deleteLaterChanges(transaction, 'carryOverChanges', month);
    await upsertCarryOverChange(transaction, month, isEnabled);
  });
}

export async function getManualTotals({ database }: ServiceContext, month: Month): Promise<ManualTotals> {
  const [record] = await selectMonthRecord(database, { month });
  if (!record) return manualTotalsSchema.parse({});
  return {
    hours: Math.floor(record.manualFieldMinutes / 60),
    minutes: record.manualFieldMinutes % 60,
    creditHours: record.manualCreditMinutes / 60,
    studies: record.manualStudies,
    returnVisits: record.manualReturnVisits,
    placements: record.manualPlacements,
    videos: record.manualVideos,
  };
}

/** Replaces the typed totals of each given month, in one transaction. */
export function saveManualTotals(
  context: ServiceContext,
  inputsByMonth: Record<Month, ManualTotalsInput>,
): Promise<void> {
  return commitChange(context, ['reports'], async (transaction) => {
    for (const [month, input] of Object.entries(inputsByMonth)) {
      const totals = parseInput(manualTotalsSchema, input);
      await upsertMonthRecord(transaction, month, {
        manualFieldMinutes: totals.hours * 60 + totals.minutes,
        manualCreditMinutes: totals.creditHours * 60,
        manualStudies: totals.studies,
        manualReturnVisits: totals.returnVisits,
        manualPlacements: totals.placements,
        manualVideos: totals.videos,
      });
    }
  });
}
