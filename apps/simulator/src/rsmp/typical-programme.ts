import { draftMapping, type RsmpMapping } from '@traffic/contract/rsmp-mapping';
import { groupsOfApproach, type SignalPlan } from '@traffic/core/plans';

const LOOP_DISTANCES_M = [0, 40];

/** A cabinet programmed for everything: holds, priority by request and by route, and two loops on each approach. */
export function typicalProgramme(
  plan: SignalPlan,
  approachCount: number,
  siteId: string,
  securityCode: string,
): RsmpMapping {
  const draft = draftMapping(plan, approachCount);
  const loops = draft.approaches.flatMap((_, approach) =>
    LOOP_DISTANCES_M.map((distanceM) => ({ approach, lane: 0, distanceM })),
  );
  return {
    ...draft,
    siteId,
    securityCode,
    cabinetLimitSec: 1800,
    phases: draft.phases.map((phase, index) => ({ ...phase, holdInput: index + 1 })),
    approaches: draft.approaches.map((_, approach) => ({
      signalGroupId: `SG${groupsOfApproach(plan, approach)[0]! + 1}`,
      route: approach + 1,
    })),
    detectors: loops.map((loop, index) => ({ ...loop, logic: index + 1 })),
  };
}
