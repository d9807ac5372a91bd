import { THEMES_BY_NAME } from '@/constants/theme';
import { formatMonth, formatNumber, listMonths } from '@/domain/dates';
import { buildReviewChart, type YearReview } from '@/domain/yearReview';
import { buildHtml, type Html } from '@/services/documents/html';

const { colors } = THEMES_BY_NAME.light;
const SERIES_COLORS = [colors.accent, colors.gold];
const COLUMN_WIDTH = 56;
const BAR_WIDTH = 32;
const MAX_BAR_HEIGHT = 120;
const BASELINE_Y = 140;

/** The app's charts need React, so the document draws its own bars. */
export function buildChartHtml(
  review: YearReview,
  { metric, bestValue }: NonNullable<YearReview['highlight']>,
): Html {
  const { label, series, axisUnit } = buildReviewChart(review, metric);
  const toHeight = (value: number) => (value / bestValue) * MAX_BAR_HEIGHT;

  const columns = listMonths(review.startMonth, review.endMonth).map((month, index) => {
    const centerX = (index + 0.5) * COLUMN_WIDTH;
    let stackValue = 0;
    const bars = series.map(({ values }, seriesIndex) => {
      const value = values[index] ?? 0;
      stackValue += value;
      return buildHtml`<rect x="${centerX - BAR_WIDTH / 2}" y="${BASELINE_Y - toHeight(stackValue)}"
        width="${BAR_WIDTH}" height="${toHeight(value)}" fill="${SERIES_COLORS[seriesIndex]}"/>`;
    });
    const valueLabel = buildHtml`<text x="${centerX}" y="${BASELINE_Y - toHeight(stackValue) - 6}"
      fill="${colors.text}" font-weight="600">${formatNumber(stackValue / axisUnit)}</text>`;
    return buildHtml`${bars}${stackValue > 0 && valueLabel}<text x="${centerX}" y="${BASELINE_Y + 17}"
      fill="${colors.secondaryText}">${formatMonth(month, 'monthNameShort')}</text>`;
  });

  const legendItems = series.map(
    (item, index) => buildHtml`<span><b style="color: ${SERIES_COLORS[index]}">■</b> ${item.label}</span>`,
  );
  return buildHtml`<section><h2>${label}</h2>
    <svg viewBox="0 0 ${12 * COLUMN_WIDTH} ${BASELINE_Y + 22}" font-size="12" text-anchor="middle">
      ${columns}<path d="M0 ${BASELINE_Y}h${12 * COLUMN_WIDTH}" stroke="${colors.outline}"/>
    </svg>${series.length > 1 && buildHtml`<div class="legend">${legendItems}</div>`}</section>`;
}
