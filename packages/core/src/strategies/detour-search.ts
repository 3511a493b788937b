// Finds the way round an incident from each message sign that its traffic passes.
import type { Steps } from '../collections';
import { hasFlag } from '../graph';
import { drivingSec } from './driving';
import { FOLLOWING_A_DETOUR, queueWaitSec, spareFlow, type QueueModel } from './effect';
import { exposureOf } from './queue-growth';
import type { Situation, StrategySign } from './situation';
import { freeFlowSec, isFastRoad, liveSec, wayIn, wayOut } from './surroundings';
import { trafficSpread, wayToHead, type Branch } from './traffic-spread';
import { waysRound, type Costs, type End, type WayRound } from './way-round';

const REACH = {
  street: { signsM: 1500, rejoinM: 800, longestSec: 1500 },
  fastRoad: { signsM: 4000, rejoinM: 5000, longestSec: 2400 },
};
const MOST_SIGNS_TRIED = 24;
/** By road class: a minute on a side street counts as more than a minute on a main road. */
const RELUCTANCE = [1, 1, 1, 1.05, 1.15, 1.4, 1.8, 3];
/** And so many times more again on a road with no room for the diverted traffic. */
const CROWDED = 2;
/** Off the main way, a detour ends only on a road that this share of the traffic was making for. */
const LEAST_REJOINING_SHARE = 0.2;
/** What it costs the others to find their own way from there, besides driving back. */
const ASTRAY_SEC = 120;
/** A sign that less of the traffic passes is used only where the incident's road is about the quickest way on. */
const SURE_SHARE = 0.5;
const USUAL_ROUTE_SLACK = 1.3;

export interface FoundDetour extends WayRound {
  sign: StrategySign;
  /** From the sign to the head of the incident. */
  way: number[];
  /** Of the traffic bound for the incident, the share that passes the sign. */
  share: number;
  /** Against the usual way on a clear road. */
  extraSec: number;
}

export interface DetourSearch {
  signCount: number;
  detours: FoundDetour[];
}

/** The busiest first, but the signs of a long queue must not crowd out those before its tail. */
function signsAmong({ signsOn, incident }: Situation, sources: Map<number, Branch>) {
  const queued = new Set(incident.segments);
  return [...sources.values()]
    .flatMap((branch) => (branch.next ? signsOn(branch.segment).map((sign) => ({ sign, branch })) : []))
    .filter(({ sign }) => sign.kind === 'message_sign')
    .sort((a, b) => Number(queued.has(a.sign.segment)) - Number(queued.has(b.sign.segment)))
    .slice(0, MOST_SIGNS_TRIED)
    .map(({ sign, branch }) => ({ sign, share: branch.share, way: wayToHead(branch) }));
}

function detourSecOf(situation: Situation, { arriving }: QueueModel): Costs['detourSec'] {
  const { graph, incident, obstructed } = situation;
  const queued = new Set(incident.segments);
  return (at) => {
    if (queued.has(at) || obstructed.has(at) || hasFlag(graph, at, 'noThroughTraffic')) return Infinity;
    const crowding = arriving * FOLLOWING_A_DETOUR > spareFlow(graph, at) ? CROWDED : 1;
    return liveSec(situation, at) * RELUCTANCE[graph.roadClass[at]!]! * crowding;
  };
}

/** Where a detour may end. Road already covered is a gain for the drivers bound that way, and a loss for the rest. */
function endsAmong(situation: Situation, destinations: Map<number, Branch>, onward: number[], { detourSec }: Costs) {
  // Rejoining before another obstruction would only lead into the next queue.
  const clearFrom = onward.findLastIndex((at) => detourSec(at) === Infinity) + 1;
  const onMainWay = new Map(onward.map((segment, index) => [segment, index >= clearFrom]));
  const beyondSec = new Map<Branch | null, number>();
  return [...destinations.values()].flatMap((branch): End[] => {
    const { segment, next, share } = branch;
    const passedSec = beyondSec.get(next) ?? 0;
    beyondSec.set(branch, passedSec + freeFlowSec(situation, segment));
    if (!(onMainWay.get(segment) ?? share >= LEAST_REJOINING_SHARE) || detourSec(segment) === Infinity) return [];
    return [{ segment, costSec: (1 - 2 * share) * passedSec + (1 - share) * ASTRAY_SEC }];
  });
}

export function* findDetours(situation: Situation, model: QueueModel): Steps<DetourSearch> {
  const { graph } = situation;
  const { signsM, rejoinM, longestSec } = isFastRoad(situation) ? REACH.fastRoad : REACH.street;
  const { queue, before } = wayIn(situation, signsM);
  const sources = trafficSpread(situation, 'upstream', signsM, [...queue, ...before]);
  yield;
  const signs = signsAmong(situation, sources);
  if (signs.length === 0) return { signCount: 0, detours: [] };

  const costs: Costs = {
    approachSec: (at) => freeFlowSec(situation, at),
    detourSec: detourSecOf(situation, model),
    exposure: exposureOf(situation, model, sources),
    queueSec: queueWaitSec(model),
    longestSec,
  };
  yield;
  const onward = wayOut(situation, rejoinM);
  const destinations = trafficSpread(situation, 'downstream', rejoinM, onward);
  const ways = signs.map(({ way }) => way);
  const rounds = yield* waysRound(graph, costs, ways, endsAmong(situation, destinations, onward, costs));

  const usualSec = (route: number[]) => drivingSec(graph, route, costs.approachSec);
  const detours: FoundDetour[] = [];
  for (const [index, found] of signs.entries()) {
    const round = rounds[index];
    if (!round) continue;
    yield;
    const { turnOff, segments } = round;
    const beyond = wayToHead(destinations.get(segments.at(-1)!)!).reverse();
    const throughSec = usualSec([...found.way.slice(found.way.indexOf(turnOff), -1), ...beyond]);
    const route = [turnOff, ...segments];
    if (found.share < SURE_SHARE && throughSec > USUAL_ROUTE_SLACK * usualSec(route)) continue;
    const roundSec = drivingSec(graph, route, (at) => (at === turnOff ? freeFlowSec : liveSec)(situation, at));
    detours.push({ ...found, ...round, extraSec: roundSec - throughSec });
  }
  return { signCount: signs.length, detours };
}
