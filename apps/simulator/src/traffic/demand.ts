// Who drives where. Trips are fitted to the network, so that any city is busy at its peak without locking up.
import { hasFlag, roadClasses, type RoadClass, type RoadGraph } from '@traffic/core/graph';
import type { Random } from '@traffic/core/random';
import { isMainRoad, pathAlong, type Router, type Way } from './routing';

export interface Trip {
  origin: number;
  /** Where the driver parks, somewhere on the way to the destination. */
  end: number;
  destination: number;
  peakPerHour: number;
}

export interface Demand {
  trips: Trip[];
  /** By destination segment. */
  ways: Map<number, Way>;
  /** Vehicles an hour on each segment at the peak. */
  peakFlow: Float32Array;
}

const DESTINATIONS = 64;
const MAX_TRIPS = 8_000;
const FITTING_ROUNDS = 10;

const peakPerLaneHour: Record<RoadClass, number> = {
  motorway: 900,
  trunk: 700,
  primary: 600,
  secondary: 520,
  tertiary: 240,
  unclassified: 90,
  residential: 45,
  living_street: 20,
};
const SIGNALLED_PER_LANE_HOUR = 520;

function peakLimits(graph: RoadGraph): Float32Array {
  return graph.lengthM.map((_, segment) => {
    const perLane = peakPerLaneHour[roadClasses[graph.roadClass[segment]!]!];
    const atSignal = graph.signalled[graph.toNode[segment]!] === 1;
    return graph.lanes[segment]! * (atSignal ? Math.min(perLane, SIGNALLED_PER_LANE_HOUR) : perLane);
  });
}

export function fitDemand(graph: RoadGraph, router: Router, random: Random): Demand {
  const inUse = [...graph.lengthM.keys()].filter((segment) => !hasFlag(graph, segment, 'archived'));
  const mainRoads = inUse.filter((segment) => isMainRoad(graph, segment));
  const busy = mainRoads.length > 0 ? mainRoads : inUse;
  const entries = busy.filter((segment) => router.before[segment]!.length === 0);
  const exits = busy.filter((segment) => router.after[segment]!.length === 0);
  const somewhere = (edgesOfTown: number[], atEdge: number, onMainRoad: number) =>
    random.pick(
      edgesOfTown.length > 0 && random.chance(atEdge) ? edgesOfTown : random.chance(onMainRoad) ? busy : inUse,
    );

  const ways = new Map<number, Way>();
  for (let count = 0; count < DESTINATIONS; count++) {
    const destination = somewhere(exits, 0.45, 0.7);
    // Each destination's drivers have their own likes, or parallel roads would stand empty.
    const dislike = graph.names.map(() => random.between(0, 0.03));
    const extraCostSec = (segment: number) => graph.lengthM[segment]! * dislike[graph.nameIndex[segment]!]!;
    ways.set(destination, router.wayTo(destination, extraCostSec));
  }

  const destinations = [...ways.keys()];
  const routed = Array.from({ length: Math.min(MAX_TRIPS, 200 + inUse.length) }, () => {
    const destination = random.pick(destinations);
    const path = pathAlong(ways.get(destination)!, somewhere(entries, 0.15, 0.45));
    if (random.chance(0.6)) path.length = Math.ceil(path.length * random.between(0.3, 1));
    return { path, trip: { origin: path[0]!, end: path.at(-1)!, destination, peakPerHour: 10 } };
  }).filter(({ path }) => path.length > 1);

  const limits = peakLimits(graph);
  const peakFlow = new Float32Array(graph.segmentCount);
  const loadRoads = () => {
    peakFlow.fill(0);
    for (const { path, trip } of routed) for (const segment of path) peakFlow[segment]! += trip.peakPerHour;
  };
  loadRoads();
  for (let round = 0; round < FITTING_ROUNDS; round++) {
    for (const { path, trip } of routed) {
      const headroom = path.reduce((least, segment) => Math.min(least, limits[segment]! / peakFlow[segment]!), 2);
      trip.peakPerHour *= round === FITTING_ROUNDS - 1 ? Math.min(1, headroom) : headroom;
    }
    loadRoads();
  }
  return { trips: routed.map(({ trip }) => trip), ways, peakFlow };
}

const bell = (hour: number, peakHour: number, widthHours: number) => Math.exp(-(((hour - peakHour) / widthHours) ** 2));

/** Traffic as a share of the peak. The night is busier than a real one, so that the map has colour at any hour. */
export const shareOfPeak = (localHour: number): number =>
  0.5 + 0.25 * bell(localHour, 13.2, 5.5) + 0.39 * bell(localHour, 8.3, 1.3) + 0.38 * bell(localHour, 18, 1.6);
