// RSMP reports a character for each signal group and no phase, so the phase is recognised from the greens.
import type { FieldLamps, SignalRequest } from '@traffic/contract/field';
import type { RsmpMapping } from '@traffic/contract/rsmp-mapping';
import { greenGroupsOf, lampIn, type Lamp, type SignalPlan } from '@traffic/core/plans';

const colourOf = (state = ''): Lamp => (/[1-9]/.test(state) ? 'protected' : /[NOc]/.test(state) ? 'yellow' : 'red');

export function lampReader({ groups }: RsmpMapping) {
  let lastGreenPhase = -1;
  let stage = { key: '', sinceMs: 0 };

  return (status: string, plan: SignalPlan, request: SignalRequest | null, nowMs: number): FieldLamps => {
    const colours = groups.map(({ position }) => colourOf(status[position - 1]));
    const greens = colours.flatMap((colour, group) => (colour === 'protected' ? [group] : []));
    const clearing = greens.length === 0 || colours.includes('yellow');
    const greenPhase = plan.phases.findIndex(
      (phase) =>
        !clearing &&
        greenGroupsOf(phase)
          .sort((a, b) => a - b)
          .join() === greens.join(),
    );
    if (greenPhase >= 0) lastGreenPhase = greenPhase;
    const priorityApproach = request?.kind === 'priority' ? request.approach : null;
    const nextPhase = request?.kind === 'hold' ? request.phase : (lastGreenPhase + 1) % plan.phases.length;

    const key = `${clearing} ${greenPhase}`;
    if (key !== stage.key) stage = { key, sinceMs: nowMs };
    return {
      lamps: greenPhase >= 0 ? colours.map((_, group) => lampIn(plan.phases[greenPhase]!, group)) : colours,
      phase: greenPhase >= 0 ? greenPhase : priorityApproach === null ? nextPhase : null,
      stage: greenPhase >= 0 || (!clearing && priorityApproach !== null) ? 'green' : 'clearance',
      stageSec: Math.max(0, Math.floor((nowMs - stage.sinceMs) / 1000)),
      following: request?.kind ?? 'own_plan',
      priorityApproach,
    };
  };
}
