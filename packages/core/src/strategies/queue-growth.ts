// Where the queue will stand while a strategy is in force. A way round that is open now may be swallowed in minutes.
import { ASSUMED_REMAINING_MIN, JAM_VEHICLES_PER_KM, queueRoomKm, usualFlow, type QueueModel } from './effect';
import type { Situation } from './situation';
import type { Branch } from './traffic-spread';

/** By segment: of the wait that the queue costs in the minutes to come, the share that passing there costs too. */
export type Exposure = (segment: number) => number;

export function exposureOf(situation: Situation, model: QueueModel, sources: Map<number, Branch>): Exposure {
  const { graph, incident } = situation;
  const queued = new Set(incident.segments);
  const growth = Math.max(0, model.arriving - model.passing);
  const fullAfterMin = new Map<Branch | null, number>();
  const exposures = new Map<number, number>();

  for (const branch of sources.values()) {
    const { segment, next, share } = branch;
    const lanes = graph.lanes[segment]!;
    // One driver who is bound for the queue stops a whole lane, and then everybody behind waits too.
    const reachedMin = queued.has(segment) ? 0 : Math.max(fullAfterMin.get(next) ?? 0, lanes / (growth * share));
    const filling = (growth / model.arriving) * Math.max(model.arriving * share, usualFlow(graph, segment));
    const fillsInMin = queued.has(segment) ? 0 : (JAM_VEHICLES_PER_KM * queueRoomKm(situation, segment)) / filling;
    fullAfterMin.set(branch, reachedMin + fillsInMin);
    // The later the queue gets there, the fewer it catches, and the less each of them waits.
    exposures.set(segment, Math.max(0, 1 - reachedMin / ASSUMED_REMAINING_MIN) ** 2);
  }
  return (segment) => exposures.get(segment) ?? 0;
}
