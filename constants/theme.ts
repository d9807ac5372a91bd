export const THEME_NAMES = ['light', 'dark', 'sepia'] as const;
export type ThemeName = (typeof THEME_NAMES)[number];

export const BRAND_COLORS = {
  navy: '#0b1a3a',
  gold: '#f4b942',
  headerGradient: ['#0b1a3a', '#0f2752', '#163a6e'],
} as const;

const COMMON_COLORS = {
  /** A fill for progress and badges. For text on a surface, use `warning`. */
  gold: BRAND_COLORS.gold as string,
  onGold: BRAND_COLORS.navy as string,
  onHeader: '#ffffff',
  onHeaderSecondary: '#c5d0e6',
  headerControl: 'rgba(255, 255, 255, 0.12)',
  /** Behind users' images, which may be transparent. */
  paper: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.55)',
};

const LIGHT_COLORS = {
  ...COMMON_COLORS,
  background: '#f8f9fa',
  surface: '#ffffff',
  raisedSurface: '#eef1f5',
  text: '#1a1a2e',
  secondaryText: '#5f6368',
  accent: '#0f3460',
  onAccent: '#ffffff',
  accentSurface: '#e4ebf5',
  divider: '#e6e8ec',
  outline: '#868c96',
  success: '#1b6e3c',
  successSurface: '#e2f3e8',
  warning: '#7a5200',
  warningSurface: '#fdf1d5',
  danger: '#b3261e',
  dangerSurface: '#fbe9e7',
  toast: '#1a1a2e',
  yellowHighlight: '#fdf0a6',
  greenHighlight: '#cdeecb',
  blueHighlight: '#cfe4fb',
  pinkHighlight: '#fbd5e5',
  orangeHighlight: '#ffd9b0',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  name: ThemeName;
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

/** Each tone has a text color, `<tone>`, and a background, `<tone>Surface`. */
export type Tone = 'accent' | 'success' | 'warning' | 'danger';

export const THEMES_BY_NAME: Record<ThemeName, Theme> = {
  light: { name: 'light', colorScheme: 'light', colors: LIGHT_COLORS },
  dark: {
    name: 'dark',
    colorScheme: 'dark',
    colors: {
      ...COMMON_COLORS,
      background: '#121212',
      surface: '#1e1e1e',
      raisedSurface: '#2c2c2c',
      text: '#eaeaea',
      secondaryText: '#a6a6a6',
      accent: '#f4b942',
      onAccent: '#0b1a3a',
      accentSurface: '#352c18',
      divider: '#333333',
      outline: '#777777',
      success: '#7bd49c',
      successSurface: '#17301f',
      warning: '#ffcf70',
      warningSurface: '#3a2c10',
      danger: '#ff8f85',
      dangerSurface: '#3b1d1a',
      toast: '#33394a',
      yellowHighlight: '#4d4410',
      greenHighlight: '#1c4529',
      blueHighlight: '#1b3c61',
      pinkHighlight: '#58233f',
      orangeHighlight: '#5e3212',
    },
  },
  sepia: {
    name: 'sepia',
    colorScheme: 'light',
    colors: {
      ...COMMON_COLORS,
      background: '#f7ecd9',
      surface: '#fbf3e6',
      raisedSurface: '#f2e2c9',
      text: '#3b2a1a',
      secondaryText: '#6b5842',
      accent: '#83511f',
      onAccent: '#fffaf0',
      accentSurface: '#f0ddbf',
      divider: '#e3d3ba',
      outline: '#967f62',
      success: '#2f6230',
      successSurface: '#e1e8cc',
      warning: '#714c00',
      warningSurface: '#f7e0a8',
      danger: '#a3231f',
      dangerSurface: '#f6dacb',
      toast: '#3b2a1a',
      yellowHighlight: '#f5e08c',
      greenHighlight: '#cde2b0',
      blueHighlight: '#c8dcea',
      pinkHighlight: '#f5cfd6',
      orangeHighlight: '#fbcf9f',
    },
  },
};

export const FONT_FAMILIES = {
  regular: 'SourceSans3_400Regular',
  semibold: 'SourceSans3_600SemiBold',
  bold: 'SourceSans3_700Bold',
  serif: 'Literata_400Regular',
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { control: 14, card: 18, sheet: 24, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
export const FONT_SCALE_LIMIT = 1.3;
