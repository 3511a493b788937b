// Alternative route: text on the signs before the turn-off, and more green along the detour.
import { roadNameOf, type RoadGraph } from '../graph';
import { findDetours, type FoundDetour } from './detour-search';
import { ASSUMED_REMAINING_MIN, FOLLOWING_A_DETOUR, judgeEffect, queueDelayVehMin, queueModelOf } from './effect';
import { signalDelayVehMin } from './effect';
import { shiftGreen } from './green-shift';
import { messages } from './messages';
import type { Planner, SignalOrder, Situation } from './situation';
import { headOf } from './surroundings';

const SIGN_TEXT_LENGTH = 72;
const DETOUR_SHIFT_SEC = 6;
/** Of the traffic bound for the incident, the share that sees a sign in time, by where the signs stand. */
const PASSING_A_SIGN = { mainWay: 0.6, sideRoads: 0.3 };
const MOST_SIGNS = 8;
const MOST_JUNCTIONS = 4;

/** The named road that carries most of the detour; empty when none has a name. */
function mainRoadOf(graph: RoadGraph, { segments }: FoundDetour, blockedRoad: string): string {
  const lengthsM = new Map<string, number>();
  for (const segment of segments) {
    const name = roadNameOf(graph, segment);
    if (name !== '' && name !== blockedRoad) lengthsM.set(name, (lengthsM.get(name) ?? 0) + graph.lengthM[segment]!);
  }
  return [...lengthsM].sort((a, b) => b[1] - a[1])[0]?.[0] ?? '';
}

function greenAlong(situation: Situation, { segments }: FoundDetour, shiftSec: number): SignalOrder[] {
  const orders = new Map<string, SignalOrder>();
  for (const segment of segments.slice(0, -1)) {
    const stopLine = situation.stopLineOf(segment);
    const order = stopLine && shiftGreen(stopLine, shiftSec);
    if (order && !orders.has(order.device.junctionId)) orders.set(order.device.junctionId, order);
  }
  return [...orders.values()].slice(0, MOST_JUNCTIONS);
}

export const planAlternativeRoute: Planner = (situation, { signText, greenShiftSec = DETOUR_SHIFT_SEC }) => {
  const { graph, incident, signLanguage } = situation;
  const search = findDetours(situation);
  if (search.signCount === 0) return { unavailable: messages.noMessageSign };
  // The main way first, then busier roads; within each, nearest first.
  const rank = ({ onMainWay, sign }: FoundDetour) => (onMainWay ? -1 : graph.roadClass[sign.segment]!);
  const detours = search.detours.toSorted((a, b) => rank(a) - rank(b)).slice(0, MOST_SIGNS);
  const [principal] = detours;
  if (!principal) return { unavailable: messages.noDetour };

  const blockedRoad = roadNameOf(graph, headOf(situation));
  const textFor = (detour: FoundDetour) =>
    signText ??
    messages.signText(incident.type, mainRoadOf(graph, detour, blockedRoad))[signLanguage].slice(0, SIGN_TEXT_LENGTH);
  const signals = greenAlong(situation, principal, greenShiftSec);

  const model = queueModelOf(situation);
  const diverted =
    model.arriving * FOLLOWING_A_DETOUR * (principal.onMainWay ? PASSING_A_SIGN.mainWay : PASSING_A_SIGN.sideRoads);
  const savedVehMin =
    queueDelayVehMin(model) -
    queueDelayVehMin({ ...model, arriving: model.arriving - diverted }) -
    (diverted * ASSUMED_REMAINING_MIN * Math.max(0, principal.extraSec)) / 60 -
    signals.reduce((sum, order) => sum + signalDelayVehMin(graph, order, 1), 0);
  const extraMin = Math.round(principal.extraSec / 60);
  return {
    sentence: messages.alternativeRoute(mainRoadOf(graph, principal, blockedRoad), extraMin, signals.length),
    settings: { signText: textFor(principal), ...(signals.length > 0 && { greenShiftSec }) },
    orders: [
      ...detours.map((detour) => ({ kind: 'text' as const, device: detour.sign, text: textFor(detour) })),
      ...signals,
    ],
    detours: detours.map(({ deviceId, turnOff, segments }) => ({ deviceId, turnOff, segments })),
    effect: judgeEffect(model, savedVehMin),
  };
};
