import { getDefaultReviewMonth } from '@/domain/yearReview';
import { saveEntry } from '@/services/activity';
import { awardBadges } from '@/services/badges';
import { markParticipation, saveComment, saveManualTotals, saveReportTemplate } from '@/services/reports';
import { saveReturnVisit, saveVisit } from '@/services/visits';
import { createTestContext } from '@/tests/support/testContext';

import { getYearReview, shareYearReview } from '.';

let context;
beforeEach(async () => (context = await createTestContext()));

async function readSharedHtml(startMonth) {
  await shareYearReview(context, startMonth);
  return context.device.shares.at(-1).html;
}

test.each([
  ['2027-09-20', '2027-08-31', '2027-08'],
  ['2027-09-21', '2027-08-31', '2027-09'],
  ['2027-09-02', '2027-09-01', '2027-09'],
])(
  'on %s, after onboarding on %s, the review opens on the year of %s',
  (currentDate, onboardedDate, expectedMonth) => {
    expect(getDefaultReviewMonth(currentDate, onboardedDate)).toBe(expectedMonth);
  },
);

test('the totals, streaks and badges stop at the boundaries of the year', async () => {
  for (const date of ['2026-08-30', '2026-08-31', '2026-09-01', '2026-09-02', '2026-09-03'])
    await saveEntry(context, { date, minutes: 90, placements: 2 });
  await saveManualTotals(context, { '2026-10': { hours: 3, creditHours: 2 } });
  await awardBadges(context);

  expect(await getYearReview(context, '2026-09')).toMatchObject({
    isRunning: true,
    totals: { fieldMinutes: 450, creditMinutes: 120, placements: 6 },
    participatedMonthCount: 2,
    activeDayCount: 3,
    highlight: { metric: 'hours', bestMonth: '2026-10', bestValue: 300 },
    streaks: { day: { bestLength: 3 }, week: { bestLength: 1 }, month: { bestLength: 2 } },
    badges: [{ definition: { code: 'month_streak_3' } }],
  });
  expect(await getYearReview(context, '2025-09')).toMatchObject({
    isRunning: false,
    totals: { fieldMinutes: 180 },
    badges: [{ definition: { code: 'first_log' } }],
  });
  expect((await getYearReview(context, '2026-01')).streaks.day.bestLength).toBe(5);
  expect((await getYearReview(context, '2024-09')).isEmpty).toBe(true);
});

test('the headline and the best month name credit separately', async () => {
  await saveManualTotals(context, { '2026-09': { hours: 30, creditHours: 40 } });
  const html = await readSharedHtml('2026-09');
  expect(html).toContain('<strong>30 h</strong>+ 40 h credit');
  expect(html).toContain('<strong>Best month: September</strong>30 h + 40 h credit');
});

test('a review without hours leads with the shared months and charts the first count', async () => {
  await markParticipation(context, '2026-09', true);
  expect(await readSharedHtml('2026-09')).toContain('<strong>Shared in 1 month</strong>');

  await saveManualTotals(context, { '2026-11': { studies: 2 } });
  const html = await readSharedHtml('2026-09');
  expect(html).toContain('Bible studies by month');
  expect(html).toContain('<strong>Best month: November</strong>2 Bible studies');
  expect(html).not.toContain('Hours');
});

test('the PDF escapes the reporter name and names no other person', async () => {
  await saveReportTemplate(context, { reporterName: '<b>Hannah</b>' });
  const returnVisitId = await saveReturnVisit(context, {
    label: 'Zofia',
    addressText: 'Zofia’s flat',
    isStudy: true,
  });
  await saveVisit(context, returnVisitId, { date: '2027-01-05', note: 'Zofia asked a question' });
  await saveEntry(context, { date: '2027-01-05', minutes: 60, note: 'With Zofia' });
  await saveComment(context, '2027-01', { comment: 'Zofia is studying' });
  await awardBadges(context);

  const html = await readSharedHtml('2026-09');
  expect(context.device.shares[0].path).toMatch(/\/Year-in-review-2026-27\.pdf$/);
  expect(html).toContain('&#60;b&#62;Hannah');
  expect(html).toContain('First Bible study');
  expect(html).not.toContain('Zofia');
});
