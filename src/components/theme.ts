import type { TextStyle } from 'react-native';

/** Green, yellow and red carry meaning only. Every text colour has 4.5:1 on its ground. */
export const colors = {
  room: '#dde6ea',
  body: '#f7f9fa',
  edge: '#aebdc5',
  ink: '#14232b',
  quietInk: '#40545e',

  display: '#0c1c24',
  displayText: '#eaf6f8',
  displayQuiet: '#93b2bd',
  displayActive: '#56d4e4',

  brand: '#0b6b78',
  brandPressed: '#08525c',
  brandTint: '#e3f1f3',
  fluid: '#9fd8ea',

  running: '#1a7f45',
  runningInk: '#136335',
  runningTint: '#e4f4ea',
  caution: '#ffd34d',
  cautionInk: '#664a00',
  cautionTint: '#fff5d6',
  alarm: '#c62420',
  alarmInk: '#a11c19',
  alarmTint: '#fceceb',

  page: '#eef3f5',
  surface: '#ffffff',
  pressed: '#e1e9ed',
  line: '#d7e0e5',
  /** The outline of a control, which needs 3:1. */
  control: '#788c96',
  placeholder: '#5d717b',
  scrim: 'rgba(12, 28, 36, 0.55)',
} as const;

/** Each weight is its own family, so never set `fontWeight`. */
export const fonts = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semiBold: 'IBMPlexSans_600SemiBold',
  bold: 'IBMPlexSans_700Bold',
} as const;

export const tabularFigures: TextStyle = { fontVariant: ['tabular-nums'] };

export const typography = {
  title: { fontFamily: fonts.semiBold, fontSize: 22 },
  heading: { fontFamily: fonts.semiBold, fontSize: 18 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16 },
  label: { fontFamily: fonts.medium, fontSize: 14 },
  caption: { fontFamily: fonts.regular, fontSize: 14 },
  small: { fontFamily: fonts.semiBold, fontSize: 12 },
  figure: { fontFamily: fonts.semiBold, fontSize: 28 },
} as const satisfies Record<string, TextStyle>;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 6, md: 10, lg: 14, pill: 999 } as const;
export const shadow = { raised: '0 8px 28px rgba(12, 28, 36, 0.22)' } as const;

export const TOUCH_TARGET = 44;
/** From this width a list and its detail stand side by side. */
export const WIDE_LAYOUT = 760;
/** The widest that a column of text and fields grows. */
export const READING_WIDTH = 760;

export type Tone = 'neutral' | 'info' | 'success' | 'caution' | 'danger';

export const tones: Record<Tone, { ink: string; ground: string }> = {
  neutral: { ink: colors.quietInk, ground: colors.pressed },
  info: { ink: colors.brand, ground: colors.brandTint },
  success: { ink: colors.runningInk, ground: colors.runningTint },
  caution: { ink: colors.cautionInk, ground: colors.cautionTint },
  danger: { ink: colors.alarmInk, ground: colors.alarmTint },
};
