// What really happened on each simulated day, judged from every vehicle. Only labels and scores may use it.
import { walkWithoutUTurns, type ModelledCause } from '@traffic/core/detection';
import type { RoadGraph, WalkDirection } from '@traffic/core/graph';
import { seededRandom } from '@traffic/core/random';
import type { MinuteReadings } from '@traffic/core/readings';
import { DAY_MIN, drawFeed, perfectProvider } from './probes';
import type { SimulatedCity } from './simulation/city';
import type { Obstacle } from './simulation/obstacles';
import { segmentsUnder, type RoadMap } from './simulation/road-map';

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

const segmentsWithin = (graph: RoadGraph, from: number, direction: WalkDirection, withinM: number) =>
  walkWithoutUTurns(graph, from, direction, withinM).map(({ segment }) => segment);

/** An obstacle's place and time, taking it to disturb all the road behind it. */
export function locate(map: RoadMap, obstacle: Obstacle, type: ModelledCause): TrueIncident {
  const blocked = segmentsUnder(map, obstacle);
  const behind = (withinM: number) => segmentsWithin(map.graph, blocked[0]!, 'upstream', withinM);
  return {
    type,
    startMin: obstacle.startSec / 60,
    endMin: obstacle.endSec / 60,
    disturbs: true,
    head: new Set([...blocked, ...behind(160)]),
    zone: new Set([...blocked, ...behind(500), ...segmentsWithin(map.graph, blocked.at(-1)!, 'downstream', 150)]),
    wake: new Set(behind(750)),
  };
}

export function trueIncidentsOf(city: SimulatedCity, map: RoadMap): TrueIncident[][] {
  const { graph } = map;
  const speeds = city.days.map((day) =>
    drawFeed(city, map, day, [], perfectProvider, 0, seededRandom(0)).map((each) =>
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
    const place = locate(map, obstacle, type);
    const { startMin, endMin, zone } = place;
    const first = segmentsUnder(map, obstacle)[0]!;
    const minutesFromStart = (count: number, step = 1) =>
      Array.from({ length: count }, (_, index) => Math.floor(startMin) + step * index);

    const approach = [first, ...segmentsWithin(graph, first, 'upstream', 100)];
    const periods = minutesFromStart(Math.ceil((Math.min(DAY_MIN, endMin + 10) - startMin) / 5), 5);
    const wake = new Set<number>();
    for (let segment = 0; segment < graph.segmentCount; segment++) {
      if (zone.has(segment) || apartM(segment, first) > WAKE_RADIUS_M) continue;
      if (periods.some((minute) => isSlow([segment], minute, 5))) wake.add(segment);
    }
    return {
      ...place,
      disturbs: minutesFromStart(10).some((minute) => [0, 1, 2].every((later) => isSlow(approach, minute + later, 1))),
      wake,
    };
  }

  return city.days.map(({ obstacles }, dayIndex) =>
    obstacles.flatMap((obstacle) =>
      obstacle.type === 'short-stop' ? [] : describe(obstacle, obstacle.type, dayIndex),
    ),
  );
}
