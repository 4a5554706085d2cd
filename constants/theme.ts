export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export const RADIUS = { input: 8, button: 12, card: 16, pill: 20 } as const;
export const MIN_TOUCH_TARGET = 44;
/** Keeps forms and text readable on tablets. */
export const MAX_CONTENT_WIDTH = 640;
/** Caps text scaling inside fixed-width controls: bars, tabs and badges. */
export const COMPACT_FONT_SCALE = 1.25;
/** Caps text scaling in buttons and titles, whose words would otherwise break on a small phone. */
export const TITLE_FONT_SCALE = 1.5;

export type ColorScheme = 'light' | 'dark';

// Every text colour has a contrast of at least 4.5:1 on the fills that it is used with.
const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F8F9FA',
  card: '#FFFFFF',
  field: '#F1F2F4',
  text: '#000000',
  textSecondary: '#666666',
  primary: '#0069DC',
  primaryTint: '#E3F2FD',
  /** Text and icons on `primary`, `success`, `warning` and `error`. */
  onPrimary: '#FFFFFF',
  success: '#2F7532',
  warning: '#9A5A00',
  warningTint: '#FFF9E6',
  warningBorder: '#FFE4B5',
  error: '#D00B00',
  errorTint: '#FFEFEE',
  border: '#E0E0E0',
  inputBorder: '#8A8A8A',
  modalScrim: 'rgba(0, 0, 0, 0.6)',
  busyScrim: 'rgba(255, 255, 255, 0.95)',
  /** Fill and foreground of controls drawn over a photo. */
  photoScrim: 'rgba(0, 0, 0, 0.6)',
  onPhoto: '#FFFFFF',
};

export type ColorToken = keyof typeof LIGHT_COLORS;

const DARK_COLORS: Record<ColorToken, string> = {
  ...LIGHT_COLORS,
  background: '#000000',
  surface: '#1C1C1E',
  card: '#2C2C2E',
  field: '#1C1C1E',
  text: '#FFFFFF',
  textSecondary: '#A5A5AA',
  primary: '#409FFF',
  primaryTint: '#112B47',
  onPrimary: '#000000',
  success: '#30D158',
  warning: '#FF9F0A',
  warningTint: '#332810',
  warningBorder: '#5C4615',
  error: '#FF6A61',
  errorTint: '#3D1D1B',
  border: '#38383A',
  inputBorder: '#7C7C80',
  modalScrim: 'rgba(0, 0, 0, 0.85)',
  busyScrim: 'rgba(0, 0, 0, 0.92)',
};

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorToken, string>;
  /** Values for the `boxShadow` style. */
  shadows: { small: string; medium: string; large: string; upward: string };
}

function createShadows(opacity: number, largeOpacity: number): Theme['shadows'] {
  return {
    small: `0px 1px 2px rgba(0, 0, 0, ${opacity})`,
    medium: `0px 2px 4px rgba(0, 0, 0, ${opacity})`,
    large: `0px 4px 12px rgba(0, 0, 0, ${largeOpacity})`,
    upward: `0px -2px 4px rgba(0, 0, 0, ${opacity / 2})`,
  };
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: LIGHT_COLORS, shadows: createShadows(0.1, 0.15) },
  dark: { scheme: 'dark', colors: DARK_COLORS, shadows: createShadows(0.3, 0.4) },
};
