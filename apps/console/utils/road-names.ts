// Where the plain map writes road names: along the longest straight stretches, well apart from each other.
import { pixelOf, type MapView, type Run, type Size } from '@traffic/core/map';

const PX_PER_LETTER = 7;
const APART_PX = 130;

export interface PlacedName {
  name: string;
  x: number;
  y: number;
  angleDeg: number;
}

export function placeRoadNames(runs: readonly Run[], view: MapView, size: Size): PlacedName[] {
  const candidates = runs.flatMap(({ name, main, points }) => {
    if (!name) return [];
    const visible = points
      .map((point) => pixelOf(point, view, size))
      .filter(([x, y]) => x >= 0 && y >= 0 && x <= size.width && y <= size.height);
    if (visible.length < 3) return [];
    const middle = Math.floor(visible.length / 2);
    const [[fromX, fromY], [x, y], [toX, toY]] = [visible[middle - 1]!, visible[middle]!, visible[middle + 1]!];
    const lengthPx = Math.hypot(visible.at(-1)![0] - visible[0]![0], visible.at(-1)![1] - visible[0]![1]);
    const angleDeg = (Math.atan((toY - fromY) / (toX - fromX || 0.01)) * 180) / Math.PI;
    return lengthPx >= name.length * PX_PER_LETTER ? [{ name, x, y, angleDeg, worth: lengthPx * (main ? 4 : 1) }] : [];
  });

  const placed: PlacedName[] = [];
  for (const candidate of candidates.sort((a, b) => b.worth - a.worth)) {
    const clashes = ({ name, x, y }: PlacedName) =>
      name === candidate.name || Math.hypot(x - candidate.x, y - candidate.y) < APART_PX;
    if (!placed.some(clashes)) placed.push(candidate);
  }
  return placed;
}
