// When an approach has green within a cycle, for the time-space diagram.
import type { CorridorStop } from '@traffic/contract/corridors';
import { groupsOfApproach, isGreen, lampIn, phaseStartsSecOf, type SignalPlan, type Timing } from '@traffic/core/plans';

/** Green that runs on into the next phase lasts through the change. A window may run past the end of the cycle. */
export function greenWindowsOf(
  plan: SignalPlan,
  { greensSec, offsetSec }: Timing,
  approach: number | null,
): CorridorStop['outboundGreens'] {
  // The first group of an approach is its through movement.
  const group = approach === null ? undefined : groupsOfApproach(plan, approach)[0];
  if (group === undefined) return [];
  const startsSec = phaseStartsSecOf(plan, greensSec);
  const green = plan.phases.map((phase) => isGreen(lampIn(phase, group)));
  return green.flatMap((shows, phase) => {
    if (!shows) return [];
    const runsOn = green[(phase + 1) % green.length];
    const durationSec = runsOn ? startsSec[phase + 1]! - startsSec[phase]! : greensSec[phase]!;
    return [{ startSec: (offsetSec + startsSec[phase]!) % startsSec.at(-1)!, durationSec }];
  });
}
