import { buildGrain, buildPolygon, getPolarPoint } from './geometry';

/** An ear of wheat that curves up the left side of the frame. The right side is its mirror image. */
function buildWreathSide(pairCount: number): string {
  return Array.from({ length: pairCount }, (_, index) => {
    const angle = 208 + index * 11.5;
    const offsets = index === pairCount - 1 ? [-36, 40, 4] : [-30, 38];
    return offsets
      .map((offset) => buildGrain(getPolarPoint(49, angle), angle + 90 + offset, offset === 4 ? 17 : 12.5))
      .join('');
  }).join('');
}

const SPARKLE_PATH = buildPolygon(8, [8, 2], 0, [-47, -47]) + buildPolygon(8, [5, 1.4], 0, [-51, 46]);
const GEM_PATH =
  'M-8 -56L-5 -48H-14ZM-8 -56H8L5 -48H-5ZM8 -56L14 -48H5ZM-14 -48H-5L0 -33ZM-5 -48H5L0 -33ZM5 -48H14L0 -33Z';

/** Tiers differ in outline as well as in metal. `sidePath` is mirrored behind the frame; `topPath` overlaps it. */
export const TIER_ORNAMENTS = {
  bronze: { sidePath: null, topPath: null },
  silver: { sidePath: buildWreathSide(5), topPath: null },
  gold: { sidePath: buildWreathSide(9), topPath: buildPolygon(10, [12, 5.6], 0.12, [0, -44]) },
  diamond: { sidePath: buildWreathSide(10) + SPARKLE_PATH, topPath: GEM_PATH },
};

/** The left ribbon of a badge that has no tier. */
export const RIBBON_PATH = 'M-23 18L-40 51L-27 49.5L-20 60L-2 26Z';
export const RIBBON_STRIPE_PATH = 'M-13 22L-26.4 48.4';

export const DIGIT_ADVANCE = 10;

/** Strokes on a 7 × 11 grid, indexed by digit, so the art needs no font in the app or in a PDF. No threshold has an 8 or a 9. */
export const DIGIT_PATHS = [
  'M3.5 0C1 0 .2 2.4 .2 5.5S1 11 3.5 11S6.8 8.6 6.8 5.5S6 0 3.5 0Z',
  'M1.2 2.2L4.4 0V11',
  'M.4 2.2C1.2 -.9 6.4 -.8 6.4 3C6.4 5.6 2.6 8 .4 11H6.8',
  'M.6 1.2C2.6 -.9 6.3 0 6.3 2.7C6.3 4.4 4.8 5.2 3 5.2C5.2 5.2 6.7 6.2 6.7 8C6.7 11.2 2.2 11.8 .3 9.6',
  'M5.2 11V0L0 7.8H7.2',
  'M6.2 0H1.4L.9 4.9C3.4 3.4 6.7 4.5 6.7 7.5C6.7 11.2 2.4 11.8 .4 9.7',
  'M6 .6C2.6 -1.2 .3 1.6 .3 6.4C.3 9.4 1.6 11 3.6 11C7.8 11 7.8 4.5 3.7 4.5C2.2 4.5 .9 5.4 .3 6.8',
  'M.2 0H6.8L2.4 11',
];
