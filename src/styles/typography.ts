import type { TextStyle } from 'react-native';

/** The PostScript name. Android falls back to the system font when `fontWeight` is also set. */
export const HEADING_FONT_FAMILY = 'Comfortaa-Bold';

export const typography = {
  display: { fontFamily: HEADING_FONT_FAMILY, fontSize: 46, lineHeight: 56 },
  title: { fontFamily: HEADING_FONT_FAMILY, fontSize: 28, lineHeight: 36, letterSpacing: -0.5 },
  heading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 21, lineHeight: 28, letterSpacing: -0.2 },
  subheading: { fontFamily: HEADING_FONT_FAMILY, fontSize: 16, lineHeight: 22 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13.5, lineHeight: 19 },
  captionStrong: { fontSize: 13.5, lineHeight: 19, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Body text scales to 200%. Large variants scale less, as the platforms' own text styles do. */
export const maxFontScales: Record<TextVariant, number> = {
  display: 1.25,
  title: 1.4,
  heading: 1.6,
  subheading: 2,
  label: 2,
  body: 2,
  caption: 2,
  captionStrong: 2,
};
