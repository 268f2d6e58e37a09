import { Platform, type TextStyle } from 'react-native';

// The web paints in the system's face until Inter arrives.
const family = (name: string) => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

export const fonts = {
  regular: family('InterRegular'),
  semibold: family('InterSemiBold'),
  bold: family('InterBold'),
};

const face = (fontFamily: string, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

const tabular: TextStyle = { fontVariant: ['tabular-nums'] };

export const textStyles = {
  hero: { ...face(fonts.bold, 44, 50, -1.4), ...tabular },
  large: { ...face(fonts.bold, 28, 34, -0.7), ...tabular },
  title: face(fonts.bold, 24, 30, -0.5),
  figure: { ...face(fonts.bold, 20, 26, -0.3), ...tabular },
  heading: face(fonts.semibold, 17, 23, -0.2),
  strong: face(fonts.semibold, 15, 21, -0.1),
  /** A number in a column. */
  value: { ...face(fonts.semibold, 15, 21), ...tabular },
  body: face(fonts.regular, 15, 22, -0.1),
  caption: face(fonts.regular, 13, 18),
  captionStrong: face(fonts.semibold, 13, 18),
  label: { ...face(fonts.bold, 11, 16, 0.8), textTransform: 'uppercase' },
  small: face(fonts.semibold, 11, 14),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;
