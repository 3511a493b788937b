// How a platoon released by one green fares at the next, second by second over a cycle.
import { groupsOfApproach, lampIn, modulo, phaseStartsSecOf, type SignalPlan } from '../plans';

/** Corridor traffic is taken to use this share of its green, and this share of it to have come straight through. */
const SATURATION = 0.7;
const THROUGH_SHARE = 0.8;

/** By second of the cycle, 1 while most of the approach has green. All ones where that is unknown. */
export function greenProfile(
  plan: SignalPlan,
  greensSec: number[] | null,
  approach: number | null,
  cycleSec: number,
): number[] {
  if (!greensSec || approach === null) return Array<number>(cycleSec).fill(1);
  const groups = groupsOfApproach(plan, approach);
  const counts = plan.phases.map((phase) => groups.filter((group) => lampIn(phase, group) !== 'red').length);
  const moves = counts.map((count) => count > 0.6 * Math.max(...counts));
  const startsSec = phaseStartsSecOf(plan, greensSec);
  const profile = Array<number>(cycleSec).fill(0);
  moves.forEach((moving, phase) => {
    const endSec = moves[(phase + 1) % moves.length] ? startsSec[phase + 1]! : startsSec[phase]! + greensSec[phase]!;
    if (moving) profile.fill(1, startsSec[phase], endSec);
  });
  return profile;
}

/** Mean delay per vehicle, when what leaves in second n of one cycle arrives in second n + `lagSec` of the other. */
export function platoonDelay(release: number[], service: number[], lagSec: number): number {
  const cycleSec = release.length;
  const greenSec = (profile: number[]) => profile.reduce((total, green) => total + green, 0) || 1;
  const [releaseSec, capacity] = [greenSec(release), 1 / (SATURATION * greenSec(service))];
  let [upstream, queue, delay] = [0, 0, 0];
  // The first cycles only build up the queues that the last one starts with.
  for (let sec = 0; sec < 3 * cycleSec; sec++) {
    upstream += THROUGH_SHARE / cycleSec;
    const leaving = Math.min(upstream, release[sec % cycleSec]! / (SATURATION * releaseSec));
    upstream -= leaving;
    const serving = service[modulo(sec + lagSec, cycleSec)]! * capacity;
    queue = Math.max(0, queue + leaving + (1 - THROUGH_SHARE) / cycleSec - serving);
    if (sec >= 2 * cycleSec) delay += queue;
  }
  return delay;
}
