// Google's map, on iOS too, with one polyline for each run.
import type { LonLat } from '@traffic/core/graph';
import {
  boundsOfView,
  metresPerPixel,
  runsWithin,
  shiftedRight,
  viewHolding,
  withinBudget,
  type MapView,
  type Size,
} from '@traffic/core/map';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import GoogleMap, { Marker, Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { withOpacity, type Palette } from '@/constants/theme';
import { usePalette } from '@/hooks/use-theme';
import { MapPin } from './map-pin';
import type { MapMarker } from './map-props';
import { OVERLAY_LINE_WIDTH, roadWidths, strokeOf, UNDERLINE } from './road-style';
import { MAX_ZOOM, type SurfaceProps } from './surface-props';

/** Each polyline is a native view, and thousands of them stall the map. */
const MOST_POLYLINES = 500;
const MARGIN_PX = 120;
const PIN_SETTLES_MS = 500;

const coordinateOf = ([longitude, latitude]: LonLat) => ({ longitude, latitude });

function regionOf(view: MapView, size: Size): Region {
  const [west, south, east, north] = boundsOfView(view, size);
  return { ...coordinateOf(view.centre), longitudeDelta: east - west, latitudeDelta: north - south };
}

function viewOf({ longitude, latitude, longitudeDelta }: Region, size: Size): MapView {
  return viewHolding(
    [longitude - longitudeDelta / 2, latitude, longitude + longitudeDelta / 2, latitude],
    size,
    MAX_ZOOM,
  );
}

/** Google's own colours would compete with the traffic. */
const quietStyle = ({ mapGround, mapStreet, quiet, outline }: Palette) => [
  { elementType: 'geometry', stylers: [{ color: mapGround }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: quiet }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapGround }] },
  { featureType: 'poi', stylers: [{ visibility: 'off' }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapStreet }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: outline }] },
];

/** Google draws a marker as a picture of its view, and taking that picture on every frame is slow. */
function GooglePin({ marker }: { marker: MapMarker }) {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const settling = setTimeout(() => setSettled(true), PIN_SETTLES_MS);
    return () => clearTimeout(settling);
  }, []);
  return (
    <Marker
      coordinate={coordinateOf(marker.position)}
      anchor={{ x: 0.5, y: 0.5 }}
      accessibilityLabel={marker.label}
      tracksViewChanges={!settled || marker.content !== undefined}
      zIndex={marker.prominent ? 2 : 1}
      onPress={() => marker.onPress?.()}
    >
      <MapPin marker={{ ...marker, onPress: undefined }} />
    </Marker>
  );
}

export function GoogleSurface(props: SurfaceProps & { onLoaded(): void }) {
  const { label, size, destination, view, streets, runs, underlines, lines, markers } = props;
  const palette = usePalette();
  const map = useRef<GoogleMap>(null);
  const travel = useEffectEvent(() => map.current?.animateToRegion(regionOf(destination, size)));
  useEffect(() => travel(), [destination]);

  const shown = withinBudget(runsWithin([...runs, ...streets], boundsOfView(view, size, MARGIN_PX)), MOST_POLYLINES);
  return (
    <GoogleMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(view, size)}
      customMapStyle={quietStyle(palette)}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapLoaded={props.onLoaded}
      onRegionChangeComplete={(region) => props.onViewChange(viewOf(region, size))}
      onPress={({ nativeEvent: { action, coordinate } }) =>
        action !== 'marker-press' && props.onTap([coordinate.longitude, coordinate.latitude])
      }
    >
      {underlines.map(({ points, tone }, index) => (
        <Polyline
          key={`under ${index}`}
          coordinates={points.map(coordinateOf)}
          strokeColor={withOpacity(palette[tone], UNDERLINE.opacity)}
          strokeWidth={UNDERLINE.width}
          zIndex={0}
        />
      ))}
      {shown.map((run, index) => {
        const { width, offset } = strokeOf(run, view.zoom);
        return (
          <Polyline
            key={`road ${index}`}
            coordinates={shiftedRight(run.points, offset * metresPerPixel(view)).map(coordinateOf)}
            strokeColor={palette.road[run.colour]}
            strokeWidth={width}
            zIndex={Math.round(roadWidths[run.colour].main * 10)}
          />
        );
      })}
      {lines.map(({ points, tone, dashed }, index) => (
        <Polyline
          key={`line ${index}`}
          coordinates={points.map(coordinateOf)}
          strokeColor={palette[tone]}
          strokeWidth={OVERLAY_LINE_WIDTH}
          lineDashPattern={dashed ? [8, 8] : undefined}
          zIndex={100}
        />
      ))}
      {markers.map((marker) => (
        <GooglePin
          key={[
            marker.id,
            marker.tone,
            marker.icon,
            marker.text,
            marker.caption,
            marker.distant,
            palette.surface,
          ].join()}
          marker={marker}
        />
      ))}
    </GoogleMap>
  );
}
