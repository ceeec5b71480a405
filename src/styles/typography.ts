import { StyleSheet } from 'react-native';

/** The PostScript name, which both platforms resolve. */
const TITLE_FONT = 'Comfortaa-Bold';

export const typography = StyleSheet.create({
  display: { fontFamily: TITLE_FONT, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: TITLE_FONT, fontSize: 22, lineHeight: 29 },
  heading: { fontFamily: TITLE_FONT, fontSize: 19, lineHeight: 26 },
  subheading: { fontFamily: TITLE_FONT, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: TITLE_FONT, fontSize: 15, lineHeight: 20 },
  figure: { fontSize: 18, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  micro: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
});

export type TextVariant = keyof typeof typography;
