import { use, useEffect } from 'react';
import { View } from 'react-native';
import { BesideMapContext, useLentOverlay } from '@/stores/lent-overlay';
import { CityMap } from './city-map';
import type { CityMapProps } from './map-props';
import { useMapStyles } from './styles/map.styles';

/** A record's map. Where the desk's live map is beside the screen, it draws there and takes no room. */
export function InsetMap({ height = 200, ...map }: CityMapProps & { height?: number }) {
  const styles = useMapStyles();
  const besideMap = use(BesideMapContext);

  useEffect(() => {
    if (!besideMap) return;
    useLentOverlay.setState({ overlay: map });
    return () => useLentOverlay.setState(({ overlay }) => ({ overlay: overlay === map ? undefined : overlay }));
  });

  if (besideMap) return null;
  return (
    <View style={[styles.inset, { height }]}>
      <CityMap {...map} />
    </View>
  );
}
