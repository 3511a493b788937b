// The palette in force, and styles built from it.
import { Appearance, Dimensions, Platform, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { desk, palettes, type Palette } from '@/constants/theme';

const systemScheme = (): keyof typeof palettes => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// One subscription for all. On the web, `useColorScheme` subscribes anew at each render and can miss the change.
const useSystemScheme = create(systemScheme);
Appearance.addChangeListener(() => useSystemScheme.setState(systemScheme(), true));

export const useScheme = () => useSystemScheme();

export const usePalette = (): Palette => palettes[useScheme()];

const SMALL_PHONE_BELOW_WIDTH = 360;

function measureWidths() {
  const { width, height } = Dimensions.get('screen');
  return {
    isDesk: Dimensions.get('window').width >= desk.fromWidth,
    isSmallPhone: Dimensions.get('window').width < SMALL_PHONE_BELOW_WIDTH,
    canBeDesk: Platform.OS === 'web' || Math.max(width, height) >= desk.fromWidth,
  };
}

const useWidths = create(measureWidths);
Dimensions.addEventListener('change', () => useWidths.setState(measureWidths()));

/** True on wide screens, where a rail replaces the tabs and list, map and detail sit side by side. */
export const useIsDesk = (): boolean => useWidths(({ isDesk }) => isDesk);

export const useIsSmallPhone = (): boolean => useWidths(({ isSmallPhone }) => isSmallPhone);

/** A browser's window can be resized, and a tablet turned. */
export const useCanBeDesk = (): boolean => useWidths(({ canBeDesk }) => canBeDesk);

/** Builds a style sheet once per palette, and returns the hook that picks the right one. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (palette: Palette) => Sheet) {
  const sheets = { light: StyleSheet.create(build(palettes.light)), dark: StyleSheet.create(build(palettes.dark)) };
  return function useThemedStyles(): Sheet {
    return sheets[useScheme()];
  };
}
