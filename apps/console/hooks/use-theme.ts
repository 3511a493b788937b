// The palette in force, and styles built from it.
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';
import { desk, palettes, type Palette } from '@/constants/theme';

export const useScheme = (): keyof typeof palettes => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const usePalette = (): Palette => palettes[useScheme()];

/** True on wide screens, where a rail replaces the tabs and list, map and detail sit side by side. */
export const useIsDesk = (): boolean => useWindowDimensions().width >= desk.fromWidth;

/** Builds a style sheet once per palette, and returns the hook that picks the right one. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (palette: Palette) => Sheet) {
  const sheets = { light: StyleSheet.create(build(palettes.light)), dark: StyleSheet.create(build(palettes.dark)) };
  return function useThemedStyles(): Sheet {
    return sheets[useScheme()];
  };
}
