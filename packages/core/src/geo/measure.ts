// Distance and direction on a flat patch of the WGS84 ellipsoid: within 0.1 % up to a few hundred kilometres.
import CheapRuler from 'cheap-ruler';

/** Longitude, then latitude, in WGS84. */
export type LonLat = [number, number];

/** Measures in metres near a latitude. `kx` and `ky` are the metres in a degree east and north. */
export const rulerAt = (latitude: number): CheapRuler => new CheapRuler(latitude, 'meters');

export const distanceM = (from: LonLat, to: LonLat): number => rulerAt((from[1] + to[1]) / 2).distance(from, to);

/** Clockwise from north, from 0 up to 360. */
export const bearingDeg = (from: LonLat, to: LonLat): number =>
  (rulerAt((from[1] + to[1]) / 2).bearing(from, to) + 360) % 360;

/** The turn from one bearing to another, from -180 up to 180. Positive is to the right. */
export const turnDeg = (fromDeg: number, toDeg: number): number => ((((toDeg - fromDeg) % 360) + 540) % 360) - 180;

/** How far apart two bearings are, from 0 to 180. */
export const angleBetweenDeg = (aDeg: number, bDeg: number): number => Math.abs(turnDeg(aDeg, bDeg));

export const offsetBy = (from: LonLat, eastM: number, northM: number): LonLat =>
  rulerAt(from[1]).offset(from, eastM, northM);

export const destination = (from: LonLat, metres: number, headingDeg: number): LonLat =>
  rulerAt(from[1]).destination(from, metres, headingDeg);

export function centreOf(points: readonly LonLat[]): LonLat {
  const mean = (axis: 0 | 1) => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return [mean(0), mean(1)];
}
