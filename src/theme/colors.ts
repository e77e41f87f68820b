export const darkColors = {
  background: '#0B1220',
  surface: '#131C2E',
  surfaceVariant: '#1C2842',
  border: '#25324C',
  textPrimary: '#F2F5FA',
  textSecondary: '#B6C2D6',
  textTertiary: '#8F9DB6',
  primary: '#E0B354',
  onPrimary: '#0B1220',
  primaryForeground: '#F0CB7E',
  success: '#3DD6A0',
  error: '#FF8F8F',
  warning: '#FFAB66',
  info: '#75B3FF',
  statusInReview: '#BCA3FF',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

export const lightColors: Colors = {
  background: '#F4F5F8',
  surface: '#FFFFFF',
  surfaceVariant: '#ECEFF4',
  border: '#DDE2EA',
  textPrimary: '#0E1729',
  textSecondary: '#414E66',
  textTertiary: '#5A6780',
  primary: '#E0B354',
  onPrimary: '#0B1220',
  primaryForeground: '#75550C',
  success: '#086B49',
  error: '#B4232F',
  warning: '#964305',
  info: '#1858B8',
  statusInReview: '#6039C4',
};

export const SUMMARY_GRADIENT = { start: '#1E2C4C', end: '#111A2D' };

const TINT_ALPHA = 0x1f;

/** Returns hexColor at 12% opacity, the background for text or an icon in that colour. */
export function getTint(hexColor: string): string {
  return `${hexColor}${TINT_ALPHA.toString(16)}`;
}

/** Returns the tint of hexColor over surfaceHexColor, which looks the same on any background. */
export function getOpaqueTint(hexColor: string, surfaceHexColor: string): string {
  const opacity = TINT_ALPHA / 0xff;
  const channels = [1, 3, 5].map((offset) => {
    const readChannel = (color: string) => parseInt(color.slice(offset, offset + 2), 16);
    return Math.round(
      readChannel(hexColor) * opacity + readChannel(surfaceHexColor) * (1 - opacity),
    );
  });
  return `rgb(${channels.join(', ')})`;
}
