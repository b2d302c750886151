import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { input: 12, button: 14, card: 18, sheet: 24, pill: 999 } as const;

export const sizes = { touchTarget: 44, button: 52, narrowWindow: 360 } as const;

export const fontFamilies = {
  heading: 'Montserrat_700Bold',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.heading, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fontFamilies.heading, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.heading, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: fontFamilies.strong, fontSize: 16, lineHeight: 22 },
  lead: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 25 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fontFamilies.strong, fontSize: 15, lineHeight: 22 },
  note: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.strong, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  footnoteStrong: { fontFamily: fontFamilies.strong, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: fontFamilies.strong, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: fontFamilies.strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
