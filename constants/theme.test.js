import { HIGHLIGHT_COLORS } from '@/domain/bible';

import { BRAND_COLORS, THEMES_BY_NAME } from './theme';

function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hex) => parseInt(hex, 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((hexColor) => calculateLuminance(hexColor) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TONES = ['accent', 'success', 'warning', 'danger'];
const COLOR_PAIRS = [
  ...['text', 'secondaryText', ...TONES].flatMap((text) =>
    ['background', 'surface', 'raisedSurface'].map((surface) => [text, surface]),
  ),
  ...TONES.flatMap((tone) => [
    [tone, `${tone}Surface`],
    ['text', `${tone}Surface`],
  ]),
  ...HIGHLIGHT_COLORS.flatMap((color) => [
    ['text', `${color}Highlight`],
    ['accent', `${color}Highlight`],
  ]),
  ['onAccent', 'accent'],
  ['onGold', 'gold'],
  ['gold', 'toast'],
  ['onHeaderSecondary', 'header'],
  ['gold', 'header'],
];

test.each(Object.values(THEMES_BY_NAME))('every text color of the $name theme meets WCAG AA', (theme) => {
  const colors = { ...theme.colors, header: BRAND_COLORS.headerGradient.at(-1) };
  expect(
    COLOR_PAIRS.filter(([text, surface]) => calculateContrast(colors[text], colors[surface]) < 4.5),
  ).toEqual([]);
});
