import { mapEndpoints } from '@traffic/contract/map';
import { networkEndpoints } from '@traffic/contract/network';
import { metresPerPixel } from '@traffic/core/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '@/hooks/use-format';
import { useMapCamera } from '@/hooks/use-map-camera';
import { useMapTiles } from '@/hooks/use-map-tiles';
import { useRead } from '@/hooks/use-read';
import { placeText } from '@/utils/place-text';
import { landmarksFor } from './landmarks';
import { MapCanvas } from './map-canvas';
import { MapNotice } from './map-notices';
import type { CityMapProps } from './map-props';
import { useMapStyles } from './styles/map.styles';
import { ZoomButtons } from './zoom-buttons';

/** A map that fills its parent. One that takes taps also has zoom buttons, for placing them exactly. */
export function CityMap({ focus, focusId, markers = [], ...overlay }: CityMapProps) {
  const { t } = useTranslation('map');
  const styles = useMapStyles();
  const format = useFormat();
  const camera = useMapCamera({ focus, focusId });
  const { view, size } = camera;
  const roads = useMapTiles({ view, size, horizonMin: 0, level: 'meso' });
  const hasBackdrop = Boolean(useRead(mapEndpoints.settings).data?.styleUrl);
  const hasNoRoads = useRead(networkEndpoints.summary).data?.segments === 0;
  const isBlank = Boolean(overlay.onTap) && hasNoRoads && !hasBackdrop;

  return (
    <MapCanvas
      {...overlay}
      markers={isBlank ? [...landmarksFor(camera), ...markers] : markers}
      camera={camera}
      roads={roads}
    >
      {isBlank && view && size && (
        <View style={styles.bearings}>
          <MapNotice
            tone="info"
            icon="compass-outline"
            text={t('bearings', {
              place: placeText(view.centre),
              width: format.distance(size.width * metresPerPixel(view)),
            })}
          />
        </View>
      )}
      {overlay.onTap && (
        <View style={styles.corner}>
          <ZoomButtons camera={camera} />
        </View>
      )}
    </MapCanvas>
  );
}
