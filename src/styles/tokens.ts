// Design tokens, shared with the staff console. Every text color has a contrast
// of at least 4.5:1 on the backgrounds that it is used with.

export const LIGHT_COLORS = {
  background: '#F6F4EE',
  surface: '#FFFFFF',
  surfaceMuted: '#ECE8DD',
  border: '#DFDBD0',
  text: '#1B2326',
  textMuted: '#566267',
  accent: '#00707A',
  onAccent: '#FFFFFF',
  accentTint: '#DDF1EF',
  success: '#1B7340',
  closure: '#B3261E',
  closureTint: '#FCE9E6',
  warning: '#8A5300',
  warningTint: '#FDF0D5',
  info: '#1D5FA0',
  infoTint: '#E3EFFA',
  onImage: '#FFFFFF',
  backdrop: 'rgba(13, 19, 22, 0.5)',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0D1316',
  surface: '#172024',
  surfaceMuted: '#212D32',
  border: '#2B383E',
  text: '#EDF2F4',
  textMuted: '#A3B3BA',
  accent: '#40E0D0',
  onAccent: '#04222B',
  accentTint: '#123A3B',
  success: '#6FD79A',
  closure: '#FF9C92',
  closureTint: '#3A1B19',
  warning: '#F4C065',
  warningTint: '#362A10',
  info: '#8CC3F7',
  infoTint: '#14293D',
  onImage: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { field: 12, card: 16, hero: 20, sheet: 24, round: 999 };

export const MIN_TOUCH_SIZE = 44;

export const FLOATING_SHADOW = '0 2px 8px rgba(13, 19, 22, 0.2)';
