// Variable speed limit: limits that step down, sign by sign, towards the tail of the queue.
import { lengthOfM } from '../graph';
import { ASSUMED_REMAINING_MIN, FOLLOWING_A_LIMIT, judgeEffect, queueModelOf, TURNING_OFF } from './effect';
import { messages } from './messages';
import type { Planner, Situation } from './situation';
import { isFastRoad, wayIn } from './surroundings';

const LOWEST_KMH = 30;
const HIGHEST_KMH = 110;
const LARGEST_STEP_KMH = 20;
/** The lowest limit starts at least this far before the tail where a sign allows, since the queue may still grow. */
const GROWTH_MARGIN_M = 150;
const REACH_M = { fastRoad: 3000, street: 1000 };

const roundDown = (kmh: number) => Math.floor(kmh / 10) * 10;

/**
 * The limit for each sign in driving order, or null where the posted limit stands. From the sign at `anchor` onwards
 * they aim at `targetKmh`. No sign is more than one step below the sign before, or below its own posted limit.
 */
export function stepDown(postedKmh: readonly number[], anchor: number, targetKmh: number): (number | null)[] {
  let previousKmh = Infinity;
  return postedKmh.map((posted, index) => {
    const ceilingKmh = roundDown(posted);
    const wantedKmh = targetKmh + LARGEST_STEP_KMH * Math.max(0, anchor - index);
    const lowestKmh = Math.max(LOWEST_KMH, Math.min(previousKmh, ceilingKmh) - LARGEST_STEP_KMH);
    const limitKmh = Math.min(HIGHEST_KMH, Math.max(wantedKmh, lowestKmh));
    const shown = limitKmh < posted && wantedKmh <= HIGHEST_KMH;
    previousKmh = shown ? limitKmh : ceilingKmh;
    return shown ? limitKmh : null;
  });
}

/** The extra time that a limit costs one driver who keeps to it. */
function addedMin({ graph, speedKmh }: Situation, segment: number, limitKmh: number): number {
  const nowKmh = speedKmh(segment) ?? graph.freeFlowKmh[segment]!;
  return limitKmh < nowKmh ? 0.06 * graph.lengthM[segment]! * (1 / limitKmh - 1 / nowKmh) : 0;
}

export const planSpeedLimit: Planner = (situation, settings) => {
  const { graph } = situation;
  const { queue, before } = wayIn(situation, isFastRoad(situation) ? REACH_M.fastRoad : REACH_M.street);
  const speedSignsOn = (segment: number) => situation.signsOn(segment).filter(({ kind }) => kind === 'speed_sign');
  const way = [...queue, ...before].reverse();
  // Signs on one segment share a gantry, so they count as one step.
  const posts = way.filter((segment) => speedSignsOn(segment).length > 0);
  const beforeTail = [queue.at(-1)!, ...before];
  const nearest = posts.findLastIndex((segment) => beforeTail.includes(segment));
  if (nearest < 0) return { unavailable: messages.noSpeedSign };

  const gapM = (segment: number) => lengthOfM(graph, before.slice(0, before.indexOf(segment) + 1));
  const anchor = Math.max(
    0,
    posts.findLastIndex((segment) => gapM(segment) >= GROWTH_MARGIN_M),
  );
  const postedKmh = posts.map((segment) => graph.limitKmh[segment]!);
  const nearestPostedKmh = postedKmh[nearest]!;
  const min = stepDown(postedKmh, anchor, LOWEST_KMH)[nearest];
  if (!min) return { unavailable: messages.limitAlreadyLowest(nearestPostedKmh) };

  const max = Math.min(HIGHEST_KMH, roundDown(nearestPostedKmh - 1));
  const targetKmh = Math.min(max, Math.max(min, settings.limitKmh ?? roundDown(nearestPostedKmh / 2)));
  const limits = stepDown(postedKmh, anchor, targetKmh);
  const orders = posts.flatMap((post, index) => {
    const [limitKmh, next] = [limits[index], posts[index + 1]];
    const segments = way.slice(way.indexOf(post), next === undefined ? undefined : way.indexOf(next));
    return limitKmh ? speedSignsOn(post).map((device) => ({ kind: 'limit' as const, device, limitKmh, segments })) : [];
  });

  const limitKmh = limits[nearest]!;
  const model = queueModelOf(situation);
  // Whoever goes on to wait in a growing queue loses nothing by reaching it later.
  const losingShare = model.arriving > model.passing ? TURNING_OFF : 1;
  const vehicles = model.arriving * ASSUMED_REMAINING_MIN * FOLLOWING_A_LIMIT * losingShare;
  const limitsBySegment = new Map(orders.flatMap((order) => order.segments.map((at) => [at, order.limitKmh] as const)));
  const lostMin = before.reduce((sum, at) => sum + addedMin(situation, at, limitsBySegment.get(at) ?? Infinity), 0);
  return {
    sentence: messages.speedLimit(nearestPostedKmh, limitKmh, orders.length),
    settings: { limitKmh },
    limitRangeKmh: { min, max },
    orders,
    effect: judgeEffect(model, -vehicles * lostMin, messages.meetQueueSlower(limitKmh, nearestPostedKmh)),
  };
};
