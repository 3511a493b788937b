// The town is drawn on a flat sheet, in metres east and north of its centre.
import type { Random } from '@traffic/core/random';

export type Spot = [eastM: number, northM: number];

export const gapM = (a: Spot, b: Spot): number => Math.hypot(a[0] - b[0], a[1] - b[1]);

export const between = (a: Spot, b: Spot, share: number): Spot => [
  a[0] + (b[0] - a[0]) * share,
  a[1] + (b[1] - a[1]) * share,
];

export interface Crossing {
  spot: Spot;
  /** How far along the line it lies: the index of the point before it, plus a fraction. */
  place: number;
}

/** Where the stroke from `from` to `to` crosses a line. */
export function crossingsOf(from: Spot, to: Spot, line: readonly Spot[]): Crossing[] {
  const [east, north] = [to[0] - from[0], to[1] - from[1]];
  const crossings: Crossing[] = [];
  for (let index = 0; index + 1 < line.length; index++) {
    const a = line[index]!;
    const b = line[index + 1]!;
    const slant = east * (b[1] - a[1]) - north * (b[0] - a[0]);
    const alongStroke = ((a[0] - from[0]) * (b[1] - a[1]) - (a[1] - from[1]) * (b[0] - a[0])) / slant;
    const alongLine = ((a[0] - from[0]) * north - (a[1] - from[1]) * east) / slant;
    if (alongStroke >= 0 && alongStroke < 1 && alongLine >= 0 && alongLine < 1) {
      crossings.push({ spot: between(a, b, alongLine), place: index + alongLine });
    }
  }
  return crossings;
}

/** Cuts the corners off a line again and again, which leaves a smooth curve with the same ends. */
export function smoothed(line: Spot[], rounds: number): Spot[] {
  if (rounds === 0) return line;
  const inner = line.slice(1).flatMap((to, index) => [0.25, 0.75].map((share) => between(line[index]!, to, share)));
  return smoothed([line[0]!, ...inner, line.at(-1)!], rounds - 1);
}

/** A smooth random wave between -1 and 1 over the sheet. */
export function ripple(random: Random, wavelengthM: number): (spot: Spot) => number {
  const waves = [1, 1.4, 2.1].map((pitch) => {
    const direction = random.between(0, 2 * Math.PI);
    const perM = (2 * Math.PI * pitch) / wavelengthM;
    return { east: Math.cos(direction) * perM, north: Math.sin(direction) * perM, shift: random.between(0, 7) };
  });
  return ([eastM, northM]) =>
    waves.reduce((sum, { east, north, shift }) => sum + Math.sin(eastM * east + northM * north + shift), 0) / 3;
}
