import { BAND_PATH, STALK_PATH, STALK_TRANSFORMS } from '@/constants/brandMark';

import { buildCircle, buildPolygon, buildRays, buildRoundedRect, buildScallopedCircle } from './geometry';
import type { BadgePalette } from './palettes';

/** A filled path, or a stroked one when `strokeWidth` is set. `dark` is the darker enamel color. */
export interface EmblemLayer {
  path: string;
  color: 'light' | 'accent' | 'dark';
  strokeWidth?: number;
  opacity?: number;
  transform?: string;
}

interface FamilyArt {
  framePath: string;
  enamel: BadgePalette['enamel'];
  emblem: EmblemLayer[];
}

const SHEAF_TRANSFORM = 'scale(0.62) translate(-50 -50)';

const SPROUT: EmblemLayer[] = [
  { path: 'M0 7C-14 9 -21 -1 -21 -11C-9 -12 0 -6 0 7Z', color: 'light' },
  { path: 'M0 0C-1 -14 7 -21 20 -21C21 -8 14 1 0 0Z', color: 'accent' },
  { path: 'M-3 4L-13 -4M3 -3L13 -14', color: 'dark', strokeWidth: 1.4, opacity: 0.6 },
  { path: 'M0 19V1', color: 'light', strokeWidth: 3 },
  { path: 'M-14 22Q0 10 14 22Q0 26 -14 22Z', color: 'accent' },
];

const SUNRISE: EmblemLayer[] = [
  { path: 'M-12 7A12 12 0 1 1 12 7Z', color: 'accent' },
  { path: buildRays([-78, -52, -26, 0, 26, 52, 78], [17, 24], [0, 6]), color: 'light', strokeWidth: 2.8 },
  { path: 'M-22 11H22M-12 17.5H12', color: 'light', strokeWidth: 2.8 },
];

const CLIPBOARD: EmblemLayer[] = [
  { path: buildRoundedRect(-16, -18, 32, 40, 4), color: 'light' },
  { path: buildRoundedRect(-8, -22, 16, 8, 3), color: 'accent' },
  {
    path: [-6, 3.5, 13].map((y) => `M-11 ${y}l2.4 2.4l4 -4.8M0 ${y}h10`).join(''),
    color: 'dark',
    strokeWidth: 2.2,
  },
];

const TARGET: EmblemLayer[] = [
  { path: buildCircle(21) + buildCircle(12.5), color: 'light', strokeWidth: 4 },
  { path: 'M0 0L18 -18', color: 'dark', strokeWidth: 7 },
  { path: `${buildCircle(5.5)}M13 -13V-20L20 -27L21 -21L27 -20L20 -13Z`, color: 'accent' },
  { path: 'M0 0L18 -18', color: 'accent', strokeWidth: 3 },
];

const OPEN_BOOK: EmblemLayer[] = [
  { path: 'M-25 -4V20H-5Q0 24 5 20H25V-4Z', color: 'accent' },
  { path: 'M0 -5Q-9 -12 -22 -9V16Q-9 13 0 19Q9 13 22 16V-9Q9 -12 0 -5Z', color: 'light' },
  {
    path: `M0 -4V18${[-3, 3, 9].map((y) => `M-17 ${y}q7 -1 12 2M17 ${y}q-7 -1 -12 2`).join('')}`,
    color: 'dark',
    strokeWidth: 1.4,
    opacity: 0.7,
  },
  { path: buildRays([-40, 0, 40], [14, 21], [0, -3]), color: 'accent', strokeWidth: 2.8 },
];

const FLAME: EmblemLayer[] = [
  {
    path: 'M2 -24C3 -14 17 -8 17 6A17 16 0 0 1 -17 6C-17 -1 -14 -7 -10 -11C-9 -7 -8 -5 -5 -4C-7 -12 -4 -20 2 -24Z',
    color: 'accent',
  },
  { path: 'M1 -3C2 3 9 6 9 13A9 9 0 0 1 -9 13C-9 7 -2 4 1 -3Z', color: 'light' },
];

const SHEAF: EmblemLayer[] = [
  ...STALK_TRANSFORMS.map((transform): EmblemLayer => ({
    path: STALK_PATH,
    color: 'accent',
    transform: `${SHEAF_TRANSFORM} ${transform}`,
  })),
  { path: BAND_PATH, color: 'light', transform: SHEAF_TRANSFORM },
];

const PAPER_PLANE: EmblemLayer[] = [
  { path: 'M17 -14L-10 6L-7 19L1 11Z', color: 'accent' },
  { path: 'M17 -14L-24 1L-11 6.5ZM17 -14L-5 9L10 16Z', color: 'light' },
];

const SUMMIT: EmblemLayer[] = [
  { path: 'M2 20L13 -1L24 16L21 20Z', color: 'light', opacity: 0.55 },
  { path: 'M-22 17L-3 -9L17 20H-19Z', color: 'light' },
  { path: 'M-3 -9L17 20H3L-3 9L0 3Z', color: 'dark', opacity: 0.3 },
  { path: 'M-3 -8V-24', color: 'accent', strokeWidth: 2.2 },
  { path: 'M-3 -24H13L9 -19.5L13 -15H-3Z', color: 'accent' },
];

const OPEN_DOOR: EmblemLayer[] = [
  { path: 'M-14 20V-8A14 14 0 0 1 14 -8V20Z', color: 'accent' },
  { path: 'M-14 20V-8Q-14 -16 -1 -15V16Z', color: 'dark' },
  { path: 'M-14 20V-8A14 14 0 0 1 14 -8V20M-20 20.5H20', color: 'light', strokeWidth: 3 },
  { path: buildCircle(1.7, [-5, 3]), color: 'light' },
];

/** Each family has its own frame, enamel and emblem, so none depends on color alone. */
export const FAMILY_ART = {
  first_log: { framePath: buildScallopedCircle(8, 38, 17), enamel: ['#4fb864', '#17632f'], emblem: SPROUT },
  first_study: { framePath: buildPolygon(5, [51], 0.2), enamel: ['#b552ad', '#561a63'], emblem: OPEN_BOOK },
  day_streak: { framePath: buildPolygon(24, [49, 40], 0.2), enamel: ['#f58a34', '#b23a14'], emblem: SUNRISE },
  reports_submitted: {
    framePath: buildRoundedRect(-40, -42, 80, 82, 18),
    enamel: ['#64809f', '#263852'],
    emblem: CLIPBOARD,
  },
  goal_met: { framePath: buildScallopedCircle(20, 43, 8), enamel: ['#2a5cab', '#0b1a3a'], emblem: TARGET },
  week_streak: { framePath: buildPolygon(6, [46], 0.14), enamel: ['#e5503f', '#861530'], emblem: FLAME },
  month_streak: { framePath: buildCircle(42), enamel: ['#2c9460', '#0b432e'], emblem: SHEAF },
  on_time_reports: {
    framePath: buildPolygon(4, [52], 0.24),
    enamel: ['#35a5ee', '#124c9e'],
    emblem: PAPER_PLANE,
  },
  goal_streak: {
    framePath:
      'M0 -44C12 -38 24 -36 37 -36V0C37 23 20 38 0 46C-20 38 -37 23 -37 0V-36C-24 -36 -12 -38 0 -44Z',
    enamel: ['#7c5ce0', '#2f1f7d'],
    emblem: SUMMIT,
  },
  return_visits: {
    framePath: 'M-36 32V-7A36 36 0 0 1 36 -7V32Q36 38 30 38H-30Q-36 38 -36 32Z',
    enamel: ['#19aaa8', '#08505e'],
    emblem: OPEN_DOOR,
  },
} satisfies Record<string, FamilyArt>;
