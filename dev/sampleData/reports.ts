import { upsertSubmission } from '@/db/reports';
import { addDays, addMonths, getFirstDay, getMonthOf, listMonths } from '@/domain/dates';
import { MODULES_BY_MODE } from '@/domain/settings';
import { getMonthReport, saveReportTemplate, setRole } from '@/services/reports';
import { updateSettings } from '@/services/settings';

import type { SampleOptions } from './sampleSizes';

export async function insertReportSamples({
  context,
  database,
  size,
  random,
  today,
}: SampleOptions): Promise<void> {
  const onboardedDate = addDays(today, -size.dayCount);
  await updateSettings(context, { mode: 'advanced', modules: MODULES_BY_MODE.advanced, onboardedDate });
  await saveReportTemplate(context, { reporterName: 'Hannah Berg' });
  await setRole(context, { role: 'regular_pioneer', month: getMonthOf(onboardedDate) });
  for (const month of listMonths(getMonthOf(onboardedDate), addMonths(getMonthOf(today), -2))) {
    const submittedDate = addDays(getFirstDay(addMonths(month, 1)), random.getInteger(0, 6));
    const { figures } = await getMonthReport(context, month);
    await upsertSubmission(database, {
      month,
      figures,
      submittedDate,
      submittedAt: `${submittedDate}T08:00:00.000Z`,
    });
  }
}
