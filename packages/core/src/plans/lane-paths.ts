// How the lanes of an approach lead into each other.
import type { ApproachLayout } from './field-reports';

export interface LanePath {
  /** By lane: it is this lane, or lies between it and the stop line. */
  passes: boolean[];
  /** The stop-line lanes among those. */
  stops: number[];
  /** The signal groups that they offer. */
  groups: number[];
}

export function lanePathsOf({ lanes }: ApproachLayout): LanePath[] {
  const everyStop = [...lanes.keys()].filter((lane) => lanes[lane]!.groups.length > 0);
  return lanes.map((_, start) => {
    const passed = new Set([start]);
    for (const lane of passed) for (const next of lanes[lane]?.leadsTo ?? []) passed.add(next);
    const reached = everyStop.filter((lane) => passed.has(lane));
    // From a lane that leads nowhere, drivers change into any other.
    const stops = reached.length > 0 ? reached : everyStop;
    return {
      passes: lanes.map((_, lane) => passed.has(lane)),
      stops,
      groups: [...new Set(stops.flatMap((lane) => lanes[lane]!.groups))],
    };
  });
}
