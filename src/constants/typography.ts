/** One family per weight, because Android does not pick a bundled font's file by `fontWeight`. */
export const fonts = {
  regular: 'Literata-Regular',
  medium: 'Literata-Medium',
  semiBold: 'Literata-SemiBold',
  bold: 'Literata-Bold',
} as const;

/** `maxScale` limits the system text size, so that a long word fits a 320 pt screen. */
export const typography = {
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36, maxScale: 1.2 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 29, maxScale: 1.35 },
  subheading: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24, maxScale: 1.5 },
  instruction: { fontFamily: fonts.medium, fontSize: 24, lineHeight: 35, maxScale: 1.1 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, maxScale: 1.5 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, maxScale: 2 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20, maxScale: 2 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18, maxScale: 2 },
  note: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19, maxScale: 2 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17, maxScale: 2 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 17, maxScale: 2 },
  tab: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15, maxScale: 1 },
} as const;

export type TextVariant = keyof typeof typography;
