import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28, page: 16 } as const;

export const radii = {
  skeleton: 6,
  iconSquare: 12,
  field: 14,
  button: 16,
  card: 18,
  shiftCard: 22,
  sheet: 24,
  round: 999,
} as const;

export const sizes = { control: 52, touchTarget: 44 } as const;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
} as const;

const { regular, semiBold, bold, extraBold } = fontFamilies;

export const textStyles = {
  timer: { fontFamily: extraBold, fontSize: 42, lineHeight: 50, letterSpacing: -1 },
  shiftRange: { fontFamily: extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.8 },
  homeTitle: { fontFamily: extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  figure: { fontFamily: extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  compactFigure: { fontFamily: extraBold, fontSize: 19, lineHeight: 26, letterSpacing: -0.4 },
  screenTitle: { fontFamily: extraBold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  compactTitle: { fontFamily: extraBold, fontSize: 19, lineHeight: 24, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 23 },
  rowTitle: { fontFamily: semiBold, fontSize: 15, lineHeight: 20 },
  control: { fontFamily: semiBold, fontSize: 14, lineHeight: 18 },
  label: { fontFamily: semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
  pill: { fontFamily: bold, fontSize: 12, lineHeight: 16 },
  tab: { fontFamily: semiBold, fontSize: 11, lineHeight: 14 },
  sectionLabel: {
    fontFamily: bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

/** Has no line height, which would misalign a single-line input on iOS. */
export const inputTextStyle = { fontFamily: regular, fontSize: 16 } as const satisfies TextStyle;
