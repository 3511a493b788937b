// Alternative route: text on the signs before the turn-off, and more green along the detour.
import type { Steps } from '../collections';
import { roadNameOf, type RoadGraph } from '../graph';
import { findDetours, type FoundDetour } from './detour-search';
import { chooseDetours, savedByDivertingVehMin } from './diversion';
import { judgeEffect, queueModelOf, signalDelayVehMin } from './effect';
import { shiftGreen } from './green-shift';
import { messages } from './messages';
import type { SignalOrder, Situation, StrategyOutcome, StrategySettings } from './situation';
import { headOf } from './surroundings';

const SIGN_TEXT_LENGTH = 72;
const DETOUR_SHIFT_SEC = 6;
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

export function* planAlternativeRoute(situation: Situation, settings: StrategySettings): Steps<StrategyOutcome> {
  const { signText, greenShiftSec = DETOUR_SHIFT_SEC } = settings;
  const { graph, incident, signLanguage } = situation;
  const model = queueModelOf(situation);
  const search = yield* findDetours(situation, model);
  if (search.signCount === 0) return { unavailable: messages.noMessageSign };
  const chosen = yield* chooseDetours(graph, model, search.detours);
  const [principal] = chosen;
  if (!principal) return { unavailable: messages.noDetour };
  // Nearest first: unlike their merit, that order does not waver with the traffic.
  const detours = chosen.toSorted((a, b) => a.way.length - b.way.length || a.sign.segment - b.sign.segment);

  const blockedRoad = roadNameOf(graph, headOf(situation));
  const textFor = (detour: FoundDetour) =>
    signText ??
    messages.signText(incident.type, mainRoadOf(graph, detour, blockedRoad))[signLanguage].slice(0, SIGN_TEXT_LENGTH);
  const signals = greenAlong(situation, principal, greenShiftSec);

  const savedVehMin =
    savedByDivertingVehMin(graph, model, detours) -
    signals.reduce((sum, order) => sum + signalDelayVehMin(graph, order, 1), 0);
  const extraMin = Math.round(principal.extraSec / 60);
  return {
    sentence: messages.alternativeRoute(mainRoadOf(graph, principal, blockedRoad), extraMin, signals.length),
    settings: { signText: textFor(principal), ...(signals.length > 0 && { greenShiftSec }) },
    orders: [
      ...detours.map((detour) => ({ kind: 'text' as const, device: detour.sign, text: textFor(detour) })),
      ...signals,
    ],
    detours: detours.map(({ sign, turnOff, segments }) => ({ deviceId: sign.deviceId, turnOff, segments })),
    effect: judgeEffect(model, savedVehMin),
  };
}
