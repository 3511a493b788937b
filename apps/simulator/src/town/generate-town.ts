// A made-up town as GeoJSON, in the form that the network import reads.
import type { LonLat } from '@traffic/core/graph';
import { seededRandom } from '@traffic/core/random';
import { drawDistricts } from './districts';
import { drawMainRoads, withJoins, type Street } from './main-roads';
import type { Spot } from './plane';
import { junctionNames, streetNamer } from './street-names';

export const TOWN_NAME = 'Örnekkent';

// Open steppe in central Anatolia.
const CENTRE: LonLat = [32.75, 38.85];
const METRES_PER_DEGREE: Spot = [86_810, 111_010];

const onEarth = (spot: Spot) =>
  CENTRE.map((degrees, axis) => Number((degrees + spot[axis]! / METRES_PER_DEGREE[axis]!).toFixed(7)));

export function generateTown(seed = 1) {
  const random = seededRandom(seed);
  const { roads, signals } = drawMainRoads(random);
  const nameOf = streetNamer();
  const sideStreets = drawDistricts(random, roads, signals).map(({ line, collector }): Street => {
    const through = collector && line.length > 6;
    return {
      line,
      name: nameOf(through),
      highway: through ? 'tertiary' : 'residential',
      limitKmh: through ? 40 : 30,
      lanesEachWay: 1,
    };
  });

  const streets = [...roads.map(withJoins), ...sideStreets].map(({ name, highway, limitKmh, lanesEachWay, line }) => ({
    type: 'Feature',
    properties: { name, highway, maxspeed: limitKmh, lanes: 2 * lanesEachWay, oneway: 'no' },
    geometry: { type: 'LineString', coordinates: line.map(onEarth) },
  }));
  const points = signals.map((spot, index) => ({
    type: 'Feature',
    properties: { highway: 'traffic_signals', name: junctionNames[index] },
    geometry: { type: 'Point', coordinates: onEarth(spot) },
  }));
  return { type: 'FeatureCollection', features: [...streets, ...points] };
}
