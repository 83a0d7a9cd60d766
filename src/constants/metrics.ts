export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const typeScale = {
  timer: { fontSize: 64, lineHeight: 76, fontFamily: fontFamilies.bold, letterSpacing: -1.5 },
  display: { fontSize: 40, lineHeight: 46, fontFamily: fontFamilies.bold, letterSpacing: -1 },
  figure: { fontSize: 28, lineHeight: 34, fontFamily: fontFamilies.bold, letterSpacing: -0.6 },
  heading: { fontSize: 22, lineHeight: 28, fontFamily: fontFamilies.bold, letterSpacing: -0.4 },
  title: { fontSize: 17, lineHeight: 24, fontFamily: fontFamilies.semibold, letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 20, fontFamily: fontFamilies.regular, letterSpacing: -0.1 },
  meta: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fontFamilies.medium },
  label: { fontSize: 11, lineHeight: 16, fontFamily: fontFamilies.medium },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontFamily: fontFamilies.bold,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
} as const;

/** The largest factor of the system's text size that the layouts hold. */
export const MAX_FONT_SCALE = 1.6;

export type TextVariant = keyof typeof typeScale;

export const radii = {
  sheet: 28,
  summary: 24,
  card: 22,
  tile: 18,
  control: 16,
  notice: 14,
  badge: 12,
  pill: 999,
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const sizes = { touch: 48, control: 52, shopFloorTouch: 64, shopFloorControl: 72, badge: 36 } as const;
