import { t } from '@/constants/text';
import { selectActivityDates, selectGoalBadges, selectThresholdBadges } from '@/db/badges';
import { reportTemplateStore, selectMonthTotals } from '@/db/reports';
import { addMonths, formatYear, getFirstDay, getLastDay, getMonthOf, type Month } from '@/domain/dates';
import { buildYearReview, type YearReview } from '@/domain/yearReview';
import { getToday, type ServiceContext } from '@/services/context';
import { buildHtmlDocument } from '@/services/documents/html';
import { sharePdf } from '@/services/sharing';

import { buildReviewHtml } from './reviewHtml';

/** Reads totals and badges only, so the review cannot contain another person's name. */
export async function getYearReview(context: ServiceContext, startMonth: Month): Promise<YearReview> {
  const { database } = context;
  const currentDate = getToday(context);
  const [lastMonth] = [addMonths(startMonth, 11), getMonthOf(currentDate)].sort();
  return buildYearReview(startMonth, {
    currentDate,
    ...(await selectActivityDates(database, getFirstDay(startMonth), getLastDay(lastMonth))),
    monthlyTotals: await selectMonthTotals(database, startMonth, lastMonth),
    awardedBadges: [
      ...(await selectThresholdBadges(database)),
      ...(await selectGoalBadges(database, startMonth)),
    ],
  });
}

export async function shareYearReview(context: ServiceContext, startMonth: Month): Promise<void> {
  const { reporterName } = await reportTemplateStore.read(context.database);
  const title = t('yearReview.documentTitle', { year: formatYear(startMonth) });
  const body = buildReviewHtml(await getYearReview(context, startMonth), reporterName);
  await sharePdf(context.platform, { baseName: title, html: buildHtmlDocument(title, body) });
}
