// The web map's layers, and how runs become their data. No hosted tiles: the city's own roads are the backdrop.
import type { Run } from '@traffic/core/map';
import type { Feature, FeatureCollection } from 'geojson';
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import { fonts, type Palette } from '../../constants/theme';
import type { MapLine } from './map-props';
import {
  baseWidthOf,
  FULL_GREY_FROM_ZOOM,
  groupedByKind,
  OVERLAY_LINE_WIDTH,
  UNDERLINE,
  zoomStops,
} from './road-style';

export const sourceNames = ['streets', 'names', 'runs', 'underlines', 'lines'] as const;
export type SourceName = (typeof sourceNames)[number];

const NAMES_FROM_ZOOM = { main: 12.5, street: 14.5 };

const collection = (features: Feature[]): FeatureCollection => ({ type: 'FeatureCollection', features });

/** A handful of multi-lines, however many segments are in view. */
export const roadFeatures = (runs: readonly Run[]): FeatureCollection =>
  collection(
    groupedByKind(runs).map(({ kind, runs: alike }) => ({
      type: 'Feature',
      properties: { ...kind, width: baseWidthOf(kind) },
      geometry: { type: 'MultiLineString', coordinates: alike.map(({ points }) => points) },
    })),
  );

export const nameFeatures = (streets: readonly Run[]): FeatureCollection =>
  collection(
    streets
      .filter(({ name }) => name !== '')
      .map(({ name, main, points }) => ({
        type: 'Feature',
        properties: { name, main },
        geometry: { type: 'LineString', coordinates: points },
      })),
  );

export const lineFeatures = (lines: readonly MapLine[], palette: Palette): FeatureCollection =>
  collection(
    lines.map(({ points, tone, dashed = false }) => ({
      type: 'Feature',
      properties: { color: palette[tone], dashed },
      geometry: { type: 'LineString', coordinates: points },
    })),
  );

const byZoom = (valueAt: (stop: (typeof zoomStops)[number]) => unknown) =>
  [
    'interpolate',
    ['linear'],
    ['zoom'],
    ...zoomStops.flatMap((stop) => [stop.zoom, valueAt(stop)]),
  ] as ExpressionSpecification;

const lineLayer = (
  id: string,
  source: SourceName,
  paint: LineLayerSpecification['paint'],
  more = {},
): LineLayerSpecification => ({
  id,
  source,
  type: 'line',
  layout: { 'line-cap': 'round', 'line-join': 'round' },
  paint,
  ...more,
});

const roadStroke = {
  'line-width': byZoom(({ scale }) => ['*', ['get', 'width'], scale]),
  'line-offset': byZoom(({ scale, gap }) => [
    'case',
    ['get', 'twoWay'],
    ['+', ['*', ['get', 'width'], scale / 2], gap],
    0,
  ]),
};

export const colourLayer = ({ road }: Palette): LineLayerSpecification =>
  lineLayer('runs', 'runs', {
    ...roadStroke,
    'line-color': ['match', ['get', 'colour'], 'green', road.green, 'amber', road.amber, 'red', road.red, road.grey],
  });

function nameLayer(palette: Palette, main: boolean): LayerSpecification {
  return {
    id: main ? 'main-road-names' : 'street-names',
    source: 'names',
    type: 'symbol',
    minzoom: NAMES_FROM_ZOOM[main ? 'main' : 'street'],
    filter: ['==', ['get', 'main'], main],
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 420,
      'text-field': ['get', 'name'],
      // With no glyph server in the style, MapLibre draws these from the page's own fonts.
      'text-font': [fonts.regular],
      'text-size': main ? 11.5 : 10.5,
      'text-offset': [0, -1.15],
      'text-padding': 14,
      'text-max-angle': 30,
    },
    paint: {
      'text-color': main ? palette.text : palette.quiet,
      'text-halo-color': palette.mapGround,
      'text-halo-width': 1.6,
    },
  };
}

/** `backdrop` is a self-hosted style. It brings its own ground and names. */
export function mapStyle(palette: Palette, backdrop?: StyleSpecification): StyleSpecification {
  const { mapStreet, road } = palette;
  const overlay = { 'line-color': ['get', 'color'] as ExpressionSpecification, 'line-width': OVERLAY_LINE_WIDTH };
  const ground: LayerSpecification = {
    id: 'ground',
    type: 'background',
    paint: { 'background-color': palette.mapGround },
  };
  const sources = sourceNames.map((name) => [name, { type: 'geojson', data: collection([]) }]);
  return {
    ...backdrop,
    version: 8,
    transition: { duration: 0 },
    sources: { ...backdrop?.sources, ...Object.fromEntries(sources) },
    layers: [
      ...(backdrop?.layers ?? [ground]),
      lineLayer(
        'underlines',
        'underlines',
        { 'line-color': ['get', 'color'], 'line-width': UNDERLINE.width, 'line-opacity': UNDERLINE.opacity },
        { layout: { 'line-join': 'round' } },
      ),
      lineLayer('streets', 'streets', {
        ...roadStroke,
        'line-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          12,
          mapStreet,
          FULL_GREY_FROM_ZOOM.main,
          ['case', ['get', 'main'], road.grey, mapStreet],
          FULL_GREY_FROM_ZOOM.street,
          road.grey,
        ],
      }),
      colourLayer(palette),
      lineLayer('solid-lines', 'lines', overlay, { filter: ['!', ['get', 'dashed']] }),
      lineLayer('dashed-lines', 'lines', { ...overlay, 'line-dasharray': [1, 2] }, { filter: ['get', 'dashed'] }),
      ...(backdrop ? [] : [nameLayer(palette, false), nameLayer(palette, true)]),
    ],
  };
}
