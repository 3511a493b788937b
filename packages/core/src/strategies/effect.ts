// The expected effect of a strategy against doing nothing, from a fluid model of the queue. See docs/strategies.md.
import type { RoadGraph } from '../graph';
import { cycleSecOf } from '../plans';
import type { Phrase } from '../text';
import { greenOfApproachSec } from './green-shift';
import { messages } from './messages';
import type { ExpectedEffect, SignalOrder, Situation } from './situation';
import { headOf, isFastRoad, measuredQueueKmh, queueKmh, wayIn } from './surroundings';

/** Nobody knows how long an obstruction will stay, so every estimate assumes the same. */
export const ASSUMED_REMAINING_MIN = 15;
/** Beyond this, the estimate would rest on little but the guessed capacity. */
export const COUNTED_DRAINING_MIN = 5;
export const FOLLOWING_A_DETOUR = 0.3;
export const FOLLOWING_A_LIMIT = 0.7;
/** Of the traffic on the road before a queue, the share that turns off before reaching it. */
export const TURNING_OFF = 0.3;

export const JAM_VEHICLES_PER_KM = 135;
const BACKWARD_WAVE_KMH = 18;
/** Floating car data has no flows, so these stand in; vehicles a minute in a lane, by road class. */
const USUAL_FLOWS = [22, 18, 7, 6, 4, 3, 1.5, 0.5];
/** What a lane of each class can carry through its junctions. */
const MOST_FLOWS = [32, 30, 14, 13, 11, 9, 6, 2];
const CAPACITY = { fastRoad: 32, street: 16 };
/** A street's further lanes are often for turning, and fill only so far. */
const FURTHER_LANE_USE = 0.6;
/** A queue must be this old before its growth says anything about the traffic arriving. */
const GROWTH_KNOWN_AFTER_MIN = 3;
/** Adaptive control already follows the traffic, so a weight moves it less than a new timing moves a fixed plan. */
const SENSED_RESPONSE = 0.3;
const NEGLIGIBLE = { vehicleMin: 10, share: 0.02 };

/** Flows are in vehicles a minute. */
export interface QueueModel {
  queued: number;
  arriving: number;
  passing: number;
  /** Once the road is clear. */
  draining: number;
}

export const usualFlow = (graph: RoadGraph, segment: number): number =>
  USUAL_FLOWS[graph.roadClass[segment]!]! * graph.lanes[segment]!;

export const spareFlow = (graph: RoadGraph, segment: number): number =>
  MOST_FLOWS[graph.roadClass[segment]!]! * graph.lanes[segment]! - usualFlow(graph, segment);

/** Vehicles in a kilometre of lane at a speed, on the congested side of a triangular flow-density curve. */
const densityAt = (kmh: number) => (JAM_VEHICLES_PER_KM * BACKWARD_WAVE_KMH) / (kmh + BACKWARD_WAVE_KMH);

/** The kilometres of lane that a queue fills on a segment. */
export function queueRoomKm(situation: Situation, segment: number): number {
  const { lanes, lengthM } = situation.graph;
  return (lengthM[segment]! / 1000) * (1 + (lanes[segment]! - 1) * (isFastRoad(situation) ? 1 : FURTHER_LANE_USE));
}

export function queueModelOf(situation: Situation): QueueModel {
  const { graph, incident } = situation;
  const head = headOf(situation);
  const kmh = queueKmh(situation);
  const headKmh = situation.speedKmh(head) ?? kmh;
  // Branches of a queue are mostly traffic that is bound elsewhere, so only the main way counts.
  const laneKm = wayIn(situation, 0).queue.reduce((sum, at) => sum + queueRoomKm(situation, at), 0);
  const queued = laneKm * densityAt(kmh) * Math.max(0, 1 - kmh / graph.freeFlowKmh[head]!);

  const draining = graph.lanes[head]! * (isFastRoad(situation) ? CAPACITY.fastRoad : CAPACITY.street);
  const passing = Math.min(0.8 * draining, (graph.lanes[head]! * densityAt(headKmh) * headKmh) / 60);
  // A queue also gathers traffic that is bound elsewhere, so fast growth is believed only so far.
  const highest = Math.max(passing, Math.min(0.85 * draining, 1.5 * usualFlow(graph, head)));
  const growthKnown = measuredQueueKmh(situation) !== null && incident.ageMin >= GROWTH_KNOWN_AFTER_MIN;
  // Even before it is measured, a reported queue means that at least as much arrives as gets past.
  const arriving = growthKnown ? passing + queued / incident.ageMin : Math.max(passing, usualFlow(graph, head));
  return { queued, passing, draining, arriving: Math.min(highest, arriving) };
}

/** The area under a queue that changes at a steady rate, and stays gone once it has gone. */
const areaVehMin = (vehicles: number, growth: number, minutes: number): number =>
  vehicles + growth * minutes >= 0 ? (vehicles + (growth * minutes) / 2) * minutes : vehicles ** 2 / (-2 * growth);

export function queueDelayVehMin({ queued, arriving, passing, draining }: QueueModel): number {
  const atClearing = Math.max(0, queued + (arriving - passing) * ASSUMED_REMAINING_MIN);
  return (
    areaVehMin(queued, arriving - passing, ASSUMED_REMAINING_MIN) +
    areaVehMin(atClearing, arriving - draining, COUNTED_DRAINING_MIN)
  );
}

/** What joining the queue costs one more driver. */
export function queueWaitSec({ queued, arriving, passing }: QueueModel): number {
  const meanQueue = Math.max(0, queued + ((arriving - passing) * ASSUMED_REMAINING_MIN) / 2);
  return 60 * Math.min(meanQueue / Math.max(passing, 0.1), (ASSUMED_REMAINING_MIN + COUNTED_DRAINING_MIN) / 2);
}

/** How much an order raises or lowers the green of its approach: 1 is no change. */
export function greenGainOf({ device, approach, timing }: SignalOrder): number {
  const shareOf = (greensSec: number[]) =>
    greenOfApproachSec(device.plan, greensSec, approach) / cycleSecOf(device.plan, greensSec);
  // Adaptive control serves a draining queue as fast as it comes, whatever the weight.
  return device.sensed ? 1 : shareOf(timing.greensSec) / shareOf(device.timing.greensSec);
}

/** The waiting that new greens add, by Webster's uniform delay. `ownShare` of the order's own approach is counted. */
export function signalDelayVehMin(graph: RoadGraph, order: SignalOrder, ownShare: number): number {
  const { plan, timing, approaches, sensed } = order.device;
  const waitMin = (greensSec: number[], approach: number) => {
    const cycleSec = cycleSecOf(plan, greensSec);
    return (cycleSec - greenOfApproachSec(plan, greensSec, approach)) ** 2 / (2 * cycleSec * 60);
  };
  const addedVehMin = approaches.reduce((sum, { segments: [stopLine] }, approach) => {
    if (stopLine === undefined) return sum;
    const vehicles = usualFlow(graph, stopLine) * ASSUMED_REMAINING_MIN * (approach === order.approach ? ownShare : 1);
    return sum + vehicles * (waitMin(order.timing.greensSec, approach) - waitMin(timing.greensSec, approach));
  }, 0);
  return sensed ? Math.abs(addedVehMin) * SENSED_RESPONSE : addedVehMin;
}

export function judgeEffect(model: QueueModel, savedVehMin: number, lead?: Phrase): ExpectedEffect {
  const withoutVehMin = queueDelayVehMin(model);
  const negligible = Math.abs(savedVehMin) < Math.max(NEGLIGIBLE.vehicleMin, NEGLIGIBLE.share * withoutVehMin);
  const verdict = negligible ? 'neutral' : savedVehMin > 0 ? 'helps' : 'harms';
  // Two figures are already more than the model knows.
  const delaySavedVehMin = Math.round(Number(savedVehMin.toPrecision(2))) || 0;
  const sentence = messages.effect[verdict](Math.abs(delaySavedVehMin));
  const summary = lead ? { en: `${lead.en} ${sentence.en}`, tr: `${lead.tr} ${sentence.tr}` } : sentence;
  return { verdict, delaySavedVehMin, summary };
}
