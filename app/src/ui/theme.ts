import { createContext, use } from 'react';
import { Appearance, StyleSheet, type TextStyle } from 'react-native';

const light = {
  background: '#FFFFFF',
  sunken: '#F1F3F5',
  raised: '#FFFFFF',
  selected: '#E6E9ED',
  line: '#DCE0E5',
  outline: '#848E9A',
  text: '#171B21',
  muted: '#545E6A',
  graphite: '#2A313A',
  onGraphite: '#FFFFFF',
  rail: '#1B2027',
  onRail: '#C5CCD5',
  accent: '#BC3F08',
  onAccent: '#FFFFFF',
  accentSoft: '#FFF0E5',
  /** The accent on grounds that are dark in both modes. */
  brand: '#FF7A1F',
  danger: '#B4123A',
  dangerSoft: '#FDEBEF',
  warning: '#6F4E00',
  warningSoft: '#FFF3C9',
  success: '#17693A',
  successSoft: '#E4F5EA',
  hover: 'rgba(132, 142, 154, 0.12)',
  press: 'rgba(132, 142, 154, 0.24)',
  scrim: 'rgba(13, 15, 18, 0.5)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  background: '#14171B',
  sunken: '#0D0F12',
  raised: '#22272E',
  selected: '#2A3038',
  line: '#2D333B',
  outline: '#6E7885',
  text: '#EEF1F4',
  muted: '#A3ADB9',
  graphite: '#414B58',
  rail: '#0A0C0E',
  onRail: '#A3ADB9',
  accent: '#FF8A3D',
  onAccent: '#1A0D03',
  accentSoft: '#3A2110',
  danger: '#FF8FA3',
  dangerSoft: '#3B1620',
  warning: '#F2CC60',
  warningSoft: '#332A0D',
  success: '#6FD79A',
  successSoft: '#11301E',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** What a colour means, as ink on its ground. */
export const tones = {
  neutral: { ink: 'muted', ground: 'selected' },
  accent: { ink: 'accent', ground: 'accentSoft' },
  danger: { ink: 'danger', ground: 'dangerSoft' },
  warning: { ink: 'warning', ground: 'warningSoft' },
  success: { ink: 'success', ground: 'successSoft' },
} satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 };
export const radius = { badge: 4, control: 6, bubble: 12 };
export const sizes = { touch: 44, header: 60, rail: 76, readable: 640, desk: 900 };
export const hairline = StyleSheet.hairlineWidth;
export const floatingShadow = '0 4px 16px rgba(0, 0, 0, 0.24)';

export const HEADING_FONT = 'BarlowSemiCondensed_600SemiBold';

export const typeScale = {
  display: { fontSize: 34, lineHeight: 38, fontFamily: HEADING_FONT },
  title: { fontSize: 26, lineHeight: 30, fontFamily: HEADING_FONT },
  heading: { fontSize: 20, lineHeight: 24, fontFamily: HEADING_FONT },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

// Nearly every component asks, so `UiProvider` alone listens to the device.
export const IsDark = createContext(Appearance.getColorScheme() === 'dark');
export const IsDesk = createContext(false);

export function useIsDark(): boolean {
  return use(IsDark);
}

export function useColors(): Colors {
  return useIsDark() ? dark : light;
}

/** Builds a style sheet for each mode, and returns the hook that picks one. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(light));
  const darkStyles = StyleSheet.create(build(dark));
  return function useStyles(): Styles {
    return useIsDark() ? darkStyles : lightStyles;
  };
}

export function useIsDesk(): boolean {
  return use(IsDesk);
}

/** A style for each token. A browser applies those of a sheet far quicker than inline ones. */
export function styleEach<Name extends string, Value, Style extends TextStyle>(
  tokens: Record<Name, Value>,
  toStyle: (value: Value) => Style,
): Record<Name, Style> {
  return Object.fromEntries(
    Object.entries<Value>(tokens).map(([name, value]) => [name, toStyle(value)]),
  ) as Record<Name, Style>;
}
