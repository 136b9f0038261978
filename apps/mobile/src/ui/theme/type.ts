import type { TextStyle } from 'react-native';

export const fonts = {
  serif: 'Literata',
  serifBold: 'Literata-Bold',
  sans: 'SourceSans',
  sansMedium: 'SourceSans-Medium',
  sansBold: 'SourceSans-SemiBold',
} as const;

export const typeScale = {
  title: { fontFamily: fonts.serifBold, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: fonts.serifBold, fontSize: 22, lineHeight: 28 },
  panelTitle: { fontFamily: fonts.serifBold, fontSize: 20, lineHeight: 26 },
  bookTitle: { fontFamily: fonts.serifBold, fontSize: 18, lineHeight: 24 },
  quote: { fontFamily: fonts.serif, fontSize: 15, lineHeight: 22 },
  header: { fontFamily: fonts.sansBold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.sans, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.sansBold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.sansMedium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.sans, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.sansMedium, fontSize: 11, lineHeight: 14 },
  section: {
    fontFamily: fonts.sansMedium,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;
