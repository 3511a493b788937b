// The live map and its controls: the phone's Map tab, and the middle of the desk.
import { mapLevels, type MapLevel } from '@traffic/contract/map';
import { networkEndpoints } from '@traffic/contract/network';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, IconButton, Segmented } from '@/components/shared';
import { Dock } from '@/components/shell/dock';
import { useAccount } from '@/hooks/use-account';
import { go } from '@/hooks/use-go';
import { LIVE_APPROACHES_FROM_ZOOM, useLiveMarkers } from '@/hooks/use-live-markers';
import { useMapCamera } from '@/hooks/use-map-camera';
import { useMapTiles } from '@/hooks/use-map-tiles';
import { useRead } from '@/hooks/use-read';
import { useIsDesk } from '@/hooks/use-theme';
import { useOffline } from '@/stores/connection';
import { useLiveMapMemory } from '@/stores/live-map';
import { FirstJunctionPrompt } from './first-junction-prompt';
import { MapCanvas } from './map-canvas';
import { FeedNotice, ForecastNotice, MapNotice } from './map-notices';
import type { MapMarker, MapOverlay, MapTap } from './map-props';
import { MapSearch, type FoundPlace } from './map-search';
import { useMapStyles } from './styles/map.styles';
import { TimeCard } from './time-card';
import { ZoomButtons } from './zoom-buttons';

const CONTROLS_HEIGHT = 120;
/** From this width the dock fits at the top, beside the level switch. */
const DOCK_ON_TOP_FROM = 700;

const openSegment = ({ segment }: MapTap) => segment && go('Segment', { id: segment.id });

/** Where both have a marker in one place the live one stays, since it can be tapped, and takes the record's icon if it has none. */
function withRecordMarkers(live: MapMarker[], ofRecord: MapMarker[]): MapMarker[] {
  const byPlace = new Map(ofRecord.map((marker) => [marker.position.join(), marker]));
  const livePlaces = new Set(live.map(({ position }) => position.join()));
  const merged = live.map((marker) => {
    const twin = byPlace.get(marker.position.join());
    return twin && !marker.icon ? { ...marker, icon: twin.icon, text: twin.text, tone: twin.tone } : marker;
  });
  return [...ofRecord.filter(({ position }) => !livePlaces.has(position.join())), ...merged];
}

interface LiveMapProps {
  /** Out of sight: it loads and draws nothing new. */
  asleep?: boolean;
  coveredRightPx?: number;
  /** What the open record draws. */
  lent?: MapOverlay;
}

export function LiveMap({ asleep = false, coveredRightPx = 0, lent }: LiveMapProps) {
  const { t } = useTranslation(['map', 'common']);
  const styles = useMapStyles();
  const isDesk = useIsDesk();
  const offline = useOffline();
  const { simulated } = useAccount().tenant;
  const summary = useRead(networkEndpoints.summary).data;
  const level = useLiveMapMemory((memory) => memory.level);
  const [horizonMin, setHorizonMin] = useState(0);
  const [searching, setSearching] = useState(false);
  const [found, setFound] = useState<FoundPlace>();

  const [startAt] = useState(() => useLiveMapMemory.getState().view);
  const camera = useMapCamera({
    focus: lent?.focus,
    focusId: lent?.focusId,
    coveredPx: CONTROLS_HEIGHT,
    coveredRightPx,
    startAt,
  });
  const { view, size } = camera;
  const roads = useMapTiles({ view, size, horizonMin, level, saved: true, asleep });
  const live = useLiveMarkers(level, camera);
  const isEmpty = summary?.bounds === null;
  const dockOnTop = size !== undefined && size.width - coveredRightPx >= DOCK_ON_TOP_FROM && !searching;
  useEffect(() => useLiveMapMemory.setState({ view: isEmpty ? undefined : view }), [isEmpty, view]);

  function chooseLevel(chosen: MapLevel) {
    useLiveMapMemory.setState({ level: chosen });
    const isClose = view !== undefined && view.zoom >= LIVE_APPROACHES_FROM_ZOOM;
    if (chosen === 'macro' && isClose) camera.showNetwork();
    if (chosen === 'micro' && !isClose && live.nearestJunction) {
      camera.moveTo({ centre: live.nearestJunction.location, zoom: LIVE_APPROACHES_FROM_ZOOM + 0.5 });
    }
  }

  function showPlace(place: FoundPlace | undefined) {
    setSearching(false);
    setFound(place);
    if (place) camera.show(place.bounds);
  }

  const markers = withRecordMarkers(live.markers, lent?.markers ?? []);
  if (found)
    markers.push({
      id: 'found',
      position: found.location,
      label: found.name,
      caption: found.name,
      tone: 'accent',
      icon: 'search',
      onPress: () => setFound(undefined),
    });

  return (
    <MapCanvas
      {...lent}
      label={t('title')}
      camera={camera}
      roads={roads}
      underlines={live.corridorLines}
      markers={markers}
      onTap={lent?.onTap ?? openSegment}
    >
      <View style={[styles.controls, { right: coveredRightPx }]}>
        <View style={styles.group}>
          <View style={styles.bar}>
            {searching ? (
              <MapSearch onPick={showPlace} />
            ) : (
              <View style={styles.levels}>
                <Segmented
                  label={t('level')}
                  options={mapLevels.map((value) => ({ value, label: t(`levels.${value}`) }))}
                  value={level}
                  onChange={chooseLevel}
                />
              </View>
            )}
            <IconButton
              icon={searching ? 'close' : 'search-outline'}
              label={searching ? t('common:close') : t('search')}
              onPress={() => (searching ? showPlace(undefined) : setSearching(true))}
            />
          </View>
          {horizonMin > 0 && <ForecastNotice horizonMin={horizonMin} />}
          {summary && summary.segments > 0 && <FeedNotice />}
          {roads.awaited && !isEmpty && <MapNotice tone="info" icon="hourglass-outline" text={t('loadingRoads')} />}
          {roads.failed && !offline && <MapNotice tone="danger" icon="alert-circle-outline" text={t('tilesFailed')} />}
          {live.hasNoCorridors && !isEmpty && <MapNotice tone="info" text={t('noCorridors')} />}
        </View>

        {isEmpty && <FirstJunctionPrompt />}

        <View style={styles.group}>
          <View style={styles.barEnd}>
            <View style={styles.tag}>{simulated && <Badge tone="quiet" label={t('simulated')} />}</View>
            <View style={styles.group}>
              {isDesk && <ZoomButtons camera={camera} />}
              <IconButton icon="scan-outline" label={t('wholeNetwork')} onPress={camera.showNetwork} />
            </View>
          </View>
          {!dockOnTop && !asleep && <Dock style={styles.dock} />}
          <TimeCard horizonMin={horizonMin} onChange={setHorizonMin} />
        </View>
        {dockOnTop && !asleep && <Dock style={styles.dockOnTop} />}
      </View>
    </MapCanvas>
  );
}
