// Where the arms of a junction go in its diagram. The origin is its centre, north is up, and traffic keeps right.
import { angleBetweenDeg } from '@traffic/core/geo';

export const DIAGRAM = { width: 320, height: 220, laneWidth: 24 } as const;

const SAME_ROAD_DEG = 20;
const LEAST_APART_DEG = 42;
const EASING_PASSES = 40;
const STOP_LINE = { nearest: 22, furthest: 52 };

export interface Arm {
  /** Turning a road that comes up from the bottom by this puts it in place. */
  bearingDeg: number;
  leadsIn: boolean;
  leadsOut: boolean;
  halfWidth: number;
  /** From the centre to the edge of the diagram. */
  length: number;
}

function reachOf(bearingDeg: number, halfWidth: number): number {
  const radians = (bearingDeg * Math.PI) / 180;
  const [across, along] = [Math.abs(Math.sin(radians)), Math.abs(Math.cos(radians))];
  const reach = (half: number, share: number, spill: number) => (half - 2 - halfWidth * spill) / (share || 1e-6);
  return Math.min(reach(DIAGRAM.width / 2, across, along), reach(DIAGRAM.height / 2, along, across));
}

/** A point of an arm, `right` of its centre line and `out` from the centre, in the diagram's own axes. */
export function pointOn({ bearingDeg }: Arm, right: number, out: number) {
  const radians = (bearingDeg * Math.PI) / 180;
  return {
    x: right * Math.cos(radians) - out * Math.sin(radians),
    y: right * Math.sin(radians) + out * Math.cos(radians),
  };
}

/** Roads that meet at a sliver of an angle are eased apart, so that each keeps its own lamp and queue. */
function spreadOut(bearingsDeg: number[]): number[] {
  const leastDeg = Math.min(LEAST_APART_DEG, 340 / bearingsDeg.length);
  const round = bearingsDeg
    .map((bearingDeg, arm) => ({ arm, deg: bearingDeg % 360 }))
    .sort((one, other) => one.deg - other.deg);
  for (let pass = 0; pass < EASING_PASSES; pass++) {
    round.forEach((one, index) => {
      const next = round[(index + 1) % round.length]!;
      const shortDeg = Math.max(0, leastDeg - (next.deg - one.deg + (index === round.length - 1 ? 360 : 0)));
      one.deg -= shortDeg / 2;
      next.deg += shortDeg / 2;
    });
  }
  return round.sort((one, other) => one.arm - other.arm).map(({ deg }) => deg);
}

/** The arms come in the order of the approaches, and then the roads that only lead away. */
export function layOutJunction(approachBearingsDeg: number[], exitBearingsDeg: number[]) {
  const roads = approachBearingsDeg.map((bearingDeg) => ({ bearingDeg, leadsIn: true, leadsOut: false }));
  for (const exitDeg of exitBearingsDeg) {
    const apartDeg = ({ bearingDeg }: { bearingDeg: number }) => angleBetweenDeg(bearingDeg, exitDeg + 180);
    const [beside] = roads
      .filter((road) => !road.leadsOut && apartDeg(road) <= SAME_ROAD_DEG)
      .sort((a, b) => apartDeg(a) - apartDeg(b));
    if (beside) beside.leadsOut = true;
    else roads.push({ bearingDeg: exitDeg + 180, leadsIn: false, leadsOut: true });
  }

  const arms = spreadOut(roads.map(({ bearingDeg }) => bearingDeg)).map((bearingDeg, index): Arm => {
    const { leadsIn, leadsOut } = roads[index]!;
    const halfWidth = leadsIn && leadsOut ? DIAGRAM.laneWidth : DIAGRAM.laneWidth / 2;
    return { bearingDeg, leadsIn, leadsOut, halfWidth, length: reachOf(bearingDeg, halfWidth) };
  });
  const clearOf = (one: Arm, other: Arm) => {
    const radians = (Math.min(90, angleBetweenDeg(one.bearingDeg, other.bearingDeg)) * Math.PI) / 180;
    return one === other ? 0 : (other.halfWidth + one.halfWidth * Math.cos(radians)) / Math.sin(radians) + 5;
  };
  const clear = Math.max(STOP_LINE.nearest, ...arms.flatMap((one) => arms.map((other) => clearOf(one, other))));
  return { arms, stopLine: Math.min(STOP_LINE.furthest, clear) };
}
