// Joins neighbouring segments that look alike into one line. A map draws a few long lines far faster than many
// short ones.
import { roadColours, type RoadColour } from '../display';
import { bearingDeg, boundsOf, boundsOverlap, destination, type Bounds, type LonLat } from '../geo';
import { segmentLevels } from '../graph';
import { colourAt, type ColourTile } from './colour-tile';
import type { RoadTile, TileSegment } from './road-tile';

export interface Run {
  colour: RoadColour;
  name: string;
  /** Not a side street. */
  main: boolean;
  twoWay: boolean;
  points: LonLat[];
}

export interface MapTile {
  roads: RoadTile;
  colours: ColourTile;
}

const STREET = segmentLevels.indexOf('micro');

const samePlace = (a: LonLat, b: LonLat) => a[0] === b[0] && a[1] === b[1];

/** A segment without a colour is left out. */
function merge(segments: readonly TileSegment[], colourOf: (index: number) => RoadColour | undefined): Run[] {
  const runs: Run[] = [];
  let open: Run | undefined;
  segments.forEach(({ name, level, twoWay, points, continues }, index) => {
    const colour = colourOf(index);
    if (!colour) return void (open = undefined);
    // A two-way road's second chain starts where its first one ends, and must not be folded back onto it.
    if (open?.colour === colour && continues && !samePlace(open.points.at(-2)!, points[1]!)) {
      for (let point = 1; point < points.length; point++) open.points.push(points[point]!);
    } else {
      runs.push((open = { colour, name, main: level !== STREET, twoWay, points: points.slice() }));
    }
  });
  return runs;
}

/** Every road in grey: the backdrop, which changes only with the tiles. */
export const streetsOf = (tiles: readonly RoadTile[]): Run[] =>
  tiles.flatMap(({ segments }) => merge(segments, () => 'grey'));

/** The roads that have a colour, to draw over the backdrop. */
export const colourRunsOf = (tiles: readonly MapTile[], nowMs: number): Run[] =>
  tiles.flatMap(({ roads, colours }) => {
    const listed = roads.segments.length;
    return merge(roads.segments.concat(colours.extras), (index) => {
      const colour = colourAt(colours, index, nowMs);
      return colour === 'grey' && index < listed ? undefined : colour;
    });
  });

export function runsAlong(tiles: readonly MapTile[], wanted: ReadonlySet<number>): Run[] {
  if (wanted.size === 0) return [];
  return tiles.flatMap(({ roads, colours }) => {
    const segments = roads.segments.concat(colours.extras);
    return merge(segments, (index) => (wanted.has(segments[index]!.segment) ? 'grey' : undefined));
  });
}

export const runsWithin = (runs: readonly Run[], bounds: Bounds): Run[] =>
  runs.filter(({ points }) => boundsOverlap(boundsOf(points), bounds));

/** For a map that cannot offset a line by itself. */
export const shiftedRight = (points: LonLat[], metres: number): LonLat[] =>
  metres === 0
    ? points
    : points.map((point, index) =>
        destination(point, metres, bearingDeg(points[index - 1] ?? point, points[index + 1] ?? point) + 90),
      );

/** Keeps every red run, then fills the budget: main roads before streets, worse before better, longer first. */
export function withinBudget(runs: readonly Run[], budget: number): Run[] {
  const worth = ({ colour, main }: Run) =>
    colour === 'red' ? 100 : (main && colour !== 'grey' ? 10 : Number(main) / 2) + roadColours.indexOf(colour);
  const ranked = [...runs].sort((a, b) => worth(b) - worth(a) || b.points.length - a.points.length);
  return ranked.filter(({ colour }, rank) => rank < budget || colour === 'red');
}
