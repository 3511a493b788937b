// Small and large made-up networks as GeoJSON, for tests and benchmarks. `networkFromGeoJson` turns one into a graph.
import { offsetBy, type LonLat } from '../geo';

type Properties = Record<string, string | number | boolean | null>;

export interface SampleFeature {
  type: 'Feature';
  properties: Properties;
  geometry: { type: 'LineString'; coordinates: LonLat[] } | { type: 'Point'; coordinates: LonLat };
}

export interface SampleNetwork {
  type: 'FeatureCollection';
  features: SampleFeature[];
}

/** A place in metres east and north of the origin that all samples share, in İstanbul. */
export const samplePoint = (eastM: number, northM: number): LonLat => offsetBy([29, 41], eastM, northM);

/** A road through places given in metres: a one-way primary road limited to 50 km/h, unless the properties differ. */
export const sampleRoad = (places: [eastM: number, northM: number][], properties: Properties = {}): SampleFeature => ({
  type: 'Feature',
  properties: { name: 'Sahil Yolu', highway: 'primary', oneway: 'yes', maxspeed: 50, ...properties },
  geometry: { type: 'LineString', coordinates: places.map((place) => samplePoint(...place)) },
});

export const sampleSignal = (eastM: number, northM: number, properties: Properties = {}): SampleFeature => ({
  type: 'Feature',
  properties: { highway: 'traffic_signals', ...properties },
  geometry: { type: 'Point', coordinates: samplePoint(eastM, northM) },
});

export const sampleNetwork = (features: SampleFeature[]): SampleNetwork => ({ type: 'FeatureCollection', features });

/** One road running east from the origin. Its segments are numbered from 0 in driving order. */
export const straightRoad = (lengthM: number, properties?: Properties): SampleNetwork =>
  sampleNetwork([
    sampleRoad(
      [
        [0, 0],
        [lengthM, 0],
      ],
      properties,
    ),
  ]);

export interface GridOptions {
  rows: number;
  columns: number;
  blockM?: number;
  /** Every so many roads is a primary road, with signals where two cross; the rest are streets. */
  mainEvery?: number;
}

/**
 * Two-way roads "1. Cadde"… running east and "1. Sokak"… running north, crossing at multiples of `blockM` from the
 * origin. Each runs a block past the outer crossings, so every crossing has four arms.
 */
export function signalGrid({ rows, columns, blockM = 200, mainEvery = 1 }: GridOptions): SampleNetwork {
  const indexes = (count: number) => Array.from({ length: count }, (_, index) => index);
  const stopsM = (count: number) => indexes(count + 2).map((index) => (index - 1) * blockM);
  const isMain = (index: number) => index % mainEvery === 0;
  const tags = (index: number, kind: string) => ({
    name: `${index + 1}. ${kind}`,
    oneway: 'no',
    highway: isMain(index) ? 'primary' : 'residential',
    maxspeed: isMain(index) ? 50 : 30,
  });
  return sampleNetwork([
    ...indexes(rows).map((row) =>
      sampleRoad(
        stopsM(columns).map((eastM) => [eastM, row * blockM]),
        tags(row, 'Cadde'),
      ),
    ),
    ...indexes(columns).map((column) =>
      sampleRoad(
        stopsM(rows).map((northM) => [column * blockM, northM]),
        tags(column, 'Sokak'),
      ),
    ),
    ...indexes(rows)
      .filter(isMain)
      .flatMap((row) =>
        indexes(columns)
          .filter(isMain)
          .map((column) => sampleSignal(column * blockM, row * blockM)),
      ),
  ]);
}

/** A square city of at least this many segments. A million come with about a thousand junctions. */
export function cityOfSize(segments: number): SampleNetwork {
  // A 200 m block is 4 segments each way, and a grid of n by n has 2n(n + 1) blocks.
  const side = Math.ceil((Math.sqrt(1 + segments / 4) - 1) / 2);
  return signalGrid({ rows: side, columns: side, mainEvery: 8 });
}
