import { View } from 'react-native';
import { useMapCamera } from '@/hooks/use-map-camera';
import { useMapTiles } from '@/hooks/use-map-tiles';
import { MapCanvas } from './map-canvas';
import type { CityMapProps } from './map-props';
import { useMapStyles } from './styles/map.styles';
import { ZoomButtons } from './zoom-buttons';

/** A map that fills its parent. One that takes taps also has zoom buttons, for placing them exactly. */
export function CityMap({ focus, ...overlay }: CityMapProps) {
  const styles = useMapStyles();
  const camera = useMapCamera({ focus });
  const roads = useMapTiles({ view: camera.view, size: camera.size, horizonMin: 0, level: 'meso' });
  return (
    <MapCanvas {...overlay} camera={camera} roads={roads}>
      {overlay.onTap && (
        <View style={styles.corner}>
          <ZoomButtons camera={camera} />
        </View>
      )}
    </MapCanvas>
  );
}
