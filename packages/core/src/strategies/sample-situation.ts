// An evenly equipped road network, for tests and benchmarks: a controller at every junction, a message sign before
// each of them, and a speed sign every 300 m of main road.
import { followRoad, roadClasses, roadNameOf, startOf, type RoadGraph, type RoadNetwork } from '../graph';
import { draftPlan } from '../plan-drafts';
import { timingOf } from '../plans';
import { deviceLookups, type Situation, type StrategyJunction, type StrategySign } from './situation';

const SPEED_SIGN_SPACING_M = 300;
const MESSAGE_SIGN_SETBACK_SEGMENTS = 2;

export const sampleSign = (graph: RoadGraph, kind: StrategySign['kind'], segment: number): StrategySign => ({
  deviceId: `${kind} ${segment}`,
  name: roadNameOf(graph, segment),
  location: startOf(graph, segment),
  usable: true,
  kind,
  segment,
  limitKmh: null,
  text: null,
});

export function sampleSigns({ graph, junctions }: RoadNetwork): StrategySign[] {
  const signs = junctions
    .flatMap(({ approaches }) => approaches)
    .flatMap(({ segments }) => segments.slice(0, MESSAGE_SIGN_SETBACK_SEGMENTS + 1).slice(-1))
    .map((segment) => sampleSign(graph, 'message_sign', segment));
  const isMain = (segment: number) => graph.roadClass[segment]! <= roadClasses.indexOf('tertiary');
  const covered = new Uint8Array(graph.segmentCount);
  const cover = (start: number) => {
    signs.push(sampleSign(graph, 'speed_sign', start));
    const stretch = followRoad(graph, start, 'downstream', SPEED_SIGN_SPACING_M - graph.lengthM[start]!);
    for (const segment of [start, ...stretch]) covered[segment] = 1;
    return followRoad(graph, stretch.at(-1) ?? start, 'downstream', 1)[0];
  };
  // Starting where main roads begin spaces the signs evenly; the second round catches loops.
  const begins = (segment: number) => !followRoad(graph, segment, 'upstream', 1).some(isMain);
  for (const mayStart of [begins, () => true]) {
    for (let start = 0; start < graph.segmentCount; start++) {
      if (covered[start] || !isMain(start) || !mayStart(start)) continue;
      let at: number | undefined = start;
      while (at !== undefined && !covered[at] && isMain(at)) at = cover(at);
    }
  }
  return signs;
}

export const sampleJunctions = ({ graph, junctions }: RoadNetwork): StrategyJunction[] =>
  junctions.map(({ name, location, approaches }, index) => {
    const plan = draftPlan(
      approaches.map((approach) => {
        const stopLine = approach.segments[0]!;
        return { ...approach, lanes: graph.lanes[stopLine]!, limitKmh: graph.limitKmh[stopLine]! };
      }),
    );
    const ids = { deviceId: `controller ${index}`, junctionId: `junction ${index}` };
    const queues = approaches.map(() => null);
    return { ...ids, name, location, usable: true, approaches, plan, timing: timingOf(plan), sensed: false, queues };
  });

/** An accident ten minutes old, whose queue crawls while every other road flows freely. */
export function sampleSituation(
  network: RoadNetwork,
  segments: number[],
  signs = sampleSigns(network),
  junctions = sampleJunctions(network),
): Situation {
  return {
    graph: network.graph,
    incident: { type: 'accident', severity: 2, ageMin: 10, segments },
    speedKmh: (segment) => (segments.includes(segment) ? 3 : null),
    obstructed: new Set(),
    corridor: null,
    signLanguage: 'en',
    ...deviceLookups(signs, junctions),
  };
}
