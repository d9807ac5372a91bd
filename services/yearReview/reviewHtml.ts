import { t } from '@/constants/text';
import { BRAND_COLORS, THEMES_BY_NAME } from '@/constants/theme';
import { type BadgeAwards, formatBadgeName, STREAK_UNITS } from '@/domain/badges';
import { formatDay, formatMonth, formatNumber } from '@/domain/dates';
import {
  formatBestMonth,
  formatReviewHeadline,
  listReviewFields,
  listReviewFigures,
  type YearReview,
} from '@/domain/yearReview';
import { buildBadgeSvg } from '@/services/badges';
import { buildHtml, buildHtmlTable, type Html } from '@/services/documents/html';
import { joinDetails } from '@/utils/text';

import { buildChartHtml } from './chartHtml';

const { colors } = THEMES_BY_NAME.light;

const REVIEW_CSS = `
  .hero { display: flex; justify-content: space-between; align-items: center; gap: 24px; padding: 18px 24px;
    border-radius: 16px; background: linear-gradient(45deg, ${BRAND_COLORS.headerGradient.join()});
    color: ${colors.onHeaderSecondary}; overflow-wrap: anywhere; }
  .hero strong { display: block; font-size: 32px; color: ${colors.onHeader}; }
  .hero aside { flex: none; text-align: right; }
  .hero aside strong { font-size: 17px; color: ${colors.gold}; }
  .figures { display: flex; flex-wrap: wrap; gap: 8px; }
  .figures div { flex: 1 0 20%; padding: 8px 12px; border-radius: 10px; background: ${colors.raisedSurface}; }
  .figures strong { display: block; font-size: 18px; white-space: nowrap; }
  .legend { display: flex; justify-content: center; gap: 16px; }
  figure { display: inline-block; width: 16.6%; margin: 0 0 10px; font-size: 11px; text-align: center; vertical-align: top; }
  figure svg { width: 72px; height: 72px; }
  figcaption strong { display: block; padding: 0 6px; }
  td + td, th + th { text-align: right; }
  td { white-space: nowrap; }
  table { font-size: 12px; }`;

function buildSection(title: string, content: Html | Html[]): Html {
  return buildHtml`<section><h2>${title}</h2>${content}</section>`;
}

function buildFigures(figures: { label: string; value: string }[]): Html {
  const items = figures.map(({ label, value }) => buildHtml`<div><strong>${value}</strong>${label}</div>`);
  return buildHtml`<div class="figures">${items}</div>`;
}

function buildHero(review: YearReview, reporterName: string): Html {
  const { range, title, subtitle } = formatReviewHeadline(review);
  const bestMonth = review.highlight && formatBestMonth(review, review.highlight);
  return buildHtml`<div class="hero"><div>${joinDetails([reporterName, range])}<strong>${title}</strong>${subtitle}</div>
    ${bestMonth && buildHtml`<aside><strong>${bestMonth.title}</strong>${bestMonth.subtitle}</aside>`}</div>`;
}

function buildBadgeFigure({ definition, awards }: BadgeAwards): Html {
  const name = joinDetails(
    [formatBadgeName(definition), awards.length > 1 && t('badges.repeatCount', { n: awards.length })],
    ' ',
  );
  return buildHtml`<figure>${buildBadgeSvg(definition, definition.code)}
    <figcaption><strong>${name}</strong>${formatDay(awards[0].earnedDate)}</figcaption></figure>`;
}

function buildMonthTable(review: YearReview): Html {
  const fields = listReviewFields(review);
  const table = buildHtmlTable({
    header: [t('yearReview.month'), t('yearReview.participated'), ...fields.map(({ label }) => label)],
    rows: review.monthlyTotals.map((totals) => [
      formatMonth(totals.month, 'monthShort'),
      t(totals.participated ? 'common.yes' : 'common.no'),
      ...fields.map(({ name, formatValue }) => formatValue(totals[name])),
    ]),
  });
  return buildHtml`${table}${review.totals.studies > 0 && buildHtml`<p>${t('yearReview.studiesNote')}</p>`}`;
}

/** `reporterName` is the user's own name, and may be empty. */
export function buildReviewHtml(review: YearReview, reporterName: string): Html {
  const figures = listReviewFigures(review);
  const streakFigures = STREAK_UNITS.map((unit) => ({
    label: t(`badges.streaks.units.${unit}`, { count: review.streaks[unit].bestLength }),
    value: formatNumber(review.streaks[unit].bestLength),
  }));
  const sections = [
    buildHero(review, reporterName),
    figures.length > 0 && buildSection(t('yearReview.totals'), buildFigures(figures)),
    review.highlight && buildChartHtml(review, review.highlight),
    buildSection(t('yearReview.streaks'), buildFigures(streakFigures)),
    review.badges.length > 0 && buildSection(t('yearReview.badges'), review.badges.map(buildBadgeFigure)),
    buildSection(t('yearReview.months'), buildMonthTable(review)),
  ];
  return buildHtml`<style>${{ markup: REVIEW_CSS }}</style>${sections}`;
}
