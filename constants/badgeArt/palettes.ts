/** From light to dark. */
export type MetalColors = readonly [highlight: string, base: string, shadow: string, engraving: string];

export interface BadgePalette {
  metal: MetalColors;
  enamel: readonly [top: string, bottom: string];
  light: string;
  accent: string;
}

export const EMBLEM_COLORS = { light: '#fffaf0', accent: '#ffd166' };

export const METALS = {
  bronze: ['#f7cfa8', '#d18f58', '#96562a', '#43210a'],
  silver: ['#ffffff', '#c9d0da', '#838fa1', '#283140'],
  gold: ['#fff1b8', '#f4b942', '#b47712', '#4a2e00'],
  diamond: ['#f0fdff', '#93dcf7', '#7579e0', '#1d1f66'],
} as const satisfies Record<string, MetalColors>;
