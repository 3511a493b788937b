// Measuring, searching and cutting a line of two or more points.
import { bearingDeg, distanceM, rulerAt, type LonLat } from './measure';

const between = (from: LonLat, to: LonLat, share: number): LonLat => [
  from[0] + (to[0] - from[0]) * share,
  from[1] + (to[1] - from[1]) * share,
];

export function lineLengthM(line: readonly LonLat[]): number {
  let total = 0;
  for (let index = 1; index < line.length; index++) total += distanceM(line[index - 1]!, line[index]!);
  return total;
}

/** Cuts at rising distances from the start. Gives one piece more than there are cuts, even for cuts past the end. */
export function cutLine(line: readonly LonLat[], cutsM: readonly number[]): LonLat[][] {
  const pieces = [[line[0]!]];
  let passedM = 0;
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const stepM = distanceM(from, to);
    while (pieces.length <= cutsM.length && cutsM[pieces.length - 1]! < passedM + stepM) {
      const point = between(from, to, Math.max(0, cutsM[pieces.length - 1]! - passedM) / (stepM || 1));
      pieces.at(-1)!.push(point);
      pieces.push([point]);
    }
    pieces.at(-1)!.push(to);
    passedM += stepM;
  }
  while (pieces.length <= cutsM.length) pieces.push([line.at(-1)!, line.at(-1)!]);
  return pieces;
}

/** A distance beyond either end gives that end. */
export const pointAlong = (line: readonly LonLat[], alongM: number): LonLat => cutLine(line, [alongM])[1]![0]!;

export interface LineMatch {
  point: LonLat;
  /** From the searched point to the line. */
  distanceM: number;
  /** From the start of the line to `point`. */
  alongM: number;
  /** The line's direction at `point`. */
  bearingDeg: number;
}

export function nearestOnLine(line: readonly LonLat[], [lon, lat]: LonLat): LineMatch {
  const { kx, ky } = rulerAt(lat);
  let best = { index: 1, share: 0, distanceM: Infinity, alongM: 0 };
  let passedM = 0;
  for (let index = 1; index < line.length; index++) {
    const x = (line[index - 1]![0] - lon) * kx;
    const y = (line[index - 1]![1] - lat) * ky;
    const dx = (line[index]![0] - lon) * kx - x;
    const dy = (line[index]![1] - lat) * ky - y;
    const stepM = Math.sqrt(dx * dx + dy * dy);
    // A repeated point has no direction, so it counts only when the line has nothing else.
    if (stepM === 0 && (passedM > 0 || index < line.length - 1)) continue;
    const share = Math.min(1, Math.max(0, -(x * dx + y * dy) / (stepM * stepM || 1)));
    const awayM = Math.sqrt((x + share * dx) ** 2 + (y + share * dy) ** 2);
    if (awayM < best.distanceM) best = { index, share, distanceM: awayM, alongM: passedM + share * stepM };
    passedM += stepM;
  }
  const [from, to] = [line[best.index - 1]!, line[best.index]!];
  return {
    point: between(from, to, best.share),
    distanceM: best.distanceM,
    alongM: best.alongM,
    bearingDeg: bearingDeg(from, to),
  };
}
