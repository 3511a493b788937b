// Bottleneck and corridor management: less green into the queue where there is room to wait, and more green out of it.
import { mainWay } from '../incidents';
import { greenGainOf, judgeEffect, queueDelayVehMin, queueModelOf, signalDelayVehMin, TURNING_OFF } from './effect';
import { DEFAULT_SHIFT_SEC, shiftGreen } from './green-shift';
import { messages } from './messages';
import type { ExpectedEffect, Planner, SignalOrder, Situation, StopLine } from './situation';
import { isFastRoad, wayIn, wayOut } from './surroundings';

const BOTTLENECK = { reachM: 1200, fastRoadReachM: 2500, holding: 2, releasing: 1 };
const CORRIDOR = { reachM: 15_000, holding: 4, releasing: 3, /** From one junction to the next. */ fading: 0.7 };
const LEAST_ROOM_M = 80;
const LONGEST_STORAGE_M = 400;
const VEHICLE_SPACING_M = 7;
const JAMMED_RATIO = 0.4;
/** With less than this share of its capacity getting past, a road is as good as closed. */
const CLOSED_SHARE = 0.1;

interface Crossing extends StopLine {
  segment: number;
}

/** The controlled junctions along a way, each once. */
function crossingsOn(situation: Situation, way: number[]): Crossing[] {
  const crossings = new Map<string, Crossing>();
  for (const segment of way) {
    const stopLine = situation.stopLineOf(segment);
    const id = stopLine?.junction.junctionId;
    if (stopLine && id && !crossings.has(id)) crossings.set(id, { ...stopLine, segment });
  }
  return [...crossings.values()];
}

/** Free road between a stop line and the signal before it, by sensors where there are any and else by speed. */
function hasRoom({ graph, speedKmh, obstructed }: Situation, { junction, approach, segment }: Crossing): boolean {
  const standing = junction.queues[approach] ?? null;
  let roomM = -((standing ?? 0) * VEHICLE_SPACING_M) / graph.lanes[segment]!;
  for (const at of mainWay(graph, segment, 'upstream', LONGEST_STORAGE_M)) {
    if (obstructed.has(at)) return false;
    const jammed = standing === null && (speedKmh(at) ?? Infinity) < JAMMED_RATIO * graph.freeFlowKmh[at]!;
    if (!jammed) roomM += graph.lengthM[at]!;
    if (graph.signalled[graph.fromNode[at]!]) break;
  }
  return roomM >= LEAST_ROOM_M;
}

/** Nearest first. Each junction moves `fading` times as much green as the one before. */
function meter(crossings: Crossing[], shiftSec: number, count: number, fading = 1): SignalOrder[] {
  const orders: SignalOrder[] = [];
  for (const crossing of crossings) {
    const order = orders.length < count && shiftGreen(crossing, Math.round(shiftSec * fading ** orders.length));
    if (order) orders.push(order);
  }
  return orders;
}

const apartFrom = (orders: SignalOrder[]) => (crossing: Crossing) =>
  !orders.some(({ device }) => device.junctionId === crossing.junction.junctionId);

function effectOf(situation: Situation, holding: SignalOrder[], releasing: SignalOrder[]): ExpectedEffect {
  const model = queueModelOf(situation);
  const draining = model.draining * (releasing[0] ? Math.max(1, greenGainOf(releasing[0])) : 1);
  // Traffic held back waits about as long as it would have in the queue, so only the others gain or lose.
  const waitingVehMin = [
    ...holding.map((order) => signalDelayVehMin(situation.graph, order, TURNING_OFF)),
    ...releasing.map((order) => signalDelayVehMin(situation.graph, order, model.passing / model.draining)),
  ].reduce((sum, added) => sum + added, 0);
  const savedVehMin = queueDelayVehMin(model) - queueDelayVehMin({ ...model, draining }) - waitingVehMin;
  return judgeEffect(
    model,
    savedVehMin,
    model.passing < CLOSED_SHARE * model.draining ? messages.roadClosed : undefined,
  );
}

export const planBottleneck: Planner = (situation, { greenShiftSec = DEFAULT_SHIFT_SEC }) => {
  const reachM = isFastRoad(situation) ? BOTTLENECK.fastRoadReachM : BOTTLENECK.reachM;
  const before = crossingsOn(situation, wayIn(situation, reachM).before);
  const after = crossingsOn(situation, wayOut(situation, reachM));
  if (before.length + after.length === 0) return { unavailable: messages.noJunctionNear };

  const releasing = meter(after.slice(0, BOTTLENECK.releasing), greenShiftSec, BOTTLENECK.releasing);
  const roomy = before.filter(apartFrom(releasing)).filter((crossing) => hasRoom(situation, crossing));
  const holding = meter(roomy, -greenShiftSec, BOTTLENECK.holding);
  if (holding.length + releasing.length === 0) return { unavailable: messages.noRoomOrGreen };
  return {
    sentence: messages.bottleneck(holding.length, releasing.length),
    settings: { greenShiftSec },
    orders: [...holding.toReversed(), ...releasing],
    effect: effectOf(situation, holding, releasing),
  };
};

export const planCorridor: Planner = (situation, { greenShiftSec = DEFAULT_SHIFT_SEC }) => {
  const { corridor } = situation;
  if (!corridor) return { unavailable: messages.notInCorridor };
  const members = new Set(corridor.segments);
  const { queue, before } = wayIn(situation, CORRIDOR.reachM, corridor.segments);
  const onward = wayOut(situation, CORRIDOR.reachM, corridor.segments);
  // The stop line of the first junction lies just outside the corridor's own road.
  const within = (way: number[], extra: number) => way.slice(0, way.findLastIndex((at) => members.has(at)) + 1 + extra);
  const upstream = crossingsOn(situation, within([...queue, ...before], 1).slice(1));
  const downstream = crossingsOn(situation, within(onward, 0));

  const releasing = meter(downstream, greenShiftSec, CORRIDOR.releasing, CORRIDOR.fading);
  const roomy = upstream
    .filter(apartFrom(releasing))
    .filter((crossing) => !queue.includes(crossing.segment) && hasRoom(situation, crossing));
  const holding = meter(roomy, -greenShiftSec, CORRIDOR.holding, CORRIDOR.fading);
  const metered = new Map([...holding, ...releasing].map((order) => [order.device.junctionId, order]));

  const timings = corridor.timingsFor(new Map([...metered].map(([id, order]) => [id, order.approachWeights])));
  const whole = crossingsOn(
    situation,
    [...upstream.toReversed(), ...downstream].map(({ segment }) => segment),
  );
  const orders = whole.flatMap(({ junction, approach }): SignalOrder[] => {
    const order = metered.get(junction.junctionId);
    const timing = junction.sensed ? undefined : timings.get(junction.junctionId);
    if (!timing) return order ? [order] : [];
    const approachWeights = order?.approachWeights ?? junction.approaches.map(() => 1);
    return [{ kind: 'signal', device: junction, approach, timing, approachWeights }];
  });
  if (orders.length === 0) return { unavailable: whole.length > 0 ? messages.noRoomOrGreen : messages.noJunctionNear };
  return {
    sentence: messages.corridor(corridor.name, orders.length, holding.length, releasing.length),
    settings: { greenShiftSec },
    orders,
    effect: effectOf(situation, holding, releasing),
  };
};
