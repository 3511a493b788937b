// Joins a camera, its tiles and a screen's overlay, and hands them to this platform's surface.
import { distanceM, type LonLat } from '@traffic/core/geo';
import { segmentIdOf, segmentNumberOf } from '@traffic/core/graph';
import { metresPerPixel, nearestSegment, runsAlong } from '@traffic/core/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAccount } from '@/hooks/use-account';
import type { MapCamera } from '@/hooks/use-map-camera';
import type { useMapTiles } from '@/hooks/use-map-tiles';
import type { CityMapProps, MapLine, MapMarker } from './map-props';
import { MapSurface } from './map-surface';
import { RoadsCredit } from './roads-credit';
import { useMapStyles } from './styles/map.styles';

const FINGER_PX = 22;
const NONE: never[] = [];

interface MapCanvasProps extends Omit<CityMapProps, 'focus' | 'focusId'> {
  camera: MapCamera;
  roads: ReturnType<typeof useMapTiles>;
  underlines?: MapLine[];
  /** Controls that float over the map. */
  children?: ReactNode;
}

export function MapCanvas(props: MapCanvasProps) {
  const {
    label,
    camera,
    roads,
    segmentIds = NONE,
    underlines = NONE,
    lines = NONE,
    markers = NONE,
    draft = NONE,
    onTap,
  } = props;
  const { t } = useTranslation('map');
  const styles = useMapStyles();
  const tenantId = useAccount().tenant.id;
  const { size, view, destination } = camera;

  const highlighted = runsAlong(roads.tiles, new Set(segmentIds.flatMap((id) => segmentNumberOf(tenantId, id) ?? [])));
  const allUnderlines = [...underlines, ...highlighted.map(({ points }): MapLine => ({ points, tone: 'accent' }))];
  const allLines = [...lines, { points: draft, tone: 'accent' } as const].filter(({ points }) => points.length >= 2);
  const draftDots = draft.map((position, index): MapMarker => ({
    id: `draft ${index}`,
    position,
    tone: 'accent',
    label: t('draftPoint', { number: index + 1 }),
  }));

  function tap(position: LonLat) {
    const scale = metresPerPixel(view!);
    const nearest = nearestSegment(roads.tiles, position, FINGER_PX * scale);
    const ends = nearest ? [nearest.points[0]!, nearest.points.at(-1)!] : [];
    const [nearestEnd] = ends.sort((a, b) => distanceM(a, position) - distanceM(b, position));
    const segment = nearest && {
      id: segmentIdOf(tenantId, nearest.segment),
      roadName: nearest.name,
      position: nearest.position,
      nearestEnd: nearestEnd!,
    };
    onTap?.({ position, metresPerPixel: scale, segment });
  }

  return (
    <View testID="map" style={styles.map} onLayout={camera.onLayout}>
      {size && view && destination && (
        <MapSurface
          label={label}
          size={size}
          view={view}
          destination={destination}
          onViewChange={camera.setView}
          awaitingRoads={roads.awaited}
          streets={roads.streets}
          runs={roads.runs}
          underlines={allUnderlines}
          lines={allLines}
          markers={[...markers, ...draftDots]}
          onTap={tap}
        />
      )}
      {props.children}
      <RoadsCredit rightPx={camera.coveredRightPx} />
    </View>
  );
}
