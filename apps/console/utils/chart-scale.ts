export interface ChartPoint {
  x: number;
  /** Null leaves a gap in the line. */
  y: number | null;
}

/** The next round number at or above the value whose half is round too. */
export function roundCeiling(value: number): number {
  if (value <= 0) return 1;
  const decade = 10 ** Math.floor(Math.log10(value));
  return decade * ([1, 1.2, 1.6, 2, 3, 4, 6, 8].find((step) => step * decade >= value) ?? 10);
}

/** The unbroken parts of a line. */
export function stretchesOf(points: ChartPoint[]): { x: number; y: number }[][] {
  const stretches: { x: number; y: number }[][] = [[]];
  for (const { x, y } of points) {
    if (y === null) stretches.push([]);
    else stretches.at(-1)!.push({ x, y });
  }
  return stretches.filter((stretch) => stretch.length > 0);
}
