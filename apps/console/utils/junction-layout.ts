// Where the arms of a junction go in its diagram. The origin is its centre, north is up, and traffic keeps right.
import { angleBetweenDeg } from '@traffic/core/geo';

export const DIAGRAM = { width: 320, height: 220, laneWidth: 24 } as const;

const SAME_ROAD_DEG = 12;
const STOP_LINE = { nearest: 30, furthest: 52 };

export interface Arm {
  /** Turning a road that comes up from the bottom by this puts it in place. */
  bearingDeg: number;
  /** From the centre to the edge of the diagram. */
  length: number;
}

function armAt(bearingDeg: number): Arm {
  const radians = (bearingDeg * Math.PI) / 180;
  const [across, along] = [Math.abs(Math.sin(radians)), Math.abs(Math.cos(radians))];
  const reach = (half: number, share: number, spill: number) =>
    (half - 2 - DIAGRAM.laneWidth * spill) / (share || 1e-6);
  return {
    bearingDeg,
    length: Math.min(reach(DIAGRAM.width / 2, across, along), reach(DIAGRAM.height / 2, along, across)),
  };
}

/** A point of an arm, `right` of its centre line and `out` from the centre, in the diagram's own axes. */
export function pointOn({ bearingDeg }: Arm, right: number, out: number) {
  const radians = (bearingDeg * Math.PI) / 180;
  return {
    x: right * Math.cos(radians) - out * Math.sin(radians),
    y: right * Math.sin(radians) + out * Math.cos(radians),
  };
}

export function layOutJunction(approachBearingsDeg: number[], exitBearingsDeg: number[]) {
  // An exit is drawn as the other half of an arm; one beside an approach is lined up with it.
  const exitArmsDeg = exitBearingsDeg.map(
    (exitDeg) =>
      approachBearingsDeg.find((bearingDeg) => angleBetweenDeg(bearingDeg, exitDeg + 180) <= SAME_ROAD_DEG) ??
      exitDeg + 180,
  );
  const armsDeg = [...approachBearingsDeg, ...exitArmsDeg];
  const anglesDeg = armsDeg.flatMap((one) => armsDeg.map((other) => angleBetweenDeg(one, other)));
  const sharpestDeg = Math.min(90, ...anglesDeg.filter((angleDeg) => angleDeg > SAME_ROAD_DEG));
  const clearOfNeighbour = DIAGRAM.laneWidth / Math.tan((sharpestDeg * Math.PI) / 360) + 4;
  return {
    approaches: approachBearingsDeg.map((bearingDeg) => ({
      ...armAt(bearingDeg),
      twoWay: exitArmsDeg.includes(bearingDeg),
    })),
    exits: exitArmsDeg.map(armAt),
    stopLine: Math.min(STOP_LINE.furthest, Math.max(STOP_LINE.nearest, clearOfNeighbour)),
  };
}
