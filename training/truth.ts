// What really happened on each simulated day, judged from every vehicle. Only labels and scores may use it.
import { walkWithoutUTurns, type ModelledCause } from '@traffic/core/detection';
import { seededRandom } from '@traffic/core/random';
import type { MinuteReadings } from '@traffic/core/readings';
import { DAY_MIN, drawFeed, perfectProvider } from './probes';
import type { SimulatedCity } from './simulation/city';
import type { Obstacle } from './simulation/obstacles';
import type { RoadMap } from './simulation/road-map';

/** Minutes count from the start of the day. */
export interface TrueIncident {
  type: ModelledCause;
  startMin: number;
  endMin: number;
  /** Whether it halved the speed upstream for three minutes, beginning within its first ten. */
  disturbs: boolean;
  /** The obstacle and the road just behind it: where the model should point. */
  head: Set<number>;
  /** From 500 m upstream to 150 m past the obstacle: where an alarm finds it. */
  zone: Set<number>;
  /** Other roads that it slowed. */
  wake: Set<number>;
}

const WAKE_RADIUS_M = 1200;
const METRES_PER_DEGREE = 111_195;

/** The harmonic mean over some segments and minutes, or NaN if no vehicle came. */
function meanKmh(day: Float32Array[], segments: number[], fromMin: number, minutes: number): number {
  let [pace, count] = [0, 0];
  for (const speeds of day.slice(Math.max(0, fromMin), fromMin + minutes)) {
    for (const segment of segments) {
      if (Number.isNaN(speeds[segment])) continue;
      pace += 1 / (speeds[segment]! + 3);
      count++;
    }
  }
  return count / pace - 3;
}

function speedsBySegment({ segments, speedKmh }: MinuteReadings, segmentCount: number): Float32Array {
  const speeds = new Float32Array(segmentCount).fill(NaN);
  segments.forEach((segment, row) => (speeds[segment] = speedKmh[row]!));
  return speeds;
}

export function trueIncidentsOf(city: SimulatedCity, map: RoadMap): TrueIncident[][] {
  const { graph } = map;
  const speeds = city.days.map((day) =>
    drawFeed(city, map, day, perfectProvider, 0, seededRandom(0)).map((each) =>
      speedsBySegment(each, graph.segmentCount),
    ),
  );
  const apartM = (a: number, b: number) => {
    const [first, second] = [2 * graph.pointStart[a]!, 2 * graph.pointStart[b]!];
    const offsets = [0, 1].map((axis) => graph.coordinates[first + axis]! - graph.coordinates[second + axis]!);
    return METRES_PER_DEGREE * Math.hypot(...offsets);
  };

  function describe(obstacle: Obstacle, type: ModelledCause, dayIndex: number): TrueIncident {
    const isSlow = (segments: number[], fromMin: number, minutes: number) => {
      const otherDays = speeds
        .filter((_, index) => index !== dayIndex)
        .map((day) => meanKmh(day, segments, fromMin - 2, minutes + 4));
      const known = otherDays.filter((kmh) => !Number.isNaN(kmh)).sort((a, b) => a - b);
      const usualKmh = known[known.length >> 1] ?? 0;
      return meanKmh(speeds[dayIndex]!, segments, fromMin, minutes) < Math.min(usualKmh / 2, usualKmh - 8);
    };
    const { street, positionM, lengthM } = obstacle;
    const first = map.segmentAt(street, map.alongStreetM(street, positionM - 1));
    const last = map.segmentAt(street, map.alongStreetM(street, positionM + lengthM));
    const blocked = Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
    const behind = (withinM: number) =>
      walkWithoutUTurns(graph, first, 'upstream', withinM).map(({ segment }) => segment);
    const zone = new Set([
      ...blocked,
      ...behind(500),
      ...walkWithoutUTurns(graph, last, 'downstream', 150).map(({ segment }) => segment),
    ]);
    const [startMin, endMin] = [obstacle.startSec / 60, obstacle.endSec / 60];
    const minutesFromStart = (count: number, step = 1) =>
      Array.from({ length: count }, (_, index) => Math.floor(startMin) + step * index);

    const approach = [first, ...behind(100)];
    const periods = minutesFromStart(Math.ceil((Math.min(DAY_MIN, endMin + 10) - startMin) / 5), 5);
    const wake = new Set<number>();
    for (let segment = 0; segment < graph.segmentCount; segment++) {
      if (zone.has(segment) || apartM(segment, first) > WAKE_RADIUS_M) continue;
      if (periods.some((minute) => isSlow([segment], minute, 5))) wake.add(segment);
    }
    return {
      type,
      startMin,
      endMin,
      disturbs: minutesFromStart(10).some((minute) => [0, 1, 2].every((later) => isSlow(approach, minute + later, 1))),
      head: new Set([...blocked, ...behind(160)]),
      zone,
      wake,
    };
  }

  return city.days.map(({ obstacles }, dayIndex) =>
    obstacles.flatMap((obstacle) =>
      obstacle.type === 'short-stop' ? [] : describe(obstacle, obstacle.type, dayIndex),
    ),
  );
}
