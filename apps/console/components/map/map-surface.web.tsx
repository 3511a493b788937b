// The web map: MapLibre, or the plain view in a browser without WebGL.
import { mapEndpoints } from '@traffic/contract/map';
import type { LonLat } from '@traffic/core/graph';
import type { FeatureCollection } from 'geojson';
import { Map as MapLibre, Marker, prewarm, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import 'maplibre-gl/dist/maplibre-gl.css';
import { memo, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { usePalette } from '@/hooks/use-theme';
import { useRead } from '@/hooks/use-read';
import { MapPin } from './map-pin';
import type { MapLine, MapMarker } from './map-props';
import { lineFeatures, mapStyle, nameFeatures, roadFeatures, type SourceName } from './maplibre-style';
import { PlainSurface } from './plain-surface';
import { MAX_ZOOM, MIN_ZOOM, type SurfaceProps } from './surface-props';

const GLIDE_MS = 900;

setWorkerUrl('/maplibre-gl-worker.mjs');
// Starts the worker during Sign-in, and keeps it between maps.
prewarm();

function createMap(container: HTMLElement, { centre, zoom }: SurfaceProps['view']): MapLibre | undefined {
  try {
    const map = new MapLibre({
      container,
      center: centre,
      zoom,
      minZoom: MIN_ZOOM,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      renderWorldCopies: false,
      attributionControl: false,
      fadeDuration: 0,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    return map;
  } catch {
    return undefined;
  }
}

/** `styled` is another object each time that a style has loaded, whose sources then need their data again. */
function useSource(styled: { map: MapLibre } | undefined, name: SourceName, data: FeatureCollection) {
  useEffect(() => void styled?.map.getSource<GeoJSONSource>(name)?.setData(data), [styled, name, data]);
}

/** Screens build their lines anew at each render, and setting equal data would redraw the whole map each time. */
function useLineSource(styled: { map: MapLibre } | undefined, name: SourceName, lines: MapLine[]) {
  const described = JSON.stringify(lineFeatures(lines, usePalette()));
  useSource(
    styled,
    name,
    useMemo(() => JSON.parse(described) as FeatureCollection, [described]),
  );
}

function useStyledMap(map: MapLibre | undefined) {
  const palette = usePalette();
  const styleUrl = useRead(mapEndpoints.settings).data?.styleUrl;
  const [styled, setStyled] = useState<{ map: MapLibre }>();
  useEffect(() => {
    if (!map) return;
    const loaded = map.on('style.load', () => setStyled({ map }));
    const showPlain = () => map.setStyle(mapStyle(palette), { diff: false });
    if (!styleUrl) showPlain();
    else map.setStyle(styleUrl, { diff: false, transformStyle: (_, backdrop) => mapStyle(palette, backdrop) });
    // Without its backdrop the map still has to show the roads.
    const failed = map.on('error', () => styleUrl && !map.getSource('runs') && showPlain());
    return () => [loaded, failed].forEach((listener) => listener.unsubscribe());
  }, [map, palette, styleUrl]);
  return styled;
}

const PlacedPin = memo(function PlacedPin({ map, marker }: { map: MapLibre; marker: MapMarker }) {
  const [element] = useState(() => document.createElement('div'));
  const placed = useRef<Marker>(undefined);
  const {
    position: [lon, lat],
    glides,
    prominent,
    icon,
  } = marker;
  const layer = glides ? 3 : prominent ? 2 : icon ? 1 : 0;

  useEffect(() => {
    const pin = (placed.current = new Marker({ element, subpixelPositioning: true }).setLngLat([0, 0]).addTo(map));
    // MapLibre calls every marker a button. The pin inside says what it is.
    for (const name of ['role', 'aria-label', 'tabindex']) element.removeAttribute(name);
    pin.getElement().style.zIndex = String(layer);
    pin.getElement().style.pointerEvents = 'none';
    return () => void pin.remove();
  }, [map, element, layer]);

  useEffect(() => {
    const pin = placed.current!;
    const from = pin.getLngLat();
    const isNew = from.lng === 0 && from.lat === 0;
    if (isNew || !glides || matchMedia('(prefers-reduced-motion: reduce)').matches)
      return void pin.setLngLat([lon, lat]);
    const startMs = performance.now();
    let frame = requestAnimationFrame(function step() {
      const share = Math.min(1, (performance.now() - startMs) / GLIDE_MS);
      pin.setLngLat([from.lng + (lon - from.lng) * share, from.lat + (lat - from.lat) * share]);
      if (share < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, [lon, lat, glides, layer]);

  return createPortal(
    <div title={marker.label}>
      <MapPin marker={marker} />
    </div>,
    element,
  );
});

export function MapSurface(props: SurfaceProps) {
  const { label, destination, streets, runs, underlines, lines, markers } = props;
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | 'unsupported'>();
  const working = map === 'unsupported' ? undefined : map;

  const start = useEffectEvent(() => createMap(container.current!, props.view));
  const rest = useEffectEvent((moved: MapLibre) =>
    props.onViewChange({ centre: moved.getCenter().toArray(), zoom: moved.getZoom() }),
  );
  const tap = useEffectEvent((position: LonLat) => props.onTap(position));

  useEffect(() => {
    const created = start();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- MapLibre can be made only once its container exists.
    setMap(created ?? 'unsupported');
    created?.on('moveend', () => rest(created));
    created?.on(
      'click',
      ({ lngLat, originalEvent }) => originalEvent.target === created.getCanvas() && tap(lngLat.toArray()),
    );
    return () => created?.remove();
  }, []);

  useEffect(() => working?.getCanvas().setAttribute('aria-label', label), [working, label]);
  useEffect(
    () => void working?.easeTo({ center: destination.centre, zoom: destination.zoom, duration: 450 }),
    [working, destination],
  );

  const styled = useStyledMap(working);
  useSource(
    styled,
    'streets',
    useMemo(() => roadFeatures(streets), [streets]),
  );
  useSource(
    styled,
    'runs',
    useMemo(() => roadFeatures(runs), [runs]),
  );
  useSource(
    styled,
    'names',
    useMemo(() => nameFeatures(streets), [streets]),
  );
  useLineSource(styled, 'underlines', underlines);
  useLineSource(styled, 'lines', lines);

  if (map === 'unsupported') return <PlainSurface {...props} />;
  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      {working && markers.map((marker) => <PlacedPin key={marker.id} map={working} marker={marker} />)}
    </div>
  );
}
