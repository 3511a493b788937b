// A first signal plan from nothing but the approaches of a junction, for an engineer to check against the street.
import { sum } from '../collections';
import { angleBetweenDeg } from '../geo';
import { refuseProblems, validatePlan, type Phase, type SignalGroup, type SignalPlan } from '../plans';

export interface DraftApproach {
  name: string;
  /** Direction of travel at the stop line. */
  bearingDeg: number;
  lanes: number;
  limitKmh: number;
}

const SAME_AXIS_DEG = 35;
const MIN_GREEN_SEC = 7;
const MAX_GREEN_SEC = 60;
const ALL_RED_SEC = 2;
const MAX_NAME_LENGTH = 100;
const WALK_SPEED_M_PER_SEC = 1.2;
const LANE_WIDTH_M = 3.5;

/** The approaches of one road, which share a phase. `facing` is the one that comes the other way to the first. */
interface Axis {
  members: number[];
  facing?: number;
}

const capacityOf = ({ lanes, limitKmh }: DraftApproach) => Math.sqrt(lanes * limitKmh);

/** The biggest road comes first, so that the plan's offset is that road's green. */
function axesOf(approaches: DraftApproach[]): Axis[] {
  const axes: Axis[] = [];
  const biggestFirst = [...approaches.entries()].sort(([, one], [, other]) => capacityOf(other) - capacityOf(one));
  for (const [index, approach] of biggestFirst) {
    const turnFrom = ({ members }: Axis) => angleBetweenDeg(approaches[members[0]!]!.bearingDeg, approach.bearingDeg);
    const axis = axes.find((candidate) => Math.min(turnFrom(candidate), 180 - turnFrom(candidate)) <= SAME_AXIS_DEG);
    if (axis && turnFrom(axis) > 90) axis.facing ??= index;
    if (axis) axis.members.push(index);
    else axes.push({ members: [index] });
  }
  return axes;
}

/** Phases are named after their roads, which reads the same in every language; a number tells two alike apart. */
function phaseNamesOf(axes: Axis[], approaches: DraftApproach[]): string[] {
  const names = axes.map(({ members }) => approaches[members[0]!]!.name.slice(0, MAX_NAME_LENGTH).trim());
  return names.map((name, index) =>
    name && names.indexOf(name) === names.lastIndexOf(name) ? name : `${name} ${index + 1}`.trim(),
  );
}

const yellowSecAt = (limitKmh: number) => (limitKmh <= 50 ? 3 : limitKmh <= 70 ? 4 : 5);

/**
 * Facing approaches run together, with their left turns giving way; any further approach on that axis gives way too.
 * A signal on a single road is taken for a pedestrian crossing. Groups are named V for vehicles, L for left and P.
 */
export function draftPlan(approaches: DraftApproach[]): SignalPlan {
  const axes = axesOf(approaches);
  const names = phaseNamesOf(axes, approaches);
  const groups = approaches.map((_, approach): SignalGroup => ({
    name: `V${approach + 1}`,
    kind: 'vehicle',
    approach,
  }));
  const leftTurnOf = (approach: number) => groups.push({ name: `L${approach + 1}`, kind: 'vehicle', approach }) - 1;

  const capacities = axes.map(({ members }) => capacityOf(approaches[members[0]!]!));
  const totalGreenSec = axes.length === 1 ? 40 : axes.length === 2 ? 60 : 72;
  const greenSecOf = (axis: number) => Math.round((totalGreenSec * capacities[axis]!) / sum(capacities));

  const phases = axes.map(({ members, facing }, axis): Phase => {
    const ahead = facing === undefined ? [members[0]!] : [members[0]!, facing];
    const leftTurns = ahead.length > 1 && axes.length > 1 ? ahead.map(leftTurnOf) : [];
    return {
      name: names[axis]!,
      greenSec: Math.max(MIN_GREEN_SEC, Math.min(MAX_GREEN_SEC, greenSecOf(axis))),
      minGreenSec: MIN_GREEN_SEC,
      maxGreenSec: MAX_GREEN_SEC,
      yellowSec: yellowSecAt(Math.max(...members.map((member) => approaches[member]!.limitKmh))),
      allRedSec: ALL_RED_SEC,
      pedestrianClearanceSec: 0,
      protectedGroups: ahead,
      permissiveGroups: [...leftTurns, ...members.filter((member) => !ahead.includes(member))],
    };
  });
  if (phases.length === 1) {
    phases.push(crossingPhase(groups.push({ name: 'P1', kind: 'pedestrian', approach: null }) - 1, approaches));
  }

  const plan = { groups, conflicts: conflictsOf(groups, phases), phases, offsetSec: 0 };
  refuseProblems(validatePlan(plan, approaches.length));
  return plan;
}

function crossingPhase(group: number, approaches: DraftApproach[]): Phase {
  const widthM = Math.min(30, Math.max(2, sum(approaches.map(({ lanes }) => lanes))) * LANE_WIDTH_M);
  return {
    name: 'P1',
    greenSec: 10,
    minGreenSec: MIN_GREEN_SEC,
    maxGreenSec: 20,
    yellowSec: 3,
    allRedSec: ALL_RED_SEC,
    pedestrianClearanceSec: Math.ceil(widthM / WALK_SPEED_M_PER_SEC),
    protectedGroups: [group],
    permissiveGroups: [],
  };
}

/** With no lane markings to go by, groups of different approaches conflict unless the draft itself protects both at once. */
function conflictsOf(groups: SignalGroup[], phases: Phase[]): [number, number][] {
  const together = (one: number, other: number) =>
    groups[one]!.approach === groups[other]!.approach ||
    phases.some(({ protectedGroups }) => protectedGroups.includes(one) && protectedGroups.includes(other));
  return groups.flatMap((_, other) =>
    groups.slice(0, other).flatMap((_, one): [number, number][] => (together(one, other) ? [] : [[one, other]])),
  );
}
