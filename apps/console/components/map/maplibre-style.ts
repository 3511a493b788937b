// The web map's layers. No hosted tiles: the city's own roads are the backdrop.
import type { Feature, FeatureCollection } from 'geojson';
import type {
  ExpressionSpecification,
  LayerSpecification,
  LineLayerSpecification,
  SourceSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import { fonts, type Palette } from '../../constants/theme';
import type { MapLine } from './map-props';
import { FULL_GREY_FROM_ZOOM, OVERLAY_LINE_WIDTH, UNDERLINE, zoomStops } from './road-style';
import { TILE_LAYER } from './vector-tiles';

/** Each has a source of the same name. */
export const roadLayers = ['streets', 'runs'] as const;
export type RoadSourceName = (typeof roadLayers)[number] | 'names';
export type LineSourceName = 'underlines' | 'lines';

export const NAMES_FROM_ZOOM = { main: 12.5, street: 14.5 };
/** Further out nobody can see the shape of an end or a corner, and round ones are most of the triangles. */
const ROUND_FROM_ZOOM = 14;

/** Closer views enlarge these tiles. */
const CLOSEST_TILE_ZOOM = 17;

export const roadTilesUrl = (protocol: string, name: RoadSourceName) => `${protocol}://${name}/{z}/{x}/{y}`;

const collection = (features: Feature[]): FeatureCollection => ({ type: 'FeatureCollection', features });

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
  source: RoadSourceName | LineSourceName,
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

const roundWhenClose = (otherwise: string) => ['step', ['zoom'], otherwise, ROUND_FROM_ZOOM, 'round'];
const roadShape = {
  'source-layer': TILE_LAYER,
  layout: { 'line-cap': roundWhenClose('butt'), 'line-join': roundWhenClose('miter') },
};

export const colourLayer = ({ road }: Palette): LineLayerSpecification =>
  lineLayer(
    'runs',
    'runs',
    {
      ...roadStroke,
      'line-color': ['match', ['get', 'colour'], 'green', road.green, 'amber', road.amber, 'red', road.red, road.grey],
    },
    roadShape,
  );

function nameLayer(palette: Palette, main: boolean): LayerSpecification {
  return {
    id: main ? 'main-road-names' : 'street-names',
    source: 'names',
    'source-layer': TILE_LAYER,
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
export function mapStyle(palette: Palette, protocol: string, backdrop?: StyleSpecification): StyleSpecification {
  const { mapStreet, road } = palette;
  const overlay = { 'line-color': ['get', 'color'] as ExpressionSpecification, 'line-width': OVERLAY_LINE_WIDTH };
  const roads = (name: RoadSourceName): SourceSpecification => ({
    type: 'vector',
    tiles: [roadTilesUrl(protocol, name)],
    maxzoom: CLOSEST_TILE_ZOOM,
  });
  const noLines: SourceSpecification = { type: 'geojson', data: collection([]) };
  return {
    ...backdrop,
    version: 8,
    transition: { duration: 0 },
    sources: {
      ...backdrop?.sources,
      streets: roads('streets'),
      runs: roads('runs'),
      names: roads('names'),
      underlines: noLines,
      lines: noLines,
    },
    layers: [
      ...(backdrop?.layers ?? []),
      lineLayer(
        'underlines',
        'underlines',
        { 'line-color': ['get', 'color'], 'line-width': UNDERLINE.width, 'line-opacity': UNDERLINE.opacity },
        { layout: { 'line-join': 'round' } },
      ),
      lineLayer(
        'streets',
        'streets',
        {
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
        },
        roadShape,
      ),
      colourLayer(palette),
      lineLayer('solid-lines', 'lines', overlay, { filter: ['!', ['get', 'dashed']] }),
      lineLayer('dashed-lines', 'lines', { ...overlay, 'line-dasharray': [1, 2] }, { filter: ['get', 'dashed'] }),
      ...(backdrop ? [] : [nameLayer(palette, false), nameLayer(palette, true)]),
    ],
  };
}
