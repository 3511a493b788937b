// The web map: MapLibre, or the plain view in a browser without WebGL.
import { mapEndpoints } from '@traffic/contract/map';
import type { LonLat } from '@traffic/core/graph';
import type { FeatureCollection } from 'geojson';
import { Marker, type GeoJSONSource, type Map as MapLibre, type StyleSpecification } from 'maplibre-gl';
import { memo, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { usePalette } from '@/hooks/use-theme';
import { useRead } from '@/hooks/use-read';
import { MapPin } from './map-pin';
import type { MapLine, MapMarker } from './map-props';
import { lineFeatures, mapStyle, type LineSourceName } from './maplibre-style';
import { openMap, type OpenMap } from './open-map';
import { PlainSurface } from './plain-surface';
import type { SurfaceProps } from './surface-props';

const GLIDE_MS = 900;
const LONGEST_PIN_WAIT_MS = 700;

/** `styled` is another object each time that a style has loaded, whose sources then need their data again. */
function useLineSource(styled: { map: MapLibre } | undefined, name: LineSourceName, lines: MapLine[]) {
  // Screens build their lines anew at each render, and setting equal data would redraw the whole map each time.
  const described = JSON.stringify(lineFeatures(lines, usePalette()));
  useEffect(
    () => void styled?.map.getSource<GeoJSONSource>(name)?.setData(JSON.parse(described) as FeatureCollection),
    [styled, name, described],
  );
}

function useRoads(opened: OpenMap | undefined, { streets, runs, underlines, lines }: SurfaceProps) {
  const hasContent = [streets, runs, underlines, lines].some(({ length }) => length > 0);
  useEffect(() => opened?.roads.show('streets', streets), [opened, streets]);
  useEffect(() => opened?.roads.show('runs', runs), [opened, runs]);
  useEffect(() => void (hasContent && opened?.roads.begin()), [opened, hasContent]);
  // Laying out names takes as long as all the lines, so they wait for the first roads.
  useEffect(() => void opened?.veil.lifted.then(() => opened.roads.show('names', streets)), [opened, streets]);
}

function useStyledMap(opened: OpenMap | undefined) {
  const palette = usePalette();
  const styleUrl = useRead(mapEndpoints.settings).data?.styleUrl ?? undefined;
  const [styled, setStyled] = useState<{ map: MapLibre }>();
  useEffect(() => {
    if (!opened) return;
    const { map, roads, veil } = opened;
    const styleOver = (backdrop?: StyleSpecification) => mapStyle(palette, roads.protocol, backdrop);
    const loaded = map.on('style.load', () => setStyled({ map }));
    const showPlain = () => map.setStyle(styleOver(), { diff: false, validate: false });
    if (styleUrl) {
      veil.lift();
      map.setStyle(styleUrl, { diff: false, transformStyle: (_, backdrop) => styleOver(backdrop) });
    } else showPlain();
    // Without its backdrop the map still has to show the roads.
    const failed = map.on('error', () => styleUrl && !map.getSource('runs') && showPlain());
    return () => [loaded, failed].forEach((listener) => listener.unsubscribe());
  }, [opened, palette, styleUrl]);
  return styled;
}

/** A hundred pins would hold up the first roads, so they are drawn while MapLibre's workers are busy with those. */
function usePinsDue(awaitingRoads: boolean): boolean {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const wait = setTimeout(() => setDue(true), awaitingRoads ? LONGEST_PIN_WAIT_MS : 0);
    return () => clearTimeout(wait);
  }, [awaitingRoads]);
  return due;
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
  const { label, destination, underlines, lines, markers } = props;
  const container = useRef<HTMLDivElement>(null);
  const [attempt, setAttempt] = useState<OpenMap | 'unsupported'>();
  const opened = attempt === 'unsupported' ? undefined : attempt;
  const working = opened?.map;

  const start = useEffectEvent(() => openMap(container.current!, props.view));
  const rest = useEffectEvent((moved: MapLibre) =>
    props.onViewChange({ centre: moved.getCenter().toArray(), zoom: moved.getZoom() }),
  );
  const tap = useEffectEvent((position: LonLat) => props.onTap(position));

  useEffect(() => {
    const started = start();
    const created = started?.map;
    // eslint-disable-next-line react-hooks/set-state-in-effect -- MapLibre can be made only once its container exists.
    setAttempt(started ?? 'unsupported');
    created?.on('moveend', () => rest(created));
    created?.on(
      'click',
      ({ lngLat, originalEvent }) => originalEvent.target === created.getCanvas() && tap(lngLat.toArray()),
    );
    return () => created?.remove();
  }, []);

  useEffect(() => working?.getCanvas().setAttribute('aria-label', label), [working, label]);
  useEffect(() => {
    const view = { center: destination.centre, zoom: destination.zoom };
    // With nothing drawn yet, there is no movement to see.
    if (working?.getSource('runs')) working.easeTo({ ...view, duration: 450 });
    else working?.jumpTo(view);
  }, [working, destination]);

  useRoads(opened, props);
  const styled = useStyledMap(opened);
  useLineSource(styled, 'underlines', underlines);
  useLineSource(styled, 'lines', lines);

  const pinsDue = usePinsDue(props.awaitingRoads);

  if (attempt === 'unsupported') return <PlainSurface {...props} />;
  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      {working && pinsDue && markers.map((marker) => <PlacedPin key={marker.id} map={working} marker={marker} />)}
    </div>
  );
}
