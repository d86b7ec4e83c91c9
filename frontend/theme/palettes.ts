type Hex = `#${string}`;

/** `hex` at an opacity from 0 to 1. */
const faded = (hex: Hex, opacity: number): Hex =>
  `${hex}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;

const hues = {
  ice: '#E6FCFF',
  night: '#0F1115',
  ink: '#151821',
  slate: '#292F3D',
  white: '#FFFFFF',
  violet: '#7B4DFF',
  deepViolet: '#5B3FD9',
} as const;

export type Tone = 'accent' | 'amber' | 'red' | 'green' | 'blue' | 'cyan' | 'grey';
export type ColorRole =
  | Tone
  | 'page'
  | 'chip'
  | 'card'
  | 'raised'
  | 'outline'
  | 'text'
  | 'soft'
  | 'faint'
  | 'accentFill'
  | 'onAccent'
  | 'sea'
  | 'land';

export type Palette = Record<ColorRole, Hex> & { isDark: boolean; gradient: readonly [Hex, Hex, Hex] };

export const dark: Palette = {
  isDark: true,
  page: hues.night,
  chip: '#141821',
  card: '#161B24',
  raised: faded(hues.white, 0.08),
  outline: faded(hues.white, 0.1),
  text: hues.ice,
  soft: faded(hues.ice, 0.74),
  faint: faded(hues.ice, 0.56),
  accentFill: hues.violet,
  onAccent: hues.white,
  accent: '#A58AFF',
  amber: '#FBBF24',
  red: '#F87171',
  green: '#10B981',
  blue: '#60A5FA',
  cyan: '#20C7FF',
  grey: '#9AA0AD',
  sea: '#10151E',
  land: '#242C3A',
  gradient: ['#20C7FF', hues.violet, '#E63DAD'],
};

export const light: Palette = {
  isDark: false,
  page: '#F5F3EE',
  chip: hues.white,
  card: hues.white,
  raised: faded(hues.slate, 0.08),
  outline: faded(hues.slate, 0.1),
  text: hues.ink,
  soft: faded(hues.ink, 0.8),
  faint: faded(hues.ink, 0.66),
  accentFill: hues.deepViolet,
  onAccent: hues.white,
  accent: hues.deepViolet,
  amber: '#8F5700',
  red: '#B42F2F',
  green: '#08704D',
  blue: '#1D57D6',
  cyan: '#08688C',
  grey: '#5A606C',
  sea: '#DCE6EE',
  land: '#FBFAF7',
  gradient: ['#0EA5D6', hues.deepViolet, '#D946A5'],
};

/** The fill and outline of a pill or strip in this tone. */
export const tinted = (palette: Palette, tone: Tone) => ({
  backgroundColor: faded(palette[tone], palette.isDark ? 0.12 : 0.07),
  borderColor: faded(palette[tone], 0.3),
});
