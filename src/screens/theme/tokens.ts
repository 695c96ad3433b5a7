import type { TextStyle } from 'react-native';

// Each weight is its own family, because Android selects a bundled font by file name.
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

export const TYPOGRAPHY = {
  largeTitle: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONT_FAMILIES.semibold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: FONT_FAMILIES.medium, fontSize: 14, lineHeight: 18 },
  labelStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  badge: { fontFamily: FONT_FAMILIES.bold, fontSize: 11, lineHeight: 14 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const RADII = { badge: 6, thumbnail: 8, field: 12, button: 14, card: 16, sheet: 24 };

export const SHADOWS = {
  control: '0 1px 3px rgba(9, 13, 15, 0.18)',
  floating: '0 4px 16px rgba(9, 13, 15, 0.2)',
};

export const MIN_TOUCH_TARGET = 44;
export const MAX_FONT_SCALE = 2;
export const MOTION_DURATION_MS = 220;
/** Keeps forms and sheets readable on tablets. */
export const MAX_CONTENT_WIDTH = 640;
/** Work that ends sooner shows no progress indicator, which would only flicker. */
export const PROGRESS_DELAY_MS = 300;
