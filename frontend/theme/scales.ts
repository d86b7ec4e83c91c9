export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24, xl: 32 } as const;
export const radius = { tag: 6, input: 12, card: 16, group: 18, pass: 28, pill: 999 } as const;
export const size = { target: 44, tabBar: 68, widest: 640 } as const;
export const motion = { calm: 220 } as const;

export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  heavy: 'Inter_800ExtraBold',
} as const;

const style = (weight: keyof typeof FONTS, fontSize: number, lineHeight: number, letterSpacing = 0) => ({
  fontFamily: FONTS[weight],
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typeScale = {
  sign: style('heavy', 48, 56, -1),
  screen: style('heavy', 30, 36, -0.6),
  code: style('heavy', 32, 38, -0.5),
  display: style('heavy', 22, 28),
  card: style('semibold', 18, 24),
  row: style('semibold', 16, 22),
  body: style('regular', 16, 22),
  small: style('regular', 14, 20),
  control: style('semibold', 14, 20),
  secondary: style('regular', 13, 18),
  tag: style('semibold', 12, 16),
  capitals: style('semibold', 12, 16, 0.6),
} as const;
export type TypeRole = keyof typeof typeScale;
