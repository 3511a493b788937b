// What blocks the road on one day: incidents, and short stops in a lane, which are not incidents.
import type { Random } from '@traffic/core/random';
import type { City } from './city';

export interface Obstacle {
  type: 'accident' | 'abandoned' | 'roadworks' | 'short-stop';
  street: number;
  /** From the start of the street's lanes to the obstacle's upstream end. */
  positionM: number;
  lengthM: number;
  lanesBlocked: number;
  /** The share of the speed limit that remains. */
  limitShare: number;
  startSec: number;
  endSec: number;
}

const MIN_SPACING_M = 650;
const RECOVERY_SEC = 900;
const durationsMin = {
  accident: [12, 35],
  abandoned: [25, 60],
  roadworks: [30, 70],
  'short-stop': [0.4, 1.8],
} as const;

function inventObstacle(city: City, type: Obstacle['type'], daySec: number, random: Random): Obstacle | undefined {
  const street = random.below(city.layout.streets.length);
  const { lanes } = city.layout.streets[street]!;
  const { laneLengthM } = city.network[street]!;
  const needsSecondLane = type === 'abandoned' || type === 'roadworks';
  const exposure = Math.min(1, laneLengthM / 300) * Math.min(1, city.demand.peakFlows[street]! / 900);
  const tooShort = laneLengthM < (type === 'roadworks' ? 130 : 45);
  if (tooShort || (needsSecondLane && lanes < 2) || !random.chance(exposure)) return undefined;

  const lengthM = type === 'roadworks' ? random.between(80, Math.min(300, laneLengthM - 45)) : 6;
  const lanesLeft = lanes > 1 && random.chance(lanes > 2 ? 0.75 : 0.15) ? 1 : 0;
  const startSec = Math.round(random.between(900, daySec - 900));
  const [shortestMin, longestMin] = durationsMin[type];
  return {
    type,
    street,
    positionM: random.between(15, laneLengthM - lengthM - 20),
    lengthM,
    lanesBlocked: type === 'accident' ? lanes - lanesLeft : 1,
    limitShare: type === 'roadworks' ? random.between(0.5, 0.8) : 1,
    startSec,
    endSec: startSec + Math.round(60 * random.between(shortestMin, longestMin)),
  };
}

/** Incidents keep clear of each other, and of those in `others`. */
export function inventObstacles(
  city: City,
  incidents: number,
  daySec: number,
  random: Random,
  others: Obstacle[] = [],
): Obstacle[] {
  const placeOf = ({ street }: Obstacle) => city.layout.crossings[city.layout.streets[street]!.to]!;
  const clash = (a: Obstacle, b: Obstacle) =>
    a.startSec < b.endSec + RECOVERY_SEC &&
    b.startSec < a.endSec + RECOVERY_SEC &&
    Math.hypot(placeOf(a).xM - placeOf(b).xM, placeOf(a).yM - placeOf(b).yM) < MIN_SPACING_M;

  const mix = ['accident', 'accident', 'accident', 'abandoned', 'roadworks'] as const;
  const types = [
    ...Array.from({ length: incidents }, () => random.pick(mix)),
    ...Array<'short-stop'>(12).fill('short-stop'),
  ];
  const obstacles: Obstacle[] = [];
  for (const type of types) {
    for (let attempt = 0; attempt < 400; attempt++) {
      const obstacle = inventObstacle(city, type, daySec, random);
      const rivals =
        type === 'short-stop' ? [] : [...obstacles, ...others.filter((other) => other.type !== 'short-stop')];
      if (!obstacle || rivals.some((other) => clash(obstacle, other))) continue;
      obstacles.push(obstacle);
      break;
    }
  }
  return obstacles;
}
