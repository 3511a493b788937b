// What a plan and a lane layout mean for traffic, worked out once: which lanes move when, and what each change costs.
import { clearanceBetween, lampIn, type Lamp, type SignalPlan } from '../plans';
import type { JunctionLayout } from './control-types';
import { tuning } from './tuning';

/** A lane at the stop line, or a crossing. Each holds one first-in, first-out queue. */
export interface StopLane {
  /** Null for a crossing. */
  approach: number | null;
  /** Its number in the approach's layout. */
  lane: number;
  groups: number[];
}

export interface JunctionModel {
  plan: SignalPlan;
  lanes: StopLane[];
  /** By phase and group. */
  lamps: Lamp[][];
  /** By phase: the lanes with some green. */
  served: number[][];
  /** By phase and lane: the lanes that its give-way turns wait for. */
  opposing: number[][][];
  /** By phase and phase. */
  clearanceSec: number[][];
  /** By phase, next phase and lane: it stays green through that change. */
  runsOn: boolean[][][];
  /** By phase, next phase and lane: from the end of the first green, the soonest that the lane can move. */
  soonestSec: number[][][];
}

export function modelOf({ plan, approaches }: JunctionLayout): JunctionModel {
  const lanes: StopLane[] = [
    ...approaches.flatMap((layout, approach) => layout.lanes.map(({ groups }, lane) => ({ approach, lane, groups }))),
    ...plan.groups.map(({ kind }, group) => ({
      approach: null,
      lane: 0,
      groups: kind === 'pedestrian' ? [group] : [],
    })),
  ].filter(({ groups }) => groups.length > 0);
  const lamps = plan.phases.map((phase) => plan.groups.map((_, group) => lampIn(phase, group)));
  const lanesWhere = (test: (lane: StopLane) => boolean) => lanes.flatMap((lane, index) => (test(lane) ? [index] : []));
  const conflicts = new Set(plan.conflicts.flatMap(([a, b]) => [`${a} ${b}`, `${b} ${a}`]));

  const model = {
    plan,
    lanes,
    lamps,
    served: lamps.map((shown) => lanesWhere(({ groups }) => groups.some((group) => shown[group] !== 'red'))),
    opposing: lamps.map((shown) =>
      lanes.map((own) => {
        const givingWay = own.groups.filter((group) => shown[group] === 'permissive');
        const hasWay = (group: number) =>
          shown[group] === 'protected' && givingWay.some((turn) => conflicts.has(`${turn} ${group}`));
        return lanesWhere(({ approach, groups }) => approach !== own.approach && groups.some(hasWay));
      }),
    ),
    clearanceSec: plan.phases.map((from) => plan.phases.map((to) => clearanceBetween(plan, from, to).totalSec)),
    runsOn: plan.phases.map((from) =>
      plan.phases.map((to) => {
        const { ending } = clearanceBetween(plan, from, to);
        const stays = (group: number) => lampIn(from, group) !== 'red' && !ending.includes(group);
        const pauses = (group: number) => ending.includes(group) && lampIn(to, group) !== 'red';
        return lanes.map(({ groups }) => groups.some(stays) && !groups.every(pauses));
      }),
    ),
  };
  return { ...model, soonestSec: soonestSecOf(model) };
}

function soonestSecOf({ plan, lanes, served, clearanceSec, runsOn }: Omit<JunctionModel, 'soonestSec'>) {
  const opensSec = (from: number, to: number, lane: number) => {
    if (!served[to]!.includes(lane)) return Infinity;
    return runsOn[from]![to]![lane] ? 0 : clearanceSec[from]![to]! + tuning.startLossSec;
  };
  const phases = [...plan.phases.keys()];
  const laterSec = phases.map((from) =>
    lanes.map((_, lane) => Math.min(...phases.map((to) => opensSec(from, to, lane)))),
  );
  return phases.map((from) =>
    plan.phases.map(({ minGreenSec }, to) =>
      lanes.map((_, lane) =>
        Math.min(opensSec(from, to, lane), clearanceSec[from]![to]! + minGreenSec + laterSec[to]![lane]!),
      ),
    ),
  );
}
