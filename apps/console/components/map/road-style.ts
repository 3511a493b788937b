// How wide roads are drawn, on every surface. A worse road is a wider line, so that colour is not the only cue.
import type { RoadColour } from '@traffic/core/display';
import type { Run } from '@traffic/core/map';

export const roadWidths: Record<RoadColour, { main: number; street: number }> = {
  grey: { main: 1.5, street: 1.1 },
  green: { main: 2.2, street: 1.4 },
  amber: { main: 3.1, street: 2 },
  red: { main: 4.4, street: 2.8 },
};

/** Widths grow with the zoom, and a gap opens between the two directions of a road. */
export const zoomStops = [
  { zoom: 10, scale: 0.5, gap: 0 },
  { zoom: 13, scale: 0.8, gap: 0 },
  { zoom: 15, scale: 1.25, gap: 0.3 },
  { zoom: 18, scale: 2.8, gap: 1.2 },
] as const;

export const UNDERLINE = { width: 22, opacity: 0.33 };
export const OVERLAY_LINE_WIDTH = 4;

export type RoadKind = Pick<Run, 'colour' | 'main' | 'twoWay'>;

export const baseWidthOf = ({ colour, main }: RoadKind): number => roadWidths[colour][main ? 'main' : 'street'];

/** In pixels. The offset is to the right of the direction of travel. */
export function strokeOf(kind: RoadKind, zoom: number): { width: number; offset: number } {
  const upper = zoomStops.find((stop) => stop.zoom >= zoom) ?? zoomStops[3];
  const lower = zoomStops.findLast((stop) => stop.zoom <= zoom) ?? zoomStops[0];
  const share = upper === lower ? 0 : (zoom - lower.zoom) / (upper.zoom - lower.zoom);
  const between = (key: 'scale' | 'gap') => lower[key] + share * (upper[key] - lower[key]);
  const width = baseWidthOf(kind) * between('scale');
  return { width, offset: kind.twoWay ? width / 2 + between('gap') : 0 };
}

/** Runs that are drawn alike, in drawing order: grey at the bottom and red on top. */
export function groupedByKind(runs: readonly Run[]): { kind: RoadKind; runs: Run[] }[] {
  const groups = new Map<string, { kind: RoadKind; runs: Run[] }>();
  for (const run of runs) {
    const { colour, main, twoWay } = run;
    const key = `${colour} ${main} ${twoWay}`;
    if (!groups.has(key)) groups.set(key, { kind: { colour, main, twoWay }, runs: [] });
    groups.get(key)!.runs.push(run);
  }
  const order = ({ colour, main }: RoadKind) => roadWidths[colour].main + Number(main) / 10;
  return [...groups.values()].sort((a, b) => order(a.kind) - order(b.kind));
}

/** Closer than this, roads without data are full grey. Further out they recede into the backdrop. */
export const FULL_GREY_FROM_ZOOM = { main: 16, street: 16.8 };
