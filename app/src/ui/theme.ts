import { darkColors, lightColors, type Colors } from '@quadlet/core/palette';
import { StyleSheet, useColorScheme, type TextStyle } from 'react-native';

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type SpacingName = keyof typeof spacing;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, round: 999 } as const;

export const sizes = {
  touchTarget: 44,
  control: 48,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
} as const;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

/** As in the platforms' own type scales, large text grows less with the system's font size. */
export const maxFontScales = {
  display: 1.4,
  title: 1.7,
  body: 2,
  small: 2,
  caption: 2,
  /** A footer or a sheet's header, which takes its height from the scrolling content. */
  bar: 1.4,
  /** Cells of a fixed width: tabs, calendar days and photo tiles. */
  grid: 1.25,
} as const;

export const opacities = { pressed: 0.6, disabled: 0.4 } as const;

/** For controls that float over a map or a photo. */
export const floatingShadow = { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.18)' } as const;

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useColors(): Colors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a style sheet for each theme once, and returns a hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightColors));
  const darkStyles = StyleSheet.create(buildStyles(darkColors));
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger' | 'rental' | 'sublet' | 'roommate';

/** Returns the names of a text color and of the tint that it is legible on. */
export function getToneColors(tone: Tone) {
  return tone === 'neutral'
    ? ({ foreground: 'text', background: 'surfaceMuted' } as const)
    : ({ foreground: tone, background: `${tone}Tint` } as const);
}
