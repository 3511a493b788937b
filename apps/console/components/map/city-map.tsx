import { View } from 'react-native';
import { usePalette } from '@/hooks/use-theme';
import type { CityMapProps } from './map-props';

/** A map that fills its parent. */
export function CityMap({ label }: CityMapProps) {
  return <View role="region" aria-label={label} style={{ flex: 1, backgroundColor: usePalette().mapGround }} />;
}
