// A common cycle and offsets for the junctions of a corridor.
import type { CorridorJunction, CorridorTiming } from './control-types';
import { greensFor, neededCycleSec } from './splits';

/** Call it every few minutes, passing the last result so that small changes in traffic move nothing. */
export function coordinateCorridor(junctions: CorridorJunction[], previous?: CorridorTiming): CorridorTiming {
  const cycleSec = previous?.cycleSec ?? Math.max(...junctions.map(({ plan, load }) => neededCycleSec(plan, load)));
  let travelSec = 0;
  const timings = junctions.map((junction, index) => {
    if (index > 0) travelSec += (3.6 * junction.distanceM) / (junction.forwardSpeedKmh ?? junction.freeFlowKmh);
    const greensSec = greensFor(junction.plan, junction.load, cycleSec, junction.weights);
    return greensSec && { greensSec, offsetSec: Math.round(travelSec) % cycleSec };
  });
  return { cycleSec, favoured: 'forward', timings, metered: [] };
}
