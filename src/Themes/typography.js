// Each name is both the file name, which Android uses, and the PostScript name, which iOS uses.
export const FONTS = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  hero: {
    fontFamily: FONTS.bold,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -0.8,
  },
  display: {
    fontFamily: FONTS.bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONTS.bold,
    fontSize: 21,
    lineHeight: 27,
    letterSpacing: -0.3,
  },
  emphasis: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  label: { fontFamily: FONTS.semiBold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  notice: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  chip: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
};
