// The wheat sheaf, on a 100 × 100 canvas. The app and the icon script both draw it from this data.

function buildGrainPair(y: number): string {
  return `M49.3 ${y}q-6.2-1.4-6.2-9.2q6.2 1.6 6.2 9.2zM50.7 ${y}q6.2-1.4 6.2-9.2q-6.2 1.6-6.2 9.2z`;
}

export const STALK_PATH = `M50 5q4.4 5.6 0 12q-4.4-6.4 0-12z${[23.5, 31, 38.5, 46].map(buildGrainPair).join('')}M48.8 46h2.4v44a1.2 1.2 0 0 1-2.4 0z`;

export const STALK_TRANSFORMS = [
  'rotate(-30 50 70) translate(0 3)',
  'translate(0 3)',
  'rotate(30 50 70) translate(0 3)',
];

export const BAND_PATH = 'M44.5 67h11a3 3 0 0 1 0 6h-11a3 3 0 0 1 0-6z';
