/** One family for each weight: Android falls back to the system font when fontWeight is set. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  display: 'SpaceGrotesk-Bold',
  monospace: 'JetBrainsMono-Medium',
};

export const textStyles = {
  display: { fontFamily: fonts.display, fontSize: 40, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: fonts.display, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  headline: { fontFamily: fonts.display, fontSize: 23, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.display, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodySemiBold: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 20 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  labelSemiBold: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionCondensed: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16, letterSpacing: -0.4 },
  captionSemiBold: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  monospace: { fontFamily: fonts.monospace, fontSize: 16, lineHeight: 22 },
};

export type TextVariant = keyof typeof textStyles;
